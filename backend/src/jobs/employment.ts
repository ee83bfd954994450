import { deactivateAfterLastDay } from '../services/people/contracts.ts';
import type { Jobs } from './job.ts';

export const employmentJobs = {
  deactivateAfterLastDay: { every: '*/15 * * * *', run: deactivateAfterLastDay },
} satisfies Jobs;
