package inventory_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

type stockVector struct {
	Name  string
	Steps []struct {
		Action, Qty string
		UnitCost    string `json:"unit_cost"`
		Rejection   *api.ErrorCode
	}
	Expected row
}

func TestStockVectors(t *testing.T) {
	for _, vector := range testkit.LoadVectors[[]stockVector](t, "stock") {
		t.Run(vector.Name, func(t *testing.T) {
			f := newFixture(t)
			f.allocateItem("0")
			taskID := f.AddTask(f.projectID)

			var change testkit.Change
			for _, step := range vector.Steps {
				switch step.Action {
				case "receive":
					change = f.buildMovement("receive", step.Qty, row{"unit_cost": step.UnitCost})
				case "adjust_up", "adjust_down":
					change = f.buildMovement("adjust", step.Qty, row{"direction": strings.TrimPrefix(step.Action, "adjust_")})
				case "use":
					change = f.buildUsage(taskID, step.Qty)
				case "delete_usage":
					change = testkit.NewDelete("material_usages", change.RowID())
				default:
					change = f.buildMovement(step.Action, step.Qty)
				}
				require.Equal(t, step.Rejection, f.Admin.Push(change).Code)
			}

			item, material := f.getItem(), f.getMaterial()
			actual := row{
				"on_hand": item["on_hand"], "unit_cost": item["unit_cost"],
				"issued_qty": material["issued_qty"], "used_qty": material["used_qty"], "automatic_qty": material["automatic_qty"],
			}
			require.Equal(t, vector.Expected, actual)
		})
	}
}
