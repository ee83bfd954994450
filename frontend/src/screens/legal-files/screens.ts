import { HR } from '@batente/domain';
import type { Screens } from '../../navigation/screen';
import { FilesScreen } from './FilesScreen';
import { ImportScreen } from './ImportScreen';
import { Record671Screen } from './Record671Screen';

export type LegalFileParams = {
  Files: undefined;
  Import: { id: string };
  Record671: { establishmentId?: string } | undefined;
};

export const legalFileScreens: Screens<LegalFileParams> = {
  Files: {
    path: 'files',
    title: 'legalFiles:title',
    component: FilesScreen,
    access: HR,
    drawer: { group: 'payroll', order: 30, icon: 'file-swap-outline' },
  },
  Record671: {
    path: 'files/671',
    title: 'record671:title',
    component: Record671Screen,
    access: HR,
    parent: 'Files',
  },
  Import: {
    path: 'files/imports/:id',
    title: 'legalFiles:import.title',
    component: ImportScreen,
    access: HR,
    parent: 'Files',
  },
};
