-- Up Migration

-- The team version of the last write that can have changed every paired device's snapshot.
ALTER TABLE teams ADD COLUMN snapshot_version bigint NOT NULL DEFAULT 0;
UPDATE teams SET snapshot_version = sync_version;

-- The same for the writes that concern only some people, such as a completion.
ALTER TABLE consumers ADD COLUMN snapshot_version bigint NOT NULL DEFAULT 0;
