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
INSERT INTO public.account_codes VALUES ('7e940bbe-8792-4e56-89a5-9d4b12bc459e', 'invite', '1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'ce8633d81c0145ddf8d0b6819208f75ee9bad744dd018957e5e596263b1db0cb', 0, '2027-01-16 21:14:39.618597+00');
INSERT INTO public.attendance VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'db68f729-79bf-5dc7-98fc-d0331251daaf', '2027-01-09 21:14:39.13906+00', '2027-01-09 21:14:39.13906+00', '{}', '5eba6897-9882-48ca-bae5-7ac0130fb20a', '2027-01-09', 'present');
INSERT INTO public.attendance VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '825c30b3-2203-5760-9934-b1da775a8b57', '2027-01-09 21:14:39.139138+00', '2027-01-09 21:14:39.139138+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"date": 1799529279139138, "status": 1799529279139138, "employee_id": 1799529279139138}}', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', '2026-03-02', 'present');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 1, 'ddbad039-a3ac-48a2-84c1-e719a2c9f145', 'companies', '1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:38.967584+00', '["currency", "name", "tax_rate", "time_zone"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 2, 'a6972e7e-8537-474c-83a0-560ebb33e11c', 'users', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:38.967584+00', '["email", "name", "role"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 3, '21cf9d45-c535-40f6-ace6-f9f5293f7ad3', 'companies', '1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'update', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["address", "labour_rate"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 4, '4c5b0f61-4fed-4db0-a62e-df6a0800bfd9', 'customers', '26c32eea-2c2c-52b5-9513-07ce6148b969', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["billing_address", "email", "name", "phone", "site_address"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 5, 'e4b5b841-fd61-40f4-8bb2-a42df360a7bb', 'quotes', '14aaeaaa-37ee-5d99-b950-6d085db69538', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["customer_id", "lines", "site_address"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 6, 'fe2bf15b-8d68-4dc4-a0a6-9d493dbcc178', 'quotes', '14aaeaaa-37ee-5d99-b950-6d085db69538', 'update', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["signature", "signer_name", "status"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 7, '7ed1989f-c31f-4344-a3c2-88a6a6dfaf4d', 'projects', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["customer_id", "quote_id", "site_address", "system_kwp"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 8, '6f04d2e8-f0d9-4f44-921b-fe2223c1d32d', 'milestones', '2215b8d3-a68c-5db4-91c1-6a8c41539ad3', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["amount", "label", "project_id", "stage"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 9, 'b05a1796-fe73-467c-9059-ff460b2e6152', 'tickets', '0c2dbbfd-3568-5229-9ebe-755043ab5c30', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["customer_id", "project_id", "subject"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 10, '48180bfb-7829-4844-a6f4-0c253287ca09', 'ticket_comments', '3e88dd2c-7c3b-5c81-98cd-da152f40482e', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["body", "ticket_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 11, '3021afc0-bbf0-44eb-8094-93576847e476', 'project_templates', 'c1b68b19-9ac4-5caa-96c0-1978f0ce2519', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["name", "tasks"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 12, '50abf3fd-b9d9-4cb8-ae4d-6c65197524b7', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["project_id", "site", "stage", "title"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 13, '3eba6ed0-b540-43cb-a1f3-fa2a95ab5977', 'time_entries', 'e6b49041-1f53-544e-8422-1a6bebdaa40b', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["ended_at", "started_at", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 14, '5870e803-6679-4437-a2de-8daa2209c8e8', 'check_ins', 'cc841225-55ef-5678-beff-e2006be7228e', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["lat", "lng", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 15, 'c30e893e-6ad4-4dbc-a994-67efabf5348c', 'task_notes', '5bca4f9a-773b-5f70-a646-af1bfc998676', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["body", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 16, 'a2857ca8-e538-4f34-984d-1fc08ce9fa25', 'checklist_items', 'fada8465-e311-5553-a058-dc7afd40965b', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["answer", "kind", "label", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 17, 'a00817ff-e590-4632-b6fd-c4f6f910d7c2', 'photos', '6fda8760-4323-51a9-a199-b96380b336cc', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["owner_id", "owner_type"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 18, '82640a1e-3a00-4df4-a7dc-ebb7d437fe30', 'string_tests', 'bcefd8ef-e4e1-5def-822c-65dfebe0e6ab', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["cell_temperature", "insulation_megohms", "irradiance", "label", "measured_isc", "measured_voc", "module_count", "module_isc", "module_voc", "polarity_correct", "project_id", "temperature_coefficient"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 19, '4757a02f-c9b9-42bc-acb6-e07155c69639', 'items', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["category", "name", "sku", "warranty_months"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 20, 'eceb6c22-8492-4bfe-b2ff-58bf13237a9f', 'purchase_orders', '3f5509b9-1734-5145-9f61-c04d2ea151ca', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["lines", "supplier"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 21, '98ab7b9f-89cf-45f6-9f12-3805a24a68a0', 'stock_movements', '8a935e43-8d9a-5123-bdd8-a8672aaa92cd', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["item_id", "qty", "type", "unit_cost"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 22, '7a075bb7-7676-4787-85af-5e00d6bd5331', 'receipt_corrections', '1d25eead-d86c-5e8c-8fed-15462ca41067', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["qty", "stock_movement_id", "unit_cost"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 23, 'ae2a9786-3a7e-4603-b464-24930ffd17c9', 'project_materials', '6113c2c9-cb5b-567f-b1b0-69428cdd8075', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["allocated_qty", "item_id", "project_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 24, '9581436e-a397-4048-b716-06a88beb6df6', 'material_usages', '91746844-5a1d-5153-b2ec-2a077fe38d5c', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["item_id", "qty", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 25, '593d7c44-253a-47c2-8e1f-c8fbfdab83ff', 'equipment', '79bb5094-51db-51b3-920e-bae602667c21', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["item_id", "project_id", "serial_number"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 26, 'e8201636-a0a6-4636-956f-b07bc76402c9', 'invoices', 'b49b7623-3894-5d66-9364-ac6479114b73', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["customer_id", "lines", "project_id", "tax_rate"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 27, 'ffa799ca-accb-4897-a0e3-2205b0ede93b', 'invoices', 'b49b7623-3894-5d66-9364-ac6479114b73', 'update', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["status"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 28, '24f3f4d2-31c8-4cfe-a3d4-f39a0e4b24cd', 'payments', '9d656420-c093-5f41-bf1d-ded183ffa60e', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["amount", "invoice_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 29, '6b21066e-58f2-4c72-83d0-86fd3de6c14d', 'credit_notes', '167213c7-8d82-5db3-980f-1fe50c26d5dc', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["invoice_id", "reason", "subtotal"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 30, 'dbb46ec5-4cc8-401e-bf83-d3613dae1d7f', 'refunds', '5677a250-5bfc-5d4e-975e-4fa9007e5c6e', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["amount", "invoice_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 31, '12b5c260-3de3-42c0-8595-13d7c2983c17', 'expenses', '4b283e17-1f2a-5047-961f-69fd84bd4186', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["amount", "category", "project_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 32, '3075b67b-688f-48c4-9423-f0c5139bd5f1', 'employees', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["name", "phone"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 33, '317f159d-0ed0-447e-b712-7576d67d03a0', 'attendance', '825c30b3-2203-5760-9934-b1da775a8b57', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["date", "employee_id", "status"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 34, '20591fce-25d8-4549-a483-18fe07ee235b', 'leave_requests', '11a874c7-5f33-5c51-9664-9b8b429460a0', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.164519+00', '["employee_id", "from", "reason", "to"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 35, '8dbe8a67-6066-494c-a9eb-7829e6b22deb', 'photos', '7f9a5423-c1d8-4e6c-ac6c-d8d1a078eb29', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.590716+00', '["owner_id", "owner_type"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 36, 'f72eafbe-24ab-4860-8670-982cf90d8516', 'users', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', 'insert', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.618597+00', '["email", "name", "role"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 37, 'b3f464fd-0838-47ba-84bd-96f5ab428196', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', 'update', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.641972+00', '["assignee_id"]');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'f911f63a-2ec3-42e1-afd8-0a534b221260', '{"id":"f911f63a-2ec3-42e1-afd8-0a534b221260","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '36186443-1422-4447-8a98-762d69c30d2a', '{"id":"36186443-1422-4447-8a98-762d69c30d2a","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'c85dd425-2b1e-4d89-9753-de056cd38098', '{"id":"c85dd425-2b1e-4d89-9753-de056cd38098","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '34bd8dcd-8498-4982-a575-22f7e109e3d5', '{"id":"34bd8dcd-8498-4982-a575-22f7e109e3d5","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'c020a5d9-64b3-45d0-ab76-67ef49295f0b', '{"id":"c020a5d9-64b3-45d0-ab76-67ef49295f0b","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2be26b8c-2c22-47e0-a427-f379500cb0eb', '{"id":"2be26b8c-2c22-47e0-a427-f379500cb0eb","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '5d02404a-6cd2-4075-be7d-e16bc9bc5858', '{"id":"5d02404a-6cd2-4075-be7d-e16bc9bc5858","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '810401a2-7711-4f5f-a561-5ec222d72fae', '{"id":"810401a2-7711-4f5f-a561-5ec222d72fae","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '76db840e-9d93-439e-ac52-4a7f31e01fbf', '{"id":"76db840e-9d93-439e-ac52-4a7f31e01fbf","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'eae4c8ce-3e7e-4e87-901b-66c461c7ebff', '{"id":"eae4c8ce-3e7e-4e87-901b-66c461c7ebff","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'd06386a3-7e6f-48a7-9738-047a34c6e243', '{"id":"d06386a3-7e6f-48a7-9738-047a34c6e243","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'fa1ceb9d-a9ac-4d77-857e-f9562773bbd0', '{"id":"fa1ceb9d-a9ac-4d77-857e-f9562773bbd0","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'a7bf9029-c2bb-4df3-96fa-2839e26f29ff', '{"id":"a7bf9029-c2bb-4df3-96fa-2839e26f29ff","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '3cfd52c6-3cb1-4c2c-8ed4-3f736bfd84d2', '{"id":"3cfd52c6-3cb1-4c2c-8ed4-3f736bfd84d2","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'eefc461e-5a69-475e-96a2-2c1e9b6565cc', '{"id":"eefc461e-5a69-475e-96a2-2c1e9b6565cc","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '230ac482-ea38-40d3-a7c0-ccf214c0986e', '{"id":"230ac482-ea38-40d3-a7c0-ccf214c0986e","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'ec0a467e-31e9-4abb-8582-aec04e6cc90a', '{"id":"ec0a467e-31e9-4abb-8582-aec04e6cc90a","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '427db5a2-c37d-47d4-bcc5-9a614c927287', '{"id":"427db5a2-c37d-47d4-bcc5-9a614c927287","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'db54a6ea-0082-40a4-8595-7e159179aa00', '{"id":"db54a6ea-0082-40a4-8595-7e159179aa00","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '59fa2c51-0b8a-42f5-bf41-11c4f05f44cd', '{"id":"59fa2c51-0b8a-42f5-bf41-11c4f05f44cd","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'f1222762-6843-420e-8f0a-8442e96804ac', '{"id":"f1222762-6843-420e-8f0a-8442e96804ac","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '0f9d2562-0d28-4f2d-8c55-099d1244c256', '{"id":"0f9d2562-0d28-4f2d-8c55-099d1244c256","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '13602835-64b4-4a7a-b257-1a322f0c74a8', '{"id":"13602835-64b4-4a7a-b257-1a322f0c74a8","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'edd91345-ea04-418e-ba3a-d74f740cc719', '{"id":"edd91345-ea04-418e-ba3a-d74f740cc719","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'ffbcaa0f-0fba-4219-8f3e-0738f43fcf05', '{"id":"ffbcaa0f-0fba-4219-8f3e-0738f43fcf05","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'f5cb3a26-af27-40a1-a7db-7e2c4dba8e10', '{"id":"f5cb3a26-af27-40a1-a7db-7e2c4dba8e10","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2f34a8c5-1b13-4c0f-b0b4-cd1d38dfe565', '{"id":"2f34a8c5-1b13-4c0f-b0b4-cd1d38dfe565","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '56c8690c-f7ad-4dc0-b152-4f965e5ff34c', '{"id":"56c8690c-f7ad-4dc0-b152-4f965e5ff34c","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'f5875560-a30c-42f8-8ed4-ee83b0e42eff', '{"id":"f5875560-a30c-42f8-8ed4-ee83b0e42eff","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'b6980edc-8df8-438e-a99f-a7970f7cbff7', '{"id":"b6980edc-8df8-438e-a99f-a7970f7cbff7","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'c2d00a4c-1c3a-431e-8bca-45bb7267443a', '{"id":"c2d00a4c-1c3a-431e-8bca-45bb7267443a","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '5f8b3475-5a42-40f1-ad7a-b07f8c9cc1ea', '{"id":"5f8b3475-5a42-40f1-ad7a-b07f8c9cc1ea","status":"accepted"}');
INSERT INTO public.change_results VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '4eac6648-7243-4a49-8456-f5b17c25e3d8', '{"id":"4eac6648-7243-4a49-8456-f5b17c25e3d8","status":"accepted"}');
INSERT INTO public.check_ins VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'cc841225-55ef-5678-beff-e2006be7228e', '2027-01-09 21:14:39.13906+00', '2027-01-09 21:14:39.13906+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"lat": 1799529279139060, "lng": 1799529279139060, "task_id": 1799529279139060}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.13906+00', '\xb9a6b58f38d7396e38e3d6e8e1bfa77da697ffb9d65a27330710bae3fcd96120d58ba6dc9ba4dfbbfd2689', '\xb9a6b58fa08f98d18f0ada645e91b51f3230a7902854f16e627e614defc5c61b3e435045826033eccf90533e5e');
INSERT INTO public.checklist_items VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fada8465-e311-5553-a058-dc7afd40965b', '2027-01-09 21:14:39.139069+00', '2027-01-09 21:14:39.139069+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"kind": 1799529279139069, "label": 1799529279139069, "answer": 1799529279139069, "task_id": 1799529279139069}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 0, 'Sign-off', 'signature', false, NULL, NULL, NULL, '\xb9a6b58f57c3214e4942ba60adf67471d5e9cfe517e7974d0300dffa2c7b12329bf974e6b592a55387a532773c4a74a29cc733e0', NULL, 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570');
INSERT INTO public.companies VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '2027-01-09 21:14:38.967584+00', '2027-01-09 21:14:39.139+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"address": 1799529279139000, "labour_rate": 1799529279139000}}', 'Ridgeline Solar', 'USD', 10.000, 'UTC', '\xb9a6b58f0e042602ca3376cf60f2ed4105639667666d1169ffe60f9a119a8d67d159dd5e17b9993f4877e07db3eea369f432a86250a9a7', NULL, NULL, 14, 45.000000, NULL, 2);
INSERT INTO public.credentials VALUES ('fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '$2a$04$OQ65y.zuexCYnr2H5U6bye7bHcu0KCf2QWjfDwWoeNTHOdPfQShwO');
INSERT INTO public.credit_notes VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '167213c7-8d82-5db3-980f-1fe50c26d5dc', '2027-01-09 21:14:39.139125+00', '2027-01-09 21:14:39.139125+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"reason": 1799529279139125, "subtotal": 1799529279139125, "invoice_id": 1799529279139125}}', 'b49b7623-3894-5d66-9364-ac6479114b73', 'CN-0001', '2027-01-09', 100.00, 'Late start', 10.00, 110.00);
INSERT INTO public.customers VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '26c32eea-2c2c-52b5-9513-07ce6148b969', '2027-01-09 21:14:39.139011+00', '2027-01-09 21:14:39.139011+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"name": 1799529279139011, "email": 1799529279139011, "phone": 1799529279139011, "site_address": 1799529279139011, "billing_address": 1799529279139011}}', 'customer', 'Nora Whitfield', '\xb9a6b58f933c0c98b28f27d046c77521094faeafe80d277e6625be16c2f420032f57651e06c5194c59c8c47e', '\xb9a6b58f4f681c25f4d757af957dcd513e04a148911260599fd12b711a46865e429f1dd608a1e0d6fbff40ce9ee28f63029231abff7c', '\xb9a6b58f6ed1e22d2c9e66221f0ebe49ed46c89605890358126b6ea50650d997ac575cfd53eb3beb5055dab6680e5a029d47605f696fa79670', '\xb9a6b58fe7949f003293e1214ce8b7a1be8443b17cf4c299b280202ae5eaeacedc3622a65dc71b5cae3ada558f02cb564ceac77a18b660c4', NULL, NULL, 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', NULL);
INSERT INTO public.digest_runs VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '2027-01-09');
INSERT INTO public.document_counters VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'QUO', 1);
INSERT INTO public.document_counters VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'PO', 1);
INSERT INTO public.document_counters VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'CN', 1);
INSERT INTO public.employees VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '5eba6897-9882-48ca-bae5-7ac0130fb20a', '2027-01-09 21:14:38.967584+00', '2027-01-09 21:14:38.967584+00', '{}', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'Maya Okafor', NULL, NULL, NULL, NULL);
INSERT INTO public.employees VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', '2027-01-09 21:14:39.139135+00', '2027-01-09 21:14:39.139135+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"name": 1799529279139135, "phone": 1799529279139135}}', NULL, 'Theo Marsh', NULL, '\xb9a6b58fad4431170e36cb1da5b3d71ab09dcc82fdbbd6a9f7cc212154a1083eac0860f96dd7e0bdda49b4d5', NULL, NULL);
INSERT INTO public.encryption_key_checks VALUES ('\xb9a6b58f2128facf587fc8d7d177e47955ae89bf4b2e07241d8bd9da810195a5');
INSERT INTO public.equipment VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '79bb5094-51db-51b3-920e-bae602667c21', '2027-01-09 21:14:39.139115+00', '2027-01-09 21:14:39.139115+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"item_id": 1799529279139115, "project_id": 1799529279139115, "serial_number": 1799529279139115}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'PN440-000231', '2027-01-09', '2052-01-09', NULL);
INSERT INTO public.expenses VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '4b283e17-1f2a-5047-961f-69fd84bd4186', '2027-01-09 21:14:39.139133+00', '2027-01-09 21:14:39.139133+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"amount": 1799529279139133, "category": 1799529279139133, "project_id": 1799529279139133}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'Permit', 250.00, NULL, '2027-01-09', NULL);
INSERT INTO public.invoices VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'b49b7623-3894-5d66-9364-ac6479114b73', '2027-01-09 21:14:39.13912+00', '2027-01-09 21:14:39.139121+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"lines": 1799529279139120, "tax_rate": 1799529279139120, "project_id": 1799529279139120, "customer_id": 1799529279139120}}', '26c32eea-2c2c-52b5-9513-07ce6148b969', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'INV-0001', NULL, 'paid', '[{"qty": "1", "desc": "7.04 kWp system", "price": "1000", "item_id": null}]', 10.000, '2027-01-09', '2027-01-23', 'Nora Whitfield', '\xb9a6b58f46f008e7926924a126f6cdb6edeeeb9d27dfa35fee8cc24969e870db45e76326ce9d09c3bbd5d9bbd3c1952ccdd7716e56290800', 1000.00, 100.00, 1100.00, 1100.00, 110.00, 50.00);
INSERT INTO public.items VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', '2027-01-09 21:14:39.13908+00', '2027-01-09 21:14:39.13908+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"sku": 1799529279139080, "name": 1799529279139080, "category": 1799529279139080, "warranty_months": 1799529279139080}}', 'PNL-440', '440 W mono panel', 'panel', 'pcs', 98.500000, NULL, 4.000, 0.000, 0.000, true, NULL, 300, NULL);
INSERT INTO public.leave_requests VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '11a874c7-5f33-5c51-9664-9b8b429460a0', '2027-01-09 21:14:39.13914+00', '2027-01-09 21:14:39.13914+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"to": 1799529279139140, "from": 1799529279139140, "reason": 1799529279139140, "employee_id": 1799529279139140}}', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', '2026-04-06', '2026-04-10', '\xb9a6b58f698983b785afb7b9feae2a21454b72ac1a573968dec04eb184070800b52c8bf1c02082e3699c486a', 'pending');
INSERT INTO public.material_usages VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '91746844-5a1d-5153-b2ec-2a077fe38d5c', '2027-01-09 21:14:39.139108+00', '2027-01-09 21:14:39.139108+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"qty": 1799529279139108, "item_id": 1799529279139108, "task_id": 1799529279139108}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 16.000, 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570');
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
INSERT INTO public.milestones VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '643d511e-b8a7-4e74-ac6f-97d97a44c372', '2027-01-09 21:14:39.139029+00', '2027-01-09 21:14:39.139029+00', '{}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '14aaeaaa-37ee-5d99-b950-6d085db69538', 0, 'Full payment', 10000.00, 'commissioning', NULL, false);
INSERT INTO public.milestones VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '2215b8d3-a68c-5db4-91c1-6a8c41539ad3', '2027-01-09 21:14:39.139033+00', '2027-01-09 21:14:39.139033+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"label": 1799529279139033, "stage": 1799529279139033, "amount": 1799529279139033, "project_id": 1799529279139033}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', NULL, 0, 'Installation', 4000.00, 'installation', NULL, false);
INSERT INTO public.notifications VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '6b600b11-0963-4ce2-823f-3fd5e316782b', '2027-01-09 21:14:39.634724+00', '2027-01-09 21:14:39.634724+00', '{}', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', 'task_assigned', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '{"task": "Mount panels", "project": "Nora Whitfield · 7.04 kWp"}', NULL);
INSERT INTO public.outbox VALUES ('c77d068f-94da-4d05-80eb-0672c3c8cd13', 'mail', '\xb9a6b58fc21cc05e5cc65bbd6295ee2edfd08033e07be2fa72ea0b1dbb5681409935b94fbf002a5ac89d3af19082dbd7529ef373707819ff10fdb356813c275a6bc9fd8e4ac14062553712c7a9f7ebfed775730fd4c5bda5298a09807cff33f9d1e900eac3d036798dae6493e7512b808f0386d649e8a828b8f0002d2eed6cf473c751f6d47b0737de918b0e83fcec86e9ea73cd1c57f01e9f2c1518cbbf60a563a2b754154ad573fe43b844f239124e482b83bbc6da333b02f98e1866dad059469910205f400c812993fb6e79a1cefb5992111c1b21192344db972326105e9cdd1810c91096f7e4f8402879fb2fd372c59f1d7696629ef16a0f0c984e70ea47f609ff6d656aef012db7b76ede1a1c9a9d16710f15d40a8eb6a8b5f899ca84a58fc0f4d247999a861f2f23dd08b45705253abc34980f3b648b268820092f24ab3760a68cf0137e9d094898ab4e463ddcb4c1dfb6cd68e0274e782c996996b02bc1ee50df8d3bd5af7f4249156172da641a0c797436c8717a4f', '2027-01-09 21:14:39.616792+00', '2027-01-09 21:14:39.616792+00', '-infinity');
INSERT INTO public.payments VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '9d656420-c093-5f41-bf1d-ded183ffa60e', '2027-01-09 21:14:39.139123+00', '2027-01-09 21:14:39.139123+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"amount": 1799529279139123, "invoice_id": 1799529279139123}}', 'b49b7623-3894-5d66-9364-ac6479114b73', 1100.00, '2027-01-09', 'bank', NULL);
INSERT INTO public.photos VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '6fda8760-4323-51a9-a199-b96380b336cc', '2027-01-09 21:14:39.139071+00', '2027-01-09 21:14:39.139071+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"owner_id": 1799529279139071, "owner_type": 1799529279139071}}', 'task', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', NULL, 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.139071+00', NULL, false);
INSERT INTO public.photos VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '7f9a5423-c1d8-4e6c-ac6c-d8d1a078eb29', '2027-01-09 21:14:39.590716+00', '2027-01-09 21:14:39.590716+00', '{}', 'task', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', NULL, 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:39.590716+00', 'e4395f80-996e-42c8-9951-e19c51b6c612', true);
INSERT INTO public.project_materials VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '6113c2c9-cb5b-567f-b1b0-69428cdd8075', '2027-01-09 21:14:39.139106+00', '2027-01-09 21:14:39.139106+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"item_id": 1799529279139106, "project_id": 1799529279139106, "allocated_qty": 1799529279139106}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 16.000, 16.000, 16.000, 16.000);
INSERT INTO public.project_templates VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '4df6ebd4-73bd-4855-8b49-c186ce2018a8', '2027-01-09 21:14:38.967584+00', '2027-01-09 21:14:38.967584+00', '{}', 'Residential', '[{"stage": "survey", "title": "Book survey", "checklist": [], "due_offset_days": 1}, {"stage": "survey", "title": "Roof, shade and electrical survey", "checklist": [{"kind": "photo", "unit": null, "label": "Building with street number", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Roof before work", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Meter and main panel", "required": true, "max_value": null, "min_value": null}, {"kind": "number", "unit": "A", "label": "Main breaker rating", "required": false, "max_value": null, "min_value": null}, {"kind": "text", "unit": null, "label": "Shade and obstructions", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 5}, {"stage": "design", "title": "Layout and strings", "checklist": [], "due_offset_days": 8}, {"stage": "design", "title": "Single-line diagram", "checklist": [], "due_offset_days": 10}, {"stage": "design", "title": "Customer approves design", "checklist": [], "due_offset_days": 12}, {"stage": "permit", "title": "Submit permit", "checklist": [], "due_offset_days": 14}, {"stage": "permit", "title": "Submit grid application", "checklist": [], "due_offset_days": 14}, {"stage": "permit", "title": "Permit and grid approval received", "checklist": [{"kind": "text", "unit": null, "label": "Permit number", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 28}, {"stage": "procurement", "title": "Order shortages", "checklist": [], "due_offset_days": 29}, {"stage": "procurement", "title": "Pick the job kit", "checklist": [], "due_offset_days": 37}, {"stage": "installation", "title": "Safety check", "checklist": [{"kind": "check", "unit": null, "label": "Fall protection in place", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Crew briefed on site hazards", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 38}, {"stage": "installation", "title": "Mounting", "checklist": [{"kind": "photo", "unit": null, "label": "Attachment with its flashing", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Rails and earthing before panels", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 38}, {"stage": "installation", "title": "Panels and DC wiring", "checklist": [{"kind": "number", "unit": "Nm", "label": "Clamp torque", "required": true, "max_value": "18", "min_value": "14"}, {"kind": "photo", "unit": null, "label": "Panel label", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Cables under the array", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Open junction box", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Each finished array", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 39}, {"stage": "installation", "title": "Inverter and AC wiring", "checklist": [{"kind": "photo", "unit": null, "label": "Inverter label", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "All electrical equipment in one view", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Grid interconnection", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Warning labels fitted", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 39}, {"stage": "inspection", "title": "Quality review", "checklist": [{"kind": "check", "unit": null, "label": "Installation matches the design", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Serial numbers recorded", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 40}, {"stage": "inspection", "title": "Authority inspection", "checklist": [{"kind": "pass_fail", "unit": null, "label": "Inspection result", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Inspection report", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 42}, {"stage": "commissioning", "title": "Electrical tests", "checklist": [{"kind": "check", "unit": null, "label": "String tests recorded", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Isolators and shutdown tested", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 39}, {"stage": "commissioning", "title": "Permission to operate", "checklist": [], "due_offset_days": 54}, {"stage": "commissioning", "title": "Monitoring and handover", "checklist": [{"kind": "photo", "unit": null, "label": "Monitoring showing production", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Shutdown explained to the customer", "required": true, "max_value": null, "min_value": null}, {"kind": "signature", "unit": null, "label": "Customer sign-off", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 56}]');
INSERT INTO public.project_templates VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'b08752f5-55a4-4ede-96ab-6376ae4dd135', '2027-01-09 21:14:38.967584+00', '2027-01-09 21:14:38.967584+00', '{}', 'Commercial', '[{"stage": "survey", "title": "Book survey", "checklist": [], "due_offset_days": 2}, {"stage": "survey", "title": "Roof, shade and electrical survey", "checklist": [{"kind": "photo", "unit": null, "label": "Building with street number", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Roof before work", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Meter and main panel", "required": true, "max_value": null, "min_value": null}, {"kind": "number", "unit": "A", "label": "Main breaker rating", "required": false, "max_value": null, "min_value": null}, {"kind": "text", "unit": null, "label": "Shade and obstructions", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 10}, {"stage": "survey", "title": "Structural study", "checklist": [], "due_offset_days": 21}, {"stage": "design", "title": "Layout and strings", "checklist": [], "due_offset_days": 28}, {"stage": "design", "title": "Single-line diagram", "checklist": [], "due_offset_days": 35}, {"stage": "design", "title": "Grid study", "checklist": [], "due_offset_days": 42}, {"stage": "design", "title": "Customer approves design", "checklist": [], "due_offset_days": 45}, {"stage": "permit", "title": "Submit permit", "checklist": [], "due_offset_days": 49}, {"stage": "permit", "title": "Submit grid application", "checklist": [], "due_offset_days": 49}, {"stage": "permit", "title": "Permit and grid approval received", "checklist": [{"kind": "text", "unit": null, "label": "Permit number", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 91}, {"stage": "procurement", "title": "Order shortages", "checklist": [], "due_offset_days": 92}, {"stage": "procurement", "title": "Pick the job kit", "checklist": [], "due_offset_days": 119}, {"stage": "installation", "title": "Safety check", "checklist": [{"kind": "check", "unit": null, "label": "Fall protection in place", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Crew briefed on site hazards", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 120}, {"stage": "installation", "title": "Mounting", "checklist": [{"kind": "photo", "unit": null, "label": "Attachment with its flashing", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Rails and earthing before panels", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 127}, {"stage": "installation", "title": "Panels and DC wiring", "checklist": [{"kind": "number", "unit": "Nm", "label": "Clamp torque", "required": true, "max_value": "18", "min_value": "14"}, {"kind": "photo", "unit": null, "label": "Panel label", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Cables under the array", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Open junction box", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Each finished array", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 134}, {"stage": "installation", "title": "Inverter and AC wiring", "checklist": [{"kind": "photo", "unit": null, "label": "Inverter label", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "All electrical equipment in one view", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Grid interconnection", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Warning labels fitted", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 140}, {"stage": "inspection", "title": "Quality review", "checklist": [{"kind": "check", "unit": null, "label": "Installation matches the design", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Serial numbers recorded", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 143}, {"stage": "inspection", "title": "Authority inspection", "checklist": [{"kind": "pass_fail", "unit": null, "label": "Inspection result", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Inspection report", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 150}, {"stage": "commissioning", "title": "Electrical tests", "checklist": [{"kind": "check", "unit": null, "label": "String tests recorded", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Isolators and shutdown tested", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 141}, {"stage": "commissioning", "title": "Permission to operate", "checklist": [], "due_offset_days": 175}, {"stage": "commissioning", "title": "Monitoring and handover", "checklist": [{"kind": "photo", "unit": null, "label": "Monitoring showing production", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Shutdown explained to the customer", "required": true, "max_value": null, "min_value": null}, {"kind": "signature", "unit": null, "label": "Customer sign-off", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 182}]');
INSERT INTO public.project_templates VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'c1b68b19-9ac4-5caa-96c0-1978f0ce2519', '2027-01-09 21:14:39.139048+00', '2027-01-09 21:14:39.139048+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"name": 1799529279139048, "tasks": 1799529279139048}}', 'Carport', '[{"stage": "survey", "title": "Survey", "checklist": [{"kind": "photo", "unit": null, "label": "Roof", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 3}]');
INSERT INTO public.projects VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:14:39.139029+00', '2027-01-09 21:14:39.139029+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"quote_id": 1799529279139029, "system_kwp": 1799529279139029, "customer_id": 1799529279139029, "site_address": 1799529279139029}}', '26c32eea-2c2c-52b5-9513-07ce6148b969', 'Nora Whitfield · 7.04 kWp', '\xb9a6b58f6b10058ae382cda521064ee9f24d22ed6b55875c05cb234985ceaf9ab1c4baa4168b0945d7ec1fe8d09314e38c779331d7a01a5be7', 7.040, NULL, NULL, NULL, NULL, NULL, NULL, 'planned', '14aaeaaa-37ee-5d99-b950-6d085db69538', NULL, 10000.00, NULL, 0, 'installation', '{"installation": {"done": 0, "total": 1}}', 1576.00, 90.00);
INSERT INTO public.purchase_orders VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '3f5509b9-1734-5145-9f61-c04d2ea151ca', '2027-01-09 21:14:39.139088+00', '2027-01-09 21:14:39.139088+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"lines": 1799529279139088, "supplier": 1799529279139088}}', 'PO-0001', 'Front Range Supply', 'draft', '[{"qty": "20", "item_id": "d12d45bb-57ce-5843-831c-b81a4ede5b13", "unit_cost": "100", "received_qty": "0"}]', NULL, NULL, NULL);
INSERT INTO public.quotes VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '14aaeaaa-37ee-5d99-b950-6d085db69538', '2027-01-09 21:14:39.139023+00', '2027-01-09 21:14:39.139026+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"lines": 1799529279139023, "status": 1799529279139026, "signature": 1799529279139026, "customer_id": 1799529279139023, "signer_name": 1799529279139026, "site_address": 1799529279139023}}', '26c32eea-2c2c-52b5-9513-07ce6148b969', NULL, 'QUO-0001', 'won', '\xb9a6b58f92d5b3b3c44c9c40be0c90c6e2326dd60b5237527d4cc02587d0c7b31cd1e6b0378dc1be47a9c822442be6f86cf073c20e25d017a7', NULL, NULL, NULL, '[{"qty": "1", "desc": "7.04 kWp system", "price": "10000", "item_id": null}]', 10.000, 10000.00, 1000.00, 11000.00, NULL, NULL, '[]', NULL, NULL, 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', NULL, 'Nora Whitfield', '\xb9a6b58f7b7f90aba96d5a0c5fc11bf1545834b7bcee2c4c07418f4886306ce2892bc592dc8f6e50a26c7d8d07e141c715862e7c', '2027-01-09 21:14:39.139026+00');
INSERT INTO public.rate_limits VALUES ('ca51cc04dae3213bd68c9e135cd8bcaa00be16c0d2f3b03212abf1617cba8955', 1, '2027-01-09 22:14:38.924086+00');
INSERT INTO public.rate_limits VALUES ('643561e6849795e16b9e56d4ca21a30319251938af78cdf930bf1d6675f97ad8', 1, '2027-01-09 22:14:39.60848+00');
INSERT INTO public.receipt_corrections VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '1d25eead-d86c-5e8c-8fed-15462ca41067', '2027-01-09 21:14:39.139101+00', '2027-01-09 21:14:39.139101+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"qty": 1799529279139101, "unit_cost": 1799529279139101, "stock_movement_id": 1799529279139101}}', '8a935e43-8d9a-5123-bdd8-a8672aaa92cd', 20.000, 98.500000);
INSERT INTO public.refresh_tokens VALUES ('f3117ba1026fbbd8500b1e415f4172476e59dbf955a92ba51ae0144b62a75c14', '1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'be877c23-23c9-4874-a23a-0378dc91a4b1', NULL, '2027-03-10 21:14:38.967584+00');
INSERT INTO public.refunds VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '5677a250-5bfc-5d4e-975e-4fa9007e5c6e', '2027-01-09 21:14:39.139128+00', '2027-01-09 21:14:39.139128+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"amount": 1799529279139128, "invoice_id": 1799529279139128}}', 'b49b7623-3894-5d66-9364-ac6479114b73', NULL, 50.00, '2027-01-09', 'bank');
INSERT INTO public.sessions VALUES ('be877c23-23c9-4874-a23a-0378dc91a4b1', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570');
INSERT INTO public.stock_movements VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '8a935e43-8d9a-5123-bdd8-a8672aaa92cd', '2027-01-09 21:14:39.139098+00', '2027-01-09 21:14:39.139098+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"qty": 1799529279139098, "type": 1799529279139098, "item_id": 1799529279139098, "unit_cost": 1799529279139098}}', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'receive', NULL, 30.000, NULL, NULL, NULL, '2027-01-09 21:14:39.139098+00', 100.000000, 3000.00, 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09', false, 1);
INSERT INTO public.stock_movements VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '17ec3c9d-47cf-4909-9ee4-269eabba409e', '2027-01-09 21:14:39.139101+00', '2027-01-09 21:14:39.139101+00', '{}', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'correction', 'down', 10.000, NULL, NULL, NULL, '2027-01-09 21:14:39.164519+00', 98.500000, -1030.00, 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09', false, 2);
INSERT INTO public.stock_movements VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'a40c174e-07fa-4643-8927-cf3ce8e4664c', '2027-01-09 21:14:39.139108+00', '2027-01-09 21:14:39.139108+00', '{}', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'issue', NULL, 16.000, '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', NULL, NULL, '2027-01-09 21:14:39.139108+00', 98.500000, -1576.00, 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09', true, 3);
INSERT INTO public.string_tests VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'bcefd8ef-e4e1-5def-822c-65dfebe0e6ab', '2027-01-09 21:14:39.139078+00', '2027-01-09 21:14:39.139078+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"label": 1799529279139078, "irradiance": 1799529279139078, "module_isc": 1799529279139078, "module_voc": 1799529279139078, "project_id": 1799529279139078, "measured_isc": 1799529279139078, "measured_voc": 1799529279139078, "module_count": 1799529279139078, "cell_temperature": 1799529279139078, "polarity_correct": 1799529279139078, "insulation_megohms": 1799529279139078, "temperature_coefficient": 1799529279139078}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'String 1', 'string', 8, 39.400, 13.900, -0.270, 25.000, 1000.000, 315.000, 13.800, 200.000, true, 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570');
INSERT INTO public.sync_clocks VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '2027-01-09 21:14:39.641987+00', 'cf9d488a-9db2-4cf5-85aa-d1b9a351dde0');
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'users', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:38.967585+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'project_templates', '4df6ebd4-73bd-4855-8b49-c186ce2018a8', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:38.967586+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'project_templates', 'b08752f5-55a4-4ede-96ab-6376ae4dd135', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:38.967587+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'employees', '5eba6897-9882-48ca-bae5-7ac0130fb20a', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:38.967588+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'companies', '1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164519+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'customers', '26c32eea-2c2c-52b5-9513-07ce6148b969', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.16452+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'quotes', '14aaeaaa-37ee-5d99-b950-6d085db69538', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164521+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'projects', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164522+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'milestones', '643d511e-b8a7-4e74-ac6f-97d97a44c372', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164523+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'milestones', '2215b8d3-a68c-5db4-91c1-6a8c41539ad3', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164524+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'tickets', '0c2dbbfd-3568-5229-9ebe-755043ab5c30', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164525+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'ticket_comments', '3e88dd2c-7c3b-5c81-98cd-da152f40482e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164526+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'project_templates', 'c1b68b19-9ac4-5caa-96c0-1978f0ce2519', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164527+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'time_entries', 'e6b49041-1f53-544e-8422-1a6bebdaa40b', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164529+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'check_ins', 'cc841225-55ef-5678-beff-e2006be7228e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.16453+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'attendance', 'db68f729-79bf-5dc7-98fc-d0331251daaf', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164531+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'task_notes', '5bca4f9a-773b-5f70-a646-af1bfc998676', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:14:39.164532+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'checklist_items', 'fada8465-e311-5553-a058-dc7afd40965b', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:14:39.164533+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'photos', '6fda8760-4323-51a9-a199-b96380b336cc', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:14:39.164534+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'string_tests', 'bcefd8ef-e4e1-5def-822c-65dfebe0e6ab', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:14:39.164535+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'items', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164536+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'purchase_orders', '3f5509b9-1734-5145-9f61-c04d2ea151ca', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164537+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'stock_movements', '8a935e43-8d9a-5123-bdd8-a8672aaa92cd', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164538+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'stock_movements', '17ec3c9d-47cf-4909-9ee4-269eabba409e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164539+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'receipt_corrections', '1d25eead-d86c-5e8c-8fed-15462ca41067', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.16454+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'project_materials', '6113c2c9-cb5b-567f-b1b0-69428cdd8075', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164541+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'material_usages', '91746844-5a1d-5153-b2ec-2a077fe38d5c', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:14:39.164542+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'stock_movements', 'a40c174e-07fa-4643-8927-cf3ce8e4664c', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164543+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'equipment', '79bb5094-51db-51b3-920e-bae602667c21', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:14:39.164544+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'invoices', 'b49b7623-3894-5d66-9364-ac6479114b73', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164545+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'payments', '9d656420-c093-5f41-bf1d-ded183ffa60e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164546+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'credit_notes', '167213c7-8d82-5db3-980f-1fe50c26d5dc', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164547+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'refunds', '5677a250-5bfc-5d4e-975e-4fa9007e5c6e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164548+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'expenses', '4b283e17-1f2a-5047-961f-69fd84bd4186', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164549+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'employees', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.16455+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'attendance', '825c30b3-2203-5760-9934-b1da775a8b57', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164551+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'leave_requests', '11a874c7-5f33-5c51-9664-9b8b429460a0', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.164552+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'photos', '7f9a5423-c1d8-4e6c-ac6c-d8d1a078eb29', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:14:39.590716+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'users', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.618597+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.641972+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', NULL, '2027-01-09 21:14:39.641973+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'checklist_items', 'fada8465-e311-5553-a058-dc7afd40965b', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:14:39.641974+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'time_entries', 'e6b49041-1f53-544e-8422-1a6bebdaa40b', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', NULL, '2027-01-09 21:14:39.641975+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'check_ins', 'cc841225-55ef-5678-beff-e2006be7228e', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', NULL, '2027-01-09 21:14:39.641976+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'task_notes', '5bca4f9a-773b-5f70-a646-af1bfc998676', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:14:39.641977+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'material_usages', '91746844-5a1d-5153-b2ec-2a077fe38d5c', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:14:39.641978+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'projects', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', NULL, '2027-01-09 21:14:39.641979+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'project_materials', '6113c2c9-cb5b-567f-b1b0-69428cdd8075', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', NULL, '2027-01-09 21:14:39.64198+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'equipment', '79bb5094-51db-51b3-920e-bae602667c21', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:14:39.641981+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'string_tests', 'bcefd8ef-e4e1-5def-822c-65dfebe0e6ab', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:14:39.641982+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'photos', '6fda8760-4323-51a9-a199-b96380b336cc', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:14:39.641983+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'photos', '7f9a5423-c1d8-4e6c-ac6c-d8d1a078eb29', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 21:14:39.641984+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'stock_movements', 'a40c174e-07fa-4643-8927-cf3ce8e4664c', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', NULL, '2027-01-09 21:14:39.641985+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'customers', '26c32eea-2c2c-52b5-9513-07ce6148b969', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', NULL, '2027-01-09 21:14:39.641986+00', false);
INSERT INTO public.sync_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'notifications', '6b600b11-0963-4ce2-823f-3fd5e316782b', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 21:14:39.641987+00', false);
INSERT INTO public.task_members VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', true, '2027-01-09 21:14:39.6414+00');
INSERT INTO public.task_notes VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '5bca4f9a-773b-5f70-a646-af1bfc998676', '2027-01-09 21:14:39.139062+00', '2027-01-09 21:14:39.139062+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"body": 1799529279139062, "task_id": 1799529279139062}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'Two tiles replaced');
INSERT INTO public.tasks VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '2027-01-09 21:14:39.139052+00', '2027-01-09 21:14:39.634724+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279641972}, "fields": {"site": 1799529279139052, "stage": 1799529279139052, "title": 1799529279139052, "project_id": 1799529279139052, "assignee_id": 1799529279634724}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'installation', 'Mount panels', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', '[]', NULL, '\xb9a6b58fe4b53dde8a959b12b853876f3aefa9435a5e00045dd621544cc8466c84c61ff82d9492bbaaeee37cdd95f456dd90875f4c998c0f96', NULL, NULL, 'todo', NULL, NULL, NULL, NULL, '{}');
INSERT INTO public.ticket_comments VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '3e88dd2c-7c3b-5c81-98cd-da152f40482e', '2027-01-09 21:14:39.139041+00', '2027-01-09 21:14:39.139041+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"body": 1799529279139041, "ticket_id": 1799529279139041}}', '0c2dbbfd-3568-5229-9ebe-755043ab5c30', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', 'A restart cleared it');
INSERT INTO public.tickets VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '0c2dbbfd-3568-5229-9ebe-755043ab5c30', '2027-01-09 21:14:39.139038+00', '2027-01-09 21:14:39.139038+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"subject": 1799529279139038, "project_id": 1799529279139038, "customer_id": 1799529279139038}}', '26c32eea-2c2c-52b5-9513-07ce6148b969', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'Inverter shows error 302', NULL, 'normal', 'open', NULL);
INSERT INTO public.time_entries VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'e6b49041-1f53-544e-8422-1a6bebdaa40b', '2027-01-09 21:14:39.139057+00', '2027-01-09 21:14:39.139057+00', '{"users": {"fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570": 1799529279164519}, "fields": {"task_id": 1799529279139057, "ended_at": 1799529279139057, "started_at": 1799529279139057}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 18:14:39.139053+00', '2027-01-09 20:14:39.139054+00', 90.00, 45.000000, false);
INSERT INTO public.unattached_objects VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20/d2637b3b-1495-4e7e-9596-d909075dbcb8', '2027-01-09 21:14:39.827181+00');
INSERT INTO public.user_activity VALUES ('fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '2027-01-09 21:14:39.09721+00');
INSERT INTO public.users VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', 'fb5f1ae5-ab88-4abb-97a6-ea9a0e50b570', '2027-01-09 21:14:38.967584+00', '2027-01-09 21:14:38.967584+00', '{}', 'Maya Okafor', 'maya@example.com', 'admin', true, false, NULL, true, 0);
INSERT INTO public.users VALUES ('1925c97d-d525-4df1-9f6e-ac9ae13f2e20', '7e940bbe-8792-4e56-89a5-9d4b12bc459e', '2027-01-09 21:14:39.618597+00', '2027-01-09 21:14:39.618597+00', '{}', 'Diego Sol', 'diego@example.com', 'technician', true, true, NULL, true, 0);
SELECT pg_catalog.setval('public.audit_logs_sequence_number_seq', 37, true);
ALTER TABLE ONLY public.account_codes
    ADD CONSTRAINT account_codes_pkey PRIMARY KEY (user_id, purpose);
ALTER TABLE ONLY public.attendance
    ADD CONSTRAINT attendance_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.audit_logs
    ADD CONSTRAINT audit_logs_pkey PRIMARY KEY (company_id, sequence_number);
ALTER TABLE ONLY public.change_results
    ADD CONSTRAINT change_results_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.check_ins
    ADD CONSTRAINT check_ins_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.checklist_items
    ADD CONSTRAINT checklist_items_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.credentials
    ADD CONSTRAINT credentials_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.credit_notes
    ADD CONSTRAINT credit_notes_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.customers
    ADD CONSTRAINT customers_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.digest_runs
    ADD CONSTRAINT digest_runs_pkey PRIMARY KEY (company_id);
ALTER TABLE ONLY public.document_counters
    ADD CONSTRAINT document_counters_pkey PRIMARY KEY (company_id, prefix);
ALTER TABLE ONLY public.employees
    ADD CONSTRAINT employees_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.equipment
    ADD CONSTRAINT equipment_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.expenses
    ADD CONSTRAINT expenses_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.invoices
    ADD CONSTRAINT invoices_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.items
    ADD CONSTRAINT items_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.leave_requests
    ADD CONSTRAINT leave_requests_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.material_usages
    ADD CONSTRAINT material_usages_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.milestones
    ADD CONSTRAINT milestones_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.outbox
    ADD CONSTRAINT outbox_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.project_materials
    ADD CONSTRAINT project_materials_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.project_templates
    ADD CONSTRAINT project_templates_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.projects
    ADD CONSTRAINT projects_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.purchase_orders
    ADD CONSTRAINT purchase_orders_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.quotes
    ADD CONSTRAINT quotes_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key_hash);
