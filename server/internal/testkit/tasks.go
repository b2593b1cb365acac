package testkit

// CompleteTask starts and completes an open task.
func (u *User) CompleteTask(taskID string) {
	u.t.Helper()
	RequireAccepted(u.t, u.PushAll(
		NewUpdate("tasks", taskID, Row{"status": "in_progress"}),
		NewUpdate("tasks", taskID, Row{"status": "done"}),
	)...)
}
