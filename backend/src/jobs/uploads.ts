import type { Jobs } from './job.ts';

export const uploadJobs = {} satisfies Jobs;
