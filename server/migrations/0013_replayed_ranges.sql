-- The stretches of an item's history that a receipt correction has valued again. The movements after
-- start_sequence_number, through end_sequence_number, keep the values from before the correction, so a later
-- replay cannot start among them. A range with no end includes every later movement. An item's ranges are disjoint.
CREATE TABLE replayed_ranges (
  company_id uuid NOT NULL,
  item_id uuid NOT NULL,
  start_sequence_number integer NOT NULL,
  end_sequence_number integer,
  PRIMARY KEY (item_id, company_id, start_sequence_number)
);

-- Earlier corrections did not record their range, so the next one of each item replays its whole history.
INSERT INTO replayed_ranges (company_id, item_id, start_sequence_number)
SELECT DISTINCT movement.company_id, movement.item_id, 0
FROM receipt_corrections AS correction
JOIN stock_movements AS movement ON movement.id = correction.stock_movement_id AND movement.company_id = correction.company_id;
