CREATE TABLE public.account_codes (
    user_id uuid NOT NULL,
    purpose text NOT NULL,
    company_id uuid NOT NULL,
    code_hash text NOT NULL,
    attempt_count integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.attendance (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    employee_id uuid NOT NULL,
    date date NOT NULL,
    status text NOT NULL
);
CREATE TABLE public.audit_logs (
    company_id uuid NOT NULL,
    sequence_number bigint NOT NULL,
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    entity text NOT NULL,
    entity_id uuid NOT NULL,
    action text NOT NULL,
    user_id uuid NOT NULL,
    at timestamp with time zone NOT NULL,
    fields jsonb NOT NULL
);
ALTER TABLE public.audit_logs ALTER COLUMN sequence_number ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.audit_logs_sequence_number_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.change_results (
    company_id uuid NOT NULL,
    user_id uuid NOT NULL,
    id text NOT NULL,
    result text NOT NULL
);
CREATE TABLE public.check_ins (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    task_id uuid NOT NULL,
    project_id uuid NOT NULL,
    user_id uuid NOT NULL,
    at timestamp with time zone NOT NULL,
    lat bytea,
    lng bytea
);
CREATE TABLE public.checklist_items (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    task_id uuid NOT NULL,
    project_id uuid NOT NULL,
    sort_index integer NOT NULL,
    label text NOT NULL,
    kind text NOT NULL,
    required boolean NOT NULL,
    unit text,
    min_value numeric(15,3),
    max_value numeric(15,3),
    answer bytea,
    skip_reason text,
    answered_by uuid
);
CREATE TABLE public.companies (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    name text NOT NULL,
    currency text NOT NULL,
    tax_rate numeric(6,3) NOT NULL,
    time_zone text NOT NULL,
    address bytea,
    tax_id text,
    payment_instructions text,
    payment_terms_days integer NOT NULL,
    labour_rate numeric(18,6) NOT NULL,
    books_locked_through date,
    next_invoice_number integer NOT NULL
);
CREATE TABLE public.credentials (
    user_id uuid NOT NULL,
    company_id uuid NOT NULL,
    password_hash text NOT NULL
);
CREATE TABLE public.credit_notes (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    invoice_id uuid NOT NULL,
    number text,
    date date NOT NULL,
    subtotal numeric(14,2) NOT NULL,
    reason text,
    tax numeric(14,2) NOT NULL,
    total numeric(14,2) NOT NULL
);
CREATE TABLE public.customers (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    type text NOT NULL,
    name text NOT NULL,
    phone bytea,
    email bytea,
    site_address bytea,
    billing_address bytea,
    roof_type text,
    monthly_kwh numeric(15,3),
    created_by uuid NOT NULL,
    archived_at timestamp with time zone
);
CREATE TABLE public.digest_runs (
    company_id uuid NOT NULL,
    sent_on date NOT NULL
);
CREATE TABLE public.document_counters (
    company_id uuid NOT NULL,
    prefix text NOT NULL,
    last_number integer NOT NULL
);
CREATE TABLE public.employees (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    user_id uuid,
    name text NOT NULL,
    "position" text,
    phone bytea,
    join_date date,
    archived_at timestamp with time zone
);
CREATE TABLE public.encryption_key_checks (
    ciphertext bytea NOT NULL
);
CREATE TABLE public.equipment (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    project_id uuid NOT NULL,
    item_id uuid NOT NULL,
    serial_number text NOT NULL,
    installed_on date NOT NULL,
    warranty_end date,
    replaced_by_id uuid
);
CREATE TABLE public.expenses (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    project_id uuid,
    category text NOT NULL,
    amount numeric(14,2) NOT NULL,
    tax_amount numeric(14,2),
    date date NOT NULL,
    note text
);
CREATE TABLE public.invoices (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    customer_id uuid NOT NULL,
    project_id uuid,
    number text,
    opening_number text,
    status text NOT NULL,
    lines jsonb NOT NULL,
    tax_rate numeric(6,3) NOT NULL,
    issue_date date,
    due_date date,
    bill_to_name text,
    billing_address bytea,
    subtotal numeric(14,2) NOT NULL,
    tax numeric(14,2) NOT NULL,
    total numeric(14,2) NOT NULL,
    paid numeric(14,2) NOT NULL,
    credited numeric(14,2) NOT NULL,
    refunded numeric(14,2) NOT NULL
);
CREATE TABLE public.items (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    sku text NOT NULL,
    name text NOT NULL,
    category text NOT NULL,
    unit text NOT NULL,
    unit_cost numeric(18,6) NOT NULL,
    sale_price numeric(18,6),
    on_hand numeric(15,3) NOT NULL,
    reorder_level numeric(15,3) NOT NULL,
    reorder_qty numeric(15,3) NOT NULL,
    is_stocked boolean NOT NULL,
    supplier text,
    warranty_months integer,
    archived_at timestamp with time zone,
    CONSTRAINT items_on_hand_check CHECK ((on_hand >= (0)::numeric))
);
CREATE TABLE public.leave_requests (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    employee_id uuid NOT NULL,
    "from" date NOT NULL,
    "to" date NOT NULL,
    reason bytea,
    status text NOT NULL
);
CREATE TABLE public.material_usages (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    task_id uuid NOT NULL,
    project_id uuid NOT NULL,
    item_id uuid NOT NULL,
    qty numeric(15,3) NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.migrations (
    id character varying(255) NOT NULL
);
CREATE TABLE public.milestones (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    project_id uuid NOT NULL,
    quote_id uuid,
    sort_index integer NOT NULL,
    label text NOT NULL,
    amount numeric(14,2) NOT NULL,
    stage text,
    invoice_id uuid,
    was_drafted boolean NOT NULL
);
CREATE TABLE public.notifications (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    table_name text NOT NULL,
    row_id uuid NOT NULL,
    parameters jsonb NOT NULL,
    read_at timestamp with time zone
);
CREATE TABLE public.outbox (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    topic text NOT NULL,
    payload bytea NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    dispatch_at timestamp with time zone DEFAULT now() NOT NULL,
    locked_until timestamp with time zone DEFAULT '-infinity'::timestamp with time zone NOT NULL
);
CREATE TABLE public.payments (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    invoice_id uuid NOT NULL,
    amount numeric(14,2) NOT NULL,
    date date NOT NULL,
    method text NOT NULL,
    reference text
);
CREATE TABLE public.photos (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    owner_type text NOT NULL,
    owner_id uuid NOT NULL,
    project_id uuid,
    checklist_item_id uuid,
    user_id uuid NOT NULL,
    taken_at timestamp with time zone NOT NULL,
    object_key text,
    uploaded boolean NOT NULL
);
CREATE TABLE public.project_materials (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    project_id uuid NOT NULL,
    item_id uuid NOT NULL,
    allocated_qty numeric(15,3) NOT NULL,
    issued_qty numeric(15,3) NOT NULL,
    used_qty numeric(15,3) NOT NULL,
    automatic_qty numeric(15,3) NOT NULL
);
CREATE TABLE public.project_templates (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    name text NOT NULL,
    tasks jsonb NOT NULL
);
CREATE TABLE public.projects (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    customer_id uuid NOT NULL,
    name text NOT NULL,
    site_address bytea,
    system_kwp numeric(8,3) NOT NULL,
    panel_count integer,
    inverter_model text,
    budget numeric(14,2),
    manager_id uuid,
    start_date date,
    target_date date,
    status text NOT NULL,
    quote_id uuid,
    override_reason text,
    contract_value numeric(14,2),
    completed_at timestamp with time zone,
    progress_pct integer NOT NULL,
    stage text NOT NULL,
    stage_counts jsonb NOT NULL,
    material_cost numeric(14,2) NOT NULL,
    labour_cost numeric(14,2) NOT NULL
);
CREATE TABLE public.purchase_orders (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    number text,
    supplier text NOT NULL,
    status text NOT NULL,
    lines jsonb NOT NULL,
    expected_date date,
    tax_rate numeric(6,3),
    tax_amount numeric(14,2)
);
CREATE TABLE public.quotes (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    customer_id uuid NOT NULL,
    project_id uuid,
    number text,
    status text NOT NULL,
    site_address bytea,
    system_kwp numeric(8,3),
    panel_count integer,
    inverter_model text,
    lines jsonb NOT NULL,
    tax_rate numeric(6,3) NOT NULL,
    subtotal numeric(14,2) NOT NULL,
    tax numeric(14,2) NOT NULL,
    total numeric(14,2) NOT NULL,
    specific_yield numeric(15,3),
    price_per_kwh numeric(18,6),
    payment_schedule jsonb NOT NULL,
    valid_until date,
    follow_up_date date,
    owner_id uuid,
    lost_reason text,
    signer_name text,
    signature bytea,
    decided_at timestamp with time zone
);
CREATE TABLE public.rate_limits (
    key_hash text NOT NULL,
    event_count integer NOT NULL,
    resets_at timestamp with time zone NOT NULL
);
CREATE TABLE public.receipt_corrections (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    stock_movement_id uuid NOT NULL,
    qty numeric(15,3) NOT NULL,
    unit_cost numeric(18,6) NOT NULL
);
CREATE TABLE public.refresh_tokens (
    token_hash text NOT NULL,
    company_id uuid NOT NULL,
    session_id uuid NOT NULL,
    parent_hash text,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.refunds (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    invoice_id uuid NOT NULL,
    payment_id uuid,
    amount numeric(14,2) NOT NULL,
    date date NOT NULL,
    method text NOT NULL
);
CREATE TABLE public.sessions (
    id uuid NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.stock_movements (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    item_id uuid NOT NULL,
    type text NOT NULL,
    direction text,
    qty numeric(15,3) NOT NULL,
    project_id uuid,
    purchase_order_id uuid,
    note text,
    at timestamp with time zone NOT NULL,
    unit_cost numeric(18,6) NOT NULL,
    value_delta numeric(14,2) NOT NULL,
    user_id uuid NOT NULL,
    posted_on date NOT NULL,
    is_automatic boolean NOT NULL,
    sequence_number integer NOT NULL
);
CREATE TABLE public.string_tests (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    project_id uuid NOT NULL,
    label text NOT NULL,
    topology text NOT NULL,
    module_count integer NOT NULL,
    module_voc numeric(15,3),
    module_isc numeric(15,3),
    temperature_coefficient numeric(15,3),
    cell_temperature numeric(15,3),
    irradiance numeric(15,3),
    measured_voc numeric(15,3),
    measured_isc numeric(15,3),
    insulation_megohms numeric(15,3),
    polarity_correct boolean NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.sync_clocks (
    company_id uuid NOT NULL,
    synced_at timestamp with time zone NOT NULL,
    epoch uuid DEFAULT gen_random_uuid() NOT NULL
);
CREATE TABLE public.sync_entries (
    company_id uuid NOT NULL,
    table_name text NOT NULL,
    row_id uuid NOT NULL,
    user_id uuid DEFAULT '00000000-0000-0000-0000-000000000000'::uuid NOT NULL,
    partition_id uuid,
    synced_at timestamp with time zone NOT NULL,
    deleted boolean DEFAULT false NOT NULL
);
CREATE TABLE public.synced_row_template (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL
);
CREATE TABLE public.task_members (
    company_id uuid NOT NULL,
    user_id uuid NOT NULL,
    task_id uuid NOT NULL,
    project_id uuid NOT NULL,
    is_current boolean NOT NULL,
    changed_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.task_notes (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    task_id uuid NOT NULL,
    project_id uuid NOT NULL,
    author_id uuid NOT NULL,
    body text NOT NULL
);
CREATE TABLE public.tasks (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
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
    started_at timestamp with time zone,
    completed_at timestamp with time zone,
    reopened_at timestamp with time zone,
    cancelled_at timestamp with time zone,
    removal_times jsonb NOT NULL
);
CREATE TABLE public.ticket_comments (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    ticket_id uuid NOT NULL,
    author_id uuid NOT NULL,
    body text NOT NULL
);
CREATE TABLE public.tickets (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    customer_id uuid NOT NULL,
    project_id uuid,
    subject text NOT NULL,
    description text,
    priority text NOT NULL,
    status text NOT NULL,
    assignee_id uuid
);
CREATE TABLE public.time_entries (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    task_id uuid NOT NULL,
    project_id uuid NOT NULL,
    user_id uuid NOT NULL,
    started_at timestamp with time zone NOT NULL,
    ended_at timestamp with time zone,
    labour_cost numeric(14,2) NOT NULL,
    labour_rate numeric(18,6) NOT NULL,
    is_end_automatic boolean NOT NULL
);
CREATE TABLE public.unattached_objects (
    name text NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.user_activity (
    user_id uuid NOT NULL,
    company_id uuid NOT NULL,
    last_synced_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    edit_times jsonb DEFAULT '{}'::jsonb NOT NULL,
    name text NOT NULL,
    email text NOT NULL,
    role text NOT NULL,
    active boolean NOT NULL,
    invite_pending boolean NOT NULL,
    language text,
    digest_enabled boolean NOT NULL,
    scope_version integer NOT NULL
);
INSERT INTO public.account_codes VALUES ('0bcbc1b4-99c6-45af-8726-38650bb5a855', 'invite', '4594c346-e225-4600-a65e-18d08a693883', 'd7aedfd53302e7da0896d344e0e46f900e1462bbc88c21967a92e42a06ea007b', 0, '2027-01-16 21:19:30.420836+00');
INSERT INTO public.attendance VALUES ('4594c346-e225-4600-a65e-18d08a693883', '6dd7cc17-40c3-519a-b4ff-8d4ca01f5125', '2027-01-09 21:19:29.735007+00', '2027-01-09 21:19:29.735007+00', '{}', '9d88953b-df05-4c71-a6b3-659409b2d09e', '2027-01-09', 'present');
INSERT INTO public.attendance VALUES ('4594c346-e225-4600-a65e-18d08a693883', '825c30b3-2203-5760-9934-b1da775a8b57', '2027-01-09 21:19:29.744164+00', '2027-01-09 21:19:29.744164+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"date": 1799529569744164, "status": 1799529569744164, "employee_id": 1799529569744164}}', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', '2026-03-02', 'present');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 1, 'd5043811-e3a9-46a3-acd2-b898196a2fac', 'companies', '4594c346-e225-4600-a65e-18d08a693883', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.519669+00', '["currency", "name", "tax_rate", "time_zone"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 2, 'a1f3b8c8-5aba-45b0-8a73-fae6fd2788a7', 'users', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.519669+00', '["email", "name", "role"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 3, '9b9952cc-a884-475c-8f42-424c2d3d1ac2', 'companies', '4594c346-e225-4600-a65e-18d08a693883', 'update', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["address", "labour_rate"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 4, '5d68d88f-db05-4ea9-bc4e-4a34d2d76f42', 'customers', '26c32eea-2c2c-52b5-9513-07ce6148b969', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["billing_address", "email", "name", "phone", "site_address"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 5, '6a5b6985-53fc-4522-a51b-83426ef8b26c', 'quotes', '14aaeaaa-37ee-5d99-b950-6d085db69538', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["customer_id", "lines", "site_address"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 6, '1903435e-06ba-4d58-939a-0e1a4072e670', 'quotes', '14aaeaaa-37ee-5d99-b950-6d085db69538', 'update', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["signature", "signer_name", "status"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 7, 'ee456a9a-ef53-4ebb-9dad-fde3b69885cc', 'projects', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["customer_id", "quote_id", "site_address", "system_kwp"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 8, '3be79e0e-591e-451a-9252-d9c5d76397a1', 'milestones', '2215b8d3-a68c-5db4-91c1-6a8c41539ad3', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["amount", "label", "project_id", "stage"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 9, '5e86a8a9-f9e2-4f3b-a7c4-3c80ba60da49', 'tickets', '0c2dbbfd-3568-5229-9ebe-755043ab5c30', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["customer_id", "project_id", "subject"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 10, 'fa817ee6-947c-4c6f-808e-40e6df18dcd4', 'ticket_comments', '3e88dd2c-7c3b-5c81-98cd-da152f40482e', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["body", "ticket_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 11, '7e8875e2-3d3a-4c21-9236-de318fbeb338', 'project_templates', 'c1b68b19-9ac4-5caa-96c0-1978f0ce2519', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["name", "tasks"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 12, 'f9a5603a-01d5-4523-acd1-e0d6ac561c4d', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["project_id", "site", "stage", "title"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 13, '9cb243b1-251b-46ed-b396-41135bd66df3', 'time_entries', 'e6b49041-1f53-544e-8422-1a6bebdaa40b', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["ended_at", "started_at", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 14, '88944d45-8c11-4c20-ac83-ea1aea58525f', 'check_ins', 'cc841225-55ef-5678-beff-e2006be7228e', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["lat", "lng", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 15, 'a77675d8-df1f-403f-816f-95c04d0486b7', 'task_notes', '5bca4f9a-773b-5f70-a646-af1bfc998676', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["body", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 16, '809a5a25-07a8-4fed-9616-836636db4bfa', 'checklist_items', 'fada8465-e311-5553-a058-dc7afd40965b', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["answer", "kind", "label", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 17, '0379f406-0dcf-4589-a125-3cdc12c68603', 'photos', '6fda8760-4323-51a9-a199-b96380b336cc', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["owner_id", "owner_type"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 18, 'ba3330f4-388e-4752-bd33-b18bff3f14a7', 'string_tests', 'bcefd8ef-e4e1-5def-822c-65dfebe0e6ab', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["cell_temperature", "insulation_megohms", "irradiance", "label", "measured_isc", "measured_voc", "module_count", "module_isc", "module_voc", "polarity_correct", "project_id", "temperature_coefficient"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 19, '2b9dc942-b239-479c-a22b-68f6b230dfaf', 'items', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["category", "name", "sku", "warranty_months"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 20, '7019665e-397a-4455-b5d8-62680753391c', 'purchase_orders', '3f5509b9-1734-5145-9f61-c04d2ea151ca', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["lines", "supplier"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 21, 'a81c71b7-f9e4-4a22-bb96-2633fd6304bb', 'stock_movements', '8a935e43-8d9a-5123-bdd8-a8672aaa92cd', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["item_id", "qty", "type", "unit_cost"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 22, 'ab006322-c54e-48e9-a658-33d5e2f3ac1a', 'receipt_corrections', '1d25eead-d86c-5e8c-8fed-15462ca41067', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["qty", "stock_movement_id", "unit_cost"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 23, '57f3080f-efe3-4470-a3e1-32eee6f9bc81', 'project_materials', '6113c2c9-cb5b-567f-b1b0-69428cdd8075', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["allocated_qty", "item_id", "project_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 24, '8c070e5c-3dfe-4931-84c5-81f815677f18', 'material_usages', '91746844-5a1d-5153-b2ec-2a077fe38d5c', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["item_id", "qty", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 25, '0ee8f30f-19cb-4c83-a6ab-208837d457be', 'equipment', '79bb5094-51db-51b3-920e-bae602667c21', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["item_id", "project_id", "serial_number"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 26, '89b4e50b-f6c0-488d-b26f-64a32b0c9ab3', 'invoices', 'b49b7623-3894-5d66-9364-ac6479114b73', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["customer_id", "lines", "project_id", "tax_rate"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 27, '59ed0318-3a15-4269-9754-979f21ec4c9a', 'invoices', 'b49b7623-3894-5d66-9364-ac6479114b73', 'update', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["status"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 28, '9777e5c2-553f-4439-b1b3-5cb50b4bf66f', 'payments', '9d656420-c093-5f41-bf1d-ded183ffa60e', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["amount", "invoice_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 29, '8f2c0773-d5c8-4b83-9c3d-39fb2f0c4309', 'credit_notes', '167213c7-8d82-5db3-980f-1fe50c26d5dc', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["invoice_id", "reason", "subtotal"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 30, 'fc830280-748c-4d17-ab34-ba1275f2e484', 'refunds', '5677a250-5bfc-5d4e-975e-4fa9007e5c6e', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["amount", "invoice_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 31, 'ebf9f612-1171-40ee-86e9-61826b42eb08', 'expenses', '4b283e17-1f2a-5047-961f-69fd84bd4186', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["amount", "category", "project_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 32, '02925a94-2090-49a2-a54d-564dd75efe34', 'employees', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["name", "phone"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 33, 'dd3af3d1-c9b5-4c90-bf89-e7e1dc013436', 'attendance', '825c30b3-2203-5760-9934-b1da775a8b57', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["date", "employee_id", "status"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 34, 'e568cae7-50b2-41de-a428-6a42b489b06f', 'leave_requests', '11a874c7-5f33-5c51-9664-9b8b429460a0', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.758222+00', '["employee_id", "from", "reason", "to"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 35, '876c404c-83fe-4b62-9349-c9d7867f4682', 'photos', 'd52edb4b-d76a-4ae9-85fa-ee5b40c8c29c', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:30.367484+00', '["owner_id", "owner_type"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 36, 'ea4d9245-fdf2-4d3a-83bf-d0660d6313c1', 'users', '0bcbc1b4-99c6-45af-8726-38650bb5a855', 'insert', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:30.420836+00', '["email", "name", "role"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('4594c346-e225-4600-a65e-18d08a693883', 37, '1d1d2232-d7c7-42fc-8c9c-a884154fe77f', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', 'update', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:30.478011+00', '["assignee_id"]');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'd4035719-d708-4ab0-befb-02b5a04761f9', '{"id":"d4035719-d708-4ab0-befb-02b5a04761f9","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '5bcc270a-ddc7-4b57-b00d-71ad470c47aa', '{"id":"5bcc270a-ddc7-4b57-b00d-71ad470c47aa","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '52c81fd5-8089-4b25-a708-72fca56cb8ed', '{"id":"52c81fd5-8089-4b25-a708-72fca56cb8ed","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '9aeb1017-a708-4ec1-9be1-c2aa3d3202bf', '{"id":"9aeb1017-a708-4ec1-9be1-c2aa3d3202bf","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'f64544a6-d308-4c08-a3aa-3cd5fba2549e', '{"id":"f64544a6-d308-4c08-a3aa-3cd5fba2549e","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '46fca70e-dcd3-4691-b2b3-f665064c83c6', '{"id":"46fca70e-dcd3-4691-b2b3-f665064c83c6","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'e18c5f06-1adc-4ed9-85e3-fc09a5f7c928', '{"id":"e18c5f06-1adc-4ed9-85e3-fc09a5f7c928","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '263d3cb5-69c2-4446-9231-8d9615d2d51e', '{"id":"263d3cb5-69c2-4446-9231-8d9615d2d51e","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'e8556edf-2ac1-4c68-884a-a0e3a9b62799', '{"id":"e8556edf-2ac1-4c68-884a-a0e3a9b62799","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'aaebb5f6-9657-441d-af25-d3eecb21ddc8', '{"id":"aaebb5f6-9657-441d-af25-d3eecb21ddc8","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'dcc2bf3f-46a3-4d6d-8259-b22152a7e690', '{"id":"dcc2bf3f-46a3-4d6d-8259-b22152a7e690","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'f9fbda32-b7a6-4e52-b840-408ed761d64b', '{"id":"f9fbda32-b7a6-4e52-b840-408ed761d64b","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '0550cb16-e721-45f4-8d01-86015d4b9b74', '{"id":"0550cb16-e721-45f4-8d01-86015d4b9b74","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'c9112fb9-1907-4cd5-8c58-c25249b9dfa3', '{"id":"c9112fb9-1907-4cd5-8c58-c25249b9dfa3","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'ef737ddb-6729-4fd5-92c5-7f5c18ed9f20', '{"id":"ef737ddb-6729-4fd5-92c5-7f5c18ed9f20","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '190da06b-4543-4c17-89a2-af6db68d4224', '{"id":"190da06b-4543-4c17-89a2-af6db68d4224","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'ea245075-3f2e-486b-86ce-ddbb1cfe05a3', '{"id":"ea245075-3f2e-486b-86ce-ddbb1cfe05a3","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'e0ecbbbd-c9d6-465e-a5d8-6e4ecdf2171d', '{"id":"e0ecbbbd-c9d6-465e-a5d8-6e4ecdf2171d","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'ba45c528-aced-44ba-9283-2a91ece68b37', '{"id":"ba45c528-aced-44ba-9283-2a91ece68b37","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '499ba0c8-ae63-4054-8b2c-4bb52751ef3b', '{"id":"499ba0c8-ae63-4054-8b2c-4bb52751ef3b","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'b94f91a2-5bfb-4025-b26d-7c2a019d897f', '{"id":"b94f91a2-5bfb-4025-b26d-7c2a019d897f","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '11a07d12-d2d3-4af8-bef0-de420d5568c2', '{"id":"11a07d12-d2d3-4af8-bef0-de420d5568c2","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'fa925d27-563f-41a7-b5b7-d702e8884eb5', '{"id":"fa925d27-563f-41a7-b5b7-d702e8884eb5","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'e773bf7f-a400-4fbf-9994-224683e526c9', '{"id":"e773bf7f-a400-4fbf-9994-224683e526c9","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'fe3a6ea2-4a51-4205-bce1-32ce225670ff', '{"id":"fe3a6ea2-4a51-4205-bce1-32ce225670ff","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'bbd664bc-afc4-4c4f-948f-2c8ffba953aa', '{"id":"bbd664bc-afc4-4c4f-948f-2c8ffba953aa","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '37c47b7a-6499-449d-880e-756217a51672', '{"id":"37c47b7a-6499-449d-880e-756217a51672","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'b9f6bfd7-994f-4301-befa-7987e72eae22', '{"id":"b9f6bfd7-994f-4301-befa-7987e72eae22","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '579162a2-6b91-40bd-a4e9-55feb514a242', '{"id":"579162a2-6b91-40bd-a4e9-55feb514a242","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '55058e90-0b88-410c-8eaa-c0c91450c7f1', '{"id":"55058e90-0b88-410c-8eaa-c0c91450c7f1","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'e4232466-9781-4c35-bac2-c120db0a2ceb', '{"id":"e4232466-9781-4c35-bac2-c120db0a2ceb","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '23249c76-f810-4912-a1c6-1caf4ae7ad28', '{"id":"23249c76-f810-4912-a1c6-1caf4ae7ad28","status":"accepted"}');
INSERT INTO public.change_results VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'bb5787e2-7f16-48b4-b785-566dc65df7fb', '{"id":"bb5787e2-7f16-48b4-b785-566dc65df7fb","status":"accepted"}');
INSERT INTO public.check_ins VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'cc841225-55ef-5678-beff-e2006be7228e', '2027-01-09 21:19:29.735007+00', '2027-01-09 21:19:29.735007+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"lat": 1799529569735007, "lng": 1799529569735007, "task_id": 1799529569735007}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.735007+00', '\xb9a6b58ff3b2ccae3757b3a3ca2b8511a1589a90ac06d9a8eca6d8631059af958fef0ad4512340946aa089', '\xb9a6b58f48bd326fcf9c0f032f896dc9e2102c1193698fe0b90f4af713a5406148130e17d19e52e09a9e5e5dec');
INSERT INTO public.checklist_items VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'fada8465-e311-5553-a058-dc7afd40965b', '2027-01-09 21:19:29.735012+00', '2027-01-09 21:19:29.735012+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"kind": 1799529569735012, "label": 1799529569735012, "answer": 1799529569735012, "task_id": 1799529569735012}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 0, 'Sign-off', 'signature', false, NULL, NULL, NULL, '\xb9a6b58fe469851ebbeaf61dd20ffd193cbdaf1c87bcdb1871f12380090a9010fcd04feaaa30b26c1b1c3158a25f2f1dcebc0fd6', NULL, 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f');
INSERT INTO public.companies VALUES ('4594c346-e225-4600-a65e-18d08a693883', '4594c346-e225-4600-a65e-18d08a693883', '2027-01-09 21:19:29.519669+00', '2027-01-09 21:19:29.734956+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"address": 1799529569734956, "labour_rate": 1799529569734956}}', 'Ridgeline Solar', 'USD', 10.000, 'UTC', '\xb9a6b58fa81ae9fc5438b8e753dc6e7bffaf04f7088172c08f9425ab1e22723751834ec79ad2332b55d5bd19c55373704c3206cd5ae45d', NULL, NULL, 14, 45.000000, NULL, 2);
INSERT INTO public.credentials VALUES ('e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '4594c346-e225-4600-a65e-18d08a693883', '$2a$04$D.Hc8hAcy39vGd8dkqwOkeM8o/dbui2MXN4YimVtEnUXtftcSApda');
INSERT INTO public.credit_notes VALUES ('4594c346-e225-4600-a65e-18d08a693883', '167213c7-8d82-5db3-980f-1fe50c26d5dc', '2027-01-09 21:19:29.735064+00', '2027-01-09 21:19:29.735064+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"reason": 1799529569735064, "subtotal": 1799529569735064, "invoice_id": 1799529569735064}}', 'b49b7623-3894-5d66-9364-ac6479114b73', 'CN-0001', '2027-01-09', 100.00, 'Late start', 10.00, 110.00);
INSERT INTO public.customers VALUES ('4594c346-e225-4600-a65e-18d08a693883', '26c32eea-2c2c-52b5-9513-07ce6148b969', '2027-01-09 21:19:29.734964+00', '2027-01-09 21:19:29.734964+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"name": 1799529569734964, "email": 1799529569734964, "phone": 1799529569734964, "site_address": 1799529569734964, "billing_address": 1799529569734964}}', 'customer', 'Nora Whitfield', '\xb9a6b58f3933b11dcdda4087d50d400654016bbeb77dcba83d5c526b642e24e7b9aca25a6f32c48e1d4e223c', '\xb9a6b58ff9083c89c09408121014eb79548870f94c2bbe48a8a7647108b7c1b180db643f2d7680b60af725df53d7925e925ff0c9f5e1', '\xb9a6b58ffceca9633ce2e134411d13176004ea336e0e0ca0aee6d7e88126dd6aa32dfb18d65f58bd3c5066aa87ca467b59a44c25a93eae6fbb', '\xb9a6b58fc50607909a01ba8e14ede028a47838e79750d3cf7de54036318844ef16c76a586b93ec4fb7ab0c9c3801f3442367dd4fea88829e', NULL, NULL, 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', NULL);
INSERT INTO public.digest_runs VALUES ('4594c346-e225-4600-a65e-18d08a693883', '2027-01-09');
INSERT INTO public.document_counters VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'QUO', 1);
INSERT INTO public.document_counters VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'PO', 1);
INSERT INTO public.document_counters VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'CN', 1);
INSERT INTO public.employees VALUES ('4594c346-e225-4600-a65e-18d08a693883', '9d88953b-df05-4c71-a6b3-659409b2d09e', '2027-01-09 21:19:29.519669+00', '2027-01-09 21:19:29.519669+00', '{}', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'Maya Okafor', NULL, NULL, NULL, NULL);
INSERT INTO public.employees VALUES ('4594c346-e225-4600-a65e-18d08a693883', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', '2027-01-09 21:19:29.735071+00', '2027-01-09 21:19:29.735071+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"name": 1799529569735071, "phone": 1799529569735071}}', NULL, 'Theo Marsh', NULL, '\xb9a6b58f31916db4a1f561cc398c1b764b1deb85eb0310a2a262840e72bc4e5db5c16d81f8cb60097c7039fa', NULL, NULL);
INSERT INTO public.encryption_key_checks VALUES ('\xb9a6b58ff077d499657c6de98cbb1ccb135b64e835430db302f0e1fdf8af62b9');
INSERT INTO public.equipment VALUES ('4594c346-e225-4600-a65e-18d08a693883', '79bb5094-51db-51b3-920e-bae602667c21', '2027-01-09 21:19:29.735052+00', '2027-01-09 21:19:29.735052+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"item_id": 1799529569735052, "project_id": 1799529569735052, "serial_number": 1799529569735052}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'PN440-000231', '2027-01-09', '2052-01-09', NULL);
INSERT INTO public.expenses VALUES ('4594c346-e225-4600-a65e-18d08a693883', '4b283e17-1f2a-5047-961f-69fd84bd4186', '2027-01-09 21:19:29.735069+00', '2027-01-09 21:19:29.735069+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"amount": 1799529569735069, "category": 1799529569735069, "project_id": 1799529569735069}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'Permit', 250.00, NULL, '2027-01-09', NULL);
INSERT INTO public.invoices VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'b49b7623-3894-5d66-9364-ac6479114b73', '2027-01-09 21:19:29.735057+00', '2027-01-09 21:19:29.735059+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"lines": 1799529569735057, "tax_rate": 1799529569735057, "project_id": 1799529569735057, "customer_id": 1799529569735057}}', '26c32eea-2c2c-52b5-9513-07ce6148b969', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'INV-0001', NULL, 'paid', '[{"qty": "1", "desc": "7.04 kWp system", "price": "1000", "item_id": null}]', 10.000, '2027-01-09', '2027-01-23', 'Nora Whitfield', '\xb9a6b58f3789ff923a301eb727dca42f7e7b58b1d94c052a75752a92b8dcad9cc11c57da10d06f4410cafb6238526cc51a8990948b1b0f22', 1000.00, 100.00, 1100.00, 1100.00, 110.00, 50.00);
INSERT INTO public.items VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', '2027-01-09 21:19:29.735025+00', '2027-01-09 21:19:29.735025+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"sku": 1799529569735025, "name": 1799529569735025, "category": 1799529569735025, "warranty_months": 1799529569735025}}', 'PNL-440', '440 W mono panel', 'panel', 'pcs', 98.500000, NULL, 4.000, 0.000, 0.000, true, NULL, 300, NULL);
INSERT INTO public.leave_requests VALUES ('4594c346-e225-4600-a65e-18d08a693883', '11a874c7-5f33-5c51-9664-9b8b429460a0', '2027-01-09 21:19:29.74417+00', '2027-01-09 21:19:29.74417+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"to": 1799529569744170, "from": 1799529569744170, "reason": 1799529569744170, "employee_id": 1799529569744170}}', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', '2026-04-06', '2026-04-10', '\xb9a6b58fed08742080a1dc835a14f42387b3c9885abd624c304e2361d9ed612f8096854a2b091b1ed2d3f1fa', 'pending');
INSERT INTO public.material_usages VALUES ('4594c346-e225-4600-a65e-18d08a693883', '91746844-5a1d-5153-b2ec-2a077fe38d5c', '2027-01-09 21:19:29.735049+00', '2027-01-09 21:19:29.735049+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"qty": 1799529569735049, "item_id": 1799529569735049, "task_id": 1799529569735049}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 16.000, 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f');
INSERT INTO public.migrations VALUES ('0001_sync.sql');
INSERT INTO public.migrations VALUES ('0002_identity.sql');
INSERT INTO public.migrations VALUES ('0003_crm.sql');
INSERT INTO public.migrations VALUES ('0004_projects.sql');
INSERT INTO public.migrations VALUES ('0005_photos.sql');
INSERT INTO public.migrations VALUES ('0006_inventory.sql');
INSERT INTO public.migrations VALUES ('0007_accounting.sql');
INSERT INTO public.migrations VALUES ('0008_hr.sql');
INSERT INTO public.migrations VALUES ('0009_notifications.sql');
INSERT INTO public.migrations VALUES ('0010_task_member_times.sql');
INSERT INTO public.migrations VALUES ('0011_unattached_objects.sql');
INSERT INTO public.milestones VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'b9c3f5a0-3995-47cb-95b0-f826a84b6864', '2027-01-09 21:19:29.734978+00', '2027-01-09 21:19:29.734978+00', '{}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '14aaeaaa-37ee-5d99-b950-6d085db69538', 0, 'Full payment', 10000.00, 'commissioning', NULL, false);
INSERT INTO public.milestones VALUES ('4594c346-e225-4600-a65e-18d08a693883', '2215b8d3-a68c-5db4-91c1-6a8c41539ad3', '2027-01-09 21:19:29.734983+00', '2027-01-09 21:19:29.734983+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"label": 1799529569734983, "stage": 1799529569734983, "amount": 1799529569734983, "project_id": 1799529569734983}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', NULL, 0, 'Installation', 4000.00, 'installation', NULL, false);
INSERT INTO public.notifications VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'cf3214e3-352b-4a0c-9120-1d5efa7d5d9c', '2027-01-09 21:19:30.463015+00', '2027-01-09 21:19:30.463015+00', '{}', '0bcbc1b4-99c6-45af-8726-38650bb5a855', 'task_assigned', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '{"task": "Mount panels", "project": "Nora Whitfield · 7.04 kWp"}', NULL);
INSERT INTO public.outbox VALUES ('a0654301-bd42-4d3f-bbc6-ad489d8bef14', 'mail', '\xb9a6b58fbf830e7ed0c8779d96b5c3a0463f9e28c8d2d9a32321cff56efb66cf36a2f9510f296b238932813113d0af0b9fd66a67505059d7bb9560306283d934244cfc0b053b9267a447a710d73d5260731dcafb302cf471decb29c6316634e56ddacf2e5af65bd95f801dda1deb6d894498a5e77b6fed90519118885a59bfffb16a2df1017ce6f0b88d4289d3a97b248f091cf956e2404ce7221e1049de916a360ff04f740d84486df2958bc487a23302e990ed3498c120cf6169ccd99d77409d3f03db961a10eda3cf03939ebb3fb08e7b20a80104678fe6ad8e07f81c438f038bc05b33ec8232dd35907b46e251aa8fc015d2a9f215877f6fcc053c6c6f472d691bbcb296c1d6c997926b1c12d2cc370b06f665e76feb2542d0de9369b6c6b529a73248b72e68299206e59819993567d7877351100d321cce1020a8fbd1aed3f8a3a6aa7c6d85c542bd8c9345398bde2a4e987f7aeae27579df297da94cc1c234f004eaff10afba9436d601a04870c0ea3e4e1f642f8133', '2027-01-09 21:19:30.419736+00', '2027-01-09 21:19:30.419736+00', '-infinity');
INSERT INTO public.payments VALUES ('4594c346-e225-4600-a65e-18d08a693883', '9d656420-c093-5f41-bf1d-ded183ffa60e', '2027-01-09 21:19:29.735061+00', '2027-01-09 21:19:29.735061+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"amount": 1799529569735061, "invoice_id": 1799529569735061}}', 'b49b7623-3894-5d66-9364-ac6479114b73', 1100.00, '2027-01-09', 'bank', NULL);
INSERT INTO public.photos VALUES ('4594c346-e225-4600-a65e-18d08a693883', '6fda8760-4323-51a9-a199-b96380b336cc', '2027-01-09 21:19:29.735016+00', '2027-01-09 21:19:29.735016+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"owner_id": 1799529569735016, "owner_type": 1799529569735016}}', 'task', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', NULL, 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.735016+00', NULL, false);
INSERT INTO public.photos VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'd52edb4b-d76a-4ae9-85fa-ee5b40c8c29c', '2027-01-09 21:19:30.367484+00', '2027-01-09 21:19:30.367484+00', '{}', 'task', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', NULL, 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:30.367484+00', '0146a89d-f2f4-42e5-80bd-347c2aa8eeeb', true);
INSERT INTO public.project_materials VALUES ('4594c346-e225-4600-a65e-18d08a693883', '6113c2c9-cb5b-567f-b1b0-69428cdd8075', '2027-01-09 21:19:29.735047+00', '2027-01-09 21:19:29.735047+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"item_id": 1799529569735047, "project_id": 1799529569735047, "allocated_qty": 1799529569735047}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 16.000, 16.000, 16.000, 16.000);
INSERT INTO public.project_templates VALUES ('4594c346-e225-4600-a65e-18d08a693883', '83a92e0b-a26e-4f69-8dec-f025d4fbb90a', '2027-01-09 21:19:29.519669+00', '2027-01-09 21:19:29.519669+00', '{}', 'Residential', '[{"stage": "survey", "title": "Book survey", "checklist": [], "due_offset_days": 1}, {"stage": "survey", "title": "Roof, shade and electrical survey", "checklist": [{"kind": "photo", "unit": null, "label": "Building with street number", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Roof before work", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Meter and main panel", "required": true, "max_value": null, "min_value": null}, {"kind": "number", "unit": "A", "label": "Main breaker rating", "required": false, "max_value": null, "min_value": null}, {"kind": "text", "unit": null, "label": "Shade and obstructions", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 5}, {"stage": "design", "title": "Layout and strings", "checklist": [], "due_offset_days": 8}, {"stage": "design", "title": "Single-line diagram", "checklist": [], "due_offset_days": 10}, {"stage": "design", "title": "Customer approves design", "checklist": [], "due_offset_days": 12}, {"stage": "permit", "title": "Submit permit", "checklist": [], "due_offset_days": 14}, {"stage": "permit", "title": "Submit grid application", "checklist": [], "due_offset_days": 14}, {"stage": "permit", "title": "Permit and grid approval received", "checklist": [{"kind": "text", "unit": null, "label": "Permit number", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 28}, {"stage": "procurement", "title": "Order shortages", "checklist": [], "due_offset_days": 29}, {"stage": "procurement", "title": "Pick the job kit", "checklist": [], "due_offset_days": 37}, {"stage": "installation", "title": "Safety check", "checklist": [{"kind": "check", "unit": null, "label": "Fall protection in place", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Crew briefed on site hazards", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 38}, {"stage": "installation", "title": "Mounting", "checklist": [{"kind": "photo", "unit": null, "label": "Attachment with its flashing", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Rails and earthing before panels", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 38}, {"stage": "installation", "title": "Panels and DC wiring", "checklist": [{"kind": "number", "unit": "Nm", "label": "Clamp torque", "required": true, "max_value": "18", "min_value": "14"}, {"kind": "photo", "unit": null, "label": "Panel label", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Cables under the array", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Open junction box", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Each finished array", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 39}, {"stage": "installation", "title": "Inverter and AC wiring", "checklist": [{"kind": "photo", "unit": null, "label": "Inverter label", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "All electrical equipment in one view", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Grid interconnection", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Warning labels fitted", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 39}, {"stage": "inspection", "title": "Quality review", "checklist": [{"kind": "check", "unit": null, "label": "Installation matches the design", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Serial numbers recorded", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 40}, {"stage": "inspection", "title": "Authority inspection", "checklist": [{"kind": "pass_fail", "unit": null, "label": "Inspection result", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Inspection report", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 42}, {"stage": "commissioning", "title": "Electrical tests", "checklist": [{"kind": "check", "unit": null, "label": "String tests recorded", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Isolators and shutdown tested", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 39}, {"stage": "commissioning", "title": "Permission to operate", "checklist": [], "due_offset_days": 54}, {"stage": "commissioning", "title": "Monitoring and handover", "checklist": [{"kind": "photo", "unit": null, "label": "Monitoring showing production", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Shutdown explained to the customer", "required": true, "max_value": null, "min_value": null}, {"kind": "signature", "unit": null, "label": "Customer sign-off", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 56}]');
INSERT INTO public.project_templates VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'a9744cda-bf1a-4493-8acf-17e44295a9b0', '2027-01-09 21:19:29.519669+00', '2027-01-09 21:19:29.519669+00', '{}', 'Commercial', '[{"stage": "survey", "title": "Book survey", "checklist": [], "due_offset_days": 2}, {"stage": "survey", "title": "Roof, shade and electrical survey", "checklist": [{"kind": "photo", "unit": null, "label": "Building with street number", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Roof before work", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Meter and main panel", "required": true, "max_value": null, "min_value": null}, {"kind": "number", "unit": "A", "label": "Main breaker rating", "required": false, "max_value": null, "min_value": null}, {"kind": "text", "unit": null, "label": "Shade and obstructions", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 10}, {"stage": "survey", "title": "Structural study", "checklist": [], "due_offset_days": 21}, {"stage": "design", "title": "Layout and strings", "checklist": [], "due_offset_days": 28}, {"stage": "design", "title": "Single-line diagram", "checklist": [], "due_offset_days": 35}, {"stage": "design", "title": "Grid study", "checklist": [], "due_offset_days": 42}, {"stage": "design", "title": "Customer approves design", "checklist": [], "due_offset_days": 45}, {"stage": "permit", "title": "Submit permit", "checklist": [], "due_offset_days": 49}, {"stage": "permit", "title": "Submit grid application", "checklist": [], "due_offset_days": 49}, {"stage": "permit", "title": "Permit and grid approval received", "checklist": [{"kind": "text", "unit": null, "label": "Permit number", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 91}, {"stage": "procurement", "title": "Order shortages", "checklist": [], "due_offset_days": 92}, {"stage": "procurement", "title": "Pick the job kit", "checklist": [], "due_offset_days": 119}, {"stage": "installation", "title": "Safety check", "checklist": [{"kind": "check", "unit": null, "label": "Fall protection in place", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Crew briefed on site hazards", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 120}, {"stage": "installation", "title": "Mounting", "checklist": [{"kind": "photo", "unit": null, "label": "Attachment with its flashing", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Rails and earthing before panels", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 127}, {"stage": "installation", "title": "Panels and DC wiring", "checklist": [{"kind": "number", "unit": "Nm", "label": "Clamp torque", "required": true, "max_value": "18", "min_value": "14"}, {"kind": "photo", "unit": null, "label": "Panel label", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Cables under the array", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Open junction box", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Each finished array", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 134}, {"stage": "installation", "title": "Inverter and AC wiring", "checklist": [{"kind": "photo", "unit": null, "label": "Inverter label", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "All electrical equipment in one view", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Grid interconnection", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Warning labels fitted", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 140}, {"stage": "inspection", "title": "Quality review", "checklist": [{"kind": "check", "unit": null, "label": "Installation matches the design", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Serial numbers recorded", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 143}, {"stage": "inspection", "title": "Authority inspection", "checklist": [{"kind": "pass_fail", "unit": null, "label": "Inspection result", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Inspection report", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 150}, {"stage": "commissioning", "title": "Electrical tests", "checklist": [{"kind": "check", "unit": null, "label": "String tests recorded", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Isolators and shutdown tested", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 141}, {"stage": "commissioning", "title": "Permission to operate", "checklist": [], "due_offset_days": 175}, {"stage": "commissioning", "title": "Monitoring and handover", "checklist": [{"kind": "photo", "unit": null, "label": "Monitoring showing production", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Shutdown explained to the customer", "required": true, "max_value": null, "min_value": null}, {"kind": "signature", "unit": null, "label": "Customer sign-off", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 182}]');
INSERT INTO public.project_templates VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'c1b68b19-9ac4-5caa-96c0-1978f0ce2519', '2027-01-09 21:19:29.734995+00', '2027-01-09 21:19:29.734995+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"name": 1799529569734995, "tasks": 1799529569734995}}', 'Carport', '[{"stage": "survey", "title": "Survey", "checklist": [{"kind": "photo", "unit": null, "label": "Roof", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 3}]');
INSERT INTO public.projects VALUES ('4594c346-e225-4600-a65e-18d08a693883', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:19:29.734978+00', '2027-01-09 21:19:29.734978+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"quote_id": 1799529569734978, "system_kwp": 1799529569734978, "customer_id": 1799529569734978, "site_address": 1799529569734978}}', '26c32eea-2c2c-52b5-9513-07ce6148b969', 'Nora Whitfield · 7.04 kWp', '\xb9a6b58f0f2b1e63e0cbf83ba0040078449c30854596861084d4594ee0d33f0003f3d4a6ee6ed39596a7467ad52d05932be71467d4da47c826', 7.040, NULL, NULL, NULL, NULL, NULL, NULL, 'planned', '14aaeaaa-37ee-5d99-b950-6d085db69538', NULL, 10000.00, NULL, 0, 'installation', '{"installation": {"done": 0, "total": 1}}', 1576.00, 90.00);
INSERT INTO public.purchase_orders VALUES ('4594c346-e225-4600-a65e-18d08a693883', '3f5509b9-1734-5145-9f61-c04d2ea151ca', '2027-01-09 21:19:29.735029+00', '2027-01-09 21:19:29.735029+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"lines": 1799529569735029, "supplier": 1799529569735029}}', 'PO-0001', 'Front Range Supply', 'draft', '[{"qty": "20", "item_id": "d12d45bb-57ce-5843-831c-b81a4ede5b13", "unit_cost": "100", "received_qty": "0"}]', NULL, NULL, NULL);
INSERT INTO public.quotes VALUES ('4594c346-e225-4600-a65e-18d08a693883', '14aaeaaa-37ee-5d99-b950-6d085db69538', '2027-01-09 21:19:29.73497+00', '2027-01-09 21:19:29.734974+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"lines": 1799529569734970, "status": 1799529569734974, "signature": 1799529569734974, "customer_id": 1799529569734970, "signer_name": 1799529569734974, "site_address": 1799529569734970}}', '26c32eea-2c2c-52b5-9513-07ce6148b969', NULL, 'QUO-0001', 'won', '\xb9a6b58f548a2b25fe4b3bdf71ff5ae6cec8d018f31a860d7c13eb226687fbb40669f4b0157d498aee7e95b35164b2b23510b4b316f82ba84f', NULL, NULL, NULL, '[{"qty": "1", "desc": "7.04 kWp system", "price": "10000", "item_id": null}]', 10.000, 10000.00, 1000.00, 11000.00, NULL, NULL, '[]', NULL, NULL, 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', NULL, 'Nora Whitfield', '\xb9a6b58fc849cb10d73848a8fb9e566c80f95d92e67fd0cc0f1336727e6928da33025671652473367017fcbdf08534ed86ee3b1b', '2027-01-09 21:19:29.734974+00');
INSERT INTO public.rate_limits VALUES ('ca51cc04dae3213bd68c9e135cd8bcaa00be16c0d2f3b03212abf1617cba8955', 1, '2027-01-09 22:19:29.42921+00');
INSERT INTO public.rate_limits VALUES ('20f2e7e448b9839c2c4a6f6af02940020e820ee213cd5403ed4040a301279c26', 1, '2027-01-09 22:19:30.41001+00');
INSERT INTO public.receipt_corrections VALUES ('4594c346-e225-4600-a65e-18d08a693883', '1d25eead-d86c-5e8c-8fed-15462ca41067', '2027-01-09 21:19:29.735041+00', '2027-01-09 21:19:29.735041+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"qty": 1799529569735041, "unit_cost": 1799529569735041, "stock_movement_id": 1799529569735041}}', '8a935e43-8d9a-5123-bdd8-a8672aaa92cd', 20.000, 98.500000);
INSERT INTO public.refresh_tokens VALUES ('00579da63467058867321a0d1182dbe968efe5a56c1c7eef71038952bb203c8a', '4594c346-e225-4600-a65e-18d08a693883', 'f932b3c1-c033-4735-9332-4f0a9ed11cc5', NULL, '2027-03-10 21:19:29.519669+00');
INSERT INTO public.refunds VALUES ('4594c346-e225-4600-a65e-18d08a693883', '5677a250-5bfc-5d4e-975e-4fa9007e5c6e', '2027-01-09 21:19:29.735066+00', '2027-01-09 21:19:29.735066+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"amount": 1799529569735066, "invoice_id": 1799529569735066}}', 'b49b7623-3894-5d66-9364-ac6479114b73', NULL, 50.00, '2027-01-09', 'bank');
INSERT INTO public.sessions VALUES ('f932b3c1-c033-4735-9332-4f0a9ed11cc5', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f');
INSERT INTO public.stock_movements VALUES ('4594c346-e225-4600-a65e-18d08a693883', '8a935e43-8d9a-5123-bdd8-a8672aaa92cd', '2027-01-09 21:19:29.735037+00', '2027-01-09 21:19:29.735037+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"qty": 1799529569735037, "type": 1799529569735037, "item_id": 1799529569735037, "unit_cost": 1799529569735037}}', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'receive', NULL, 30.000, NULL, NULL, NULL, '2027-01-09 21:19:29.735037+00', 100.000000, 3000.00, 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09', false, 1);
INSERT INTO public.stock_movements VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'bac07b70-d1b3-401b-a46a-7918ae78293c', '2027-01-09 21:19:29.735041+00', '2027-01-09 21:19:29.735041+00', '{}', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'correction', 'down', 10.000, NULL, NULL, NULL, '2027-01-09 21:19:29.758222+00', 98.500000, -1030.00, 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09', false, 2);
INSERT INTO public.stock_movements VALUES ('4594c346-e225-4600-a65e-18d08a693883', '539440b4-72c6-42cb-b650-1c1a935a7842', '2027-01-09 21:19:29.735049+00', '2027-01-09 21:19:29.735049+00', '{}', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'issue', NULL, 16.000, '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', NULL, NULL, '2027-01-09 21:19:29.735049+00', 98.500000, -1576.00, 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09', true, 3);
INSERT INTO public.string_tests VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'bcefd8ef-e4e1-5def-822c-65dfebe0e6ab', '2027-01-09 21:19:29.735022+00', '2027-01-09 21:19:29.735022+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"label": 1799529569735022, "irradiance": 1799529569735022, "module_isc": 1799529569735022, "module_voc": 1799529569735022, "project_id": 1799529569735022, "measured_isc": 1799529569735022, "measured_voc": 1799529569735022, "module_count": 1799529569735022, "cell_temperature": 1799529569735022, "polarity_correct": 1799529569735022, "insulation_megohms": 1799529569735022, "temperature_coefficient": 1799529569735022}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'String 1', 'string', 8, 39.400, 13.900, -0.270, 25.000, 1000.000, 315.000, 13.800, 200.000, true, 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f');
INSERT INTO public.sync_clocks VALUES ('4594c346-e225-4600-a65e-18d08a693883', '2027-01-09 21:19:30.478026+00', 'c4a4e830-3b76-41d8-9d61-2a0151f0f5ea');
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'users', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.51967+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'project_templates', '83a92e0b-a26e-4f69-8dec-f025d4fbb90a', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.519671+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'project_templates', 'a9744cda-bf1a-4493-8acf-17e44295a9b0', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.519672+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'employees', '9d88953b-df05-4c71-a6b3-659409b2d09e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.519673+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'companies', '4594c346-e225-4600-a65e-18d08a693883', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758222+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'customers', '26c32eea-2c2c-52b5-9513-07ce6148b969', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758223+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'quotes', '14aaeaaa-37ee-5d99-b950-6d085db69538', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758224+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'projects', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758225+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'milestones', 'b9c3f5a0-3995-47cb-95b0-f826a84b6864', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758226+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'milestones', '2215b8d3-a68c-5db4-91c1-6a8c41539ad3', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758227+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'tickets', '0c2dbbfd-3568-5229-9ebe-755043ab5c30', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758228+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'ticket_comments', '3e88dd2c-7c3b-5c81-98cd-da152f40482e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758229+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'project_templates', 'c1b68b19-9ac4-5caa-96c0-1978f0ce2519', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.75823+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'time_entries', 'e6b49041-1f53-544e-8422-1a6bebdaa40b', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758232+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'check_ins', 'cc841225-55ef-5678-beff-e2006be7228e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758233+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'attendance', '6dd7cc17-40c3-519a-b4ff-8d4ca01f5125', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758234+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'task_notes', '5bca4f9a-773b-5f70-a646-af1bfc998676', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:19:29.758235+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'checklist_items', 'fada8465-e311-5553-a058-dc7afd40965b', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:19:29.758236+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'photos', '6fda8760-4323-51a9-a199-b96380b336cc', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:19:29.758237+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'string_tests', 'bcefd8ef-e4e1-5def-822c-65dfebe0e6ab', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:19:29.758238+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'items', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758239+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'purchase_orders', '3f5509b9-1734-5145-9f61-c04d2ea151ca', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.75824+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'stock_movements', '8a935e43-8d9a-5123-bdd8-a8672aaa92cd', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758241+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'stock_movements', 'bac07b70-d1b3-401b-a46a-7918ae78293c', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758242+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'receipt_corrections', '1d25eead-d86c-5e8c-8fed-15462ca41067', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758243+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'project_materials', '6113c2c9-cb5b-567f-b1b0-69428cdd8075', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758244+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'material_usages', '91746844-5a1d-5153-b2ec-2a077fe38d5c', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:19:29.758245+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'stock_movements', '539440b4-72c6-42cb-b650-1c1a935a7842', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758246+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'equipment', '79bb5094-51db-51b3-920e-bae602667c21', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:19:29.758247+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'invoices', 'b49b7623-3894-5d66-9364-ac6479114b73', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758248+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'payments', '9d656420-c093-5f41-bf1d-ded183ffa60e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758249+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'credit_notes', '167213c7-8d82-5db3-980f-1fe50c26d5dc', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.75825+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'refunds', '5677a250-5bfc-5d4e-975e-4fa9007e5c6e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758251+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'expenses', '4b283e17-1f2a-5047-961f-69fd84bd4186', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758252+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'employees', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758253+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'attendance', '825c30b3-2203-5760-9934-b1da775a8b57', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758254+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'leave_requests', '11a874c7-5f33-5c51-9664-9b8b429460a0', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:29.758255+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'photos', 'd52edb4b-d76a-4ae9-85fa-ee5b40c8c29c', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:19:30.367484+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'users', '0bcbc1b4-99c6-45af-8726-38650bb5a855', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:30.420836+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:19:30.478011+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '0bcbc1b4-99c6-45af-8726-38650bb5a855', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:19:30.478012+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'checklist_items', 'fada8465-e311-5553-a058-dc7afd40965b', '0bcbc1b4-99c6-45af-8726-38650bb5a855', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:19:30.478013+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'time_entries', 'e6b49041-1f53-544e-8422-1a6bebdaa40b', '0bcbc1b4-99c6-45af-8726-38650bb5a855', NULL, '2027-01-09 21:19:30.478014+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'check_ins', 'cc841225-55ef-5678-beff-e2006be7228e', '0bcbc1b4-99c6-45af-8726-38650bb5a855', NULL, '2027-01-09 21:19:30.478015+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'task_notes', '5bca4f9a-773b-5f70-a646-af1bfc998676', '0bcbc1b4-99c6-45af-8726-38650bb5a855', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:19:30.478016+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'material_usages', '91746844-5a1d-5153-b2ec-2a077fe38d5c', '0bcbc1b4-99c6-45af-8726-38650bb5a855', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:19:30.478017+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'projects', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '0bcbc1b4-99c6-45af-8726-38650bb5a855', NULL, '2027-01-09 21:19:30.478018+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'project_materials', '6113c2c9-cb5b-567f-b1b0-69428cdd8075', '0bcbc1b4-99c6-45af-8726-38650bb5a855', NULL, '2027-01-09 21:19:30.478019+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'equipment', '79bb5094-51db-51b3-920e-bae602667c21', '0bcbc1b4-99c6-45af-8726-38650bb5a855', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:19:30.47802+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'string_tests', 'bcefd8ef-e4e1-5def-822c-65dfebe0e6ab', '0bcbc1b4-99c6-45af-8726-38650bb5a855', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:19:30.478021+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'photos', '6fda8760-4323-51a9-a199-b96380b336cc', '0bcbc1b4-99c6-45af-8726-38650bb5a855', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:19:30.478022+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'photos', 'd52edb4b-d76a-4ae9-85fa-ee5b40c8c29c', '0bcbc1b4-99c6-45af-8726-38650bb5a855', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:19:30.478023+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'stock_movements', '539440b4-72c6-42cb-b650-1c1a935a7842', '0bcbc1b4-99c6-45af-8726-38650bb5a855', NULL, '2027-01-09 21:19:30.478024+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'customers', '26c32eea-2c2c-52b5-9513-07ce6148b969', '0bcbc1b4-99c6-45af-8726-38650bb5a855', NULL, '2027-01-09 21:19:30.478025+00', false);
INSERT INTO public.sync_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'notifications', 'cf3214e3-352b-4a0c-9120-1d5efa7d5d9c', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:19:30.478026+00', false);
INSERT INTO public.task_members VALUES ('4594c346-e225-4600-a65e-18d08a693883', '0bcbc1b4-99c6-45af-8726-38650bb5a855', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', true, '2027-01-09 21:19:30.473286+00');
INSERT INTO public.task_notes VALUES ('4594c346-e225-4600-a65e-18d08a693883', '5bca4f9a-773b-5f70-a646-af1bfc998676', '2027-01-09 21:19:29.73501+00', '2027-01-09 21:19:29.73501+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"body": 1799529569735010, "task_id": 1799529569735010}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'Two tiles replaced');
INSERT INTO public.tasks VALUES ('4594c346-e225-4600-a65e-18d08a693883', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '2027-01-09 21:19:29.734999+00', '2027-01-09 21:19:30.463015+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529570478011}, "fields": {"site": 1799529569734999, "stage": 1799529569734999, "title": 1799529569734999, "project_id": 1799529569734999, "assignee_id": 1799529570463015}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'installation', 'Mount panels', '0bcbc1b4-99c6-45af-8726-38650bb5a855', '[]', NULL, '\xb9a6b58f8ba41a95eca2a9f96d90d18c58787e732afef3fc22224feb2cd7b44e5b3b8aa217801c0835cd4c7dfba1f8754c6eab184a91938386', NULL, NULL, 'todo', NULL, NULL, NULL, NULL, '{}');
INSERT INTO public.ticket_comments VALUES ('4594c346-e225-4600-a65e-18d08a693883', '3e88dd2c-7c3b-5c81-98cd-da152f40482e', '2027-01-09 21:19:29.734989+00', '2027-01-09 21:19:29.734989+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"body": 1799529569734989, "ticket_id": 1799529569734989}}', '0c2dbbfd-3568-5229-9ebe-755043ab5c30', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', 'A restart cleared it');
INSERT INTO public.tickets VALUES ('4594c346-e225-4600-a65e-18d08a693883', '0c2dbbfd-3568-5229-9ebe-755043ab5c30', '2027-01-09 21:19:29.734986+00', '2027-01-09 21:19:29.734986+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"subject": 1799529569734986, "project_id": 1799529569734986, "customer_id": 1799529569734986}}', '26c32eea-2c2c-52b5-9513-07ce6148b969', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'Inverter shows error 302', NULL, 'normal', 'open', NULL);
INSERT INTO public.time_entries VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e6b49041-1f53-544e-8422-1a6bebdaa40b', '2027-01-09 21:19:29.735004+00', '2027-01-09 21:19:29.735004+00', '{"users": {"e9cec35f-763b-450f-a38a-d0fc83ab9c0f": 1799529569758222}, "fields": {"task_id": 1799529569735004, "ended_at": 1799529569735004, "started_at": 1799529569735004}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 18:19:29.734999+00', '2027-01-09 20:19:29.735+00', 90.00, 45.000000, false);
INSERT INTO public.unattached_objects VALUES ('4594c346-e225-4600-a65e-18d08a693883/2fa248ee-b339-4c7c-b6a5-e78967cee33e', '2027-01-09 21:19:30.803537+00');
INSERT INTO public.user_activity VALUES ('e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '4594c346-e225-4600-a65e-18d08a693883', '2027-01-09 21:19:29.651021+00');
INSERT INTO public.users VALUES ('4594c346-e225-4600-a65e-18d08a693883', 'e9cec35f-763b-450f-a38a-d0fc83ab9c0f', '2027-01-09 21:19:29.519669+00', '2027-01-09 21:19:29.519669+00', '{}', 'Maya Okafor', 'maya@example.com', 'admin', true, false, NULL, true, 0);
INSERT INTO public.users VALUES ('4594c346-e225-4600-a65e-18d08a693883', '0bcbc1b4-99c6-45af-8726-38650bb5a855', '2027-01-09 21:19:30.420836+00', '2027-01-09 21:19:30.420836+00', '{}', 'Diego Sol', 'diego@example.com', 'technician', true, true, NULL, true, 0);
SELECT pg_catalog.setval('public.audit_logs_sequence_number_seq', 37, true);
ALTER TABLE ONLY public.account_codes
    ADD CONSTRAINT account_codes_pkey PRIMARY KEY (user_id, purpose);
ALTER TABLE ONLY public.attendance
    ADD CONSTRAINT attendance_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.audit_logs
    ADD CONSTRAINT audit_logs_pkey PRIMARY KEY (company_id, sequence_number);
ALTER TABLE ONLY public.change_results
    ADD CONSTRAINT change_results_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.check_ins
    ADD CONSTRAINT check_ins_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.checklist_items
    ADD CONSTRAINT checklist_items_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.credentials
    ADD CONSTRAINT credentials_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.credit_notes
    ADD CONSTRAINT credit_notes_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.customers
    ADD CONSTRAINT customers_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.digest_runs
    ADD CONSTRAINT digest_runs_pkey PRIMARY KEY (company_id);
ALTER TABLE ONLY public.document_counters
    ADD CONSTRAINT document_counters_pkey PRIMARY KEY (company_id, prefix);
ALTER TABLE ONLY public.employees
    ADD CONSTRAINT employees_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.equipment
    ADD CONSTRAINT equipment_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.expenses
    ADD CONSTRAINT expenses_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.invoices
    ADD CONSTRAINT invoices_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.items
    ADD CONSTRAINT items_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.leave_requests
    ADD CONSTRAINT leave_requests_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.material_usages
    ADD CONSTRAINT material_usages_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.milestones
    ADD CONSTRAINT milestones_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.outbox
    ADD CONSTRAINT outbox_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.project_materials
    ADD CONSTRAINT project_materials_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.project_templates
    ADD CONSTRAINT project_templates_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.projects
    ADD CONSTRAINT projects_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.purchase_orders
    ADD CONSTRAINT purchase_orders_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.quotes
    ADD CONSTRAINT quotes_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key_hash);
ALTER TABLE ONLY public.receipt_corrections
    ADD CONSTRAINT receipt_corrections_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.stock_movements
    ADD CONSTRAINT stock_movements_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.string_tests
    ADD CONSTRAINT string_tests_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.sync_clocks
    ADD CONSTRAINT sync_clocks_pkey PRIMARY KEY (company_id);
ALTER TABLE ONLY public.sync_entries
    ADD CONSTRAINT sync_entries_pkey PRIMARY KEY (row_id, table_name, user_id, company_id);
ALTER TABLE ONLY public.synced_row_template
    ADD CONSTRAINT synced_row_template_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.task_members
    ADD CONSTRAINT task_members_pkey PRIMARY KEY (user_id, task_id);
ALTER TABLE ONLY public.task_notes
    ADD CONSTRAINT task_notes_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.ticket_comments
    ADD CONSTRAINT ticket_comments_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.time_entries
    ADD CONSTRAINT time_entries_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.unattached_objects
    ADD CONSTRAINT unattached_objects_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.user_activity
    ADD CONSTRAINT user_activity_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id, company_id);
CREATE UNIQUE INDEX attendance_natural_key ON public.attendance USING btree (employee_id, company_id, date);
CREATE INDEX check_ins_project_id ON public.check_ins USING btree (project_id, company_id);
CREATE INDEX check_ins_task_id ON public.check_ins USING btree (task_id, company_id);
CREATE INDEX checklist_items_project_id ON public.checklist_items USING btree (project_id, company_id);
CREATE INDEX checklist_items_task_id ON public.checklist_items USING btree (task_id, company_id);
CREATE INDEX credit_notes_invoice_id ON public.credit_notes USING btree (invoice_id, company_id);
CREATE UNIQUE INDEX credit_notes_number ON public.credit_notes USING btree (number, company_id);
CREATE UNIQUE INDEX employees_user_id ON public.employees USING btree (user_id, company_id) WHERE (user_id IS NOT NULL);
CREATE UNIQUE INDEX encryption_key_checks_key_id ON public.encryption_key_checks USING btree (SUBSTRING(ciphertext FROM 1 FOR 4));
CREATE INDEX equipment_project_id ON public.equipment USING btree (project_id, company_id);
CREATE INDEX equipment_replaced_by_id ON public.equipment USING btree (replaced_by_id, company_id) WHERE (replaced_by_id IS NOT NULL);
CREATE UNIQUE INDEX equipment_serial_number ON public.equipment USING btree (item_id, company_id, lower(serial_number));
CREATE INDEX expenses_project_id ON public.expenses USING btree (project_id, company_id) WHERE (project_id IS NOT NULL);
CREATE INDEX invoices_customer_id ON public.invoices USING btree (customer_id, company_id);
CREATE UNIQUE INDEX invoices_number ON public.invoices USING btree (number, company_id) WHERE ((opening_number IS NULL) OR (status <> 'void'::text));
CREATE INDEX invoices_project_id ON public.invoices USING btree (project_id, company_id) WHERE (project_id IS NOT NULL);
CREATE UNIQUE INDEX items_sku ON public.items USING btree (lower(sku), company_id);
CREATE INDEX leave_requests_employee_id ON public.leave_requests USING btree (employee_id, company_id);
CREATE INDEX material_usages_item_id ON public.material_usages USING btree (item_id, company_id);
CREATE INDEX material_usages_project_id ON public.material_usages USING btree (project_id, company_id);
CREATE INDEX material_usages_task_id ON public.material_usages USING btree (task_id, company_id);
CREATE INDEX milestones_invoice_id ON public.milestones USING btree (invoice_id, company_id) WHERE (invoice_id IS NOT NULL);
CREATE INDEX milestones_project_id ON public.milestones USING btree (project_id, company_id);
CREATE INDEX notifications_row_id ON public.notifications USING btree (row_id, company_id);
CREATE INDEX notifications_user_id ON public.notifications USING btree (user_id, company_id);
CREATE INDEX outbox_dispatch_at ON public.outbox USING btree (dispatch_at);
CREATE INDEX payments_invoice_id ON public.payments USING btree (invoice_id, company_id);
CREATE INDEX photos_checklist_item_id ON public.photos USING btree (checklist_item_id, company_id) WHERE (checklist_item_id IS NOT NULL);
CREATE UNIQUE INDEX photos_object_key ON public.photos USING btree (object_key, company_id);
CREATE INDEX photos_owner_id ON public.photos USING btree (owner_id, company_id);
CREATE INDEX photos_project_id ON public.photos USING btree (project_id, company_id) WHERE (project_id IS NOT NULL);
CREATE INDEX project_materials_item_id ON public.project_materials USING btree (item_id, company_id);
CREATE UNIQUE INDEX project_materials_natural_key ON public.project_materials USING btree (project_id, company_id, item_id);
CREATE INDEX projects_customer_id ON public.projects USING btree (customer_id, company_id);
CREATE INDEX projects_quote_id ON public.projects USING btree (quote_id, company_id) WHERE (quote_id IS NOT NULL);
CREATE UNIQUE INDEX purchase_orders_number ON public.purchase_orders USING btree (number, company_id);
CREATE INDEX quotes_customer_id ON public.quotes USING btree (customer_id, company_id);
CREATE UNIQUE INDEX quotes_number ON public.quotes USING btree (number, company_id);
CREATE INDEX quotes_project_id ON public.quotes USING btree (project_id, company_id) WHERE (project_id IS NOT NULL);
CREATE INDEX receipt_corrections_stock_movement_id ON public.receipt_corrections USING btree (stock_movement_id, company_id);
CREATE INDEX refresh_tokens_session_id ON public.refresh_tokens USING btree (session_id);
CREATE INDEX refunds_invoice_id ON public.refunds USING btree (invoice_id, company_id);
CREATE INDEX refunds_payment_id ON public.refunds USING btree (payment_id, company_id) WHERE (payment_id IS NOT NULL);
CREATE INDEX sessions_user_id ON public.sessions USING btree (user_id);
CREATE INDEX stock_movements_item_id ON public.stock_movements USING btree (item_id, company_id, sequence_number);
CREATE INDEX stock_movements_project_id ON public.stock_movements USING btree (project_id, company_id) WHERE (project_id IS NOT NULL);
CREATE INDEX stock_movements_purchase_order_id ON public.stock_movements USING btree (purchase_order_id, company_id) WHERE (purchase_order_id IS NOT NULL);
CREATE INDEX string_tests_project_id ON public.string_tests USING btree (project_id, company_id);
CREATE INDEX sync_entries_synced_at ON public.sync_entries USING btree (company_id, synced_at);
CREATE INDEX task_members_project_id ON public.task_members USING btree (project_id, user_id);
CREATE INDEX task_notes_project_id ON public.task_notes USING btree (project_id, company_id);
CREATE INDEX task_notes_task_id ON public.task_notes USING btree (task_id, company_id);
CREATE INDEX tasks_project_id ON public.tasks USING btree (project_id, company_id);
CREATE INDEX tasks_ticket_id ON public.tasks USING btree (ticket_id, company_id) WHERE (ticket_id IS NOT NULL);
CREATE INDEX ticket_comments_ticket_id ON public.ticket_comments USING btree (ticket_id, company_id);
CREATE INDEX tickets_customer_id ON public.tickets USING btree (customer_id, company_id);
CREATE INDEX tickets_project_id ON public.tickets USING btree (project_id, company_id) WHERE (project_id IS NOT NULL);
CREATE INDEX time_entries_project_id ON public.time_entries USING btree (project_id, company_id);
CREATE INDEX time_entries_task_id ON public.time_entries USING btree (task_id, company_id);
CREATE INDEX time_entries_user_id ON public.time_entries USING btree (user_id, company_id, COALESCE(ended_at, 'infinity'::timestamp with time zone));
CREATE INDEX users_company_id ON public.users USING btree (company_id);
CREATE UNIQUE INDEX users_email ON public.users USING btree (lower(email));
CREATE UNIQUE INDEX users_id ON public.users USING btree (id);
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
