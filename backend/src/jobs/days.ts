import type { Jobs } from './job.ts';

export const dayJobs = {} satisfies Jobs;
