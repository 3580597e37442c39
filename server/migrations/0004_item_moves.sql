-- Up Migration

-- The item's latest moves as [{ id, is_overridden }], oldest first. id is the Outbox entry's.
ALTER TABLE list_items ADD COLUMN recent_moves jsonb NOT NULL DEFAULT '[]';
