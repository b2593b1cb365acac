CREATE TABLE customers (
  LIKE synced_row_template INCLUDING ALL,
  type text NOT NULL,
  name text NOT NULL,
  phone bytea,
  email bytea,
  site_address bytea,
  billing_address bytea,
  roof_type text,
  monthly_kwh numeric(15, 3),
  created_by uuid NOT NULL,
  archived_at timestamptz
);

CREATE TABLE tickets (
  LIKE synced_row_template INCLUDING ALL,
  customer_id uuid NOT NULL,
  project_id uuid,
  subject text NOT NULL,
  description text,
  priority text NOT NULL,
  status text NOT NULL,
  assignee_id uuid
);
CREATE INDEX tickets_customer_id ON tickets (customer_id, company_id);
CREATE INDEX tickets_project_id ON tickets (project_id, company_id) WHERE project_id IS NOT NULL;

CREATE TABLE ticket_comments (
  LIKE synced_row_template INCLUDING ALL,
  ticket_id uuid NOT NULL,
  author_id uuid NOT NULL,
  body text NOT NULL
);
CREATE INDEX ticket_comments_ticket_id ON ticket_comments (ticket_id, company_id);

CREATE TABLE quotes (
  LIKE synced_row_template INCLUDING ALL,
  customer_id uuid NOT NULL,
  project_id uuid,
  number text,
  status text NOT NULL,
  site_address bytea,
  system_kwp numeric(8, 3),
  panel_count integer,
  inverter_model text,
  lines jsonb NOT NULL,
  tax_rate numeric(6, 3) NOT NULL,
  subtotal numeric(14, 2) NOT NULL,
  tax numeric(14, 2) NOT NULL,
  total numeric(14, 2) NOT NULL,
  specific_yield numeric(15, 3),
  price_per_kwh numeric(18, 6),
  payment_schedule jsonb NOT NULL,
  valid_until date,
  follow_up_date date,
  owner_id uuid,
  lost_reason text,
  signer_name text,
  signature bytea,
  decided_at timestamptz
);
CREATE UNIQUE INDEX quotes_number ON quotes (number, company_id);
CREATE INDEX quotes_customer_id ON quotes (customer_id, company_id);
CREATE INDEX quotes_project_id ON quotes (project_id, company_id) WHERE project_id IS NOT NULL;
