import type { AttendanceEntry, AttendanceFigure, DashboardGroup, Punch } from '@batente/domain';
import { type List, type Mutation, type Query, useApiList, useApiMutation, useApiQuery } from './api';

export const useTodaysPunches = (today: string): List<Punch> =>
  useApiList('listPunches', { query: { from: today, to: today } }, { refetchInterval: 60_000 });

export const useRecentAttendance = (group: DashboardGroup): Query<'getRecentAttendance'> =>
  useApiQuery('getRecentAttendance', { query: group }, { refetchInterval: 60_000 });

export const useAttendanceList = (figure: AttendanceFigure, group: DashboardGroup): List<AttendanceEntry> =>
  useApiList('listAttendance', { query: { figure, ...group, limit: 200 } });

export const useRemindOverdue = (): Mutation<'remindOverdue'> =>
  useApiMutation('remindOverdue', { refreshes: ['listAttendance', 'getRecentAttendance'] });
