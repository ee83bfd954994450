import { purgeIdempotentWrites } from '../services/idempotency.ts';
import type { Jobs } from './job.ts';

export const idempotencyJobs = {
  purgeIdempotentWrites: { every: '17 * * * *', run: purgeIdempotentWrites },
} satisfies Jobs;
