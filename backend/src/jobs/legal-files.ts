import type { Jobs } from './job.ts';

export const legalFileJobs = {} satisfies Jobs;
