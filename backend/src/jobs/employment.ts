import { purgeOldPeopleImports } from '../services/people-import/imports.ts';
import { deactivateAfterLastDay } from '../services/people/contracts.ts';
import type { Jobs } from './job.ts';

export const employmentJobs = {
  deactivateAfterLastDay: { every: '*/15 * * * *', run: deactivateAfterLastDay },
  purgeOldPeopleImports: { every: '37 * * * *', run: purgeOldPeopleImports },
} satisfies Jobs;
