CREATE TABLE photos (
  LIKE synced_row_template INCLUDING ALL,
  owner_type text NOT NULL,
  owner_id uuid NOT NULL,
  project_id uuid,
  checklist_item_id uuid,
  user_id uuid NOT NULL,
  taken_at timestamptz NOT NULL,
  object_key text,
  uploaded boolean NOT NULL
);
CREATE INDEX photos_owner_id ON photos (owner_id, company_id);
CREATE UNIQUE INDEX photos_object_key ON photos (object_key, company_id);
CREATE INDEX photos_project_id ON photos (project_id, company_id) WHERE project_id IS NOT NULL;
CREATE INDEX photos_checklist_item_id ON photos (checklist_item_id, company_id) WHERE checklist_item_id IS NOT NULL;
