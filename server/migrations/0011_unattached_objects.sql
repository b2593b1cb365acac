-- The objects that an upload may have written and no photo refers to.
CREATE TABLE unattached_objects (
  name text PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now()
);
