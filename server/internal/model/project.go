package model

import (
	"time"

	"github.com/shopspring/decimal"

	"sunwright/server/api"
)

// Project is one installation, from survey to commissioning.
type Project struct {
	Base
	CustomerID     string                   `json:"customer_id"`
	Name           string                   `json:"name"`
	SiteAddress    *string                  `json:"site_address" gorm:"serializer:encrypted"`
	SystemKwp      decimal.Decimal          `json:"system_kwp"`
	PanelCount     *int                     `json:"panel_count"`
	InverterModel  *string                  `json:"inverter_model"`
	Budget         *Money                   `json:"budget"`
	ManagerID      *string                  `json:"manager_id"`
	StartDate      *Date                    `json:"start_date"`
	TargetDate     *Date                    `json:"target_date"`
	Status         api.ProjectStatus        `json:"status"`
	QuoteID        *string                  `json:"quote_id"`
	OverrideReason *string                  `json:"override_reason"`
	ContractValue  *Money                   `json:"contract_value"`
	CompletedAt    *time.Time               `json:"completed_at"`
	ProgressPct    int                      `json:"progress_pct"`
	Stage          api.Stage                `json:"stage"`
	StageCounts    map[api.Stage]StageCount `json:"stage_counts" gorm:"serializer:json"`
	MaterialCost   Money                    `json:"material_cost"`
	LabourCost     Money                    `json:"labour_cost"`
}

// TableName implements Row.
func (*Project) TableName() string { return "projects" }

// StageCount holds the done and total tasks of a stage, without cancelled and service tasks.
type StageCount struct {
	Done  int `json:"done"`
	Total int `json:"total"`
}

// ProjectManagerRoles are the roles whose users may manage a project.
var ProjectManagerRoles = []api.Role{api.RoleAdmin, api.RoleProjectManager}
