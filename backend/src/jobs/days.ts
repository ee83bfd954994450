import { sendDayNotices } from '../services/days/notices.ts';
import type { Jobs } from './job.ts';

export const dayJobs = {
  noticeAttendance: { every: '*/15 * * * *', run: sendDayNotices },
} satisfies Jobs;
