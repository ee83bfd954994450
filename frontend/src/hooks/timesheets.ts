import type { Acknowledgement, RouteInput } from '@batente/domain';
import { useAccount } from '../runtime/contexts';
import { type List, type Mutation, type Query, useApiList, useApiMutation, useApiQuery } from './api';

export const useAcknowledgements = (
  query: RouteInput<'listAcknowledgements'>['query'],
): List<Acknowledgement> => useApiList('listAcknowledgements', { query });

export const useAcknowledgementCounts = (
  query: RouteInput<'countAcknowledgements'>['query'],
): Query<'countAcknowledgements'> => useApiQuery('countAcknowledgements', { query });

export const useUnansweredTimesheetCount = (): number | undefined =>
  useAcknowledgementCounts({ personId: useAccount().person.id }).data?.pending;

export const useDisputes = (from: string, to: string): Query<'listDisputes'> =>
  useApiQuery('listDisputes', { query: { from, to } });

export const useClosedTimesheet = (id: string, personId: string): Query<'getClosedTimesheet'> =>
  useApiQuery('getClosedTimesheet', { params: { id, personId } });

export const useAnswerTimesheet = (): Mutation<'answerTimesheet'> => useApiMutation('answerTimesheet');
export const useRemindOfTimesheets = (): Mutation<'remindOfTimesheets'> =>
  useApiMutation('remindOfTimesheets');
export const useRecordPaperSignatures = (): Mutation<'recordPaperSignatures'> =>
  useApiMutation('recordPaperSignatures');
