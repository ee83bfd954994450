import { z } from 'zod';
import { id, page, pageQuery } from '../../api/fields.ts';
import { defineRoutes } from '../../api/route.ts';
import { dayRecord } from './day-records.ts';

/** Nobody is in two of these. `notYetIn` is overdue. */
const TODAY_STATES = ['atWork', 'onBreak', 'left', 'notYetIn', 'notYetDue', 'missed', 'onLeave'] as const;
export type TodayState = (typeof TODAY_STATES)[number];

export const TODAY_FIGURES = [...TODAY_STATES, 'present', 'late'] as const;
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
  atWork: z.number(),
  onBreak: z.number(),
  onLeave: z.number(),
  /** With no punch: past the start of their shift and its tolerance, before that, or past its end. */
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
  today: todaysAttendance,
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
  .extend({
    times: z.array(z.string()),
    /** Only in the lists of who is overdue or missed today. */
    contact: z
      .object({ phone: z.string().nullable(), reminder: z.enum(['possible', 'sent', 'no_mail']) })
      .optional(),
  });
export type AttendanceEntry = z.output<typeof attendanceEntry>;

/** Narrows the dashboard to those who are in a team, or at a site, today. */
const dashboardGroup = z.object({ teamId: id.optional(), siteId: id.optional() });
export type DashboardGroup = z.output<typeof dashboardGroup>;

/** Without `personIds`, everyone who is overdue. */
const reminderRequest = dashboardGroup.extend({ personIds: z.array(id).max(500).optional() });
export type ReminderRequest = z.output<typeof reminderRequest>;

const attendanceQuery = pageQuery.extend({ figure: attendanceFigure, ...dashboardGroup.shape });
export type AttendanceQuery = z.output<typeof attendanceQuery>;

export const dashboardRoutes = defineRoutes({
  getTodaysAttendance: {
    method: 'GET',
    path: '/dashboard/today',
    access: 'dashboard.read',
    summary: 'How many people are at work, on a break, gone home, overdue, not yet due or on leave',
    query: dashboardGroup,
    response: todaysAttendance,
  },
  getRecentAttendance: {
    method: 'GET',
    path: '/dashboard/recent',
    access: 'dashboard.read',
    summary: "The figures of each of the last 14 days, together with today's",
    query: dashboardGroup,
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
  remindOverdue: {
    method: 'POST',
    path: '/dashboard/reminders',
    access: 'dashboard.read',
    summary: 'Mail those whose shift has begun and who have no punch yet, at most once a shift',
    body: reminderRequest,
    response: z.object({ sent: z.number() }),
  },
});
