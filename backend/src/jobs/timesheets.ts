import { type Announcement, announceTimesheets } from '../services/timesheet-reports/issue.ts';
import type { Jobs } from './job.ts';

export const timesheetJobs = {
  announceTimesheets: { run: (context, payload) => announceTimesheets(context, payload as Announcement) },
} satisfies Jobs;
