import { HR } from '@batente/domain';
import type { Screens } from '../../navigation/screen';
import { EditOpeningScreen, NewOpeningScreen } from './OpeningFormScreens';
import { OpeningScreen } from './OpeningScreen';
import { OpeningsScreen } from './OpeningsScreen';

export type OpeningParams = {
  Openings: undefined;
  NewOpening: undefined;
  Opening: { id: string };
  EditOpening: { id: string };
};

const belowList = { access: HR, parent: 'Openings' } as const;

export const openingScreens: Screens<OpeningParams> = {
  Openings: {
    path: 'openings',
    title: 'hiring:title',
    component: OpeningsScreen,
    access: HR,
    drawer: { group: 'hiring', order: 10, icon: 'briefcase-outline' },
  },
  NewOpening: { ...belowList, path: 'openings/new', title: 'hiring:add', component: NewOpeningScreen },
  Opening: { ...belowList, path: 'openings/:id', title: 'hiring:one', component: OpeningScreen },
  EditOpening: {
    ...belowList,
    path: 'openings/:id/edit',
    title: 'hiring:editTitle',
    component: EditOpeningScreen,
  },
};
