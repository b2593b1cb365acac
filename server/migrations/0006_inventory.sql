CREATE TABLE items (
  LIKE synced_row_template INCLUDING ALL,
  sku text NOT NULL,
  name text NOT NULL,
  category text NOT NULL,
  unit text NOT NULL,
  unit_cost numeric(18, 6) NOT NULL,
  sale_price numeric(18, 6),
  on_hand numeric(15, 3) NOT NULL CHECK (on_hand >= 0),
  reorder_level numeric(15, 3) NOT NULL,
  reorder_qty numeric(15, 3) NOT NULL,
  is_stocked boolean NOT NULL,
  supplier text,
  warranty_months integer,
  archived_at timestamptz
);
CREATE UNIQUE INDEX items_sku ON items (lower(sku), company_id);

CREATE TABLE stock_movements (
  LIKE synced_row_template INCLUDING ALL,
  item_id uuid NOT NULL,
  type text NOT NULL,
  direction text,
  qty numeric(15, 3) NOT NULL,
  project_id uuid,
  purchase_order_id uuid,
  note text,
  at timestamptz NOT NULL,
  unit_cost numeric(18, 6) NOT NULL,
  value_delta numeric(14, 2) NOT NULL,
  user_id uuid NOT NULL,
  posted_on date NOT NULL,
  is_automatic boolean NOT NULL,
  sequence_number integer NOT NULL
);
CREATE INDEX stock_movements_item_id ON stock_movements (item_id, company_id, sequence_number);
CREATE INDEX stock_movements_project_id ON stock_movements (project_id, company_id) WHERE project_id IS NOT NULL;
CREATE INDEX stock_movements_purchase_order_id ON stock_movements (purchase_order_id, company_id) WHERE purchase_order_id IS NOT NULL;

CREATE TABLE purchase_orders (
  LIKE synced_row_template INCLUDING ALL,
  number text,
  supplier text NOT NULL,
  status text NOT NULL,
  lines jsonb NOT NULL,
  expected_date date,
  tax_rate numeric(6, 3),
  tax_amount numeric(14, 2)
);
CREATE UNIQUE INDEX purchase_orders_number ON purchase_orders (number, company_id);

CREATE TABLE project_materials (
  LIKE synced_row_template INCLUDING ALL,
  project_id uuid NOT NULL,
  item_id uuid NOT NULL,
  allocated_qty numeric(15, 3) NOT NULL,
  issued_qty numeric(15, 3) NOT NULL,
  used_qty numeric(15, 3) NOT NULL,
  automatic_qty numeric(15, 3) NOT NULL
);
CREATE UNIQUE INDEX project_materials_natural_key ON project_materials (project_id, company_id, item_id);
CREATE INDEX project_materials_item_id ON project_materials (item_id, company_id);

CREATE TABLE material_usages (
  LIKE synced_row_template INCLUDING ALL,
  task_id uuid NOT NULL,
  project_id uuid NOT NULL,
  item_id uuid NOT NULL,
  qty numeric(15, 3) NOT NULL,
  user_id uuid NOT NULL
);
CREATE INDEX material_usages_task_id ON material_usages (task_id, company_id);
CREATE INDEX material_usages_project_id ON material_usages (project_id, company_id);
CREATE INDEX material_usages_item_id ON material_usages (item_id, company_id);

CREATE TABLE receipt_corrections (
  LIKE synced_row_template INCLUDING ALL,
  stock_movement_id uuid NOT NULL,
  qty numeric(15, 3) NOT NULL,
  unit_cost numeric(18, 6) NOT NULL
);
CREATE INDEX receipt_corrections_stock_movement_id ON receipt_corrections (stock_movement_id, company_id);
