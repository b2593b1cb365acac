-- The columns and primary key that every synced table copies. It holds no rows.
-- No index of a large table starts with company_id: for a company that the statistics do not know
-- yet, the planner would choose that index for any lookup, and read all the company's rows.
CREATE TABLE synced_row_template (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  edit_times jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY (id, company_id)
);

-- Every write transaction locks its company's row, so commit order equals synced_at order.
CREATE TABLE sync_clocks (
  company_id uuid PRIMARY KEY,
  synced_at timestamptz NOT NULL,
  epoch uuid NOT NULL DEFAULT gen_random_uuid()
);

-- The latest change of each row. A user_id other than the nil UUID marks a scope entry,
-- which tells that user alone that the row may have entered or left their scope.
CREATE TABLE sync_entries (
  company_id uuid NOT NULL,
  table_name text NOT NULL,
  row_id uuid NOT NULL,
  user_id uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000',
  partition_id uuid,
  synced_at timestamptz NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (row_id, table_name, user_id, company_id)
);
CREATE INDEX sync_entries_synced_at ON sync_entries (company_id, synced_at);

CREATE TABLE change_results (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  id text NOT NULL,
  result text NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE audit_logs (
  company_id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  entity text NOT NULL,
  entity_id uuid NOT NULL,
  action text NOT NULL,
  user_id uuid NOT NULL,
  at timestamptz NOT NULL,
  fields jsonb NOT NULL,
  PRIMARY KEY (company_id, sequence_number)
);

-- Everyone who is, or has been, the assignee or in the crew of a task.
CREATE TABLE task_members (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  task_id uuid NOT NULL,
  project_id uuid NOT NULL,
  is_current boolean NOT NULL,
  PRIMARY KEY (user_id, task_id)
);
CREATE INDEX task_members_project_id ON task_members (project_id, user_id);

CREATE TABLE document_counters (
  company_id uuid NOT NULL,
  prefix text NOT NULL,
  last_number integer NOT NULL,
  PRIMARY KEY (company_id, prefix)
);
