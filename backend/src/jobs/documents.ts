import { remindOfExpiry } from '../services/document-reminders.ts';
import type { Jobs } from './job.ts';

export const documentJobs = {
  remindOfExpiry: { every: '23 * * * *', run: remindOfExpiry },
} satisfies Jobs;
