import { type AttendanceFigure, type DashboardGroup, HR, STAFF } from '@batente/domain';
import { usePendingJustificationCount } from '../../hooks/justifications';
import type { Screens } from '../../navigation/screen';
import { CorrectionsScreen } from '../corrections/CorrectionsScreen';
import { NewCorrectionScreen } from '../corrections/NewCorrectionScreen';
import { AttendanceScreen } from '../dashboard/AttendanceScreen';
import { DashboardScreen } from '../dashboard/DashboardScreen';
import { HolidaysScreen } from '../holidays/HolidaysScreen';
import { NewHolidayScreen } from '../holidays/NewHolidayScreen';
import { JustificationsScreen } from '../justifications/JustificationsScreen';
import { DayScreen } from './DayScreen';
import { TimelineScreen } from './TimelineScreen';

export type DayParams = {
  Timeline: { personId?: string; from?: string; to?: string } | undefined;
  Day: { personId: string; date: string };
  Dashboard: DashboardGroup | undefined;
  Attendance: DashboardGroup & { figure: AttendanceFigure };
  Justifications: undefined;
  Corrections: undefined;
  NewCorrection: undefined;
  Holidays: { year?: string } | undefined;
  NewHoliday: undefined;
};

export const dayScreens: Screens<DayParams> = {
  Timeline: {
    path: 'timeline',
    title: 'timeline:title',
    component: TimelineScreen,
    access: STAFF,
    drawer: { group: 'personal', groupForHr: 'overview', order: 20, icon: 'calendar-month-outline' },
  },
  Day: {
    path: 'timeline/:personId/:date',
    title: 'timeline:day.title',
    component: DayScreen,
    access: STAFF,
    parent: 'Timeline',
  },
  Dashboard: {
    path: 'dashboard',
    title: 'dashboard:title',
    component: DashboardScreen,
    access: 'dashboard.read',
    drawer: { group: 'overview', order: 10, icon: 'view-dashboard-outline' },
  },
  Attendance: {
    path: 'dashboard/:figure',
    title: 'dashboard:attendance',
    component: AttendanceScreen,
    access: 'dashboard.read',
    parent: 'Dashboard',
  },
  Justifications: {
    path: 'justifications',
    title: 'justifications:title',
    component: JustificationsScreen,
    access: 'justifications.decide',
    drawer: {
      group: 'attendance',
      order: 10,
      icon: 'text-box-check-outline',
      useCount: usePendingJustificationCount,
    },
  },
  Corrections: {
    path: 'corrections',
    title: 'justifications:batch.title',
    component: CorrectionsScreen,
    access: 'days.correct',
    drawer: { group: 'attendance', order: 35, icon: 'account-multiple-check-outline' },
  },
  NewCorrection: {
    path: 'corrections/new',
    title: 'justifications:batch.add',
    component: NewCorrectionScreen,
    access: 'days.correct',
    parent: 'Corrections',
  },
  Holidays: {
    path: 'holidays',
    title: 'holidays:title',
    component: HolidaysScreen,
    access: HR,
    drawer: { group: 'company', order: 30, icon: 'calendar-star' },
  },
  NewHoliday: {
    path: 'holidays/new',
    title: 'holidays:add',
    component: NewHolidayScreen,
    access: HR,
    parent: 'Holidays',
  },
};
