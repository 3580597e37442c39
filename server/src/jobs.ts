import { accountDeletionJob } from './accountDeletion/job.js';
import { expiredRecordsJob } from './jobs/expiredRecords.js';
import { outboxReceiptsJob } from './jobs/outboxReceipts.js';
import type { Job } from './jobs/scheduler.js';
import { expiredFilesJob, unreferencedMediaJob } from './media/cleanup.js';
import { missedItemsJob } from './missedItems/job.js';

export const JOBS: Job[] = [
  accountDeletionJob,
  expiredFilesJob,
  expiredRecordsJob,
  missedItemsJob,
  outboxReceiptsJob,
  unreferencedMediaJob,
];
