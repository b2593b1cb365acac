package projects

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// SetContractValue stores value as the project's contract_value, in a derived write.
func SetContractValue(tx *database.Tx, project *model.Project, value model.Money) error {
	return tx.Modify(project, func() { project.ContractValue = &value })
}
