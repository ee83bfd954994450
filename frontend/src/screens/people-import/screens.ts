import type { Screens } from '../../navigation/screen';
import { ImportPeopleScreen } from './ImportPeopleScreen';
import { PeopleImportScreen } from './PeopleImportScreen';

export type PeopleImportParams = {
  ImportPeople: undefined;
  PeopleImport: { id: string };
};

export const peopleImportScreens: Screens<PeopleImportParams> = {
  ImportPeople: {
    path: 'employees/import',
    title: 'peopleImport:title',
    component: ImportPeopleScreen,
    access: 'people.manage',
    parent: 'Employees',
  },
  PeopleImport: {
    path: 'employees/import/:id',
    title: 'peopleImport:title',
    component: PeopleImportScreen,
    access: 'people.manage',
    parent: 'Employees',
  },
};
