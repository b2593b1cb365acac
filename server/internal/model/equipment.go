package model

// Equipment is an installed unit with a serial number.
type Equipment struct {
	Base
	ProjectID    string  `json:"project_id"`
	ItemID       string  `json:"item_id"`
	SerialNumber string  `json:"serial_number"`
	InstalledOn  Date    `json:"installed_on"`
	WarrantyEnd  *Date   `json:"warranty_end"`
	ReplacedByID *string `json:"replaced_by_id"`
}

// TableName implements Row.
func (*Equipment) TableName() string { return "equipment" }

// PartitionID implements PartitionedRow.
func (e *Equipment) PartitionID() string { return e.ProjectID }
