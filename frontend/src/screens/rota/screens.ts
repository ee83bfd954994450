import { canClockIn } from '@batente/domain';
import type { Screens } from '../../navigation/screen';
import { MyShiftsScreen } from './MyShiftsScreen';
import { RotaScreen } from './RotaScreen';

export type RotaParams = {
  /** `date` is any date of the week or month. */
  Rota: { teamId?: string; siteId?: string; date?: string; view?: string } | undefined;
  MyShifts: undefined;
};

export const rotaScreens: Screens<RotaParams> = {
  Rota: {
    path: 'rota',
    title: 'rota:title',
    component: RotaScreen,
    access: 'rota.edit',
    drawer: { group: 'attendance', order: 20, icon: 'calendar-account-outline' },
  },
  MyShifts: {
    path: 'my-shifts',
    title: 'rota:mine.title',
    component: MyShiftsScreen,
    access: canClockIn,
    drawer: { group: 'personal', order: 25, icon: 'calendar-clock-outline' },
  },
};
