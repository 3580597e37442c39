-- Up Migration

-- When the revision reached the server.
ALTER TABLE list_item_revisions ADD COLUMN created_at timestamptz NOT NULL DEFAULT now();

CREATE TABLE missed_item_subscriptions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  consumer_id uuid NOT NULL REFERENCES consumers ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  -- Set after a failed delivery.
  retry_at timestamptz,
  UNIQUE (profile_id, consumer_id)
);
CREATE INDEX ON missed_item_subscriptions (consumer_id);

-- The occurrences that a subscriber has been e-mailed about.
CREATE TABLE missed_item_deliveries (
  subscription_id uuid NOT NULL REFERENCES missed_item_subscriptions ON DELETE CASCADE,
  list_item_id uuid NOT NULL,
  local_date date NOT NULL,
  PRIMARY KEY (subscription_id, list_item_id, local_date)
);
