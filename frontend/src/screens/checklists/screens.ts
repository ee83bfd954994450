import { HR } from '@batente/domain';
import type { Screens } from '../../navigation/screen';
import { EditChecklistScreen, NewChecklistScreen } from './ChecklistFormScreens';
import { ChecklistScreen } from './ChecklistScreen';
import { ChecklistsScreen } from './ChecklistsScreen';

export type ChecklistParams = {
  Checklists: undefined;
  NewChecklist: undefined;
  Checklist: { id: string };
  EditChecklist: { id: string };
};

const belowList = { access: HR, parent: 'Checklists' } as const;

export const checklistScreens: Screens<ChecklistParams> = {
  Checklists: {
    path: 'checklists',
    title: 'checklists:title',
    component: ChecklistsScreen,
    access: HR,
    drawer: { group: 'people', order: 40, icon: 'format-list-checks' },
  },
  NewChecklist: {
    ...belowList,
    path: 'checklists/new',
    title: 'checklists:add',
    component: NewChecklistScreen,
  },
  Checklist: { ...belowList, path: 'checklists/:id', title: 'checklists:one', component: ChecklistScreen },
  EditChecklist: {
    ...belowList,
    path: 'checklists/:id/edit',
    title: 'checklists:editTitle',
    component: EditChecklistScreen,
  },
};
