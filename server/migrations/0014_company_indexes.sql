-- The daily digest has no selective column but the company. Each predicate keeps other lookups off its index.
CREATE INDEX tasks_due ON tasks (company_id, due_date) WHERE due_date IS NOT NULL AND status NOT IN ('done', 'cancelled');
CREATE INDEX quotes_follow_up ON quotes (company_id, follow_up_date) WHERE follow_up_date IS NOT NULL AND status IN ('draft', 'sent');
CREATE INDEX invoices_unpaid ON invoices (company_id, due_date) WHERE status IN ('issued', 'part_paid');
CREATE INDEX items_stocked ON items (company_id) WHERE is_stocked AND archived_at IS NULL;

-- Notifications expire by age.
CREATE INDEX notifications_created_at ON notifications (created_at, company_id);

-- A predicate with OR reads all of a user's memberships.
CREATE INDEX task_members_user_id ON task_members (user_id) INCLUDE (task_id, project_id, is_current, changed_at);
