-- Up Migration

-- The Outbox entries that created or revived the row, latest first. They have no other receipt.
ALTER TABLE completions ADD COLUMN entry_ids uuid[] NOT NULL DEFAULT '{}';
