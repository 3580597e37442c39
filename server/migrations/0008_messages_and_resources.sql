-- Up Migration

-- A tombstone keeps its sequence and loses its author, body and attachment.
CREATE TABLE messages (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  -- The order of arrival in the team: 1, 2, 3, without gaps.
  sequence integer NOT NULL,
  author_id uuid REFERENCES profiles,
  -- The name at the time of sending, shown after the author has left the team.
  author_name text NOT NULL,
  body text NOT NULL,
  attachment jsonb,
  attachment_ref text GENERATED ALWAYS AS (attachment->>'ref') STORED,
  sent_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  sync_version bigint NOT NULL,
  UNIQUE (team_id, sequence),
  CHECK ((author_id IS NULL) = (deleted_at IS NOT NULL))
);
CREATE INDEX ON messages (team_id, sync_version);
CREATE INDEX ON messages (author_id);
CREATE INDEX ON messages (attachment_ref) WHERE attachment_ref IS NOT NULL;

CREATE TABLE resources (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  title text NOT NULL,
  note text NOT NULL,
  file jsonb,
  file_ref text GENERATED ALWAYS AS (file->>'ref') STORED,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  sync_version bigint NOT NULL
);
CREATE INDEX ON resources (team_id, sync_version);
