-- When is_current last changed. It limits how long a removed member can still push offline work.
ALTER TABLE task_members ADD COLUMN changed_at timestamptz NOT NULL DEFAULT now();
