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
    read_at timestamp with time zone,
    idempotency_id uuid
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
CREATE TABLE public.replayed_ranges (
    company_id uuid NOT NULL,
    item_id uuid NOT NULL,
    start_sequence_number integer NOT NULL,
    end_sequence_number integer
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
INSERT INTO public.account_codes VALUES ('488b7727-500b-4dad-b38c-819a97829c2d', 'invite', '945c4d5c-b0e9-4067-abb2-9747d034e230', '6a9d37d4621b2f7c3ad0f61e290fd2032bf289023a40380e4cf9ce9367517c40', 0, '2027-01-17 01:19:27.469852+00');
INSERT INTO public.attendance VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'eaa31554-1229-557c-a2ad-bdbd66a1c8be', '2027-01-10 01:19:27.356656+00', '2027-01-10 01:19:27.356656+00', '{}', '3e69423e-0863-432e-bb97-fed18266c6e2', '2027-01-10', 'present');
INSERT INTO public.attendance VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '825c30b3-2203-5760-9934-b1da775a8b57', '2027-01-10 01:19:27.356779+00', '2027-01-10 01:19:27.356779+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"date": 1799543967356779, "status": 1799543967356779, "employee_id": 1799543967356779}}', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', '2026-03-02', 'present');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 1, '6e61bbdb-fde4-4287-89bf-9893313e1c15', 'companies', '945c4d5c-b0e9-4067-abb2-9747d034e230', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.324905+00', '["currency", "name", "tax_rate", "time_zone"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 2, '26dc81da-3b4c-4d48-9a0d-66dc8e087e88', 'users', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.324905+00', '["email", "name", "role"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 3, 'f48d9dae-f5d4-45dd-b8f2-d6054fea7b6b', 'companies', '945c4d5c-b0e9-4067-abb2-9747d034e230', 'update', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["address", "labour_rate"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 4, '5eeec0b7-8996-46c1-ac2a-eaf5c235e1d4', 'customers', '26c32eea-2c2c-52b5-9513-07ce6148b969', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["billing_address", "email", "name", "phone", "site_address"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 5, '42329d77-f47e-4c73-b1ab-3948e92e400e', 'quotes', '14aaeaaa-37ee-5d99-b950-6d085db69538', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["customer_id", "lines", "site_address"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 6, '278366cf-40a3-48e6-9094-439a196d4239', 'quotes', '14aaeaaa-37ee-5d99-b950-6d085db69538', 'update', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["signature", "signer_name", "status"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 7, '74668361-8545-4d0e-8fc3-dc0fdc517520', 'projects', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["customer_id", "quote_id", "site_address", "system_kwp"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 8, 'c5dd0def-e0e3-4bf6-ada1-1268c5d463cd', 'milestones', '2215b8d3-a68c-5db4-91c1-6a8c41539ad3', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["amount", "label", "project_id", "stage"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 9, '14848b38-2f98-4c96-8b87-ae4e1c41b691', 'tickets', '0c2dbbfd-3568-5229-9ebe-755043ab5c30', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["customer_id", "project_id", "subject"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 10, '8198e17e-27a4-4d30-932d-2a0367ae4989', 'ticket_comments', '3e88dd2c-7c3b-5c81-98cd-da152f40482e', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["body", "ticket_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 11, '1c40aab4-638f-49e4-96ec-baab25cbb04a', 'project_templates', 'c1b68b19-9ac4-5caa-96c0-1978f0ce2519', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["name", "tasks"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 12, '2dab6d85-c518-422e-bab5-11d3bd0e5d25', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["project_id", "site", "stage", "title"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 13, '712643ce-b1ac-4147-9bbe-ec980c56e9ed', 'time_entries', 'e6b49041-1f53-544e-8422-1a6bebdaa40b', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["ended_at", "started_at", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 14, '9af7124a-a9ba-4ead-81bd-5d521fef9bff', 'check_ins', 'cc841225-55ef-5678-beff-e2006be7228e', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["lat", "lng", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 15, '37b83517-7296-4bd0-83e3-24b834cb8a1e', 'task_notes', '5bca4f9a-773b-5f70-a646-af1bfc998676', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["body", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 16, '1a67b66c-ee30-40dd-b5ec-9e55d535611b', 'checklist_items', 'fada8465-e311-5553-a058-dc7afd40965b', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["answer", "kind", "label", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 17, '0ef6c738-0ae6-4243-97f4-85f82ae75257', 'photos', '6fda8760-4323-51a9-a199-b96380b336cc', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["owner_id", "owner_type"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 18, '2764c360-399d-4854-acd5-1e38a74d291f', 'string_tests', 'bcefd8ef-e4e1-5def-822c-65dfebe0e6ab', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["cell_temperature", "insulation_megohms", "irradiance", "label", "measured_isc", "measured_voc", "module_count", "module_isc", "module_voc", "polarity_correct", "project_id", "temperature_coefficient"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 19, 'f1bdb2c4-6651-4e36-bb77-71c3161e319b', 'items', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["category", "name", "sku", "warranty_months"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 20, '19fec043-5f57-453e-859f-24f9bc248077', 'purchase_orders', '3f5509b9-1734-5145-9f61-c04d2ea151ca', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["lines", "supplier"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 21, 'a1d6910e-c35a-428e-8c01-337268e64d2b', 'stock_movements', '8a935e43-8d9a-5123-bdd8-a8672aaa92cd', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["item_id", "qty", "type", "unit_cost"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 22, '9c188751-ce0a-47bc-a027-9d021b515a93', 'receipt_corrections', '1d25eead-d86c-5e8c-8fed-15462ca41067', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["qty", "stock_movement_id", "unit_cost"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 23, '0a9a9e69-099b-4b87-b7cb-db25dadc8e8d', 'project_materials', '6113c2c9-cb5b-567f-b1b0-69428cdd8075', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["allocated_qty", "item_id", "project_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 24, '41763e0f-ca6a-4aa2-8f0c-0089007c8117', 'material_usages', '91746844-5a1d-5153-b2ec-2a077fe38d5c', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["item_id", "qty", "task_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 25, '33841760-8f64-4689-9f36-ca3159257b27', 'equipment', '79bb5094-51db-51b3-920e-bae602667c21', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["item_id", "project_id", "serial_number"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 26, '11c386e3-bcec-4e79-b2e5-d331c7f8ea37', 'invoices', 'b49b7623-3894-5d66-9364-ac6479114b73', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["customer_id", "lines", "project_id", "tax_rate"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 27, '2115214a-caca-4398-b24b-827dc42a345e', 'invoices', 'b49b7623-3894-5d66-9364-ac6479114b73', 'update', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["status"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 28, '6333656d-6671-4215-91b3-167ad599a717', 'payments', '9d656420-c093-5f41-bf1d-ded183ffa60e', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["amount", "invoice_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 29, '5977133f-83a3-4f69-b6b3-38103a482ed4', 'credit_notes', '167213c7-8d82-5db3-980f-1fe50c26d5dc', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["invoice_id", "reason", "subtotal"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 30, 'd249c9f7-3532-40ac-8143-3a1936aba5fe', 'refunds', '5677a250-5bfc-5d4e-975e-4fa9007e5c6e', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["amount", "invoice_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 31, '64c237eb-9442-4efe-bf98-2a2eb6c50247', 'expenses', '4b283e17-1f2a-5047-961f-69fd84bd4186', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["amount", "category", "project_id"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 32, 'af39ad3d-551f-4daf-bd97-6b14703698d6', 'employees', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["name", "phone"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 33, '435eeea9-c31a-4685-bc86-5b5868f1470e', 'attendance', '825c30b3-2203-5760-9934-b1da775a8b57', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["date", "employee_id", "status"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 34, 'ecb8601a-e8a6-451f-9ca2-9096be490aa2', 'leave_requests', '11a874c7-5f33-5c51-9664-9b8b429460a0', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.360325+00', '["employee_id", "from", "reason", "to"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 35, '31a09c94-90c2-4f6e-bea5-ff85b73bdda9', 'photos', 'ae82d17a-63bb-40c1-b08b-910c5f666516', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.463753+00', '["owner_id", "owner_type"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 36, 'b729bd49-bf72-4334-b94b-39e8ba40ff43', 'users', '488b7727-500b-4dad-b38c-819a97829c2d', 'insert', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.469852+00', '["email", "name", "role"]');
INSERT INTO public.audit_logs OVERRIDING SYSTEM VALUE VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 37, 'f66b3b15-9a70-4544-a969-43d0e4484e4d', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', 'update', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.484194+00', '["assignee_id"]');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', 'bb025082-651a-49fe-9f2f-8cab64ed5fbe', '{"id":"bb025082-651a-49fe-9f2f-8cab64ed5fbe","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '0d62cfc4-e0ac-45e3-93fa-e8fa114794da', '{"id":"0d62cfc4-e0ac-45e3-93fa-e8fa114794da","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', 'fa035a1f-52d5-4c96-8985-edef3bd6ecac', '{"id":"fa035a1f-52d5-4c96-8985-edef3bd6ecac","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '4e0518bb-80f5-4046-831f-33cc41d72c78', '{"id":"4e0518bb-80f5-4046-831f-33cc41d72c78","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '57e91028-0bd4-4c8f-969c-1f9fb8761b9f', '{"id":"57e91028-0bd4-4c8f-969c-1f9fb8761b9f","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '88610a91-bd80-4c7a-98f5-c6ceae5dcac1', '{"id":"88610a91-bd80-4c7a-98f5-c6ceae5dcac1","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', 'e392a672-44b8-49de-9b15-321cb422dfa4', '{"id":"e392a672-44b8-49de-9b15-321cb422dfa4","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '0ca21935-e3f0-4334-be5b-b623928678d3', '{"id":"0ca21935-e3f0-4334-be5b-b623928678d3","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', 'afb6a621-e5a7-4006-be15-9de1247599c3', '{"id":"afb6a621-e5a7-4006-be15-9de1247599c3","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '188fc4f1-4105-433d-9997-2ab0bb5c86fe', '{"id":"188fc4f1-4105-433d-9997-2ab0bb5c86fe","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '97b3f674-796d-44ab-b21e-01534e3b29f9', '{"id":"97b3f674-796d-44ab-b21e-01534e3b29f9","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '7addb074-3df6-431e-ba0b-bc02006fc653', '{"id":"7addb074-3df6-431e-ba0b-bc02006fc653","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', 'ed206c6d-58cf-4526-87c6-55a2909e493d', '{"id":"ed206c6d-58cf-4526-87c6-55a2909e493d","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '3ea0fca4-3869-46c9-b68e-849de6f403e8', '{"id":"3ea0fca4-3869-46c9-b68e-849de6f403e8","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', 'defe6892-f1d3-45eb-8ed5-1634eaa8ca2b', '{"id":"defe6892-f1d3-45eb-8ed5-1634eaa8ca2b","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', 'c50ca0cc-c2eb-4303-ba32-ff8423c27b94', '{"id":"c50ca0cc-c2eb-4303-ba32-ff8423c27b94","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', 'd93e493d-48ec-40e4-9053-48585a0da32d', '{"id":"d93e493d-48ec-40e4-9053-48585a0da32d","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '1f7e9b5d-ef4e-44c8-920f-b7743e8963a0', '{"id":"1f7e9b5d-ef4e-44c8-920f-b7743e8963a0","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '195d4c45-54b2-483a-92cd-cd7bb340e50b', '{"id":"195d4c45-54b2-483a-92cd-cd7bb340e50b","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '828daec1-df0b-474d-bf89-201d27b96f78', '{"id":"828daec1-df0b-474d-bf89-201d27b96f78","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '51fd3daf-9657-4c41-8aba-0f0f62eead44', '{"id":"51fd3daf-9657-4c41-8aba-0f0f62eead44","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', 'f1c83c32-e03e-454b-b0ac-52a3f5531503', '{"id":"f1c83c32-e03e-454b-b0ac-52a3f5531503","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '13402bdc-c701-4f03-b4ab-bf31a0e41f57', '{"id":"13402bdc-c701-4f03-b4ab-bf31a0e41f57","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', 'c0278664-21f1-409b-9d69-e68f1aefedac', '{"id":"c0278664-21f1-409b-9d69-e68f1aefedac","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '8953571d-da83-4876-bf6f-acb9418722a3', '{"id":"8953571d-da83-4876-bf6f-acb9418722a3","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', 'f6ce3102-1c66-4e79-9452-f26fbd7ab8cb', '{"id":"f6ce3102-1c66-4e79-9452-f26fbd7ab8cb","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', 'e791a206-e759-4adf-b70f-003b9eb93e83', '{"id":"e791a206-e759-4adf-b70f-003b9eb93e83","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '1de00b58-0c7e-4b4f-9a4f-62dbb7780815', '{"id":"1de00b58-0c7e-4b4f-9a4f-62dbb7780815","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '80cb6ec8-3741-47f7-b7fb-671c63d2dffe', '{"id":"80cb6ec8-3741-47f7-b7fb-671c63d2dffe","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '85d4b3a9-f23b-4773-aac5-8890603ac2a8', '{"id":"85d4b3a9-f23b-4773-aac5-8890603ac2a8","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', 'd8cdb676-1429-4f5c-a624-058c84652e29', '{"id":"d8cdb676-1429-4f5c-a624-058c84652e29","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '41c1b75e-1fe5-4c83-9828-71f83ed12277', '{"id":"41c1b75e-1fe5-4c83-9828-71f83ed12277","status":"accepted"}');
INSERT INTO public.change_results VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '0a711c3b-4289-4ff3-9b8e-daaadc3dddb0', '{"id":"0a711c3b-4289-4ff3-9b8e-daaadc3dddb0","status":"accepted"}');
INSERT INTO public.check_ins VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'cc841225-55ef-5678-beff-e2006be7228e', '2027-01-10 01:19:27.356656+00', '2027-01-10 01:19:27.356656+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"lat": 1799543967356656, "lng": 1799543967356656, "task_id": 1799543967356656}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.356656+00', '\xb9a6b58f525ed2cdea76b3215ddda851733dafd99672b7f429a5c6f4d8e41ba1c8651da4bd1b44a1fa30be', '\xb9a6b58f61f7fbcb46e64404c68f2cad67c942533149216f31112d2706196304a6abc8c9b33a8464a83341ab02');
INSERT INTO public.checklist_items VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'fada8465-e311-5553-a058-dc7afd40965b', '2027-01-10 01:19:27.356662+00', '2027-01-10 01:19:27.356662+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"kind": 1799543967356662, "label": 1799543967356662, "answer": 1799543967356662, "task_id": 1799543967356662}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 0, 'Sign-off', 'signature', false, NULL, NULL, NULL, '\xb9a6b58fc7218e3bda315c69e8ca95e531b9886e99c019698bb124f0f8d69b5d12bfa88c373a974ad5e3e8772b7fbc93defabe33', NULL, '2b8f6e57-6b0f-4259-9143-c3c5681489fd');
INSERT INTO public.companies VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '945c4d5c-b0e9-4067-abb2-9747d034e230', '2027-01-10 01:19:27.324905+00', '2027-01-10 01:19:27.356538+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"address": 1799543967356538, "labour_rate": 1799543967356538}}', 'Ridgeline Solar', 'USD', 10.000, 'UTC', '\xb9a6b58f310f91fedc945261ba05f2a0155aa765014a9aed82fb3e2fe472a19fa2bc1652b6bcf916aec45259ea4d375623f3cf433afd50', NULL, NULL, 14, 45.000000, NULL, 2);
INSERT INTO public.credentials VALUES ('2b8f6e57-6b0f-4259-9143-c3c5681489fd', '945c4d5c-b0e9-4067-abb2-9747d034e230', '$2a$04$ZoK107VZTVhBovMzdf7guOskOY5xyTE5DKGTYCfGK.8tEuFJ2HZjy');
INSERT INTO public.credit_notes VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '167213c7-8d82-5db3-980f-1fe50c26d5dc', '2027-01-10 01:19:27.356749+00', '2027-01-10 01:19:27.356749+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"reason": 1799543967356749, "subtotal": 1799543967356749, "invoice_id": 1799543967356749}}', 'b49b7623-3894-5d66-9364-ac6479114b73', 'CN-0001', '2027-01-10', 100.00, 'Late start', 10.00, 110.00);
INSERT INTO public.customers VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '26c32eea-2c2c-52b5-9513-07ce6148b969', '2027-01-10 01:19:27.356545+00', '2027-01-10 01:19:27.356545+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"name": 1799543967356545, "email": 1799543967356545, "phone": 1799543967356545, "site_address": 1799543967356545, "billing_address": 1799543967356545}}', 'customer', 'Nora Whitfield', '\xb9a6b58f65f48f741a9140228e39ed90b4f43304ddbce6cc7e9d4cb3a3b18d94f205c42290f01f1b0eaab7e1', '\xb9a6b58fc2f6b865a9e83c5af570f221adbdf330bb986c474233f93d843853fb45ff58fb4f66ec8e454fe73a00c5129e617b7f271148', '\xb9a6b58fecba0fc4f7d5b91aad8d9ef7888dce010128d0aa00990177b68e1f1dba096dd09ad6964d34281c7c87dac5a8bab4b60ee18e94284a', '\xb9a6b58f83c6272395cb99b320cc9990e13c65cdecdd60a5bfd04fb153af0fadb0ed51552f398cfd7055ce55a3f9faa2f7462d7b049641aa', NULL, NULL, '2b8f6e57-6b0f-4259-9143-c3c5681489fd', NULL);
INSERT INTO public.digest_runs VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2027-01-10');
INSERT INTO public.document_counters VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'QUO', 1);
INSERT INTO public.document_counters VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'PO', 1);
INSERT INTO public.document_counters VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'CN', 1);
INSERT INTO public.employees VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '3e69423e-0863-432e-bb97-fed18266c6e2', '2027-01-10 01:19:27.324905+00', '2027-01-10 01:19:27.324905+00', '{}', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', 'Maya Okafor', NULL, NULL, NULL, NULL);
INSERT INTO public.employees VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', '2027-01-10 01:19:27.35677+00', '2027-01-10 01:19:27.35677+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"name": 1799543967356770, "phone": 1799543967356770}}', NULL, 'Theo Marsh', NULL, '\xb9a6b58f9b00b206139bad3241e16dca0fc4ba269daf747330d20d4c0fcaadf456c8ad167ea3cf55be947de4', NULL, NULL);
INSERT INTO public.encryption_key_checks VALUES ('\xb9a6b58f8effe78c6c329c229996c82726a1c128f71aac994f8237331f410e1e');
INSERT INTO public.equipment VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '79bb5094-51db-51b3-920e-bae602667c21', '2027-01-10 01:19:27.356733+00', '2027-01-10 01:19:27.356733+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"item_id": 1799543967356733, "project_id": 1799543967356733, "serial_number": 1799543967356733}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'PN440-000231', '2027-01-10', '2052-01-10', NULL);
INSERT INTO public.expenses VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '4b283e17-1f2a-5047-961f-69fd84bd4186', '2027-01-10 01:19:27.356767+00', '2027-01-10 01:19:27.356767+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"amount": 1799543967356767, "category": 1799543967356767, "project_id": 1799543967356767}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'Permit', 250.00, NULL, '2027-01-10', NULL);
INSERT INTO public.invoices VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'b49b7623-3894-5d66-9364-ac6479114b73', '2027-01-10 01:19:27.356737+00', '2027-01-10 01:19:27.356744+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"lines": 1799543967356737, "tax_rate": 1799543967356737, "project_id": 1799543967356737, "customer_id": 1799543967356737}}', '26c32eea-2c2c-52b5-9513-07ce6148b969', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'INV-0001', NULL, 'paid', '[{"qty": "1", "desc": "7.04 kWp system", "price": "1000", "item_id": null}]', 10.000, '2027-01-10', '2027-01-24', 'Nora Whitfield', '\xb9a6b58f859dac2524e4b3ced8a116fee43722df9045cb68b2313a838bcbf9e1bdb9f38dcdbae33dc45c4dc1814e395ff9ce513dbea35a26', 1000.00, 100.00, 1100.00, 1100.00, 110.00, 50.00);
INSERT INTO public.items VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', '2027-01-10 01:19:27.356683+00', '2027-01-10 01:19:27.356683+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"sku": 1799543967356683, "name": 1799543967356683, "category": 1799543967356683, "warranty_months": 1799543967356683}}', 'PNL-440', '440 W mono panel', 'panel', 'pcs', 98.500000, NULL, 4.000, 0.000, 0.000, true, NULL, 300, NULL);
INSERT INTO public.leave_requests VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '11a874c7-5f33-5c51-9664-9b8b429460a0', '2027-01-10 01:19:27.356782+00', '2027-01-10 01:19:27.356782+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"to": 1799543967356782, "from": 1799543967356782, "reason": 1799543967356782, "employee_id": 1799543967356782}}', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', '2026-04-06', '2026-04-10', '\xb9a6b58fa7ce653ad3014524bfbcd5229f1d6f18223569bed30760a971344d01d565befdb065139281dad332', 'pending');
INSERT INTO public.material_usages VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '91746844-5a1d-5153-b2ec-2a077fe38d5c', '2027-01-10 01:19:27.35673+00', '2027-01-10 01:19:27.35673+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"qty": 1799543967356730, "item_id": 1799543967356730, "task_id": 1799543967356730}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 16.000, '2b8f6e57-6b0f-4259-9143-c3c5681489fd');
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
INSERT INTO public.migrations VALUES ('0012_line_items.sql');
INSERT INTO public.migrations VALUES ('0013_replayed_ranges.sql');
INSERT INTO public.migrations VALUES ('0014_company_indexes.sql');
INSERT INTO public.migrations VALUES ('0015_notification_idempotency.sql');
INSERT INTO public.milestones VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'faefb25f-6880-4958-be1d-961d5420a573', '2027-01-10 01:19:27.356558+00', '2027-01-10 01:19:27.356558+00', '{}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '14aaeaaa-37ee-5d99-b950-6d085db69538', 0, 'Full payment', 10000.00, 'commissioning', NULL, false);
INSERT INTO public.milestones VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2215b8d3-a68c-5db4-91c1-6a8c41539ad3', '2027-01-10 01:19:27.356582+00', '2027-01-10 01:19:27.356582+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"label": 1799543967356582, "stage": 1799543967356582, "amount": 1799543967356582, "project_id": 1799543967356582}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', NULL, 0, 'Installation', 4000.00, 'installation', NULL, false);
INSERT INTO public.notifications VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'cd0040d7-0115-437d-b0dc-069a1ef12b26', '2027-01-10 01:19:27.475763+00', '2027-01-10 01:19:27.475763+00', '{}', '488b7727-500b-4dad-b38c-819a97829c2d', 'task_assigned', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '{"task": "Mount panels", "project": "Nora Whitfield · 7.04 kWp"}', NULL, NULL);
INSERT INTO public.outbox VALUES ('181bbf59-05b0-444d-ba47-e340cb7e121e', 'mail', '\xb9a6b58f3598f64f007e8817edc59ad03f2cc26f7ee7a594d94746e86becf318a4a319858fc3ffb3bc2a184c479e579ba93044ce81ba86e0b92b87fcd9392b66bb330207aa18f24d2a3ce30659b288e97a25d081cc246aeec9cc970c1287a2c821724c0a51e36614d67119f143d5658a7bd4b2acb43607de8c4246d662917def495d5ab84daede0643ebab20b0c4f86b214fa92329345e2608b4527c421a4c6af1c7c12a7dd355b004e8ce4ae0770a6513b2842a3677f9a619d9c7f68a161f09d80009bbc4beb2143224cfce120c4acf654cb11a2fb31208673e065cb371c0b08bb44baca42082903a665204734ce828e2bcb277d920be199c07660c8b226b8ea0995fc4938eac57dd663f6102f55876d60fe4cc4e9e40c8b9149de6b5c8c35e36d71685deae6e2694552daa39a2b42958aa85d02b9f3ebed3581a47c7f879dc0150f116c4918ba6ee00f01527efec78d09248aa837d8e50cba72b23322b7bae96211c02639ecd174a8da1e229e2bb8bc8bbaaff20e104c2e4', '2027-01-10 01:19:27.469655+00', '2027-01-10 01:19:27.469655+00', '-infinity');
INSERT INTO public.payments VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '9d656420-c093-5f41-bf1d-ded183ffa60e', '2027-01-10 01:19:27.356746+00', '2027-01-10 01:19:27.356746+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"amount": 1799543967356746, "invoice_id": 1799543967356746}}', 'b49b7623-3894-5d66-9364-ac6479114b73', 1100.00, '2027-01-10', 'bank', NULL);
INSERT INTO public.photos VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '6fda8760-4323-51a9-a199-b96380b336cc', '2027-01-10 01:19:27.356665+00', '2027-01-10 01:19:27.356665+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"owner_id": 1799543967356665, "owner_type": 1799543967356665}}', 'task', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', NULL, '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.356665+00', NULL, false);
INSERT INTO public.photos VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'ae82d17a-63bb-40c1-b08b-910c5f666516', '2027-01-10 01:19:27.463753+00', '2027-01-10 01:19:27.463753+00', '{}', 'task', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', NULL, '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.463753+00', 'eb5b2ce3-4412-4bcb-9864-7deb20c17cd0', true);
INSERT INTO public.project_materials VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '6113c2c9-cb5b-567f-b1b0-69428cdd8075', '2027-01-10 01:19:27.356727+00', '2027-01-10 01:19:27.356727+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"item_id": 1799543967356727, "project_id": 1799543967356727, "allocated_qty": 1799543967356727}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 16.000, 16.000, 16.000, 16.000);
INSERT INTO public.project_templates VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'baf089e5-74f7-4c91-9c3c-44693b4873bd', '2027-01-10 01:19:27.324905+00', '2027-01-10 01:19:27.324905+00', '{}', 'Residential', '[{"stage": "survey", "title": "Book survey", "checklist": [], "due_offset_days": 1}, {"stage": "survey", "title": "Roof, shade and electrical survey", "checklist": [{"kind": "photo", "unit": null, "label": "Building with street number", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Roof before work", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Meter and main panel", "required": true, "max_value": null, "min_value": null}, {"kind": "number", "unit": "A", "label": "Main breaker rating", "required": false, "max_value": null, "min_value": null}, {"kind": "text", "unit": null, "label": "Shade and obstructions", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 5}, {"stage": "design", "title": "Layout and strings", "checklist": [], "due_offset_days": 8}, {"stage": "design", "title": "Single-line diagram", "checklist": [], "due_offset_days": 10}, {"stage": "design", "title": "Customer approves design", "checklist": [], "due_offset_days": 12}, {"stage": "permit", "title": "Submit permit", "checklist": [], "due_offset_days": 14}, {"stage": "permit", "title": "Submit grid application", "checklist": [], "due_offset_days": 14}, {"stage": "permit", "title": "Permit and grid approval received", "checklist": [{"kind": "text", "unit": null, "label": "Permit number", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 28}, {"stage": "procurement", "title": "Order shortages", "checklist": [], "due_offset_days": 29}, {"stage": "procurement", "title": "Pick the job kit", "checklist": [], "due_offset_days": 37}, {"stage": "installation", "title": "Safety check", "checklist": [{"kind": "check", "unit": null, "label": "Fall protection in place", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Crew briefed on site hazards", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 38}, {"stage": "installation", "title": "Mounting", "checklist": [{"kind": "photo", "unit": null, "label": "Attachment with its flashing", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Rails and earthing before panels", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 38}, {"stage": "installation", "title": "Panels and DC wiring", "checklist": [{"kind": "number", "unit": "Nm", "label": "Clamp torque", "required": true, "max_value": "18", "min_value": "14"}, {"kind": "photo", "unit": null, "label": "Panel label", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Cables under the array", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Open junction box", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Each finished array", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 39}, {"stage": "installation", "title": "Inverter and AC wiring", "checklist": [{"kind": "photo", "unit": null, "label": "Inverter label", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "All electrical equipment in one view", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Grid interconnection", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Warning labels fitted", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 39}, {"stage": "inspection", "title": "Quality review", "checklist": [{"kind": "check", "unit": null, "label": "Installation matches the design", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Serial numbers recorded", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 40}, {"stage": "inspection", "title": "Authority inspection", "checklist": [{"kind": "pass_fail", "unit": null, "label": "Inspection result", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Inspection report", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 42}, {"stage": "commissioning", "title": "Electrical tests", "checklist": [{"kind": "check", "unit": null, "label": "String tests recorded", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Isolators and shutdown tested", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 39}, {"stage": "commissioning", "title": "Permission to operate", "checklist": [], "due_offset_days": 54}, {"stage": "commissioning", "title": "Monitoring and handover", "checklist": [{"kind": "photo", "unit": null, "label": "Monitoring showing production", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Shutdown explained to the customer", "required": true, "max_value": null, "min_value": null}, {"kind": "signature", "unit": null, "label": "Customer sign-off", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 56}]');
INSERT INTO public.project_templates VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '8097dcf5-8637-495e-8fa5-9ed84e83920a', '2027-01-10 01:19:27.324905+00', '2027-01-10 01:19:27.324905+00', '{}', 'Commercial', '[{"stage": "survey", "title": "Book survey", "checklist": [], "due_offset_days": 2}, {"stage": "survey", "title": "Roof, shade and electrical survey", "checklist": [{"kind": "photo", "unit": null, "label": "Building with street number", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Roof before work", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Meter and main panel", "required": true, "max_value": null, "min_value": null}, {"kind": "number", "unit": "A", "label": "Main breaker rating", "required": false, "max_value": null, "min_value": null}, {"kind": "text", "unit": null, "label": "Shade and obstructions", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 10}, {"stage": "survey", "title": "Structural study", "checklist": [], "due_offset_days": 21}, {"stage": "design", "title": "Layout and strings", "checklist": [], "due_offset_days": 28}, {"stage": "design", "title": "Single-line diagram", "checklist": [], "due_offset_days": 35}, {"stage": "design", "title": "Grid study", "checklist": [], "due_offset_days": 42}, {"stage": "design", "title": "Customer approves design", "checklist": [], "due_offset_days": 45}, {"stage": "permit", "title": "Submit permit", "checklist": [], "due_offset_days": 49}, {"stage": "permit", "title": "Submit grid application", "checklist": [], "due_offset_days": 49}, {"stage": "permit", "title": "Permit and grid approval received", "checklist": [{"kind": "text", "unit": null, "label": "Permit number", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 91}, {"stage": "procurement", "title": "Order shortages", "checklist": [], "due_offset_days": 92}, {"stage": "procurement", "title": "Pick the job kit", "checklist": [], "due_offset_days": 119}, {"stage": "installation", "title": "Safety check", "checklist": [{"kind": "check", "unit": null, "label": "Fall protection in place", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Crew briefed on site hazards", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 120}, {"stage": "installation", "title": "Mounting", "checklist": [{"kind": "photo", "unit": null, "label": "Attachment with its flashing", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Rails and earthing before panels", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 127}, {"stage": "installation", "title": "Panels and DC wiring", "checklist": [{"kind": "number", "unit": "Nm", "label": "Clamp torque", "required": true, "max_value": "18", "min_value": "14"}, {"kind": "photo", "unit": null, "label": "Panel label", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Cables under the array", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Open junction box", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Each finished array", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 134}, {"stage": "installation", "title": "Inverter and AC wiring", "checklist": [{"kind": "photo", "unit": null, "label": "Inverter label", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "All electrical equipment in one view", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Grid interconnection", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Warning labels fitted", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 140}, {"stage": "inspection", "title": "Quality review", "checklist": [{"kind": "check", "unit": null, "label": "Installation matches the design", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Serial numbers recorded", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 143}, {"stage": "inspection", "title": "Authority inspection", "checklist": [{"kind": "pass_fail", "unit": null, "label": "Inspection result", "required": true, "max_value": null, "min_value": null}, {"kind": "photo", "unit": null, "label": "Inspection report", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 150}, {"stage": "commissioning", "title": "Electrical tests", "checklist": [{"kind": "check", "unit": null, "label": "String tests recorded", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Isolators and shutdown tested", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 141}, {"stage": "commissioning", "title": "Permission to operate", "checklist": [], "due_offset_days": 175}, {"stage": "commissioning", "title": "Monitoring and handover", "checklist": [{"kind": "photo", "unit": null, "label": "Monitoring showing production", "required": true, "max_value": null, "min_value": null}, {"kind": "check", "unit": null, "label": "Shutdown explained to the customer", "required": true, "max_value": null, "min_value": null}, {"kind": "signature", "unit": null, "label": "Customer sign-off", "required": true, "max_value": null, "min_value": null}], "due_offset_days": 182}]');
INSERT INTO public.project_templates VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'c1b68b19-9ac4-5caa-96c0-1978f0ce2519', '2027-01-10 01:19:27.356592+00', '2027-01-10 01:19:27.356592+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"name": 1799543967356592, "tasks": 1799543967356592}}', 'Carport', '[{"stage": "survey", "title": "Survey", "checklist": [{"kind": "photo", "unit": null, "label": "Roof", "required": false, "max_value": null, "min_value": null}], "due_offset_days": 3}]');
INSERT INTO public.projects VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-10 01:19:27.356558+00', '2027-01-10 01:19:27.356558+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"quote_id": 1799543967356558, "system_kwp": 1799543967356558, "customer_id": 1799543967356558, "site_address": 1799543967356558}}', '26c32eea-2c2c-52b5-9513-07ce6148b969', 'Nora Whitfield · 7.04 kWp', '\xb9a6b58f2066a11704b4835ae1b044d423778f09175294211a0c4d02924f8431324bad3feaae25c404e19921985507afd25c48350de4a60cbf', 7.040, NULL, NULL, NULL, NULL, NULL, NULL, 'planned', '14aaeaaa-37ee-5d99-b950-6d085db69538', NULL, 10000.00, NULL, 0, 'installation', '{"installation": {"done": 0, "total": 1}}', 1576.00, 90.00);
INSERT INTO public.purchase_orders VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '3f5509b9-1734-5145-9f61-c04d2ea151ca', '2027-01-10 01:19:27.356687+00', '2027-01-10 01:19:27.356687+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"lines": 1799543967356687, "supplier": 1799543967356687}}', 'PO-0001', 'Front Range Supply', 'draft', '[{"qty": "20", "item_id": "d12d45bb-57ce-5843-831c-b81a4ede5b13", "unit_cost": "100", "received_qty": "0"}]', NULL, NULL, NULL);
INSERT INTO public.quotes VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '14aaeaaa-37ee-5d99-b950-6d085db69538', '2027-01-10 01:19:27.35655+00', '2027-01-10 01:19:27.356554+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"lines": 1799543967356550, "status": 1799543967356554, "signature": 1799543967356554, "customer_id": 1799543967356550, "signer_name": 1799543967356554, "site_address": 1799543967356550}}', '26c32eea-2c2c-52b5-9513-07ce6148b969', NULL, 'QUO-0001', 'won', '\xb9a6b58fe82ee7b72809aefe332b2d386dd6081162db3dcc73e462e81a6468db9acd4e0ea7cd4699880c99752be5abaad17f0bc3803197b637', NULL, NULL, NULL, '[{"qty": "1", "desc": "7.04 kWp system", "price": "10000", "item_id": null}]', 10.000, 10000.00, 1000.00, 11000.00, NULL, NULL, '[]', NULL, NULL, '2b8f6e57-6b0f-4259-9143-c3c5681489fd', NULL, 'Nora Whitfield', '\xb9a6b58fbf2f0597a1dae67b944e6cdcfeb508cc60d75f27505c452df275f0ce82c683cd3b335d87c599e23eb75ce8304789917c', '2027-01-10 01:19:27.356554+00');
INSERT INTO public.rate_limits VALUES ('ca51cc04dae3213bd68c9e135cd8bcaa00be16c0d2f3b03212abf1617cba8955', 1, '2027-01-10 02:19:27.308856+00');
INSERT INTO public.rate_limits VALUES ('861b7f96b2f6114823f88adc537e030e984992d6452bf304ea57e9e9f24b8936', 1, '2027-01-10 02:19:27.468947+00');
INSERT INTO public.receipt_corrections VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '1d25eead-d86c-5e8c-8fed-15462ca41067', '2027-01-10 01:19:27.356723+00', '2027-01-10 01:19:27.356723+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"qty": 1799543967356723, "unit_cost": 1799543967356723, "stock_movement_id": 1799543967356723}}', '8a935e43-8d9a-5123-bdd8-a8672aaa92cd', 20.000, 98.500000);
INSERT INTO public.refresh_tokens VALUES ('f650f029c2d2cf5eeb2695147e018ed827f37704d699d6ed1efbfa6a0cb6c028', '945c4d5c-b0e9-4067-abb2-9747d034e230', 'ed74e8ac-2f66-4458-830d-c92aa4fbb706', NULL, '2027-03-11 01:19:27.324905+00');
INSERT INTO public.refunds VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '5677a250-5bfc-5d4e-975e-4fa9007e5c6e', '2027-01-10 01:19:27.356752+00', '2027-01-10 01:19:27.356752+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"amount": 1799543967356752, "invoice_id": 1799543967356752}}', 'b49b7623-3894-5d66-9364-ac6479114b73', NULL, 50.00, '2027-01-10', 'bank');
INSERT INTO public.replayed_ranges VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 0, 1);
INSERT INTO public.sessions VALUES ('ed74e8ac-2f66-4458-830d-c92aa4fbb706', '2b8f6e57-6b0f-4259-9143-c3c5681489fd');
INSERT INTO public.stock_movements VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '8a935e43-8d9a-5123-bdd8-a8672aaa92cd', '2027-01-10 01:19:27.35672+00', '2027-01-10 01:19:27.35672+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"qty": 1799543967356720, "type": 1799543967356720, "item_id": 1799543967356720, "unit_cost": 1799543967356720}}', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'receive', NULL, 30.000, NULL, NULL, NULL, '2027-01-10 01:19:27.35672+00', 100.000000, 3000.00, '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10', false, 1);
INSERT INTO public.stock_movements VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '31e1724f-8681-4ebc-8cf9-5481bb8b9745', '2027-01-10 01:19:27.356723+00', '2027-01-10 01:19:27.356723+00', '{}', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'correction', 'down', 10.000, NULL, NULL, NULL, '2027-01-10 01:19:27.360325+00', 98.500000, -1030.00, '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10', false, 2);
INSERT INTO public.stock_movements VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '9ce3fdf7-0c12-4c20-80e4-1f892de37927', '2027-01-10 01:19:27.35673+00', '2027-01-10 01:19:27.35673+00', '{}', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', 'issue', NULL, 16.000, '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', NULL, NULL, '2027-01-10 01:19:27.35673+00', 98.500000, -1576.00, '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10', true, 3);
INSERT INTO public.string_tests VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'bcefd8ef-e4e1-5def-822c-65dfebe0e6ab', '2027-01-10 01:19:27.356679+00', '2027-01-10 01:19:27.356679+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"label": 1799543967356679, "irradiance": 1799543967356679, "module_isc": 1799543967356679, "module_voc": 1799543967356679, "project_id": 1799543967356679, "measured_isc": 1799543967356679, "measured_voc": 1799543967356679, "module_count": 1799543967356679, "cell_temperature": 1799543967356679, "polarity_correct": 1799543967356679, "insulation_megohms": 1799543967356679, "temperature_coefficient": 1799543967356679}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'String 1', 'string', 8, 39.400, 13.900, -0.270, 25.000, 1000.000, 315.000, 13.800, 200.000, true, '2b8f6e57-6b0f-4259-9143-c3c5681489fd');
INSERT INTO public.sync_clocks VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2027-01-10 01:19:27.484209+00', '595381c5-69b1-4e71-a679-59df2fb7f893');
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'users', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.324906+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'project_templates', 'baf089e5-74f7-4c91-9c3c-44693b4873bd', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.324907+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'project_templates', '8097dcf5-8637-495e-8fa5-9ed84e83920a', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.324908+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'employees', '3e69423e-0863-432e-bb97-fed18266c6e2', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.324909+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'companies', '945c4d5c-b0e9-4067-abb2-9747d034e230', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360325+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'customers', '26c32eea-2c2c-52b5-9513-07ce6148b969', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360326+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'quotes', '14aaeaaa-37ee-5d99-b950-6d085db69538', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360327+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'projects', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360328+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'milestones', 'faefb25f-6880-4958-be1d-961d5420a573', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360329+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'milestones', '2215b8d3-a68c-5db4-91c1-6a8c41539ad3', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.36033+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'tickets', '0c2dbbfd-3568-5229-9ebe-755043ab5c30', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360331+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'ticket_comments', '3e88dd2c-7c3b-5c81-98cd-da152f40482e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360332+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'project_templates', 'c1b68b19-9ac4-5caa-96c0-1978f0ce2519', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360333+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'time_entries', 'e6b49041-1f53-544e-8422-1a6bebdaa40b', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360335+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'check_ins', 'cc841225-55ef-5678-beff-e2006be7228e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360336+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'attendance', 'eaa31554-1229-557c-a2ad-bdbd66a1c8be', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360337+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'task_notes', '5bca4f9a-773b-5f70-a646-af1bfc998676', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-10 01:19:27.360338+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'checklist_items', 'fada8465-e311-5553-a058-dc7afd40965b', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-10 01:19:27.360339+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'photos', '6fda8760-4323-51a9-a199-b96380b336cc', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-10 01:19:27.36034+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'string_tests', 'bcefd8ef-e4e1-5def-822c-65dfebe0e6ab', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-10 01:19:27.360341+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'items', 'd12d45bb-57ce-5843-831c-b81a4ede5b13', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360342+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'purchase_orders', '3f5509b9-1734-5145-9f61-c04d2ea151ca', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360343+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'stock_movements', '8a935e43-8d9a-5123-bdd8-a8672aaa92cd', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360344+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'stock_movements', '31e1724f-8681-4ebc-8cf9-5481bb8b9745', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360345+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'receipt_corrections', '1d25eead-d86c-5e8c-8fed-15462ca41067', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360346+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'project_materials', '6113c2c9-cb5b-567f-b1b0-69428cdd8075', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360347+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'material_usages', '91746844-5a1d-5153-b2ec-2a077fe38d5c', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-10 01:19:27.360348+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'stock_movements', '9ce3fdf7-0c12-4c20-80e4-1f892de37927', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360349+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'equipment', '79bb5094-51db-51b3-920e-bae602667c21', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-10 01:19:27.36035+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'invoices', 'b49b7623-3894-5d66-9364-ac6479114b73', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360351+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'payments', '9d656420-c093-5f41-bf1d-ded183ffa60e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360352+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'credit_notes', '167213c7-8d82-5db3-980f-1fe50c26d5dc', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360353+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'refunds', '5677a250-5bfc-5d4e-975e-4fa9007e5c6e', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360354+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'expenses', '4b283e17-1f2a-5047-961f-69fd84bd4186', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360355+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'employees', '946aea38-ccee-5cfc-854e-a71a5c1f7f68', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360356+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'attendance', '825c30b3-2203-5760-9934-b1da775a8b57', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360357+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'leave_requests', '11a874c7-5f33-5c51-9664-9b8b429460a0', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.360358+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'photos', 'ae82d17a-63bb-40c1-b08b-910c5f666516', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-10 01:19:27.463753+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'users', '488b7727-500b-4dad-b38c-819a97829c2d', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.469852+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '00000000-0000-0000-0000-000000000000', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-10 01:19:27.484194+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'tasks', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '488b7727-500b-4dad-b38c-819a97829c2d', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-10 01:19:27.484195+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'checklist_items', 'fada8465-e311-5553-a058-dc7afd40965b', '488b7727-500b-4dad-b38c-819a97829c2d', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-10 01:19:27.484196+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'time_entries', 'e6b49041-1f53-544e-8422-1a6bebdaa40b', '488b7727-500b-4dad-b38c-819a97829c2d', NULL, '2027-01-10 01:19:27.484197+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'check_ins', 'cc841225-55ef-5678-beff-e2006be7228e', '488b7727-500b-4dad-b38c-819a97829c2d', NULL, '2027-01-10 01:19:27.484198+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'task_notes', '5bca4f9a-773b-5f70-a646-af1bfc998676', '488b7727-500b-4dad-b38c-819a97829c2d', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-10 01:19:27.484199+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'material_usages', '91746844-5a1d-5153-b2ec-2a077fe38d5c', '488b7727-500b-4dad-b38c-819a97829c2d', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-10 01:19:27.4842+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'projects', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '488b7727-500b-4dad-b38c-819a97829c2d', NULL, '2027-01-10 01:19:27.484201+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'project_materials', '6113c2c9-cb5b-567f-b1b0-69428cdd8075', '488b7727-500b-4dad-b38c-819a97829c2d', NULL, '2027-01-10 01:19:27.484202+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'equipment', '79bb5094-51db-51b3-920e-bae602667c21', '488b7727-500b-4dad-b38c-819a97829c2d', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-10 01:19:27.484203+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'string_tests', 'bcefd8ef-e4e1-5def-822c-65dfebe0e6ab', '488b7727-500b-4dad-b38c-819a97829c2d', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-10 01:19:27.484204+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'photos', '6fda8760-4323-51a9-a199-b96380b336cc', '488b7727-500b-4dad-b38c-819a97829c2d', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-10 01:19:27.484205+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'photos', 'ae82d17a-63bb-40c1-b08b-910c5f666516', '488b7727-500b-4dad-b38c-819a97829c2d', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2027-01-10 01:19:27.484206+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'stock_movements', '9ce3fdf7-0c12-4c20-80e4-1f892de37927', '488b7727-500b-4dad-b38c-819a97829c2d', NULL, '2027-01-10 01:19:27.484207+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'customers', '26c32eea-2c2c-52b5-9513-07ce6148b969', '488b7727-500b-4dad-b38c-819a97829c2d', NULL, '2027-01-10 01:19:27.484208+00', false);
INSERT INTO public.sync_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'notifications', 'cd0040d7-0115-437d-b0dc-069a1ef12b26', '00000000-0000-0000-0000-000000000000', NULL, '2027-01-10 01:19:27.484209+00', false);
INSERT INTO public.task_members VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '488b7727-500b-4dad-b38c-819a97829c2d', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', true, '2027-01-10 01:19:27.483885+00');
INSERT INTO public.task_notes VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '5bca4f9a-773b-5f70-a646-af1bfc998676', '2027-01-10 01:19:27.356659+00', '2027-01-10 01:19:27.356659+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"body": 1799543967356659, "task_id": 1799543967356659}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', 'Two tiles replaced');
INSERT INTO public.tasks VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '2027-01-10 01:19:27.356596+00', '2027-01-10 01:19:27.475763+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967484194}, "fields": {"site": 1799543967356596, "stage": 1799543967356596, "title": 1799543967356596, "project_id": 1799543967356596, "assignee_id": 1799543967475763}}', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'installation', 'Mount panels', '488b7727-500b-4dad-b38c-819a97829c2d', '[]', NULL, '\xb9a6b58f64138d471ac395351674ea57303332665c0af406808eda0f7a88ec768aa02942e57681e050b54a405a826b6dfbb4f2ab62871adda9', NULL, NULL, 'todo', NULL, NULL, NULL, NULL, '{}');
INSERT INTO public.ticket_comments VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '3e88dd2c-7c3b-5c81-98cd-da152f40482e', '2027-01-10 01:19:27.356588+00', '2027-01-10 01:19:27.356588+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"body": 1799543967356588, "ticket_id": 1799543967356588}}', '0c2dbbfd-3568-5229-9ebe-755043ab5c30', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', 'A restart cleared it');
INSERT INTO public.tickets VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '0c2dbbfd-3568-5229-9ebe-755043ab5c30', '2027-01-10 01:19:27.356585+00', '2027-01-10 01:19:27.356585+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"subject": 1799543967356585, "project_id": 1799543967356585, "customer_id": 1799543967356585}}', '26c32eea-2c2c-52b5-9513-07ce6148b969', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', 'Inverter shows error 302', NULL, 'normal', 'open', NULL);
INSERT INTO public.time_entries VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', 'e6b49041-1f53-544e-8422-1a6bebdaa40b', '2027-01-10 01:19:27.356606+00', '2027-01-10 01:19:27.356606+00', '{"users": {"2b8f6e57-6b0f-4259-9143-c3c5681489fd": 1799543967360325}, "fields": {"task_id": 1799543967356606, "ended_at": 1799543967356606, "started_at": 1799543967356606}}', '22fb2a43-b232-581d-b2f5-16be87e41e7a', '7e8dc04b-6d05-5b23-b8d2-01640ad456b2', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-09 22:19:27.356602+00', '2027-01-10 00:19:27.356603+00', 90.00, 45.000000, false);
INSERT INTO public.unattached_objects VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230/a0649c7a-57ee-4a0c-9369-f52199641c67', '2027-01-10 01:19:27.563197+00');
INSERT INTO public.user_activity VALUES ('2b8f6e57-6b0f-4259-9143-c3c5681489fd', '945c4d5c-b0e9-4067-abb2-9747d034e230', '2027-01-10 01:19:27.34314+00');
INSERT INTO public.users VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '2b8f6e57-6b0f-4259-9143-c3c5681489fd', '2027-01-10 01:19:27.324905+00', '2027-01-10 01:19:27.324905+00', '{}', 'Maya Okafor', 'maya@example.com', 'admin', true, false, NULL, true, 0);
INSERT INTO public.users VALUES ('945c4d5c-b0e9-4067-abb2-9747d034e230', '488b7727-500b-4dad-b38c-819a97829c2d', '2027-01-10 01:19:27.469852+00', '2027-01-10 01:19:27.469852+00', '{}', 'Diego Sol', 'diego@example.com', 'technician', true, true, NULL, true, 0);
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
ALTER TABLE ONLY public.replayed_ranges
    ADD CONSTRAINT replayed_ranges_pkey PRIMARY KEY (item_id, company_id, start_sequence_number);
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
CREATE INDEX invoices_lines ON public.invoices USING gin (lines jsonb_path_ops);
CREATE UNIQUE INDEX invoices_number ON public.invoices USING btree (number, company_id) WHERE ((opening_number IS NULL) OR (status <> 'void'::text));
CREATE INDEX invoices_project_id ON public.invoices USING btree (project_id, company_id) WHERE (project_id IS NOT NULL);
CREATE INDEX invoices_unpaid ON public.invoices USING btree (company_id, due_date) WHERE (status = ANY (ARRAY['issued'::text, 'part_paid'::text]));
CREATE UNIQUE INDEX items_sku ON public.items USING btree (lower(sku), company_id);
CREATE INDEX items_stocked ON public.items USING btree (company_id) WHERE (is_stocked AND (archived_at IS NULL));
CREATE INDEX leave_requests_employee_id ON public.leave_requests USING btree (employee_id, company_id);
CREATE INDEX material_usages_item_id ON public.material_usages USING btree (item_id, company_id);
CREATE INDEX material_usages_project_id ON public.material_usages USING btree (project_id, company_id);
CREATE INDEX material_usages_task_id ON public.material_usages USING btree (task_id, company_id);
CREATE INDEX milestones_invoice_id ON public.milestones USING btree (invoice_id, company_id) WHERE (invoice_id IS NOT NULL);
CREATE INDEX milestones_project_id ON public.milestones USING btree (project_id, company_id);
CREATE INDEX notifications_created_at ON public.notifications USING btree (created_at, company_id);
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
CREATE INDEX purchase_orders_lines ON public.purchase_orders USING gin (lines jsonb_path_ops);
CREATE UNIQUE INDEX purchase_orders_number ON public.purchase_orders USING btree (number, company_id);
CREATE INDEX quotes_customer_id ON public.quotes USING btree (customer_id, company_id);
CREATE INDEX quotes_follow_up ON public.quotes USING btree (company_id, follow_up_date) WHERE ((follow_up_date IS NOT NULL) AND (status = ANY (ARRAY['draft'::text, 'sent'::text])));
CREATE INDEX quotes_lines ON public.quotes USING gin (lines jsonb_path_ops);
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
CREATE INDEX task_members_user_id ON public.task_members USING btree (user_id) INCLUDE (task_id, project_id, is_current, changed_at);
CREATE INDEX task_notes_project_id ON public.task_notes USING btree (project_id, company_id);
CREATE INDEX task_notes_task_id ON public.task_notes USING btree (task_id, company_id);
CREATE INDEX tasks_due ON public.tasks USING btree (company_id, due_date) WHERE ((due_date IS NOT NULL) AND (status <> ALL (ARRAY['done'::text, 'cancelled'::text])));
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
