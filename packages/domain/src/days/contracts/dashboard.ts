import { z } from 'zod';
import { page, pageQuery } from '../../api/fields.ts';
import { defineRoutes } from '../../api/route.ts';
import { dayRecord } from './day-records.ts';

export const TODAY_FIGURES = ['present', 'late', 'notYetIn'] as const;
export const RECENT_FIGURES = ['absent', 'incomplete'] as const;

export const attendanceFigure = z.enum([...TODAY_FIGURES, ...RECENT_FIGURES]);
export type AttendanceFigure = z.output<typeof attendanceFigure>;

const attendanceCounts = z.object({
  date: z.string(),
  /** Includes those who came late. */
  present: z.number(),
  late: z.number(),
  notYetIn: z.number(),
  absent: z.number(),
  incomplete: z.number(),
});
export type AttendanceCounts = z.output<typeof attendanceCounts>;

const todaysAttendance = attendanceCounts.omit({ absent: true, incomplete: true }).extend({
  /** Whether the company has any of each yet. */
  setUp: z.object({ sites: z.boolean(), schedules: z.boolean(), employees: z.boolean() }),
});
export type TodaysAttendance = z.output<typeof todaysAttendance>;

const recentAttendance = z.object({
  from: z.string(),
  to: z.string(),
  flaggedPunches: z.number(),
  days: z.array(attendanceCounts),
});
export type RecentAttendance = z.output<typeof recentAttendance>;

const attendanceEntry = dayRecord
  .omit({ holiday: true, marks: true, justifications: true })
  .extend({ times: z.array(z.string()) });
export type AttendanceEntry = z.output<typeof attendanceEntry>;

const attendanceQuery = pageQuery.extend({
  figure: attendanceFigure,
  cursor: z.coerce.number<string>().int().min(0).optional(),
});
export type AttendanceQuery = z.output<typeof attendanceQuery>;

export const dashboardRoutes = defineRoutes({
  getTodaysAttendance: {
    method: 'GET',
    path: '/dashboard/today',
    access: 'dashboard.read',
    summary: 'How many people are present, late and not yet in',
    response: todaysAttendance,
  },
  getRecentAttendance: {
    method: 'GET',
    path: '/dashboard/recent',
    access: 'dashboard.read',
    summary: 'The figures of each of the last 14 days',
    response: recentAttendance,
  },
  listAttendance: {
    method: 'GET',
    path: '/dashboard/days',
    access: 'dashboard.read',
    summary: "The days behind one of the dashboard's figures, latest first and then by name",
    query: attendanceQuery,
    response: page(attendanceEntry),
  },
});
