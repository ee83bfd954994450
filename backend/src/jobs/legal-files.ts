import { DAY_MS } from '@batente/domain';
import { deleteStalePreviews } from '../repositories/imports.ts';
import { resumeImports } from '../services/legal-files/import-work.ts';
import { recordDueChanges } from '../services/legal-files/record-671.ts';
import type { Jobs } from './job.ts';

export const legalFileJobs = {
  resumeImports: { every: '* * * * *', run: resumeImports },
  recordDueChanges: { every: '1 * * * *', run: recordDueChanges },
  forgetStalePreviews: {
    every: '43 * * * *',
    run: ({ db, clock }): Promise<void> => deleteStalePreviews(db, new Date(clock.now().getTime() - DAY_MS)),
  },
} satisfies Jobs;
