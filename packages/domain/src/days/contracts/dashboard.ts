import { z } from 'zod';
import { page, pageQuery } from '../../api/fields.ts';
import { defineRoutes } from '../../api/route.ts';
import { dayRecord } from './day-records.ts';

export const TODAY_FIGURES = ['present', 'late', 'notYetIn', 'notYetDue', 'left', 'missed'] as const;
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

const todaysAttendance = z.object({
  date: z.string(),
  /** At work or on a break, whether they came late or not. */
  present: z.number(),
  late: z.number(),
  /** With no punch, while their shift is running, is still ahead, or is over. */
  notYetIn: z.number(),
  notYetDue: z.number(),
  missed: z.number(),
  left: z.number(),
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
  .omit({
    holiday: true,
    marks: true,
    latePunches: true,
    justifications: true,
    explanation: true,
    likelyRepeatPunchId: true,
  })
  .extend({ times: z.array(z.string()) });
export type AttendanceEntry = z.output<typeof attendanceEntry>;

const attendanceQuery = pageQuery.extend({ figure: attendanceFigure });
export type AttendanceQuery = z.output<typeof attendanceQuery>;

export const dashboardRoutes = defineRoutes({
  getTodaysAttendance: {
    method: 'GET',
    path: '/dashboard/today',
    access: 'dashboard.read',
    summary: 'How many people are at work, late, awaited, gone home or missing',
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
