import { resumeClosings } from '../services/closings/store.ts';
import { sendDayNotices } from '../services/days/notices.ts';
import type { Jobs } from './job.ts';

export const dayJobs = {
  noticeAttendance: { every: '*/15 * * * *', run: sendDayNotices },
  resumeClosings: { every: '* * * * *', run: resumeClosings },
} satisfies Jobs;
