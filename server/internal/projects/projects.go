package projects

import (
	"cmp"
	"slices"
	"unicode/utf8"

	"github.com/shopspring/decimal"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

const maxNameLength = 200

var projectRules = syncengine.Rules[*model.Project]{
	Insert: insertProject,
	Update: updateProject,
	Delete: deleteProject,
}

func insertProject(tx *database.Tx, project *model.Project) error {
	if err := validateProject(tx, project); err != nil {
		return err
	}
	customer, err := database.Get[*model.Customer](tx, project.CustomerID)
	if err != nil {
		return err
	}
	project.Name = cmp.Or(project.Name, buildDefaultName(customer.Name, project.SystemKwp))
	project.SiteAddress = cmp.Or(project.SiteAddress, customer.SiteAddress)
	if err := applyStatus(tx, &model.Project{}, project); err != nil {
		return err
	}
	return tx.Insert(project)
}

func updateProject(tx *database.Tx, previous, project *model.Project) error {
	if err := validateProject(tx, project); err != nil {
		return err
	}
	if project.CustomerID != previous.CustomerID {
		if err := validateCustomerChange(tx, project); err != nil {
			return err
		}
	}
	if err := applyStatus(tx, previous, project); err != nil {
		return err
	}
	return tx.Update(previous, project)
}

func deleteProject(tx *database.Tx, project *model.Project) error {
	isInUse, err := tx.IsReferenced("project_id", project.ID, "stock_movements", "invoices", "expenses", "tickets", "equipment")
	if err == nil && !isInUse {
		isInUse, err = HasFieldWork(tx, "project_id", project.ID)
	}
	if err != nil {
		return err
	}
	if isInUse {
		return apperror.New(api.ErrorCodeProjectInUse,
			"The project has field work, stock movements, invoices, expenses, tickets or equipment")
	}
	return tx.Delete(project)
}

// buildDefaultName returns the name of a project that was given none. A long customerName is truncated to fit.
func buildDefaultName(customerName string, systemKwp decimal.Decimal) string {
	suffix := " · " + systemKwp.String() + " kWp"
	characters := []rune(customerName)
	length := min(len(characters), maxNameLength-utf8.RuneCountInString(suffix))
	return string(characters[:length]) + suffix
}

func validateProject(tx *database.Tx, project *model.Project) error {
	if project.StartDate != nil && project.TargetDate != nil && *project.TargetDate < *project.StartDate {
		return apperror.NewValidation("target_date", "must not be before start_date")
	}
	if project.ManagerID == nil || !slices.Contains(tx.Change.Fields, "manager_id") {
		return nil
	}
	isManager, err := tx.Exists("users", "id = ? AND active AND role IN ?", *project.ManagerID, model.ProjectManagerRoles)
	if err == nil && !isManager {
		return apperror.New(api.ErrorCodeInvalidAssignee, "manager_id must be an active admin or project manager").
			WithField("manager_id")
	}
	return err
}

// validateCustomerChange keeps a project with the customer that its quotes, invoices and tickets name.
func validateCustomerChange(tx *database.Tx, project *model.Project) error {
	isReferenced, err := tx.IsReferenced("project_id", project.ID, "quotes", "invoices", "tickets")
	if err == nil && (isReferenced || project.QuoteID != nil) {
		return apperror.New(api.ErrorCodeProjectInUse, "customer_id cannot change once the project has quotes, invoices or tickets").
			WithField("customer_id")
	}
	return err
}
