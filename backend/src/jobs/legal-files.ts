import { DAY_MS } from '@batente/domain';
import { deleteStalePreviews } from '../repositories/imports.ts';
import { resumeImports } from '../services/legal-files/import-work.ts';
import type { Jobs } from './job.ts';

export const legalFileJobs = {
  resumeImports: { every: '* * * * *', run: resumeImports },
  forgetStalePreviews: {
    every: '43 * * * *',
    run: ({ db, clock }): Promise<void> => deleteStalePreviews(db, new Date(clock.now().getTime() - DAY_MS)),
  },
} satisfies Jobs;
