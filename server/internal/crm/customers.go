package crm

import (
	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var customerRules = syncengine.Rules[*model.Customer]{
	Insert: insertCustomer,
	Update: updateCustomer,
	Delete: deleteCustomer,
}

func insertCustomer(tx *database.Tx, customer *model.Customer) error {
	if err := requireContact(customer); err != nil {
		return err
	}
	customer.CreatedBy = tx.Actor.UserID
	return tx.Insert(customer)
}

func updateCustomer(tx *database.Tx, previous, customer *model.Customer) error {
	if err := requireContact(customer); err != nil {
		return err
	}
	return tx.Update(previous, customer)
}

func deleteCustomer(tx *database.Tx, customer *model.Customer) error {
	isInUse, err := tx.IsReferenced("customer_id", customer.ID, "projects", "invoices")
	if err != nil {
		return err
	}
	if isInUse {
		return apperror.New(api.ErrorCodeCustomerInUse, "The customer has projects or invoices")
	}
	return tx.Delete(customer)
}

func requireContact(customer *model.Customer) error {
	if customer.Phone == nil && customer.Email == nil {
		return apperror.NewValidation("phone", "or email is required")
	}
	return nil
}

// RequireProjectOfCustomer returns a validation error for project_id unless projectID is nil or names a project of customerID.
func RequireProjectOfCustomer(tx *database.Tx, projectID *string, customerID string) error {
	if projectID == nil {
		return nil
	}
	isOfCustomer, err := tx.Exists("projects", "id = ? AND customer_id = ?", *projectID, customerID)
	if err == nil && !isOfCustomer {
		return apperror.NewValidation("project_id", "belongs to another customer")
	}
	return err
}
