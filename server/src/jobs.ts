import { expiredRecordsJob } from './jobs/expiredRecords.js';
import type { Job } from './jobs/scheduler.js';

export const JOBS: Job[] = [expiredRecordsJob];
