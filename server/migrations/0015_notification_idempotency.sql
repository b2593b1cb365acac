-- Set on a notification that each user gets at most once. The row's ID served this purpose before.
ALTER TABLE notifications ADD COLUMN idempotency_id uuid;
UPDATE notifications SET idempotency_id = id;
