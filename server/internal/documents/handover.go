package documents

import (
	"cmp"
	"slices"

	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/pdf"
	"sunwright/server/internal/syncengine"
)

type handoverSource struct {
	project        *model.Project
	customer       *model.Customer
	usersByID      map[string]*model.User
	itemsByID      map[string]*model.Item
	equipment      []*model.Equipment
	stringTests    []*model.StringTest
	tasks          []*model.Task
	checklistItems []*model.ChecklistItem
	photos         []*handoverPhoto
}

func (s *handoverSource) load(tx *database.Tx, id string) (err error) {
	if !slices.Contains(model.ProjectManagerRoles, tx.Actor.Role) {
		return apperror.NewForbidden()
	}
	if s.project, err = syncengine.GetReadable[*model.Project](tx, id); err != nil {
		return err
	}
	if s.customer, err = database.Get[*model.Customer](tx, s.project.CustomerID); err != nil {
		return err
	}
	if s.usersByID, err = mapRowsByID[*model.User](tx, "TRUE"); err != nil {
		return err
	}
	installedItemIDs := tx.Query("equipment").Select("item_id").Where("project_id = ?", s.project.ID)
	if s.itemsByID, err = mapRowsByID[*model.Item](tx, "id IN (?)", installedItemIDs); err != nil {
		return err
	}
	return s.loadFieldWork(tx, s.project.ID)
}

func (s *handoverSource) loadFieldWork(tx *database.Tx, projectID string) (err error) {
	if s.equipment, err = database.List[*model.Equipment](tx, "project_id = ?", projectID); err != nil {
		return err
	}
	if s.stringTests, err = database.List[*model.StringTest](tx, "project_id = ?", projectID); err != nil {
		return err
	}
	if s.tasks, err = database.List[*model.Task](tx, "project_id = ?", projectID); err != nil {
		return err
	}
	if s.checklistItems, err = database.List[*model.ChecklistItem](tx, "project_id = ?", projectID); err != nil {
		return err
	}
	s.photos, err = listHandoverPhotos(tx, projectID)
	return err
}

func (s *handoverSource) compose(c *composer) content {
	checklists, otherPhotos := s.groupChecklists()
	return content{
		title: c.getMessage("handover.title"), subtitle: c.formatLocalDate(c.now), subject: s.project.Name,
		body: pdf.Stack{
			s.buildSummary(c),
			c.buildSection("equipment.title", s.buildEquipment(c)...),
			s.buildStringTests(c),
			c.buildSection("checklist.title", s.buildChecklists(c, checklists)...),
			c.buildSection("photo.title", s.buildOtherPhotos(c, otherPhotos)...),
		},
	}
}

func (s *handoverSource) buildSummary(c *composer) pdf.Block {
	project, manager := s.project, s.getUser(s.project.ManagerID)
	return pdf.Stack{
		nameStyle.WithColor(navyColor).NewText(project.Name), labelSpace,
		bodyStyle.WithColor(secondaryTextColor).NewText(c.getMessage("handover.introduction")), sectionSpace,
		buildGrid(
			c.buildField("label.customer", s.customer.Name),
			c.buildField("label.site", "", getValue(cmp.Or(project.SiteAddress, s.customer.SiteAddress))),
			c.buildField("handover.manager", manager.Name, manager.Email),
		),
		c.buildSection("handover.system", buildPanel(panelColor,
			c.buildSystemFields(&project.SystemKwp, project.PanelCount, project.InverterModel), blockSpace,
			buildGrid(
				c.buildField("handover.started", formatOptional(project.StartDate, c.FormatDate)),
				c.buildField("handover.completed",
					cmp.Or(formatOptional(project.CompletedAt, c.formatLocalDate), c.getMessage("handover.not_completed"))),
				c.buildField("handover.roof", getValue(s.customer.RoofType)),
			),
		)),
	}
}

// getUser returns the user that an optional reference names, or the zero User.
func (s *handoverSource) getUser(id *string) model.User { return getValue(s.usersByID[getValue(id)]) }
