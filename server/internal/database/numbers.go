package database

import "fmt"

// FormatDocumentNumber returns a number such as INV-0001. It grows past four digits.
func FormatDocumentNumber(prefix string, sequenceNumber int) string {
	return fmt.Sprintf("%s-%04d", prefix, sequenceNumber)
}

// AllocateDocumentNumber returns the company's next number with prefix. A deleted document's number is not reused.
func (tx *Tx) AllocateDocumentNumber(prefix string) (string, error) {
	if err := tx.Flush(); err != nil {
		return "", err
	}
	var sequenceNumber int
	err := tx.db.Raw(`
		INSERT INTO document_counters (company_id, prefix, last_number) VALUES (?, ?, 1)
		ON CONFLICT (company_id, prefix) DO UPDATE SET last_number = document_counters.last_number + 1
		RETURNING last_number`, tx.Actor.CompanyID, prefix).Scan(&sequenceNumber).Error
	return FormatDocumentNumber(prefix, sequenceNumber), err
}
