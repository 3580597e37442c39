-- Up Migration

ALTER TABLE outbox_receipts
  ADD COLUMN installation_id uuid,
  -- The time of the latest batch that contained the entry.
  ADD COLUMN received_at timestamptz NOT NULL DEFAULT now();
