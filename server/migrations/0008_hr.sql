CREATE TABLE employees (
  LIKE synced_row_template INCLUDING ALL,
  user_id uuid,
  name text NOT NULL,
  position text,
  phone bytea,
  join_date date,
  archived_at timestamptz
);
CREATE UNIQUE INDEX employees_user_id ON employees (user_id, company_id) WHERE user_id IS NOT NULL;

CREATE TABLE attendance (
  LIKE synced_row_template INCLUDING ALL,
  employee_id uuid NOT NULL,
  date date NOT NULL,
  status text NOT NULL
);
CREATE UNIQUE INDEX attendance_natural_key ON attendance (employee_id, company_id, date);

CREATE TABLE leave_requests (
  LIKE synced_row_template INCLUDING ALL,
  employee_id uuid NOT NULL,
  "from" date NOT NULL,
  "to" date NOT NULL,
  reason bytea,
  status text NOT NULL
);
CREATE INDEX leave_requests_employee_id ON leave_requests (employee_id, company_id);
