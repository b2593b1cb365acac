package policy_test

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

// relation says how a job concerns the tested user.
type relation string

const (
	// assigned: the user is the task's assignee, and wrote the job's rows.
	assigned relation = "assigned"
	// crew: the user is in the task's crew, and a colleague wrote the rows.
	crew relation = "crew"
	// sameProject: a colleague's task and rows, in the project of the assigned task.
	sameProject relation = "same_project"
	// removed: the user wrote the rows, and was then removed from the task.
	removed relation = "removed"
	// unrelated: a colleague's task and rows, in another project.
	unrelated relation = "unrelated"
)

var allRoles = listEnumValues[api.Role]("Role")

// denialCodes reject a change for lack of permission.
var denialCodes = []api.ErrorCode{api.ErrorCodeForbidden, api.ErrorCodeNotFound, api.ErrorCodeOwnLeaveDecision}

// moneyValue is the value of every money field that the fixture sets, so that a response can be searched for it.
const moneyValue = "7777.77"

// job is a task with the rows that new rows refer to.
type job struct {
	company  *testkit.Company
	relation relation
	// author writes the job's rows, and is the ticket's assignee and the user of employeeID.
	author *testkit.User

	customerID, projectID, taskID, ticketID, invoiceID, itemID, employeeID string
	// targetIDs holds one stored row of each subject.
	targetIDs map[string]string
}

// fixture is a company with one job of each relation to user. user is an admin until setRole is called.
type fixture struct {
	*testkit.Company
	user *testkit.User
	jobs []*job
}

func newFixture(t *testing.T) *fixture {
	company := testkit.NewCompany(t)
	company.Admin.Update("companies", company.ID, row{"labour_rate": moneyValue})
	user, colleague := company.AddUser(api.RoleAdmin), company.Admin
	assignedJob := newJob(t, assigned, user, nil)
	crewJob, removedJob := newJob(t, crew, colleague, nil), newJob(t, removed, user, nil)
	colleague.Update("tasks", crewJob.taskID, row{"crew_ids": []string{user.ID}})
	colleague.Update("tasks", removedJob.taskID, row{"assignee_id": nil})
	return &fixture{Company: company, user: user, jobs: []*job{
		assignedJob, crewJob, newJob(t, sameProject, colleague, assignedJob), removedJob, newJob(t, unrelated, colleague, nil),
	}}
}

// newJob creates a job in the project of sibling, or in a new project if sibling is nil.
func newJob(t *testing.T, jobRelation relation, author *testkit.User, sibling *job) *job {
	company := author.Company
	j := &job{company: company, relation: jobRelation, author: author, employeeID: author.GetEmployeeID()}
	if sibling != nil {
		j.customerID, j.projectID = sibling.customerID, sibling.projectID
	} else {
		j.customerID = company.AddCustomer()
		j.projectID = company.AddProject(row{"customer_id": j.customerID, "budget": moneyValue, "manager_id": author.ID})
	}
	j.taskID = company.AddTask(j.projectID, row{"assignee_id": author.ID})
	j.ticketID = company.AddTicket(row{"customer_id": j.customerID, "assignee_id": author.ID})
	j.invoiceID = company.Admin.Insert("invoices",
		row{"customer_id": j.customerID, "lines": testkit.BuildQuoteLines("9000000"), "status": "issued"})
	j.itemID = company.AddItem(row{"sale_price": moneyValue})
	company.ReceiveStock(j.itemID, "1000", moneyValue)
	j.addTargets(t)
	return j
}

// newForeignJob returns a job of another company.
func newForeignJob(t *testing.T) *job { return newJob(t, unrelated, testkit.NewCompany(t).Admin, nil) }

// addTargets sets targetIDs. The author must be an admin.
func (j *job) addTargets(t *testing.T) {
	j.targetIDs = map[string]string{}
	var inserts []testkit.Change
	for name, subject := range subjects {
		if subject.getTargetID != nil {
			j.targetIDs[name] = subject.getTargetID(j)
			continue
		}
		insert := testkit.NewInsert(getTable(name), subject.buildRow(j))
		j.targetIDs[name], inserts = insert.RowID(), append(inserts, insert)
	}
	testkit.RequireAccepted(t, j.author.PushAll(inserts...)...)
}

func (f *fixture) setRole(role api.Role) {
	f.Admin.Update("users", f.user.ID, row{"role": role})
	// A role change deletes the user's notifications.
	for _, j := range f.jobs {
		j.targetIDs["notifications"] = addNotification(j)
	}
}

// replaceTargets gives every job rows that no earlier role has updated or deleted.
func (f *fixture) replaceTargets(t *testing.T) {
	f.setRole(api.RoleAdmin)
	for _, j := range f.jobs {
		j.addTargets(t)
	}
}

// listAllowedRelations pushes one change per job as the user, and returns the relations whose change got past
// the permission checks: it was accepted, or rejected with ruleCode.
func (f *fixture) listAllowedRelations(t *testing.T, ruleCode api.ErrorCode, buildChange func(*job) testkit.Change) (allowed relations) {
	changes := make([]testkit.Change, len(f.jobs))
	for index, j := range f.jobs {
		changes[index] = buildChange(j)
	}
	for index, result := range f.user.PushAll(changes...) {
		if result.Code == nil || *result.Code == ruleCode {
			allowed = append(allowed, f.jobs[index].relation)
			continue
		}
		require.Contains(t, denialCodes, *result.Code, "%s in %s: %s", changes[index].Op, changes[index].Table, *result.Reason)
	}
	return allowed
}

var lastUniqueDate = time.Date(2001, time.January, 1, 0, 0, 0, 0, time.UTC)

// createUniqueDate keeps the fixture's attendance, leave and time entries from overlapping.
func createUniqueDate() string {
	lastUniqueDate = lastUniqueDate.AddDate(0, 0, 1)
	return lastUniqueDate.Format(time.DateOnly)
}

func listSortedKeys[Value any](values map[string]Value) []string {
	return slices.Sorted(maps.Keys(values))
}

// listEnumValues returns the values of the OpenAPI enum called schemaName.
func listEnumValues[Value ~string](schemaName string) (values []Value) {
	for _, value := range api.GetSchema(schemaName).Enum {
		values = append(values, Value(value.(string)))
	}
	return values
}
