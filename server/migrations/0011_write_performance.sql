-- Up Migration

ALTER TABLE teams DROP COLUMN snapshot_version;
ALTER TABLE consumers DROP COLUMN snapshot_version;

-- Every sync of a paired device lists the tasks that it created.
CREATE INDEX ON tasks (created_by_device_id) WHERE created_by_device_id IS NOT NULL;

-- PostgreSQL checks and cascades a foreign key row by row, and these tables get 1,000 rows at once.
-- Their inserts check the references under the team's lock. src/accountDeletion does the cascades.
ALTER TABLE completions
  DROP CONSTRAINT completions_team_id_list_item_id_fkey,
  DROP CONSTRAINT completions_recorded_by_fkey;
ALTER TABLE outbox_receipts DROP CONSTRAINT outbox_receipts_team_id_fkey;

-- One index serves both the uniqueness and the reports.
DROP INDEX completions_report_idx;
ALTER TABLE completions
  DROP CONSTRAINT completions_consumer_id_local_date_list_item_id_key,
  ADD UNIQUE (consumer_id, local_date, list_item_id)
    INCLUDE (task_id, completed_at, prompts, overdue, source, deleted_at);
