-- Up Migration

-- Set by DELETE /account, which also erases email and display_name. A job then deletes the row.
ALTER TABLE profiles ADD COLUMN deletion_requested_at timestamptz, ALTER COLUMN email DROP NOT NULL;
CREATE INDEX ON profiles (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

-- A membership's tombstone outlives its profile, so that an offline phone still erases the member.
ALTER TABLE memberships
  ALTER COLUMN profile_id DROP NOT NULL,
  DROP CONSTRAINT memberships_profile_id_fkey,
  ADD FOREIGN KEY (profile_id) REFERENCES profiles ON DELETE SET NULL,
  ADD CHECK (profile_id IS NOT NULL OR deleted_at IS NOT NULL);

-- Tokens of deleted accounts and teams. They are answered with access_revoked, however late.
CREATE TABLE revoked_tokens (token_hash text PRIMARY KEY);