ALTER TABLE ONLY public.receipt_corrections
    ADD CONSTRAINT receipt_corrections_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.stock_movements
    ADD CONSTRAINT stock_movements_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.string_tests
    ADD CONSTRAINT string_tests_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.sync_clocks
    ADD CONSTRAINT sync_clocks_pkey PRIMARY KEY (company_id);
ALTER TABLE ONLY public.sync_entries
    ADD CONSTRAINT sync_entries_pkey PRIMARY KEY (company_id, row_id, table_name, user_id);
ALTER TABLE ONLY public.synced_row_template
    ADD CONSTRAINT synced_row_template_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.task_members
    ADD CONSTRAINT task_members_pkey PRIMARY KEY (user_id, task_id);
ALTER TABLE ONLY public.task_notes
    ADD CONSTRAINT task_notes_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.ticket_comments
    ADD CONSTRAINT ticket_comments_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.time_entries
    ADD CONSTRAINT time_entries_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.unattached_objects
    ADD CONSTRAINT unattached_objects_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.user_activity
    ADD CONSTRAINT user_activity_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (company_id, id);
CREATE UNIQUE INDEX attendance_natural_key ON public.attendance USING btree (company_id, employee_id, date);
CREATE INDEX check_ins_project_id ON public.check_ins USING btree (company_id, project_id);
CREATE INDEX check_ins_task_id ON public.check_ins USING btree (company_id, task_id);
CREATE INDEX checklist_items_project_id ON public.checklist_items USING btree (company_id, project_id);
CREATE INDEX checklist_items_task_id ON public.checklist_items USING btree (company_id, task_id);
CREATE INDEX credit_notes_invoice_id ON public.credit_notes USING btree (company_id, invoice_id);
CREATE UNIQUE INDEX credit_notes_number ON public.credit_notes USING btree (company_id, number);
CREATE UNIQUE INDEX employees_user_id ON public.employees USING btree (company_id, user_id) WHERE (user_id IS NOT NULL);
CREATE UNIQUE INDEX encryption_key_checks_key_id ON public.encryption_key_checks USING btree (SUBSTRING(ciphertext FROM 1 FOR 4));
CREATE INDEX equipment_project_id ON public.equipment USING btree (company_id, project_id);
CREATE INDEX equipment_replaced_by_id ON public.equipment USING btree (company_id, replaced_by_id) WHERE (replaced_by_id IS NOT NULL);
CREATE UNIQUE INDEX equipment_serial_number ON public.equipment USING btree (company_id, item_id, lower(serial_number));
CREATE INDEX expenses_project_id ON public.expenses USING btree (company_id, project_id) WHERE (project_id IS NOT NULL);
CREATE INDEX invoices_customer_id ON public.invoices USING btree (company_id, customer_id);
CREATE UNIQUE INDEX invoices_number ON public.invoices USING btree (company_id, number) WHERE ((opening_number IS NULL) OR (status <> 'void'::text));
CREATE INDEX invoices_project_id ON public.invoices USING btree (company_id, project_id) WHERE (project_id IS NOT NULL);
CREATE UNIQUE INDEX items_sku ON public.items USING btree (company_id, lower(sku));
CREATE INDEX leave_requests_employee_id ON public.leave_requests USING btree (company_id, employee_id);
CREATE INDEX material_usages_item_id ON public.material_usages USING btree (company_id, item_id);
CREATE INDEX material_usages_project_id ON public.material_usages USING btree (company_id, project_id);
CREATE INDEX material_usages_task_id ON public.material_usages USING btree (company_id, task_id);
CREATE INDEX milestones_invoice_id ON public.milestones USING btree (company_id, invoice_id) WHERE (invoice_id IS NOT NULL);
CREATE INDEX milestones_project_id ON public.milestones USING btree (company_id, project_id);
CREATE INDEX notifications_row_id ON public.notifications USING btree (company_id, row_id);
CREATE INDEX notifications_user_id ON public.notifications USING btree (company_id, user_id);
CREATE INDEX outbox_dispatch_at ON public.outbox USING btree (dispatch_at);
CREATE INDEX payments_invoice_id ON public.payments USING btree (company_id, invoice_id);
CREATE INDEX photos_checklist_item_id ON public.photos USING btree (company_id, checklist_item_id) WHERE (checklist_item_id IS NOT NULL);
CREATE UNIQUE INDEX photos_object_key ON public.photos USING btree (company_id, object_key);
CREATE INDEX photos_owner_id ON public.photos USING btree (company_id, owner_id);
CREATE INDEX photos_project_id ON public.photos USING btree (company_id, project_id) WHERE (project_id IS NOT NULL);
CREATE INDEX project_materials_item_id ON public.project_materials USING btree (company_id, item_id);
CREATE UNIQUE INDEX project_materials_natural_key ON public.project_materials USING btree (company_id, project_id, item_id);
CREATE INDEX projects_customer_id ON public.projects USING btree (company_id, customer_id);
CREATE INDEX projects_quote_id ON public.projects USING btree (company_id, quote_id) WHERE (quote_id IS NOT NULL);
CREATE UNIQUE INDEX purchase_orders_number ON public.purchase_orders USING btree (company_id, number);
CREATE INDEX quotes_customer_id ON public.quotes USING btree (company_id, customer_id);
CREATE UNIQUE INDEX quotes_number ON public.quotes USING btree (company_id, number);
CREATE INDEX quotes_project_id ON public.quotes USING btree (company_id, project_id) WHERE (project_id IS NOT NULL);
CREATE INDEX receipt_corrections_stock_movement_id ON public.receipt_corrections USING btree (company_id, stock_movement_id);
CREATE INDEX refresh_tokens_session_id ON public.refresh_tokens USING btree (session_id);
CREATE INDEX refunds_invoice_id ON public.refunds USING btree (company_id, invoice_id);
CREATE INDEX refunds_payment_id ON public.refunds USING btree (company_id, payment_id) WHERE (payment_id IS NOT NULL);
CREATE INDEX sessions_user_id ON public.sessions USING btree (user_id);
CREATE INDEX stock_movements_item_id ON public.stock_movements USING btree (company_id, item_id, sequence_number);
CREATE INDEX stock_movements_project_id ON public.stock_movements USING btree (company_id, project_id) WHERE (project_id IS NOT NULL);
CREATE INDEX stock_movements_purchase_order_id ON public.stock_movements USING btree (company_id, purchase_order_id) WHERE (purchase_order_id IS NOT NULL);
CREATE INDEX string_tests_project_id ON public.string_tests USING btree (company_id, project_id);
CREATE INDEX sync_entries_synced_at ON public.sync_entries USING btree (company_id, synced_at);
CREATE INDEX task_members_project_id ON public.task_members USING btree (project_id, user_id);
CREATE INDEX task_notes_project_id ON public.task_notes USING btree (company_id, project_id);
CREATE INDEX task_notes_task_id ON public.task_notes USING btree (company_id, task_id);
CREATE INDEX tasks_project_id ON public.tasks USING btree (company_id, project_id);
CREATE INDEX tasks_ticket_id ON public.tasks USING btree (company_id, ticket_id) WHERE (ticket_id IS NOT NULL);
CREATE INDEX ticket_comments_ticket_id ON public.ticket_comments USING btree (company_id, ticket_id);
CREATE INDEX tickets_customer_id ON public.tickets USING btree (company_id, customer_id);
CREATE INDEX tickets_project_id ON public.tickets USING btree (company_id, project_id) WHERE (project_id IS NOT NULL);
CREATE INDEX time_entries_project_id ON public.time_entries USING btree (company_id, project_id);
CREATE INDEX time_entries_task_id ON public.time_entries USING btree (company_id, task_id);
CREATE INDEX time_entries_user_id ON public.time_entries USING btree (company_id, user_id, COALESCE(ended_at, 'infinity'::timestamp with time zone));
CREATE UNIQUE INDEX users_email ON public.users USING btree (lower(email));
CREATE UNIQUE INDEX users_id ON public.users USING btree (id);
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
