-- Up Migration

-- The team version of the last write that can have changed every paired device's snapshot.
ALTER TABLE teams ADD COLUMN snapshot_version bigint NOT NULL DEFAULT 0;
UPDATE teams SET snapshot_version = sync_version;

-- The same for the writes that concern only some people, such as a completion.
ALTER TABLE consumers ADD COLUMN snapshot_version bigint NOT NULL DEFAULT 0;

-- A person implies their team. Without this, the planner underestimates one person's completions,
-- and reads all of them for one page of History.
CREATE STATISTICS completions_consumer_team (dependencies) ON consumer_id, team_id FROM completions;
