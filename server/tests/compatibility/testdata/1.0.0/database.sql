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
    is_current boolean NOT NULL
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
INSERT INTO public.account_codes VALUES ('5efd6876-9d84-406e-b527-1b0d4e53e3a9', 'invite', '8391fc7d-d413-44f3-9f89-6d916697e6b2', '0fc18f9c42828ab1dcea67f46fd752d4933ec8141daed31ab34f2ce1a8f6cbd1', 0, '2027-01-16 20:54:00.820534+00');
INSERT INTO public.attendance VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'b798e80e-5c38-52ca-b95c-7058c9ffc929', '2027-01-09 20:53:59.877993+00', '2027-01-09 20:53:59.877993+00', '{}', 'fe67325c-5c39-4a71-a465-b713c4ad25d4', '2027-01-09', 'present');
INSERT INTO public.attendance VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '825c30b3-2203-5760-9934-b1da775a8b57', '2027-01-09 20:53:59.878029+00', '2027-01-09 20:53:59.878029+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"date": 1799528039878029, "status": 1799528039878029, "employee_id": 1799528039878029}}', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', '2026-03-02', 'present');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 1, 'e93b24b0-d141-4f24-978a-26002bf4c8b8', 'companies', '8391fc7d-d413-44f3-9f89-6d916697e6b2', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.670194+00', '["currency", "name", "tax_rate", "time_zone"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 2, '9d461874-ce04-4062-8b84-c7a0d0ec3d46', 'users', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.670194+00', '["email", "name", "role"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 3, '9d5612be-2da9-4ae1-8a3e-7bbb3ee2a48c', 'companies', '8391fc7d-d413-44f3-9f89-6d916697e6b2', 'update', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["address", "labour_rate"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 4, '1a5d580b-d5f4-4a50-a5dc-92135e07c232', 'customers', '26c32eea-2c2c-52b5-9513-07ce6148b969', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["billing_address", "email", "name", "phone", "site_address"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 5, '5906180e-555c-4f28-93e3-b2d4fc1c179f', 'quotes', '14aaeaaa-37ee-5d99-b950-6d085db69538', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["customer_id", "lines", "site_address"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 6, 'a356cc44-47f3-4c13-a82c-927ec070c378', 'quotes', '14aaeaaa-37ee-5d99-b950-6d085db69538', 'update', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["signature", "signer_name", "status"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 7, 'd79ad3ea-0cd7-4554-af91-8e82226e9ef8', 'projects', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["customer_id", "quote_id", "site_address", "system_kwp"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 8, '1fabe3af-ca5a-4c89-988a-310d30d4db8f', 'milestones', '2215b8d3-a68c-5db4-91c1-6a8c41539ad3', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["amount", "label", "project_id", "stage"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 9, 'b695a268-2b84-4d3e-8bae-527def6cca8d', 'tickets', '0c2dbbfd-3568-5229-9ebe-755043ab5c30', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["customer_id", "project_id", "subject"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 10, 'bdd7b3dc-8cbb-4552-ba37-384fc8a51c0f', 'ticket_comments', '3e88dd2c-7c3b-5c81-98cd-da152f40482e', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["body", "ticket_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 11, '6b74f2b3-14f8-4fa2-9333-a79755f5f45d', 'project_templates', 'c1b68b19-9ac4-5caa-96c0-1978f0ce2519', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["name", "tasks"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 12, 'b7aeed3b-a581-4148-83ec-791f08c85f60', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["project_id", "site", "stage", "title"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 13, '92275da1-33b9-4d56-8206-deb7f30a5039', 'time_entries', 'e6b49041-1f53-544e-8422-1a6bebdaa40b', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["ended_at", "started_at", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 14, 'de3410c1-90c7-4e1e-a8e6-39643a724312', 'check_ins', 'cc841225-55ef-5678-beff-e2006be7228e', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["lat", "lng", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 15, 'a98ca77c-d23c-489e-a552-be35f3a61b31', 'task_notes', '5bca4f9a-773b-5f70-a646-af1bfc998676', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["body", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 16, '61cc2ba7-0b6f-4a67-92ce-effbecbc543e', 'checklist_items', 'fada8465-e311-5553-a058-dc7afd40965b', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["answer", "kind", "label", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 17, '9ed3a8e3-96de-48f7-b6a6-db830f99a25a', 'photos', '6fda8760-4323-51a9-a199-b96380b336cc', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["owner_id", "owner_type"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 18, '8cb8b2c4-db73-4e92-b05e-f271ce4ceb56', 'string_tests', 'bcefd8ef-e4e1-5def-822c-65dfebe0e6ab', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["cell_temperature", "insulation_megohms", "irradiance", "label", "measured_isc", "measured_voc", "module_count", "module_isc", "module_voc", "polarity_correct", "project_id", "temperature_coefficient"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 19, '8baf1e08-6d7e-41cc-a343-05e081d5c048', 'items', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["category", "name", "sku", "warranty_months"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 20, 'b07c8c5f-7ba4-45a8-b367-27f250d03d40', 'purchase_orders', '3f5509b9-1734-5145-9f61-c04d2ea151ca', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["lines", "supplier"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 21, '3f0337aa-f450-4ced-aa44-36b5be5e8982', 'stock_movements', '8a935e43-8d9a-5123-bdd8-a8672aaa92cd', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["item_id", "qty", "type", "unit_cost"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 22, '819fca03-8454-4d54-b34a-611d6f6a1975', 'receipt_corrections', '1d25eead-d86c-5e8c-8fed-15462ca41067', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["qty", "stock_movement_id", "unit_cost"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 23, '24177f10-746d-4690-9042-e1aacafd6fc6', 'project_materials', '6113c2c9-cb5b-567f-b1b0-69428cdd8075', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["allocated_qty", "item_id", "project_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 24, '09444207-04f2-42ec-8a35-ce091154cc6c', 'material_usages', '91746844-5a1d-5153-b2ec-2a077fe38d5c', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["item_id", "qty", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 25, 'b131ac58-c6e4-4f2a-aa51-59eb80a04c17', 'equipment', '79bb5094-51db-51b3-920e-bae602667c21', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["item_id", "project_id", "serial_number"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 26, 'e28872b5-df2c-4990-9f22-652617a55c75', 'invoices', 'b49b7623-3894-5d66-9364-ac6479114b73', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["customer_id", "lines", "project_id", "tax_rate"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 27, '6b67240f-9bc6-4678-ba97-09c8c2dee294', 'invoices', 'b49b7623-3894-5d66-9364-ac6479114b73', 'update', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["status"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 28, '426e4683-025b-41b4-91fb-49fc00de43d9', 'payments', '9d656420-c093-5f41-bf1d-ded183ffa60e', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["amount", "invoice_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 29, 'c3c11505-c183-4e12-ba00-b84e90bb44d1', 'credit_notes', '167213c7-8d82-5db3-980f-1fe50c26d5dc', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["invoice_id", "reason", "subtotal"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 30, 'b9e72a0f-dfc6-436c-a1da-899a52b2b4d0', 'refunds', '5677a250-5bfc-5d4e-975e-4fa9007e5c6e', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["amount", "invoice_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 31, '041d8afa-b0d7-4316-8541-9f917fbefacc', 'expenses', '4b283e17-1f2a-5047-961f-69fd84bd4186', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["amount", "category", "project_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 32, '4999af4d-0d77-48fc-b1e6-c60e125b0a93', 'employees', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["name", "phone"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 33, 'b91ce8d7-1436-4488-8a67-63850d14787e', 'attendance', '825c30b3-2203-5760-9934-b1da775a8b57', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["date", "employee_id", "status"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 34, 'a018ea8d-5309-4be2-8ae3-302fa11f98b5', 'leave_requests', '11a874c7-5f33-5c51-9664-9b8b429460a0', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.897738+00', '["employee_id", "from", "reason", "to"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 35, 'a0967615-e792-496b-b215-267694715822', 'photos', '3deeba1a-3ccc-4cbb-b5f6-a86b64b14a31', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:54:00.805341+00', '["owner_id", "owner_type"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 36, 'ca8c74f8-dcc2-49b4-9cf9-86949b73fd50', 'users', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', 'insert', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:54:00.820534+00', '["email", "name", "role"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 37, '26f1ca4c-9c23-4bce-b354-e857f542d2fc', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', 'update', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:54:00.854542+00', '["assignee_id"]');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '225d62af-716c-48bb-8afe-ce15c835c136', '{"id":"225d62af-716c-48bb-8afe-ce15c835c136","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '8b25dd73-b9f1-462d-920d-3a5c5e70a0d8', '{"id":"8b25dd73-b9f1-462d-920d-3a5c5e70a0d8","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', 'aebc9feb-a601-4e48-b83f-cce8c7b6932c', '{"id":"aebc9feb-a601-4e48-b83f-cce8c7b6932c","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '7be258b5-9270-451b-ad7a-13ad11aa39c5', '{"id":"7be258b5-9270-451b-ad7a-13ad11aa39c5","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '472108bc-0cae-4cd3-be3c-6031d6a2fbfc', '{"id":"472108bc-0cae-4cd3-be3c-6031d6a2fbfc","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', 'c33ad3f5-5e35-4161-bc06-3589d7e0d5e8', '{"id":"c33ad3f5-5e35-4161-bc06-3589d7e0d5e8","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '8d0a9f06-f710-4ef4-a1fa-001a8aa3c4f9', '{"id":"8d0a9f06-f710-4ef4-a1fa-001a8aa3c4f9","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '1094e849-7c7c-41ba-9712-05404bc1f0dd', '{"id":"1094e849-7c7c-41ba-9712-05404bc1f0dd","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '29657c88-acf8-465d-8d25-a4e0096bad21', '{"id":"29657c88-acf8-465d-8d25-a4e0096bad21","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '7b24345a-04c4-4d45-b715-ac471feace12', '{"id":"7b24345a-04c4-4d45-b715-ac471feace12","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', 'ecb1ec0a-cd41-458f-9cb8-3cfeac36b965', '{"id":"ecb1ec0a-cd41-458f-9cb8-3cfeac36b965","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', 'd7aa0310-e2e9-4e7e-b491-61e6a54bb4d3', '{"id":"d7aa0310-e2e9-4e7e-b491-61e6a54bb4d3","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', 'b735285b-c3b3-441d-b2c1-e0cc140cd5c4', '{"id":"b735285b-c3b3-441d-b2c1-e0cc140cd5c4","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '7169b05a-e0bb-4f92-a7c9-54e80c208440', '{"id":"7169b05a-e0bb-4f92-a7c9-54e80c208440","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '90d5f61b-5b10-4749-8dd0-4c1214491f33', '{"id":"90d5f61b-5b10-4749-8dd0-4c1214491f33","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '83fad2ce-c222-4034-8ae1-ec4471073d6a', '{"id":"83fad2ce-c222-4034-8ae1-ec4471073d6a","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '3b1a7236-38b6-469a-a317-63cf3782dd28', '{"id":"3b1a7236-38b6-469a-a317-63cf3782dd28","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '7308758d-fd41-464c-aab0-a71e69999492', '{"id":"7308758d-fd41-464c-aab0-a71e69999492","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '125996ed-7fdf-43ef-b314-8c736b13fc9d', '{"id":"125996ed-7fdf-43ef-b314-8c736b13fc9d","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', 'b457ecbd-0139-47d0-b981-730f1854f2a3', '{"id":"b457ecbd-0139-47d0-b981-730f1854f2a3","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', 'ee1daaea-c40a-4560-85e1-9157fcfed7cf', '{"id":"ee1daaea-c40a-4560-85e1-9157fcfed7cf","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '25313b96-5b65-478a-80d0-9161a04cabcb', '{"id":"25313b96-5b65-478a-80d0-9161a04cabcb","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '1eb18ba2-a0fd-40c5-87c8-e44784337408', '{"id":"1eb18ba2-a0fd-40c5-87c8-e44784337408","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '700afad1-8aba-4289-befb-904c63fa5f00', '{"id":"700afad1-8aba-4289-befb-904c63fa5f00","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '3a878e72-6f51-4621-a9cc-0f0014b0cbbe', '{"id":"3a878e72-6f51-4621-a9cc-0f0014b0cbbe","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', 'f5f2d4ea-552c-40f2-b056-9e29f48cf666', '{"id":"f5f2d4ea-552c-40f2-b056-9e29f48cf666","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '01261d3d-d348-4e54-9548-892f0ef0adad', '{"id":"01261d3d-d348-4e54-9548-892f0ef0adad","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', 'c2fe6d62-eafd-4628-ae2a-2dd66e4e4cbd', '{"id":"c2fe6d62-eafd-4628-ae2a-2dd66e4e4cbd","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', 'f0c0b97a-c38b-4e6c-9351-825316ee99ec', '{"id":"f0c0b97a-c38b-4e6c-9351-825316ee99ec","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '6972c769-296f-4975-a661-9ad696d9d2e0', '{"id":"6972c769-296f-4975-a661-9ad696d9d2e0","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '0c152395-1149-4972-84c0-fa04f0345d14', '{"id":"0c152395-1149-4972-84c0-fa04f0345d14","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '95e0856a-b18f-486b-863b-de99ff496267', '{"id":"95e0856a-b18f-486b-863b-de99ff496267","status":"accepted"}');
INSERT INTO public.change_results VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '00132173-8e7c-465f-904f-1398450de839', '{"id":"00132173-8e7c-465f-904f-1398450de839","status":"accepted"}');
INSERT INTO public.check_ins VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'cc841225-55ef-5678-beff-e2006be7228e', '2027-01-09 20:53:59.877993+00', '2027-01-09 20:53:59.877993+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"lat": 1799528039877993, "lng": 1799528039877993, "task_id": 1799528039877993}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.877993+00', '\xb9a6b58f6adde23300e9107e45e3b5a5ff75c39e9f8dd8213dbd07f3fb0b4a2d7944dadb3d6a0742a4cd1a', '\xb9a6b58f5a666d2ac33a427b7d89c117b14ae1b09ca34d55cecda56278ecbb7b2559b1eb1d3b7bac5801ba25c8');
INSERT INTO public.checklist_items VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'fada8465-e311-5553-a058-dc7afd40965b', '2027-01-09 20:53:59.877995+00', '2027-01-09 20:53:59.877995+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"kind": 1799528039877995, "label": 1799528039877995, "answer": 1799528039877995, "task_id": 1799528039877995}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 0, 'Sign-off', 'signature', false, NULL, NULL, NULL, '\xb9a6b58f46dd33879c80a920adc8334238d6e23c2d160983b5c71fd43ef1dc742213c507188e06244d24581b4954b69eb1422672', NULL, 'd62fba8a-9d56-4ee5-9749-18df3d339e6e');
INSERT INTO public.companies VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '8391fc7d-d413-44f3-9f89-6d916697e6b2', '2027-01-09 20:53:59.670194+00', '2027-01-09 20:53:59.877964+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"address": 1799528039877964, "labour_rate": 1799528039877964}}', 'Ridgeline Solar', 'USD', 10.000, 'UTC', '\xb9a6b58f2c56868947f2cabb81c571b87c7a459d05f513b10e96f9ac718e5978831d54ff7de8e3949f9db6b0aa0af5833efc000e4a3e82', NULL, NULL, 14, 45.000000, NULL, 2);
INSERT INTO public.credentials VALUES ('d62fba8a-9d56-4ee5-9749-18df3d339e6e', '8391fc7d-d413-44f3-9f89-6d916697e6b2', '$2a$04$nG0G7rio/YYYrYm6y33uUOCv5bF0DIxs1AcdtKiAk6CHIa27UjhxO');
INSERT INTO public.credit_notes VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '167213c7-8d82-5db3-980f-1fe50c26d5dc', '2027-01-09 20:53:59.878023+00', '2027-01-09 20:53:59.878023+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"reason": 1799528039878023, "subtotal": 1799528039878023, "invoice_id": 1799528039878023}}', 'b49b7623-3894-5d66-9364-ac6479114b73', 'CN-0001', '2027-01-09', 100.00, 'Late start', 10.00, 110.00);
INSERT INTO public.customers VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '26c32eea-2c2c-52b5-9513-07ce6148b969', '2027-01-09 20:53:59.87797+00', '2027-01-09 20:53:59.87797+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"name": 1799528039877970, "email": 1799528039877970, "phone": 1799528039877970, "site_address": 1799528039877970, "billing_address": 1799528039877970}}', 'customer', 'Nora Whitfield', '\xb9a6b58f8ee6b00a28ea61f15ae96f4aba7962855fb5c11a9eddceec093fa42b9e28e5af99058f826e00a52a', '\xb9a6b58f7977f49f6e6ae864777dbfc4bba919b7a0c9f62ff582c204d4403b41da02657cb0de91fa9a94af98744db5c596fbd04898d7', '\xb9a6b58fe686068d7be421d4ddcebe4c9a365cdf7b79ffe2fb9c9a741fde2dc6e935ae26c89c9312f79b1841147207c9a81bbe7a832cf1c7bf', '\xb9a6b58ff6023b3233a95166a69b5b35c8a6d06999d6d44d2432b04ff2cde943faa28c67d446c7956b225bd7fcc3e5a5df17a863feac11f5', NULL, NULL, 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', NULL);
INSERT INTO public.digest_runs VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '2027-01-09');
INSERT INTO public.document_counters VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'QUO', 1);
INSERT INTO public.document_counters VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'PO', 1);
INSERT INTO public.document_counters VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'CN', 1);
INSERT INTO public.employees VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'fe67325c-5c39-4a71-a465-b713c4ad25d4', '2027-01-09 20:53:59.670194+00', '2027-01-09 20:53:59.670194+00', '{}', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', 'Maya Okafor', NULL, NULL, NULL, NULL);
INSERT INTO public.employees VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', '2027-01-09 20:53:59.878027+00', '2027-01-09 20:53:59.878027+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"name": 1799528039878027, "phone": 1799528039878027}}', NULL, 'Theo Marsh', NULL, '\xb9a6b58fe5a9d3c84d4bad1de99bc5e370ed5166a3e93cfc131bc7d5ee90f33e9f11db0400c3899c318cd607', NULL, NULL);
INSERT INTO public.encryption_key_checks VALUES ('\xb9a6b58fd676ca86cda99f6887ff4a01c441d608d74ad483ea01dd9de7d0fed0');
INSERT INTO public.equipment VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '79bb5094-51db-51b3-920e-bae602667c21', '2027-01-09 20:53:59.878018+00', '2027-01-09 20:53:59.878018+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"item_id": 1799528039878018, "project_id": 1799528039878018, "serial_number": 1799528039878018}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'PN440-000231', '2027-01-09', '2052-01-09', NULL);
INSERT INTO public.expenses VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '4b283e17-1f2a-5047-961f-69fd84bd4186', '2027-01-09 20:53:59.878026+00', '2027-01-09 20:53:59.878026+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"amount": 1799528039878026, "category": 1799528039878026, "project_id": 1799528039878026}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'Permit', 250.00, NULL, '2027-01-09', NULL);
INSERT INTO public.invoices VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'b49b7623-3894-5d66-9364-ac6479114b73', '2027-01-09 20:53:59.878019+00', '2027-01-09 20:53:59.87802+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"lines": 1799528039878019, "tax_rate": 1799528039878019, "project_id": 1799528039878019, "customer_id": 1799528039878019}}', '26c32eea-2c2c-52b5-9513-07ce6148b969', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'INV-0001', NULL, 'paid', '[{"qty": "1", "desc": "7.04 kWp system", "price": "1000", "item_id": null}]', 10.000, '2027-01-09', '2027-01-23', 'Nora Whitfield', '\xb9a6b58fb635c23cbd6bef2c7c50fd396f9c4beab2e5440a5ad4b3f108e7a5ebaae7dcc26314ee67f403b4ab96ac520125fd7f90dbf5ca64', 1000.00, 100.00, 1100.00, 1100.00, 110.00, 50.00);
INSERT INTO public.items VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', '2027-01-09 20:53:59.878001+00', '2027-01-09 20:53:59.878001+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"sku": 1799528039878001, "name": 1799528039878001, "category": 1799528039878001, "warranty_months": 1799528039878001}}', 'PNL-440', '440 W mono panel', 'panel', 'pcs', 98.500000, NULL, 4.000, 0.000, 0.000, true, NULL, 300, NULL);
INSERT INTO public.leave_requests VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '11a874c7-5f33-5c51-9664-9b8b429460a0', '2027-01-09 20:53:59.87803+00', '2027-01-09 20:53:59.87803+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"to": 1799528039878030, "from": 1799528039878030, "reason": 1799528039878030, "employee_id": 1799528039878030}}', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', '2026-04-06', '2026-04-10', '\xb9a6b58f9b3491f72ee8fe60bf6e7a0ccdce5e19483eac29476cabcd81829570e634d49a61adc0aebdc61a17', 'pending');
INSERT INTO public.material_usages VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '91746844-5a1d-5153-b2ec-2a077fe38d5c', '2027-01-09 20:53:59.878015+00', '2027-01-09 20:53:59.878015+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"qty": 1799528039878015, "item_id": 1799528039878015, "task_id": 1799528039878015}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 16.000, 'd62fba8a-9d56-4ee5-9749-18df3d339e6e');
INSERT INTO public.migrations VALUES ('0001_sync.sql');
INSERT INTO public.migrations VALUES ('0002_identity.sql');
INSERT INTO public.migrations VALUES ('0003_crm.sql');
INSERT INTO public.migrations VALUES ('0004_projects.sql');
INSERT INTO public.migrations VALUES ('0005_photos.sql');
INSERT INTO public.migrations VALUES ('0006_inventory.sql');
INSERT INTO public.migrations VALUES ('0007_accounting.sql');
INSERT INTO public.migrations VALUES ('0008_hr.sql');
INSERT INTO public.migrations VALUES ('0009_notifications.sql');
INSERT INTO public.migrations VALUES ('0010_unattached_objects.sql');
INSERT INTO public.milestones VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '63cc2cd7-36ea-45da-b55a-0544a7a5bb3f', '2027-01-09 20:53:59.877977+00', '2027-01-09 20:53:59.877977+00', '{}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '14aaeaaa-37ee-5d99-b950-6d085db69538', 0, 'Full payment', 10000.00, 'commissioning', NULL, false);
INSERT INTO public.milestones VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '2215b8d3-a68c-5db4-91c1-6a8c41539ad3', '2027-01-09 20:53:59.877979+00', '2027-01-09 20:53:59.877979+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"label": 1799528039877979, "stage": 1799528039877979, "amount": 1799528039877979, "project_id": 1799528039877979}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', NULL, 0, 'Installation', 4000.00, 'installation', NULL, false);
INSERT INTO public.notifications VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '47b12447-0d62-4b68-b74d-0a578c1ab150', '2027-01-09 20:54:00.849865+00', '2027-01-09 20:54:00.849865+00', '{}', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', 'task_assigned', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '{"task": "Mount panels", "project": "Nora Whitfield · 7.04 kWp"}', NULL);
INSERT INTO public.outbox VALUES ('d3fbb97c-416d-4488-9528-eb14f25a22ff', 'mail', '\xb9a6b58fca3d6a26f16195dc919f56ae14fbe2d4ea36118abacba1fbc1d8ea16093ae75cbee9017885a7b4d5764aeb0d9013a836f19a626d472ec970e1919f6dff61266498e9e5aa60cf34e92ee9b6721921e89990312aae468b2d77d6fde99a71793998659d5571d2bb3ec8131019a57321a686a43991fc994dbcef0e5f53d72ccf43672c03da843c4a924fcce48a68060caa3ecd160feafe8fd90b2abc1caa076078d659da48d9c867517527bc4fbac4666de582e9b4e7bdc81073a9d10a24019672886e89b9a0a805e00f05f6ef083b2a369418f2b8f91f6931a74bf2ae2d70dab869d3bb8863e2945665fcae5be38c2e3899ece6589e02b2877d4434eda75588491c20a8419bc6817c4571f5d1a231cf7d3355498112c72d6d6883118baf53bad0c5e92293789e6de532b1d6a24e5d2a1409efe25966ac53738a3b7bf38bd72ea98346b066454ae4ddbb138999bdd4af26494041cafcea43e31dab07411b7495f157bd30d4bfa26c0369138a53ff8226ac10a915cdfa6c', '2027-01-09 20:54:00.820012+00', '2027-01-09 20:54:00.820012+00', '-infinity');
INSERT INTO public.payments VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '9d656420-c093-5f41-bf1d-ded183ffa60e', '2027-01-09 20:53:59.878021+00', '2027-01-09 20:53:59.878021+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"amount": 1799528039878021, "invoice_id": 1799528039878021}}', 'b49b7623-3894-5d66-9364-ac6479114b73', 1100.00, '2027-01-09', 'bank', NULL);
INSERT INTO public.photos VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '6fda8760-4323-51a9-a199-b96380b336cc', '2027-01-09 20:53:59.877996+00', '2027-01-09 20:53:59.877996+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"owner_id": 1799528039877996, "owner_type": 1799528039877996}}', 'task', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', NULL, 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.877996+00', NULL, false);
INSERT INTO public.photos VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '3deeba1a-3ccc-4cbb-b5f6-a86b64b14a31', '2027-01-09 20:54:00.805341+00', '2027-01-09 20:54:00.805341+00', '{}', 'task', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', NULL, 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:54:00.805341+00', '50221576-38fd-4cf1-abe3-87ac0be00d12', true);
INSERT INTO public.project_materials VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '6113c2c9-cb5b-567f-b1b0-69428cdd8075', '2027-01-09 20:53:59.878014+00', '2027-01-09 20:53:59.878014+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"item_id": 1799528039878014, "project_id": 1799528039878014, "allocated_qty": 1799528039878014}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 16.000, 16.000, 16.000, 16.000);
INSERT INTO public.project_templates VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '825ff1d5-d6b3-402b-a534-81baf29cf35b', '2027-01-09 20:53:59.670194+00', '2027-01-09 20:53:59.670194+00', '{}', 'Residential', '[{"stage": "survey", "title": "Book survey", "checklist": [], "due_offset_days": 1}, {"stage": "survey", "title": "Roof, shade and electrical survey", "checklist": [{"kind": "photo", "unit": null, "label": "Building with street number", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Roof before work", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Meter and main panel", "required": true, "max_value": null, "min_value": null}, {"kind": "number", "unit": "A", "label": "Main breaker rating", "required": false, "max_value": null, "min_value": null}, {"kind": "text", "unit": null, "label": "Shade and obstructions", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 5}, {"stage": "design", "title": "Layout and strings", "checklist": [], "due_offset_days": 8}, {"stage": "design", "title": "Single-line diagram", "checklist": [], "due_offset_days": 10}, {"stage": "design", "title": "Customer approves design", "checklist": [], "due_offset_days": 12}, {"stage": "permit", "title": "Submit permit", "checklist": [], "due_offset_days": 14}, {"stage": "permit", "title": "Submit grid application", "checklist": [], "due_offset_days": 14}, {"stage": "permit", "title": "Permit and grid approval received", "checklist": [{"kind": "text", "unit": null, "label": "Permit number", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 28}, {"stage": "procurement", "title": "Order shortages", "checklist": [], "due_offset_days": 29}, {"stage": "procurement", "title": "Pick the job kit", "checklist": [], "due_offset_days": 37}, {"stage": "installation", "title": "Safety check", "checklist": [{"kind": "check", "unit": null, "label": "Fall protection in place", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Crew briefed on site hazards", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 38}, {"stage": "installation", "title": "Mounting", "checklist": [{"kind": "photo", "unit": null, "label": "Attachment with its flashing", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Rails and earthing before panels", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 38}, {"stage": "installation", "title": "Panels and DC wiring", "checklist": [{"kind": "number", "unit": "Nm", "label": "Clamp torque", "required": true, "max_value": "18", "min_value": "14"}, {"kind": "photo", "unit": null, "label": "Panel label", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Cables under the array", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Open junction box", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Each finished array", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 39}, {"stage": "installation", "title": "Inverter and AC wiring", "checklist": [{"kind": "photo", "unit": null, "label": "Inverter label", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "All electrical equipment in one view", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Grid interconnection", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Warning labels fitted", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 39}, {"stage": "inspection", "title": "Quality review", "checklist": [{"kind": "check", "unit": null, "label": "Installation matches the design", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Serial numbers recorded", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 40}, {"stage": "inspection", "title": "Authority inspection", "checklist": [{"kind": "pass_fail", "unit": null, "label": "Inspection result", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Inspection report", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 42}, {"stage": "commissioning", "title": "Electrical tests", "checklist": [{"kind": "check", "unit": null, "label": "String tests recorded", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Isolators and shutdown tested", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 39}, {"stage": "commissioning", "title": "Permission to operate", "checklist": [], "due_offset_days": 54}, {"stage": "commissioning", "title": "Monitoring and handover", "checklist": [{"kind": "photo", "unit": null, "label": "Monitoring showing production", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Shutdown explained to the customer", "required": true, "max_value": null, "min_value": null}, {"kind": "signature", "unit": null, "label": "Customer sign-off", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 56}]');
INSERT INTO public.project_templates VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'b4920d8d-399c-4848-a569-7da1284743bf', '2027-01-09 20:53:59.670194+00', '2027-01-09 20:53:59.670194+00', '{}', 'Commercial', '[{"stage": "survey", "title": "Book survey", "checklist": [], "due_offset_days": 2}, {"stage": "survey", "title": "Roof, shade and electrical survey", "checklist": [{"kind": "photo", "unit": null, "label": "Building with street number", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Roof before work", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Meter and main panel", "required": true, "max_value": null, "min_value": null}, {"kind": "number", "unit": "A", "label": "Main breaker rating", "required": false, "max_value": null, "min_value": null}, {"kind": "text", "unit": null, "label": "Shade and obstructions", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 10}, {"stage": "survey", "title": "Structural study", "checklist": [], "due_offset_days": 21}, {"stage": "design", "title": "Layout and strings", "checklist": [], "due_offset_days": 28}, {"stage": "design", "title": "Single-line diagram", "checklist": [], "due_offset_days": 35}, {"stage": "design", "title": "Grid study", "checklist": [], "due_offset_days": 42}, {"stage": "design", "title": "Customer approves design", "checklist": [], "due_offset_days": 45}, {"stage": "permit", "title": "Submit permit", "checklist": [], "due_offset_days": 49}, {"stage": "permit", "title": "Submit grid application", "checklist": [], "due_offset_days": 49}, {"stage": "permit", "title": "Permit and grid approval received", "checklist": [{"kind": "text", "unit": null, "label": "Permit number", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 91}, {"stage": "procurement", "title": "Order shortages", "checklist": [], "due_offset_days": 92}, {"stage": "procurement", "title": "Pick the job kit", "checklist": [], "due_offset_days": 119}, {"stage": "installation", "title": "Safety check", "checklist": [{"kind": "check", "unit": null, "label": "Fall protection in place", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Crew briefed on site hazards", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 120}, {"stage": "installation", "title": "Mounting", "checklist": [{"kind": "photo", "unit": null, "label": "Attachment with its flashing", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Rails and earthing before panels", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 127}, {"stage": "installation", "title": "Panels and DC wiring", "checklist": [{"kind": "number", "unit": "Nm", "label": "Clamp torque", "required": true, "max_value": "18", "min_value": "14"}, {"kind": "photo", "unit": null, "label": "Panel label", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Cables under the array", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Open junction box", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Each finished array", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 134}, {"stage": "installation", "title": "Inverter and AC wiring", "checklist": [{"kind": "photo", "unit": null, "label": "Inverter label", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "All electrical equipment in one view", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Grid interconnection", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Warning labels fitted", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 140}, {"stage": "inspection", "title": "Quality review", "checklist": [{"kind": "check", "unit": null, "label": "Installation matches the design", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Serial numbers recorded", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 143}, {"stage": "inspection", "title": "Authority inspection", "checklist": [{"kind": "pass_fail", "unit": null, "label": "Inspection result", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Inspection report", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 150}, {"stage": "commissioning", "title": "Electrical tests", "checklist": [{"kind": "check", "unit": null, "label": "String tests recorded", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Isolators and shutdown tested", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 141}, {"stage": "commissioning", "title": "Permission to operate", "checklist": [], "due_offset_days": 175}, {"stage": "commissioning", "title": "Monitoring and handover", "checklist": [{"kind": "photo", "unit": null, "label": "Monitoring showing production", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Shutdown explained to the customer", "required": true, "max_value": null, "min_value": null}, {"kind": "signature", "unit": null, "label": "Customer sign-off", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 182}]');
INSERT INTO public.project_templates VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'c1b68b19-9ac4-5caa-96c0-1978f0ce2519', '2027-01-09 20:53:59.877985+00', '2027-01-09 20:53:59.877985+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"name": 1799528039877985, "tasks": 1799528039877985}}', 'Carport', '[{"stage": "survey", "title": "Survey", "checklist": [{"kind": "photo", "unit": null, "label": "Roof", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 3}]');
INSERT INTO public.projects VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 20:53:59.877977+00', '2027-01-09 20:53:59.877977+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"quote_id": 1799528039877977, "system_kwp": 1799528039877977, "customer_id": 1799528039877977, "site_address": 1799528039877977}}', '26c32eea-2c2c-52b5-9513-07ce6148b969', 'Nora Whitfield · 7.04 kWp', '\xb9a6b58f09508377ea078dcc04d3549c20e2e026b645d7b7f884c49e42e9461dac2ff185c1502f395a181f3546b6c174b0f833df2c0396bd02', 7.040, NULL, NULL, NULL, NULL, NULL, NULL, 'planned', '14aaeaaa-37ee-5d99-b950-6d085db69538', NULL, 10000.00, NULL, 0, 'installation', '{"installation": {"done": 0, "total": 1}}', 1576.00, 90.00);
INSERT INTO public.purchase_orders VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '3f5509b9-1734-5145-9f61-c04d2ea151ca', '2027-01-09 20:53:59.878005+00', '2027-01-09 20:53:59.878005+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"lines": 1799528039878005, "supplier": 1799528039878005}}', 'PO-0001', 'Front Range Supply', 'draft', '[{"qty": "20", "item_id": "d12d45bb-57ce-5843-831c-b81a4ede5b13", "unit_cost": "100", "received_qty": "0"}]', NULL, NULL, NULL);
INSERT INTO public.quotes VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '14aaeaaa-37ee-5d99-b950-6d085db69538', '2027-01-09 20:53:59.877973+00', '2027-01-09 20:53:59.877975+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"lines": 1799528039877973, "status": 1799528039877975, "signature": 1799528039877975, "customer_id": 1799528039877973, "signer_name": 1799528039877975, "site_address": 1799528039877973}}', '26c32eea-2c2c-52b5-9513-07ce6148b969', NULL, 'QUO-0001', 'won', '\xb9a6b58fd172ada13ef38ed07101fc767e8fc2fc7577863b7ded067fc5a5fc53691b389bc227d4ad943cf19ec51c4e6664102fc8677597bfd2', NULL, NULL, NULL, '[{"qty": "1", "desc": "7.04 kWp system", "price": "10000", "item_id": null}]', 10.000, 10000.00, 1000.00, 11000.00, NULL, NULL, '[]', NULL, NULL, 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', NULL, 'Nora Whitfield', '\xb9a6b58f7753f564ff9b028c7ba84751a205effb472b7ea650453aff227bbfafea773524b22a8037ab4835b945972e792ae1b861', '2027-01-09 20:53:59.877975+00');
INSERT INTO public.rate_limits VALUES ('ca51cc04dae3213bd68c9e135cd8bcaa00be16c0d2f3b03212abf1617cba8955', 1, '2027-01-09 21:53:59.657929+00');
INSERT INTO public.rate_limits VALUES ('02fecac51b70c687f29ebed90121d7e31494ee856235c9bc562af5e15761722d', 1, '2027-01-09 21:54:00.816947+00');
INSERT INTO public.receipt_corrections VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '1d25eead-d86c-5e8c-8fed-15462ca41067', '2027-01-09 20:53:59.878011+00', '2027-01-09 20:53:59.878011+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"qty": 1799528039878011, "unit_cost": 1799528039878011, "stock_movement_id": 1799528039878011}}', '8a935e43-8d9a-5123-bdd8-a8672aaa92cd', 20.000, 98.500000);
INSERT INTO public.refresh_tokens VALUES ('17c2381b537d990f08674fa4b9b33461fa6a63b19c5c611b5c2cf0e512dbabeb', '8391fc7d-d413-44f3-9f89-6d916697e6b2', '7f724898-b909-4a67-8c6a-07cdde1c5f8a', NULL, '2027-03-10 20:53:59.670194+00');
INSERT INTO public.refunds VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '5677a250-5bfc-5d4e-975e-4fa9007e5c6e', '2027-01-09 20:53:59.878024+00', '2027-01-09 20:53:59.878024+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"amount": 1799528039878024, "invoice_id": 1799528039878024}}', 'b49b7623-3894-5d66-9364-ac6479114b73', NULL, 50.00, '2027-01-09', 'bank');
INSERT INTO public.sessions VALUES ('7f724898-b909-4a67-8c6a-07cdde1c5f8a', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e');
INSERT INTO public.stock_movements VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '8a935e43-8d9a-5123-bdd8-a8672aaa92cd', '2027-01-09 20:53:59.878009+00', '2027-01-09 20:53:59.878009+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"qty": 1799528039878009, "type": 1799528039878009, "item_id": 1799528039878009, "unit_cost": 1799528039878009}}', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'receive', NULL, 30.000, NULL, NULL, NULL, '2027-01-09 20:53:59.878009+00', 100.000000, 3000.00, 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09', false, 1);
INSERT INTO public.stock_movements VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '947731ef-5d0a-4f69-89d9-991ca61c4f97', '2027-01-09 20:53:59.878011+00', '2027-01-09 20:53:59.878011+00', '{}', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'correction', 'down', 10.000, NULL, NULL, NULL, '2027-01-09 20:53:59.897738+00', 98.500000, -1030.00, 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09', false, 2);
INSERT INTO public.stock_movements VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '39204ecd-c9a2-45ec-8d9e-145de9da4f25', '2027-01-09 20:53:59.878015+00', '2027-01-09 20:53:59.878015+00', '{}', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'issue', NULL, 16.000, '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', NULL, NULL, '2027-01-09 20:53:59.878015+00', 98.500000, -1576.00, 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09', true, 3);
INSERT INTO public.string_tests VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'bcefd8ef-e4e1-5def-822c-65dfebe0e6ab', '2027-01-09 20:53:59.878+00', '2027-01-09 20:53:59.878+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"label": 1799528039878000, "irradiance": 1799528039878000, "module_isc": 1799528039878000, "module_voc": 1799528039878000, "project_id": 1799528039878000, "measured_isc": 1799528039878000, "measured_voc": 1799528039878000, "module_count": 1799528039878000, "cell_temperature": 1799528039878000, "polarity_correct": 1799528039878000, "insulation_megohms": 1799528039878000, "temperature_coefficient": 1799528039878000}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'String 1', 'string', 8, 39.400, 13.900, -0.270, 25.000, 1000.000, 315.000, 13.800, 200.000, true, 'd62fba8a-9d56-4ee5-9749-18df3d339e6e');
INSERT INTO public.sync_clocks VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '2027-01-09 20:54:00.854557+00', '763fe688-ea2c-48c4-bfea-e5834459cc5d');
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'users', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.670195+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'project_templates', '825ff1d5-d6b3-402b-a534-81baf29cf35b', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.670196+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'project_templates', 'b4920d8d-399c-4848-a569-7da1284743bf', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.670197+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'employees', 'fe67325c-5c39-4a71-a465-b713c4ad25d4', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.670198+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'companies', '8391fc7d-d413-44f3-9f89-6d916697e6b2', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897738+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'customers', '26c32eea-2c2c-52b5-9513-07ce6148b969', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897739+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'quotes', '14aaeaaa-37ee-5d99-b950-6d085db69538', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.89774+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'projects', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897741+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'milestones', '63cc2cd7-36ea-45da-b55a-0544a7a5bb3f', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897742+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'milestones', '2215b8d3-a68c-5db4-91c1-6a8c41539ad3', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897743+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'tickets', '0c2dbbfd-3568-5229-9ebe-755043ab5c30', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897744+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'ticket_comments', '3e88dd2c-7c3b-5c81-98cd-da152f40482e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897745+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'project_templates', 'c1b68b19-9ac4-5caa-96c0-1978f0ce2519', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897746+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'time_entries', 'e6b49041-1f53-544e-8422-1a6bebdaa40b', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897748+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'check_ins', 'cc841225-55ef-5678-beff-e2006be7228e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897749+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'attendance', 'b798e80e-5c38-52ca-b95c-7058c9ffc929', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.89775+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'task_notes', '5bca4f9a-773b-5f70-a646-af1bfc998676', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 20:53:59.897751+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'checklist_items', 'fada8465-e311-5553-a058-dc7afd40965b', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 20:53:59.897752+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'photos', '6fda8760-4323-51a9-a199-b96380b336cc', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 20:53:59.897753+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'string_tests', 'bcefd8ef-e4e1-5def-822c-65dfebe0e6ab', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 20:53:59.897754+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'items', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897755+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'purchase_orders', '3f5509b9-1734-5145-9f61-c04d2ea151ca', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897756+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'stock_movements', '8a935e43-8d9a-5123-bdd8-a8672aaa92cd', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897757+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'stock_movements', '947731ef-5d0a-4f69-89d9-991ca61c4f97', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897758+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'receipt_corrections', '1d25eead-d86c-5e8c-8fed-15462ca41067', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897759+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'project_materials', '6113c2c9-cb5b-567f-b1b0-69428cdd8075', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.89776+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'stock_movements', '39204ecd-c9a2-45ec-8d9e-145de9da4f25', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897761+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'material_usages', '91746844-5a1d-5153-b2ec-2a077fe38d5c', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 20:53:59.897762+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'equipment', '79bb5094-51db-51b3-920e-bae602667c21', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 20:53:59.897763+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'invoices', 'b49b7623-3894-5d66-9364-ac6479114b73', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897764+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'payments', '9d656420-c093-5f41-bf1d-ded183ffa60e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897765+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'credit_notes', '167213c7-8d82-5db3-980f-1fe50c26d5dc', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897766+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'refunds', '5677a250-5bfc-5d4e-975e-4fa9007e5c6e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897767+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'expenses', '4b283e17-1f2a-5047-961f-69fd84bd4186', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897768+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'employees', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897769+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'attendance', '825c30b3-2203-5760-9934-b1da775a8b57', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.89777+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'leave_requests', '11a874c7-5f33-5c51-9664-9b8b429460a0', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:53:59.897771+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'photos', '3deeba1a-3ccc-4cbb-b5f6-a86b64b14a31', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 20:54:00.805341+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'users', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:54:00.820534+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:54:00.854542+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', NULL, '2027-01-09 20:54:00.854543+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'checklist_items', 'fada8465-e311-5553-a058-dc7afd40965b', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 20:54:00.854544+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'time_entries', 'e6b49041-1f53-544e-8422-1a6bebdaa40b', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', NULL, '2027-01-09 20:54:00.854545+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'check_ins', 'cc841225-55ef-5678-beff-e2006be7228e', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', NULL, '2027-01-09 20:54:00.854546+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'task_notes', '5bca4f9a-773b-5f70-a646-af1bfc998676', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 20:54:00.854547+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'material_usages', '91746844-5a1d-5153-b2ec-2a077fe38d5c', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 20:54:00.854548+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'projects', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', NULL, '2027-01-09 20:54:00.854549+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'project_materials', '6113c2c9-cb5b-567f-b1b0-69428cdd8075', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', NULL, '2027-01-09 20:54:00.85455+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'equipment', '79bb5094-51db-51b3-920e-bae602667c21', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 20:54:00.854551+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'string_tests', 'bcefd8ef-e4e1-5def-822c-65dfebe0e6ab', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 20:54:00.854552+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'photos', '6fda8760-4323-51a9-a199-b96380b336cc', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 20:54:00.854553+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'photos', '3deeba1a-3ccc-4cbb-b5f6-a86b64b14a31', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-09 20:54:00.854554+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'stock_movements', '39204ecd-c9a2-45ec-8d9e-145de9da4f25', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', NULL, '2027-01-09 20:54:00.854555+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'customers', '26c32eea-2c2c-52b5-9513-07ce6148b969', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', NULL, '2027-01-09 20:54:00.854556+00', false);
INSERT INTO public.sync_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'notifications', '47b12447-0d62-4b68-b74d-0a578c1ab150', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-09 20:54:00.854557+00', false);
INSERT INTO public.task_members VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', true);
INSERT INTO public.task_notes VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '5bca4f9a-773b-5f70-a646-af1bfc998676', '2027-01-09 20:53:59.877994+00', '2027-01-09 20:53:59.877994+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"body": 1799528039877994, "task_id": 1799528039877994}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', 'Two tiles replaced');
INSERT INTO public.tasks VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '2027-01-09 20:53:59.877989+00', '2027-01-09 20:54:00.849865+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528040854542}, "fields": {"site": 1799528039877989, "stage": 1799528039877989, "title": 1799528039877989, "project_id": 1799528039877989, "assignee_id": 1799528040849865}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'installation', 'Mount panels', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', '[]', NULL, '\xb9a6b58f64881c84697809197a7b7de35810af7bfff1fa314fdb00656d2cfa09a14c9009d9b44666147fe55436614984cd9ebb2d45a323e8b1', NULL, NULL, 'todo', NULL, NULL, NULL, NULL, '{}');
INSERT INTO public.ticket_comments VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '3e88dd2c-7c3b-5c81-98cd-da152f40482e', '2027-01-09 20:53:59.877983+00', '2027-01-09 20:53:59.877983+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"body": 1799528039877983, "ticket_id": 1799528039877983}}', '0c2dbbfd-3568-5229-9ebe-755043ab5c30', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', 'A restart cleared it');
INSERT INTO public.tickets VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '0c2dbbfd-3568-5229-9ebe-755043ab5c30', '2027-01-09 20:53:59.877981+00', '2027-01-09 20:53:59.877981+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"subject": 1799528039877981, "project_id": 1799528039877981, "customer_id": 1799528039877981}}', '26c32eea-2c2c-52b5-9513-07ce6148b969', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'Inverter shows error 302', NULL, 'normal', 'open', NULL);
INSERT INTO public.time_entries VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'e6b49041-1f53-544e-8422-1a6bebdaa40b', '2027-01-09 20:53:59.877992+00', '2027-01-09 20:53:59.877992+00', '{"users": {"d62fba8a-9d56-4ee5-9749-18df3d339e6e": 1799528039897738}, "fields": {"task_id": 1799528039877992, "ended_at": 1799528039877992, "started_at": 1799528039877992}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 17:53:59.877989+00', '2027-01-09 19:53:59.87799+00', 90.00, 45.000000, false);
INSERT INTO public.unattached_objects VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2/42ed74e5-dbdf-4721-a095-beebf8c8e56c', '2027-01-09 20:54:01.237492+00');
INSERT INTO public.user_activity VALUES ('d62fba8a-9d56-4ee5-9749-18df3d339e6e', '8391fc7d-d413-44f3-9f89-6d916697e6b2', '2027-01-09 20:53:59.793779+00');
INSERT INTO public.users VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', 'd62fba8a-9d56-4ee5-9749-18df3d339e6e', '2027-01-09 20:53:59.670194+00', '2027-01-09 20:53:59.670194+00', '{}', 'Maya Okafor', 'maya@example.com', 'admin', true, false, NULL, true, 0);
INSERT INTO public.users VALUES ('8391fc7d-d413-44f3-9f89-6d916697e6b2', '5efd6876-9d84-406e-b527-1b0d4e53e3a9', '2027-01-09 20:54:00.820534+00', '2027-01-09 20:54:00.820534+00', '{}', 'Diego Sol', 'diego@example.com', 'technician', true, true, NULL, true, 0);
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
