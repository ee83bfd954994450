import { HR } from '@batente/domain';
import type { Screens } from '../../navigation/screen';
import { DashboardScreen } from '../dashboard/DashboardScreen';

export type DayParams = { Dashboard: undefined };

export const dayScreens: Screens<DayParams> = {
  Dashboard: {
    path: 'dashboard',
    title: 'dashboard:title',
    component: DashboardScreen,
    access: HR,
    drawer: { group: 'management', order: 10, icon: 'view-dashboard-outline' },
  },
};
