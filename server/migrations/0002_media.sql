-- Up Migration

CREATE TABLE media (
  ref text PRIMARY KEY,
  -- NULL until the file is stored, and after the team is deleted. The cleanup job removes such files.
  team_id uuid REFERENCES teams ON DELETE SET NULL,
  -- A profile, or the consumer of a paired device, which keeps its Outbox when it pairs again.
  uploader_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('picture', 'audio', 'video', 'document')),
  byte_count bigint NOT NULL,
  sha256 text NOT NULL,
  duration_seconds double precision,
  -- When the cleanup job first found no row that refers to the file.
  unreferenced_since timestamptz
);
CREATE INDEX ON media (team_id);

ALTER TABLE devices ADD COLUMN storage_full boolean NOT NULL DEFAULT false;
