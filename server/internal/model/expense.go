package model

// Expense is a cost other than stock. The amount excludes tax_amount.
type Expense struct {
	Base
	ProjectID *string `json:"project_id"`
	Category  string  `json:"category"`
	Amount    Money   `json:"amount"`
	TaxAmount *Money  `json:"tax_amount"`
	Date      Date    `json:"date"`
	Note      *string `json:"note"`
}

// TableName implements Row.
func (*Expense) TableName() string { return "expenses" }
