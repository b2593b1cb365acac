package syncengine

import (
	"fmt"
	"slices"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/policy"
)

// scopeObservers watch every field that a read predicate of the policy depends on. They add scope entries,
// which a pull answers with the row if it is visible by then, and with its removal if not.
var scopeObservers = []database.Observer{
	database.NewObserver(trackTaskMembers),
	database.NewObserver(trackProjectCustomer),
	database.NewObserver(trackEmployeeUser),
	newVisibilityObserver("project_id", func(expense *model.Expense) bool { return expense.ProjectID != nil }),
	newVisibilityObserver("status", func(request *model.LeaveRequest) bool { return request.Status == api.LeaveStatusApproved }),
}

// dependentRows selects a table's rows by a parent's ID.
type dependentRows struct {
	prototype model.Row
	condition string
}

var (
	taskScope = []dependentRows{
		{&model.Task{}, "id = ?"},
		{&model.ChecklistItem{}, "task_id = ?"},
		{&model.TimeEntry{}, "task_id = ?"},
		{&model.CheckIn{}, "task_id = ?"},
		{&model.TaskNote{}, "task_id = ?"},
		{&model.MaterialUsage{}, "task_id = ?"},
	}
	projectScope = []dependentRows{
		{&model.Project{}, "id = ?"},
		{&model.ProjectMaterial{}, "project_id = ?"},
		{&model.Equipment{}, "project_id = ?"},
		{&model.StringTest{}, "project_id = ?"},
		{&model.Photo{}, "project_id = ?"},
		{&model.StockMovement{}, "project_id = ?"},
	}
	customerScope = []dependentRows{{&model.Customer{}, "id = ?"}}
	employeeScope = []dependentRows{
		{&model.Employee{}, "id = ?"},
		{&model.Attendance{}, "employee_id = ?"},
		{&model.LeaveRequest{}, "employee_id = ?"},
	}
)

func trackTaskMembers(tx *database.Tx, previous, current *model.Task) error {
	for _, userID := range model.SubtractMembers(previous, current) {
		if err := setTaskMembership(tx, previous, userID, false); err != nil {
			return err
		}
	}
	for _, userID := range model.SubtractMembers(current, previous) {
		if err := setTaskMembership(tx, current, userID, true); err != nil {
			return err
		}
	}
	return nil
}

func setTaskMembership(tx *database.Tx, task *model.Task, userID string, isCurrent bool) error {
	err := tx.Execute(`
		INSERT INTO task_members (company_id, user_id, task_id, project_id, is_current) VALUES (?, ?, ?, ?, ?)
		ON CONFLICT (user_id, task_id)
		DO UPDATE SET is_current = excluded.is_current, project_id = excluded.project_id, changed_at = now()`,
		tx.Actor.CompanyID, userID, task.ID, task.ProjectID, isCurrent)
	if err != nil {
		return err
	}
	user, err := database.Get[*model.User](tx, userID)
	if err != nil {
		return err
	}
	if err := addScopeEntries(tx, taskScope, task.ID, user); err != nil {
		return err
	}
	hasOtherTask, err := tx.Exists("task_members",
		"project_id = ? AND user_id = ? AND is_current AND task_id <> ?", task.ProjectID, userID, task.ID)
	if err != nil || hasOtherTask {
		return err
	}
	project, err := database.FindByID[*model.Project](tx, task.ProjectID)
	if err != nil || project == nil { // trackProjectCustomer handles a deleted project.
		return err
	}
	if err := addScopeEntries(tx, projectScope, project.ID, user); err != nil {
		return err
	}
	return addScopeEntries(tx, customerScope, project.CustomerID, user)
}

func trackProjectCustomer(tx *database.Tx, previous, current *model.Project) error {
	if previous == nil || current != nil && previous.CustomerID == current.CustomerID {
		return nil
	}
	members, err := database.List[*model.User](tx, "id IN (?)",
		tx.Query("task_members").Select("user_id").Where("project_id = ? AND is_current", previous.ID))
	if err != nil {
		return err
	}
	if err := addScopeEntries(tx, customerScope, previous.CustomerID, members...); err != nil || current == nil {
		return err
	}
	return addScopeEntries(tx, customerScope, current.CustomerID, members...)
}

func trackEmployeeUser(tx *database.Tx, previous, current *model.Employee) error {
	if previous == nil || current == nil || model.HasEqualField(previous, current, "user_id") {
		return nil
	}
	users, err := database.List[*model.User](tx, "id IN (?, ?)", previous.UserID, current.UserID)
	if err != nil {
		return err
	}
	return addScopeEntries(tx, employeeScope, current.ID, users...)
}

// newVisibilityObserver watches a field that decides who reads its own row. isShared reports whether the field
// gives a row its extra readers. Only their loss needs scope entries: the row's own entry brings it to a new reader.
func newVisibilityObserver[T model.Row](field string, isShared func(row T) bool) database.Observer {
	roles := policy.ListRolesReadingBy(model.GetTableName[T](), field)
	return database.NewObserver(func(tx *database.Tx, previous, current T) error {
		if model.IsNil(previous) || model.IsNil(current) || !isShared(previous) || isShared(current) {
			return nil
		}
		var users []*model.User
		if err := tx.Query("users").Select("id, role").Where("active AND role IN ?", roles).Find(&users).Error; err != nil {
			return err
		}
		return addScopeEntries(tx, []dependentRows{{current, "id = ?"}}, current.GetBase().ID, users...)
	})
}

// addScopeEntries adds an entry for each row in scope and each user who reads only part of that row's table.
func addScopeEntries(tx *database.Tx, scope []dependentRows, parentID string, users ...*model.User) error {
	for _, rows := range scope {
		table := rows.prototype.TableName()
		partialReaders := slices.DeleteFunc(slices.Clone(users), func(user *model.User) bool {
			return policy.GetGrant(user.Role, table).Read.Access() != api.AccessSome
		})
		if len(partialReaders) == 0 {
			continue
		}
		columns := "id AS row_id"
		if _, isPartitioned := rows.prototype.(model.PartitionedRow); isPartitioned {
			columns += ", project_id AS partition_id"
		}
		var entries []database.SyncEntry
		if err := tx.Query(table).Select(columns).Where(rows.condition, parentID).Scan(&entries).Error; err != nil {
			return fmt.Errorf("list %s in scope: %w", table, err)
		}
		for _, user := range partialReaders {
			for _, entry := range entries {
				entry.Table, entry.UserID = table, user.ID
				tx.AddSyncEntry(entry)
			}
		}
	}
	return nil
}
