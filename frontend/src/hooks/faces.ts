import { ignoreError } from '@batente/client/offline';
import { type FaceTemplate, isBlocked } from '@batente/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount, usePersonRuntime, useServices } from '../runtime/contexts';
import { forgetTemplate, keepTemplate, readTemplate } from '../stores/face-template';
import { type Mutation, type Query, useApiMutation, useApiQuery } from './api';
import { useServerNow } from './time';

export const useEnrollFace = (): Mutation<'enrollFace'> => useApiMutation('enrollFace', { silent: true });
export const useEraseFace = (): Mutation<'eraseFace'> => useApiMutation('eraseFace');
export const useUnblockFace = (): Mutation<'unblockFace'> => useApiMutation('unblockFace');
export const useFaceAlerts = (): Query<'getFaceAlerts'> => useApiQuery('getFaceAlerts', {});
export const useDismissLookalike = (): Mutation<'dismissLookalike'> => useApiMutation('dismissLookalike');

export type FaceReadiness =
  | { status: 'ready'; template: FaceTemplate }
  | { status: 'loading' | 'blocked' | 'notEnrolled' | 'otherEngine' | 'templateMissing' };

/** Whether the signed-in person can clock in by face on this device. It keeps the device's template up to date. */
export function useFaceReadiness(): FaceReadiness {
  const { secrets, faceEngine } = useServices();
  const { api, faceGate } = usePersonRuntime();
  const { id, faceEnrolledAt } = useAccount().person;
  const gate = useStore(faceGate.store, (state) => state.gate);
  const now = useServerNow();

  const { data: template, isFetched } = useQuery({
    queryKey: ['faceTemplate', faceEnrolledAt],
    async queryFn() {
      const kept = await readTemplate(secrets, id);
      if (kept?.enrolledAt === faceEnrolledAt) return kept;
      // A template that only failed to be read this time may be the one copy within reach.
      if (kept || !faceEnrolledAt) await forgetTemplate(secrets);
      if (!faceEnrolledAt) return null;
      const fetched = await api.getFaceTemplate({ params: { id } });
      await keepTemplate(secrets, id, fetched);
      return fetched;
    },
  });

  if (isBlocked(gate, now)) return { status: 'blocked' };
  if (!faceEnrolledAt) return { status: 'notEnrolled' };
  if (!template) return { status: isFetched ? 'templateMissing' : 'loading' };
  return template.engine && template.engine !== faceEngine.name
    ? { status: 'otherEngine' }
    : { status: 'ready', template };
}

/** Loads the models before they are needed. If that fails, the prompt tries again and says so. */
export function useWarmFaceEngine(willBeNeeded: boolean): void {
  const { faceEngine } = useServices();
  useEffect(() => {
    if (willBeNeeded) void faceEngine.warmUp().catch(ignoreError);
  }, [faceEngine, willBeNeeded]);
}
