package projects

import (
	"slices"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// applyStatus sets the completed_at and override_reason that follow from project's status.
// Both describe the latest completion, so a reopened project has neither.
func applyStatus(tx *database.Tx, previous, project *model.Project) error {
	requestsOverride := project.OverrideReason != nil && slices.Contains(tx.Change.Fields, "override_reason")
	isCompleted := project.Status == api.ProjectStatusCompleted
	switch {
	case requestsOverride && tx.Actor.Role != api.RoleAdmin:
		return apperror.NewForbidden()
	case requestsOverride && !isCompleted:
		return apperror.NewValidation("override_reason", "requires status completed")
	case !isCompleted:
		project.CompletedAt, project.OverrideReason = nil, nil
		return nil
	case previous.Status == api.ProjectStatusCompleted:
		project.OverrideReason = previous.OverrideReason
		return nil
	default:
		return completeProject(tx, project, requestsOverride)
	}
}

func completeProject(tx *database.Tx, project *model.Project, requestsOverride bool) error {
	hasOpenTasks, err := tx.Exists("tasks", "project_id = ? AND "+model.IsOpenTaskCondition, project.ID)
	switch {
	case err != nil:
		return err
	case !hasOpenTasks:
		project.OverrideReason = nil
	case requestsOverride:
		tx.Audit(project.TableName(), project.ID, api.AuditActionOverride, "override_reason", "status")
	default:
		return apperror.New(api.ErrorCodeOpenTasks, "The project still has open tasks").WithField("status")
	}
	project.CompletedAt = new(tx.Change.Time)
	return nil
}
