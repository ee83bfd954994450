import { purgeUnclaimedUploads } from '../services/uploads.ts';
import type { Jobs } from './job.ts';

export const uploadJobs = {
  purgeUnclaimedUploads: { every: '43 * * * *', run: purgeUnclaimedUploads },
} satisfies Jobs;
