package notifications

import (
	"errors"

	"gorm.io/gorm"

	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// digestContent is what a company's daily digests are built from. Each user gets a part of it.
type digestContent struct {
	company         *model.Company
	today           model.Date
	dueTasks        []*model.Task
	dueFollowUps    []*model.Quote
	overdueInvoices []*model.Invoice
	lowItems        []*model.Item
	// names maps the IDs of the tasks' projects and the quotes' customers to their names.
	names map[string]string
}

func loadDigestContent(tx *database.Tx, today model.Date) (*digestContent, error) {
	company, err := tx.GetCompany()
	if err != nil {
		return nil, err
	}
	content := &digestContent{company: company, today: today, names: map[string]string{}}
	err = errors.Join(
		queryDueTasks(tx, today).Order("due_date DESC, title").Find(&content.dueTasks).Error,
		queryDueFollowUps(tx, today).Order("follow_up_date DESC, id").Find(&content.dueFollowUps).Error,
		tx.Query("invoices").Where("status IN ('issued', 'part_paid') AND due_date < ?", today).
			Order("due_date, number").Find(&content.overdueInvoices).Error,
		tx.Query("items").Where("is_stocked AND archived_at IS NULL AND on_hand <= reorder_level").
			Order("name").Find(&content.lowItems).Error,
		content.loadNames(tx.Query("projects").Where("id IN (?)", queryDueTasks(tx, today).Select("project_id"))),
		content.loadNames(tx.Query("customers").Where("id IN (?)", queryDueFollowUps(tx, today).Select("customer_id"))),
	)
	return content, err
}

func queryDueTasks(tx *database.Tx, today model.Date) *gorm.DB {
	projectIDs := tx.Query("projects").Select("id").Where("status NOT IN ('on_hold', 'cancelled')")
	return tx.Query("tasks").Where("due_date <= ? AND project_id IN (?) AND "+model.IsOpenTaskCondition, today, projectIDs)
}

func queryDueFollowUps(tx *database.Tx, today model.Date) *gorm.DB {
	return tx.Query("quotes").Where("status IN ('draft', 'sent') AND follow_up_date <= ?", today)
}

func (c *digestContent) loadNames(query *gorm.DB) error {
	var rows []struct{ ID, Name string }
	err := query.Select("id, name").Scan(&rows).Error
	for _, row := range rows {
		c.names[row.ID] = row.Name
	}
	return err
}
