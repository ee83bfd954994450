import { HR } from '@batente/domain';
import type { Screens } from '../../navigation/screen';
import { EditScheduleScreen, NewScheduleScreen } from './ScheduleFormScreens';
import { SchedulesScreen } from './SchedulesScreen';

export type ScheduleParams = { Schedules: undefined; NewSchedule: undefined; EditSchedule: { id: string } };

export const scheduleScreens: Screens<ScheduleParams> = {
  Schedules: {
    path: 'schedules',
    title: 'schedules:title',
    component: SchedulesScreen,
    access: HR,
    drawer: { group: 'company', order: 10, icon: 'calendar-clock-outline' },
  },
  NewSchedule: {
    path: 'schedules/new',
    title: 'schedules:add',
    component: NewScheduleScreen,
    access: HR,
    parent: 'Schedules',
  },
  EditSchedule: {
    path: 'schedules/:id',
    title: 'schedules:editTitle',
    component: EditScheduleScreen,
    access: HR,
    parent: 'Schedules',
  },
};
