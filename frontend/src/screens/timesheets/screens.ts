import { canClockIn } from '@batente/domain';
import { useUnansweredTimesheetCount } from '../../hooks/timesheets';
import type { Screens } from '../../navigation/screen';
import { PayrollScreen } from '../payroll/PayrollScreen';
import { AcknowledgementsScreen } from './AcknowledgementsScreen';
import { MyTimesheetsScreen } from './MyTimesheetsScreen';
import { TimesheetScreen } from './TimesheetScreen';

export type TimesheetParams = {
  MyTimesheets: undefined;
  Timesheet: { closingId: string; personId: string };
  Acknowledgements: { closingId: string };
  Payroll: { closingId: string };
};

export const timesheetScreens: Screens<TimesheetParams> = {
  MyTimesheets: {
    path: 'my-timesheets',
    title: 'timesheets:mine.title',
    component: MyTimesheetsScreen,
    access: canClockIn,
    drawer: { group: 'personal', order: 24, icon: 'file-sign', useCount: useUnansweredTimesheetCount },
  },
  Timesheet: {
    path: 'timesheets/:closingId/:personId',
    title: 'timesheets:title',
    component: TimesheetScreen,
    access: 'timesheets.read',
    parent: 'MyTimesheets',
  },
  Acknowledgements: {
    path: 'closing/:closingId/acknowledgements',
    title: 'timesheets:acknowledgements.title',
    component: AcknowledgementsScreen,
    access: 'closings.manage',
    parent: 'Closing',
  },
  Payroll: {
    path: 'closing/:closingId/payroll',
    title: 'payroll:title',
    component: PayrollScreen,
    access: 'closings.manage',
    parent: 'Closing',
  },
};
