-- Up Migration

-- Pairs the exclusion and the inclusion of one move, whose dates can differ between time zones.
ALTER TABLE schedule_exceptions ADD COLUMN move_id uuid;
