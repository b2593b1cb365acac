CREATE TABLE notifications (
  LIKE synced_row_template INCLUDING ALL,
  user_id uuid NOT NULL,
  kind text NOT NULL,
  table_name text NOT NULL,
  row_id uuid NOT NULL,
  parameters jsonb NOT NULL,
  read_at timestamptz
);
CREATE INDEX notifications_row_id ON notifications (row_id, company_id);
CREATE INDEX notifications_user_id ON notifications (user_id, company_id);

-- The latest day, in company time, for which each company's morning emails were queued.
CREATE TABLE digest_runs (
  company_id uuid PRIMARY KEY,
  sent_on date NOT NULL
);
