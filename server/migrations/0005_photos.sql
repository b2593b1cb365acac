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
CREATE INDEX photos_owner_id ON photos (company_id, owner_id);
CREATE UNIQUE INDEX photos_object_key ON photos (company_id, object_key);
CREATE INDEX photos_project_id ON photos (company_id, project_id) WHERE project_id IS NOT NULL;
CREATE INDEX photos_checklist_item_id ON photos (company_id, checklist_item_id) WHERE checklist_item_id IS NOT NULL;
