import { correctionErrors, correctionRoutes } from './contracts/corrections.ts';
import { dashboardRoutes } from './contracts/dashboard.ts';
import { dayRecordErrors, dayRecordRoutes } from './contracts/day-records.ts';
import { holidayErrors, holidayRoutes } from './contracts/holidays.ts';
import { justificationErrors, justificationRoutes } from './contracts/justifications.ts';
import { someHoursErrors } from './contracts/some-hours.ts';

export const dayRoutes = {
  ...dayRecordRoutes,
  ...justificationRoutes,
  ...correctionRoutes,
  ...dashboardRoutes,
  ...holidayRoutes,
};

export const dayErrors = {
  ...dayRecordErrors,
  ...justificationErrors,
  ...correctionErrors,
  ...someHoursErrors,
  ...holidayErrors,
};
