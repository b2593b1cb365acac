package policy

// isRecentMember ends a removed member's write access after the lifetime of a refresh token,
// which is the longest that a device stays signed in without learning of the removal.
const isRecentMember = "user_id = @user_id AND (is_current OR changed_at > now() - interval '60 days')"

// Sets of row IDs for the signed-in user. "Former" sets include the current rows.
// task_members needs no company filter, because a user ID belongs to one company.
const (
	ownTaskIDs       = "(SELECT task_id FROM task_members WHERE user_id = @user_id AND is_current)"
	formerTaskIDs    = "(SELECT task_id FROM task_members WHERE " + isRecentMember + ")"
	ownProjectIDs    = "(SELECT project_id FROM task_members WHERE user_id = @user_id AND is_current)"
	formerProjectIDs = "(SELECT project_id FROM task_members WHERE " + isRecentMember + ")"
	ownCustomerIDs   = "(SELECT customer_id FROM projects WHERE company_id = @company_id AND id IN " + ownProjectIDs + ")"
	ownEmployeeIDs   = "(SELECT id FROM employees WHERE company_id = @company_id AND user_id = @user_id)"
)

const (
	isSelf          Predicate = "id = @user_id"
	isOwnRow        Predicate = "user_id = @user_id"
	isAuthor        Predicate = "author_id = @user_id"
	isAssignee      Predicate = "assignee_id = @user_id"
	isOwnTask       Predicate = "id IN " + ownTaskIDs
	isFormerTask    Predicate = "id IN " + formerTaskIDs
	onOwnTask       Predicate = "task_id IN " + ownTaskIDs
	onFormerTask    Predicate = "task_id IN " + formerTaskIDs
	isOwnProject    Predicate = "id IN " + ownProjectIDs
	isFormerProject Predicate = "id IN " + formerProjectIDs
	inOwnProject    Predicate = "project_id IN " + ownProjectIDs
	inFormerProject Predicate = "project_id IN " + formerProjectIDs
	isOwnCustomer   Predicate = "id IN " + ownCustomerIDs
	ofOwnEmployee   Predicate = "employee_id IN " + ownEmployeeIDs
	hasProject      Predicate = "project_id IS NOT NULL"
	isApproved      Predicate = "status = 'approved'"
	isTicketPhoto   Predicate = "owner_type = 'ticket'"
	isTaskPhoto     Predicate = "owner_type = 'task' AND owner_id IN " + formerTaskIDs
	isProjectPhoto  Predicate = "owner_type = 'project' AND owner_id IN " + formerProjectIDs

	isFieldWorkPhoto     = isTaskPhoto + " OR " + isProjectPhoto
	isOwnRowOnOwnTask    = isOwnRow + " AND " + onOwnTask
	isOwnRowOnFormerTask = isOwnRow + " AND " + onFormerTask
	isOwnPendingLeave    = ofOwnEmployee + " AND status = 'pending'"
)

// Alone, a predicate on memberships is one index probe. Under OR, PostgreSQL reads all of the user's memberships.
var (
	// supersets maps a predicate on current memberships to the one that adds the former memberships.
	supersets = map[Predicate]Predicate{
		isOwnTask: isFormerTask, onOwnTask: onFormerTask, isOwnRowOnOwnTask: isOwnRowOnFormerTask,
		isOwnProject: isFormerProject, inOwnProject: inFormerProject,
	}
	// alternatives maps a predicate to the operands of its OR.
	alternatives = map[Predicate][]Predicate{isFieldWorkPhoto: {isTaskPhoto, isProjectPhoto}}
)
