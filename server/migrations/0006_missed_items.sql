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

-- The items on a person's list on each local date from first_date to last_date.
CREATE FUNCTION list_occurrences(consumer_id uuid, first_date date, last_date date)
RETURNS TABLE (list_item_id uuid, local_date date)
LANGUAGE sql STABLE AS $$
  SELECT * FROM (
    SELECT list_item_id, day::date AS local_date
    FROM list_item_revisions, generate_series($2::timestamp, $3::timestamp, '1 day') AS day
    WHERE consumer_id = $1 AND NOT choosable AND daterange(valid_from, valid_to) @> day::date
      AND coalesce(on_date = day, extract(isodow FROM day) = ANY(weekdays), true)
    EXCEPT
    SELECT list_item_id, local_date FROM schedule_exceptions
    WHERE consumer_id = $1 AND local_date BETWEEN $2 AND $3 AND kind = 'exclude' AND deleted_at IS NULL
    UNION
    SELECT list_item_id, local_date FROM schedule_exceptions
    WHERE consumer_id = $1 AND local_date BETWEEN $2 AND $3 AND kind = 'include' AND deleted_at IS NULL
  ) AS occurrence
  WHERE NOT EXISTS (
    SELECT FROM absences
    WHERE consumer_id = $1 AND absences.local_date = occurrence.local_date AND deleted_at IS NULL
  )
$$;
