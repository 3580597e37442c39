-- Up Migration

CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('caregiver', 'coach', 'viewer')),
  invited_by uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'used', 'cancelled')),
  expires_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON invitations (email, team_id) WHERE status = 'pending';
CREATE INDEX ON invitations (team_id);

-- One row for each e-mail, so that a resend leaves the earlier links valid.
CREATE TABLE invitation_links (
  token_hash text PRIMARY KEY,
  invitation_id uuid NOT NULL REFERENCES invitations ON DELETE CASCADE
);
CREATE INDEX ON invitation_links (invitation_id);
