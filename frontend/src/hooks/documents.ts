import type { DocumentRequest, DocumentScope, RouteInput } from '@batente/domain';
import { type List, type Mutation, type Query, useApiList, useApiMutation, useApiQuery } from './api';

export const useDocuments = (query: RouteInput<'listDocuments'>['query']): List<DocumentRequest> =>
  useApiList('listDocuments', { query });

export const useDocumentCounts = (query: DocumentScope): Query<'countDocuments'> =>
  useApiQuery('countDocuments', { query });

export const useDocument = (id: string): Query<'getDocument'> =>
  useApiQuery('getDocument', { params: { id } });

export const useSubmitDocument = (): Mutation<'submitDocument'> => useApiMutation('submitDocument');
export const useAcceptDocument = (): Mutation<'acceptDocument'> => useApiMutation('acceptDocument');
export const useRejectDocument = (): Mutation<'rejectDocument'> => useApiMutation('rejectDocument');
export const useReopenDocument = (): Mutation<'reopenDocument'> => useApiMutation('reopenDocument');
export const useCorrectDocument = (): Mutation<'correctDocument'> => useApiMutation('correctDocument');
