-- Up Migration

-- Teams write at the same times, so one person's completions are spread over the whole table.
-- This index holds every column that a report reads, except step_prompts, which can be too large.
CREATE INDEX completions_report_idx ON completions (consumer_id, local_date)
  INCLUDE (list_item_id, task_id, completed_at, prompts, overdue, source)
  WHERE deleted_at IS NULL;
