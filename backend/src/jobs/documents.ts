import type { Jobs } from './job.ts';

export const documentJobs = {} satisfies Jobs;
