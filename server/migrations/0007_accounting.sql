CREATE TABLE invoices (
  LIKE synced_row_template INCLUDING ALL,
  customer_id uuid NOT NULL,
  project_id uuid,
  number text,
  opening_number text,
  status text NOT NULL,
  lines jsonb NOT NULL,
  tax_rate numeric(6, 3) NOT NULL,
  issue_date date,
  due_date date,
  bill_to_name text,
  billing_address bytea,
  subtotal numeric(14, 2) NOT NULL,
  tax numeric(14, 2) NOT NULL,
  total numeric(14, 2) NOT NULL,
  paid numeric(14, 2) NOT NULL,
  credited numeric(14, 2) NOT NULL,
  refunded numeric(14, 2) NOT NULL
);
CREATE UNIQUE INDEX invoices_number ON invoices (number, company_id) WHERE opening_number IS NULL OR status <> 'void';
CREATE INDEX invoices_customer_id ON invoices (customer_id, company_id);
CREATE INDEX invoices_project_id ON invoices (project_id, company_id) WHERE project_id IS NOT NULL;

CREATE TABLE payments (
  LIKE synced_row_template INCLUDING ALL,
  invoice_id uuid NOT NULL,
  amount numeric(14, 2) NOT NULL,
  date date NOT NULL,
  method text NOT NULL,
  reference text
);
CREATE INDEX payments_invoice_id ON payments (invoice_id, company_id);

CREATE TABLE expenses (
  LIKE synced_row_template INCLUDING ALL,
  project_id uuid,
  category text NOT NULL,
  amount numeric(14, 2) NOT NULL,
  tax_amount numeric(14, 2),
  date date NOT NULL,
  note text
);
CREATE INDEX expenses_project_id ON expenses (project_id, company_id) WHERE project_id IS NOT NULL;

CREATE TABLE credit_notes (
  LIKE synced_row_template INCLUDING ALL,
  invoice_id uuid NOT NULL,
  number text,
  date date NOT NULL,
  subtotal numeric(14, 2) NOT NULL,
  reason text,
  tax numeric(14, 2) NOT NULL,
  total numeric(14, 2) NOT NULL
);
CREATE UNIQUE INDEX credit_notes_number ON credit_notes (number, company_id);
CREATE INDEX credit_notes_invoice_id ON credit_notes (invoice_id, company_id);

CREATE TABLE refunds (
  LIKE synced_row_template INCLUDING ALL,
  invoice_id uuid NOT NULL,
  payment_id uuid,
  amount numeric(14, 2) NOT NULL,
  date date NOT NULL,
  method text NOT NULL
);
CREATE INDEX refunds_invoice_id ON refunds (invoice_id, company_id);
CREATE INDEX refunds_payment_id ON refunds (payment_id, company_id) WHERE payment_id IS NOT NULL;

CREATE TABLE milestones (
  LIKE synced_row_template INCLUDING ALL,
  project_id uuid NOT NULL,
  quote_id uuid,
  sort_index integer NOT NULL,
  label text NOT NULL,
  amount numeric(14, 2) NOT NULL,
  stage text,
  invoice_id uuid,
  was_drafted boolean NOT NULL
);
CREATE INDEX milestones_project_id ON milestones (project_id, company_id);
CREATE INDEX milestones_invoice_id ON milestones (invoice_id, company_id) WHERE invoice_id IS NOT NULL;
