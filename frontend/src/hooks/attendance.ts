import type { AttendanceEntry, AttendanceFigure, Punch } from '@batente/domain';
import { type List, type Query, useApiList, useApiQuery } from './api';

export const useTodaysAttendance = (): Query<'getTodaysAttendance'> =>
  useApiQuery('getTodaysAttendance', {}, { refetchInterval: 60_000 });

export const useTodaysPunches = (today: string): List<Punch> =>
  useApiList('listPunches', { query: { from: today, to: today } }, { refetchInterval: 60_000 });

export const useRecentAttendance = (): Query<'getRecentAttendance'> =>
  useApiQuery('getRecentAttendance', {}, { refetchInterval: 300_000 });

export const useAttendanceList = (figure: AttendanceFigure): List<AttendanceEntry> =>
  useApiList('listAttendance', { query: { figure, limit: 200 } });
