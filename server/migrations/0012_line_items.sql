-- Deleting an item looks for the documents that have a line of it.
CREATE INDEX quotes_lines ON quotes USING gin (lines jsonb_path_ops);
CREATE INDEX invoices_lines ON invoices USING gin (lines jsonb_path_ops);
CREATE INDEX purchase_orders_lines ON purchase_orders USING gin (lines jsonb_path_ops);
