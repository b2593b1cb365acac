package model

import (
	"time"

	"sunwright/server/api"
)

// Photo is a photo of a task, ticket or project. project_id is null for a ticket's photo.
type Photo struct {
	Base
	OwnerType       api.PhotoOwnerType `json:"owner_type"`
	OwnerID         string             `json:"owner_id"`
	ProjectID       *string            `json:"project_id"`
	ChecklistItemID *string            `json:"checklist_item_id"`
	UserID          string             `json:"user_id"`
	TakenAt         time.Time          `json:"taken_at"`
	ObjectKey       *string            `json:"object_key"`
	Uploaded        bool               `json:"uploaded"`
}

// TableName implements Row.
func (*Photo) TableName() string { return "photos" }

// PartitionID implements PartitionedRow.
func (p *Photo) PartitionID() string {
	if p.ProjectID == nil {
		return p.OwnerID
	}
	return *p.ProjectID
}
