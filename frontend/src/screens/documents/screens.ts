import { HR, ROLES } from '@batente/domain';
import type { Screens } from '../../navigation/screen';
import { type ChecklistParams, checklistScreens } from '../checklists/screens';
import { DocumentReviewScreen } from './DocumentReviewScreen';
import { DocumentsScreen } from './DocumentsScreen';
import { FileDocumentScreen } from './FileDocumentScreen';
import { MyDocumentScreen } from './MyDocumentScreen';
import { MyDocumentsScreen } from './MyDocumentsScreen';

export type DocumentParams = ChecklistParams & {
  MyDocuments: undefined;
  MyDocument: { id: string };
  Documents: { personId?: string } | undefined;
  DocumentReview: { id: string };
  FileDocument: { id: string };
};

export const documentScreens: Screens<DocumentParams> = {
  ...checklistScreens,
  MyDocuments: {
    path: 'my-documents',
    title: 'documents:mine.title',
    component: MyDocumentsScreen,
    access: ROLES,
    drawer: { group: 'personal', order: 40, icon: 'file-document-outline' },
  },
  MyDocument: {
    path: 'my-documents/:id',
    title: 'documents:one',
    component: MyDocumentScreen,
    access: ROLES,
    parent: 'MyDocuments',
  },
  Documents: {
    path: 'documents',
    title: 'documents:title',
    component: DocumentsScreen,
    access: HR,
    drawer: { group: 'people', order: 30, icon: 'folder-account-outline' },
  },
  DocumentReview: {
    path: 'documents/:id',
    title: 'documents:one',
    component: DocumentReviewScreen,
    access: HR,
    parent: 'Documents',
  },
  FileDocument: {
    path: 'documents/:id/send',
    title: 'documents:filing.title',
    component: FileDocumentScreen,
    access: HR,
    parent: 'Documents',
  },
};
