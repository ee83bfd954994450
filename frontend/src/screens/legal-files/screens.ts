import { HR } from '@batente/domain';
import type { Screens } from '../../navigation/screen';
import { FilesScreen } from './FilesScreen';
import { ImportScreen } from './ImportScreen';

export type LegalFileParams = { Files: undefined; Import: { id: string } };

export const legalFileScreens: Screens<LegalFileParams> = {
  Files: {
    path: 'files',
    title: 'legalFiles:title',
    component: FilesScreen,
    access: HR,
    drawer: { group: 'payroll', order: 30, icon: 'file-swap-outline' },
  },
  Import: {
    path: 'files/imports/:id',
    title: 'legalFiles:import.title',
    component: ImportScreen,
    access: HR,
    parent: 'Files',
  },
};
