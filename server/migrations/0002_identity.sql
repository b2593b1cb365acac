CREATE TABLE companies (
  LIKE synced_row_template INCLUDING ALL,
  name text NOT NULL,
  currency text NOT NULL,
  tax_rate numeric(6, 3) NOT NULL,
  time_zone text NOT NULL,
  address bytea,
  tax_id text,
  payment_instructions text,
  payment_terms_days integer NOT NULL,
  labour_rate numeric(18, 6) NOT NULL,
  books_locked_through date,
  next_invoice_number integer NOT NULL
);

CREATE TABLE users (
  LIKE synced_row_template INCLUDING ALL,
  name text NOT NULL,
  email text NOT NULL,
  role text NOT NULL,
  active boolean NOT NULL,
  invite_pending boolean NOT NULL,
  language text,
  digest_enabled boolean NOT NULL,
  scope_version integer NOT NULL
);
CREATE UNIQUE INDEX users_id ON users (id);
CREATE UNIQUE INDEX users_email ON users (lower(email));
