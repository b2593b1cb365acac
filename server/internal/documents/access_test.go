package documents_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/documents"
	"sunwright/server/internal/testkit"
)

var allRoles = []api.Role{"admin", "project_manager", "technician", "sales", "store", "accountant", "hr"}

type documentCase struct {
	render        renderFunc
	id            string
	expectedRoles []api.Role
}

// addDocuments returns one document of each kind, by its table.
func (f *fixture) addDocuments() map[string]documentCase {
	salesRoles := []api.Role{"admin", "project_manager", "sales", "accountant"}
	invoiceID := f.addInvoice()
	return map[string]documentCase{
		"invoices":        {f.RenderInvoice, invoiceID, salesRoles},
		"credit_notes":    {f.RenderCreditNote, f.addCreditNote(invoiceID), salesRoles},
		"quotes":          {f.RenderQuote, f.addQuote(), salesRoles},
		"purchase_orders": {f.RenderPurchaseOrder, f.addPurchaseOrder(), []api.Role{"admin", "project_manager", "store", "accountant"}},
		"projects":        {f.RenderHandover, f.projectID, []api.Role{"admin", "project_manager"}},
	}
}

func TestAccessFollowsTheRoleMatrix(t *testing.T) {
	f := newFixture(t)
	for table, document := range f.addDocuments() {
		var actualRoles []api.Role
		for _, role := range allRoles {
			_, err := document.render(t.Context(), documents.Request{Actor: f.AddUser(role).GetActor(), ID: document.id})
			if err == nil {
				actualRoles = append(actualRoles, role)
			} else {
				require.Equal(t, apperror.NewForbidden(), err)
			}
		}
		require.Equal(t, document.expectedRoles, actualRoles, table)
	}
}

func TestTechnicianGetsNoHandoverOfTheirOwnProject(t *testing.T) {
	f := newFixture(t)
	technician := f.AddUser(api.RoleTechnician)
	f.AddTask(f.projectID, testkit.Row{"assignee_id": technician.ID})

	_, actual := f.RenderHandover(t.Context(), documents.Request{Actor: technician.GetActor(), ID: f.projectID})

	require.Equal(t, apperror.NewForbidden(), actual)
}

func TestAnotherCompanysDocumentIsNotFound(t *testing.T) {
	otherAdmin := testkit.NewCompany(t).Admin.GetActor()
	for table, document := range newFixture(t).addDocuments() {
		_, actual := document.render(t.Context(), documents.Request{Actor: otherAdmin, ID: document.id})

		require.Equal(t, apperror.NewNotFound(table), actual)
	}
}
