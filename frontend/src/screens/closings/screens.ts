import type { Screens } from '../../navigation/screen';
import { BankScreen, MyBankScreen } from '../bank/BankScreens';
import { BanksScreen } from '../bank/BanksScreen';
import { NewBankEntryScreen } from '../bank/NewBankEntryScreen';
import { ClosingPersonScreen } from './ClosingPersonScreen';
import { ClosingScreen } from './ClosingScreen';

export type ClosingParams = {
  Closing: { from?: string; to?: string; establishmentId?: string } | undefined;
  ClosingPerson: { personId: string; from: string; to: string };
  Banks: undefined;
  Bank: { personId: string };
  NewBankEntry: { personId: string };
  MyBank: undefined;
};

const access = 'closings.manage';

export const closingScreens: Screens<ClosingParams> = {
  Closing: {
    path: 'closing',
    title: 'closings:title',
    component: ClosingScreen,
    access,
    drawer: { group: 'payroll', order: 10, icon: 'calendar-lock-outline' },
  },
  ClosingPerson: {
    path: 'closing/:from/:to/:personId',
    title: 'closings:person.title',
    component: ClosingPersonScreen,
    access,
    parent: 'Closing',
  },
  Banks: {
    path: 'bank',
    title: 'bank:title',
    component: BanksScreen,
    access,
    drawer: { group: 'payroll', order: 20, icon: 'scale-balance' },
  },
  Bank: { path: 'bank/:personId', title: 'bank:title', component: BankScreen, access, parent: 'Banks' },
  NewBankEntry: {
    path: 'bank/:personId/new',
    title: 'bank:add',
    component: NewBankEntryScreen,
    access,
    parent: 'Banks',
  },
  MyBank: {
    path: 'my-bank',
    title: 'bank:mine',
    component: MyBankScreen,
    access: (_person, { hasBank }) => hasBank,
    drawer: { group: 'personal', order: 25, icon: 'scale-balance' },
  },
};
