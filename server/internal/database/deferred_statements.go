package database

import (
	"fmt"
	"strings"
)

type deferredStatement struct {
	text      string
	arguments []any
}

// ExecuteAtCommit defers an INSERT or UPDATE of a server-only table. The deferred statements share one round
// trip and one snapshot, so none sees another's writes. A savepoint's rollback does not discard them.
func (tx *Tx) ExecuteAtCommit(statement string, arguments ...any) {
	tx.deferredStatements = append(tx.deferredStatements, deferredStatement{text: statement, arguments: arguments})
}

func (tx *Tx) executeDeferredStatements() error {
	if len(tx.deferredStatements) == 0 {
		return nil
	}
	var clauses []string
	var arguments []any
	for index, statement := range tx.deferredStatements {
		clauses = append(clauses, fmt.Sprintf("statement_%d AS (%s)", index, statement.text))
		arguments = append(arguments, statement.arguments...)
	}
	if err := tx.Execute("WITH "+strings.Join(clauses, ", ")+" SELECT", arguments...); err != nil {
		return fmt.Errorf("execute deferred statements: %w", err)
	}
	return nil
}
