CREATE TABLE projects (
  LIKE synced_row_template INCLUDING ALL,
  customer_id uuid NOT NULL,
  name text NOT NULL,
  site_address bytea,
  system_kwp numeric(8, 3) NOT NULL,
  panel_count integer,
  inverter_model text,
  budget numeric(14, 2),
  manager_id uuid,
  start_date date,
  target_date date,
  status text NOT NULL,
  quote_id uuid,
  override_reason text,
  contract_value numeric(14, 2),
  completed_at timestamptz,
  progress_pct integer NOT NULL,
  stage text NOT NULL,
  stage_counts jsonb NOT NULL,
  material_cost numeric(14, 2) NOT NULL,
  labour_cost numeric(14, 2) NOT NULL
);
CREATE INDEX projects_customer_id ON projects (customer_id, company_id);
CREATE INDEX projects_quote_id ON projects (quote_id, company_id) WHERE quote_id IS NOT NULL;

CREATE TABLE project_templates (
  LIKE synced_row_template INCLUDING ALL,
  name text NOT NULL,
  tasks jsonb NOT NULL
);

CREATE TABLE tasks (
  LIKE synced_row_template INCLUDING ALL,
  project_id uuid NOT NULL,
  stage text NOT NULL,
  title text NOT NULL,
  assignee_id uuid,
  crew_ids jsonb NOT NULL,
  due_date date,
  site bytea,
  instructions text,
  ticket_id uuid,
  status text NOT NULL,
  started_at timestamptz,
  completed_at timestamptz,
  reopened_at timestamptz,
  cancelled_at timestamptz,
  removal_times jsonb NOT NULL
);
CREATE INDEX tasks_project_id ON tasks (project_id, company_id);
CREATE INDEX tasks_ticket_id ON tasks (ticket_id, company_id) WHERE ticket_id IS NOT NULL;

CREATE TABLE time_entries (
  LIKE synced_row_template INCLUDING ALL,
  task_id uuid NOT NULL,
  project_id uuid NOT NULL,
  user_id uuid NOT NULL,
  started_at timestamptz NOT NULL,
  ended_at timestamptz,
  labour_cost numeric(14, 2) NOT NULL,
  labour_rate numeric(18, 6) NOT NULL,
  is_end_automatic boolean NOT NULL
);
CREATE INDEX time_entries_user_id ON time_entries (user_id, company_id, coalesce(ended_at, 'infinity'));
CREATE INDEX time_entries_task_id ON time_entries (task_id, company_id);
CREATE INDEX time_entries_project_id ON time_entries (project_id, company_id);

CREATE TABLE check_ins (
  LIKE synced_row_template INCLUDING ALL,
  task_id uuid NOT NULL,
  project_id uuid NOT NULL,
  user_id uuid NOT NULL,
  at timestamptz NOT NULL,
  lat bytea,
  lng bytea
);
CREATE INDEX check_ins_task_id ON check_ins (task_id, company_id);
CREATE INDEX check_ins_project_id ON check_ins (project_id, company_id);

CREATE TABLE task_notes (
  LIKE synced_row_template INCLUDING ALL,
  task_id uuid NOT NULL,
  project_id uuid NOT NULL,
  author_id uuid NOT NULL,
  body text NOT NULL
);
CREATE INDEX task_notes_task_id ON task_notes (task_id, company_id);
CREATE INDEX task_notes_project_id ON task_notes (project_id, company_id);

CREATE TABLE checklist_items (
  LIKE synced_row_template INCLUDING ALL,
  task_id uuid NOT NULL,
  project_id uuid NOT NULL,
  sort_index integer NOT NULL,
  label text NOT NULL,
  kind text NOT NULL,
  required boolean NOT NULL,
  unit text,
  min_value numeric(15, 3),
  max_value numeric(15, 3),
  answer bytea,
  skip_reason text,
  answered_by uuid
);
CREATE INDEX checklist_items_task_id ON checklist_items (task_id, company_id);
CREATE INDEX checklist_items_project_id ON checklist_items (project_id, company_id);

CREATE TABLE equipment (
  LIKE synced_row_template INCLUDING ALL,
  project_id uuid NOT NULL,
  item_id uuid NOT NULL,
  serial_number text NOT NULL,
  installed_on date NOT NULL,
  warranty_end date,
  replaced_by_id uuid
);
CREATE UNIQUE INDEX equipment_serial_number ON equipment (item_id, company_id, lower(serial_number));
CREATE INDEX equipment_project_id ON equipment (project_id, company_id);
CREATE INDEX equipment_replaced_by_id ON equipment (replaced_by_id, company_id) WHERE replaced_by_id IS NOT NULL;

CREATE TABLE string_tests (
  LIKE synced_row_template INCLUDING ALL,
  project_id uuid NOT NULL,
  label text NOT NULL,
  topology text NOT NULL,
  module_count integer NOT NULL,
  module_voc numeric(15, 3),
  module_isc numeric(15, 3),
  temperature_coefficient numeric(15, 3),
  cell_temperature numeric(15, 3),
  irradiance numeric(15, 3),
  measured_voc numeric(15, 3),
  measured_isc numeric(15, 3),
  insulation_megohms numeric(15, 3),
  polarity_correct boolean NOT NULL,
  user_id uuid NOT NULL
);
CREATE INDEX string_tests_project_id ON string_tests (project_id, company_id);
