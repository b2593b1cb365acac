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
CREATE INDEX users_company_id ON users (company_id);
CREATE UNIQUE INDEX users_email ON users (lower(email));

CREATE TABLE credentials (
  user_id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  password_hash text NOT NULL
);

CREATE TABLE user_activity (
  user_id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  last_synced_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);

-- parent_hash is the token that was exchanged for this one.
CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  company_id uuid NOT NULL,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  parent_hash text,
  expires_at timestamptz NOT NULL
);
CREATE INDEX refresh_tokens_session_id ON refresh_tokens (session_id);

-- A user's latest invite code and latest reset code.
CREATE TABLE account_codes (
  user_id uuid NOT NULL,
  purpose text NOT NULL,
  company_id uuid NOT NULL,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, purpose)
);

CREATE TABLE rate_limits (
  key_hash text PRIMARY KEY,
  event_count integer NOT NULL,
  resets_at timestamptz NOT NULL
);

-- Side effects that wait for their transaction's commit. payload is ciphertext.
CREATE TABLE outbox (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  topic text NOT NULL,
  payload bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  dispatch_at timestamptz NOT NULL DEFAULT now(),
  locked_until timestamptz NOT NULL DEFAULT '-infinity'
);
CREATE INDEX outbox_dispatch_at ON outbox (dispatch_at);

-- One ciphertext for each key that has encrypted data. Its first four bytes are the key ID.
CREATE TABLE encryption_key_checks (ciphertext bytea NOT NULL);
CREATE UNIQUE INDEX encryption_key_checks_key_id ON encryption_key_checks (substring(ciphertext FOR 4));
