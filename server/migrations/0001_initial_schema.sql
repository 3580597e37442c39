-- Up Migration

CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_links (
  token_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  email text NOT NULL,
  expires_at timestamptz NOT NULL,
  used_at timestamptz
);
CREATE INDEX ON sign_in_links (email, code_hash);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (profile_id);

-- The column layout is that of rate-limiter-flexible.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- One row. A cursor of another epoch is answered with a snapshot.
CREATE TABLE sync_epoch (epoch uuid NOT NULL);
INSERT INTO sync_epoch VALUES (gen_random_uuid());

-- Every write increments teams.sync_version and stamps its rows with the new value.
CREATE TABLE teams (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('family', 'school', 'work')),
  owner_id uuid NOT NULL REFERENCES profiles,
  sync_version bigint NOT NULL DEFAULT 0
);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  profile_id uuid NOT NULL REFERENCES profiles,
  role text NOT NULL CHECK (role IN ('owner', 'caregiver', 'coach', 'viewer')),
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  sync_version bigint NOT NULL,
  UNIQUE (profile_id, team_id)
);
CREATE INDEX ON memberships (team_id, sync_version);

CREATE TABLE consumers (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  display_name text NOT NULL,
  age_band text NOT NULL CHECK (age_band IN ('child', 'teen', 'adult', 'older_adult')),
  pin_hash text NOT NULL,
  timezone text NOT NULL,
  list_layout text NOT NULL CHECK (list_layout IN ('whole_list', 'one_at_a_time')),
  voice text NOT NULL CHECK (voice IN ('builtin', 'phone')),
  speech_rate double precision NOT NULL,
  -- The team version of the last change to this person's list or settings.
  list_version bigint NOT NULL DEFAULT 0,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  sync_version bigint NOT NULL,
  -- The target of composite foreign keys, which keep references inside one team.
  UNIQUE (team_id, id)
);

-- A phone that a person uses. A paired phone has token_hash; a signed-in phone has profile_id.
CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  consumer_id uuid NOT NULL,
  installation_id uuid NOT NULL,
  token_hash text UNIQUE,
  profile_id uuid REFERENCES profiles ON DELETE SET NULL,
  name text NOT NULL,
  notifications_enabled boolean NOT NULL DEFAULT false,
  exact_alarms_enabled boolean NOT NULL DEFAULT false,
  alerts_end_date date,
  -- The consumers.list_version that the phone has stored.
  list_version bigint NOT NULL DEFAULT 0,
  last_sync_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  sync_version bigint NOT NULL,
  FOREIGN KEY (team_id, consumer_id) REFERENCES consumers (team_id, id),
  UNIQUE (profile_id, installation_id, consumer_id)
);
CREATE INDEX ON devices (team_id, sync_version);
CREATE INDEX ON devices (consumer_id);

CREATE TABLE pairing_codes (
  code_hash text PRIMARY KEY,
  consumer_id uuid NOT NULL REFERENCES consumers ON DELETE CASCADE,
  created_by uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  used_at timestamptz
);

CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  source text NOT NULL CHECK (source IN ('builtin', 'custom')),
  builtin_key text,
  title text NOT NULL,
  spoken_text text NOT NULL,
  category text,
  age_bands text[] NOT NULL,
  setting text NOT NULL CHECK (setting IN ('home', 'work', 'school')),
  image_ref text NOT NULL,
  audio_ref text,
  video_ref text,
  -- Steps are always written and read with their task, in array order.
  steps jsonb NOT NULL,
  created_by_device_id uuid,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  sync_version bigint NOT NULL,
  UNIQUE (team_id, id)
);
CREATE INDEX ON tasks (team_id, sync_version);

CREATE TABLE list_items (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  consumer_id uuid NOT NULL,
  task_id uuid NOT NULL,
  position integer NOT NULL,
  daily_time time,
  -- ISO weekday numbers (Monday is 1). NULL means every day. on_date takes precedence.
  weekdays smallint[],
  on_date date,
  choosable boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  sync_version bigint NOT NULL,
  FOREIGN KEY (team_id, consumer_id) REFERENCES consumers (team_id, id),
  FOREIGN KEY (team_id, task_id) REFERENCES tasks (team_id, id),
  UNIQUE (team_id, id)
);
CREATE INDEX ON list_items (team_id, sync_version);
CREATE INDEX ON list_items (consumer_id);
CREATE INDEX ON list_items (task_id);

-- An item's person, task and schedule on the local dates [valid_from, valid_to).
-- An empty range is kept, because it proves that the item was once the person's.
CREATE TABLE list_item_revisions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  list_item_id uuid NOT NULL REFERENCES list_items ON DELETE CASCADE,
  consumer_id uuid NOT NULL REFERENCES consumers ON DELETE CASCADE,
  task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
  daily_time time,
  weekdays smallint[],
  on_date date,
  choosable boolean NOT NULL,
  valid_from date NOT NULL,
  valid_to date
);
CREATE INDEX ON list_item_revisions (list_item_id);
CREATE INDEX ON list_item_revisions (consumer_id);

CREATE TABLE schedule_exceptions (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  list_item_id uuid NOT NULL,
  consumer_id uuid NOT NULL,
  local_date date NOT NULL,
  kind text NOT NULL CHECK (kind IN ('include', 'exclude')),
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  sync_version bigint NOT NULL,
  FOREIGN KEY (team_id, list_item_id) REFERENCES list_items (team_id, id),
  FOREIGN KEY (team_id, consumer_id) REFERENCES consumers (team_id, id),
  UNIQUE (consumer_id, local_date, list_item_id)
);
CREATE INDEX ON schedule_exceptions (team_id, sync_version);
CREATE INDEX ON schedule_exceptions (list_item_id);

CREATE TABLE absences (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  consumer_id uuid NOT NULL,
  local_date date NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  sync_version bigint NOT NULL,
  FOREIGN KEY (team_id, consumer_id) REFERENCES consumers (team_id, id),
  UNIQUE (consumer_id, local_date)
);
CREATE INDEX ON absences (team_id, sync_version);

CREATE TABLE completions (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL,
  list_item_id uuid NOT NULL,
  consumer_id uuid NOT NULL,
  task_id uuid NOT NULL,
  local_date date NOT NULL,
  completed_at timestamptz NOT NULL,
  prompts integer NOT NULL,
  -- Maps a step id to its prompt count. Steps without prompts are absent.
  step_prompts jsonb NOT NULL,
  overdue boolean NOT NULL,
  -- The installation that recorded the completion.
  device_id uuid NOT NULL,
  source text NOT NULL CHECK (source IN ('consumer', 'caregiver')),
  recorded_by uuid REFERENCES profiles ON DELETE SET NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  sync_version bigint NOT NULL,
  FOREIGN KEY (team_id, list_item_id) REFERENCES list_items (team_id, id) ON DELETE CASCADE,
  UNIQUE (consumer_id, local_date, list_item_id)
);
CREATE INDEX ON completions (team_id, sync_version);
CREATE INDEX ON completions (team_id, local_date, completed_at);
CREATE INDEX ON completions (recorded_by) WHERE recorded_by IS NOT NULL;

-- The result of each processed Outbox entry, so that a replay changes nothing.
CREATE TABLE outbox_receipts (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  entry_id uuid NOT NULL,
  status text NOT NULL,
  error_code text,
  PRIMARY KEY (team_id, entry_id)
);
