import { ApiError } from '@batente/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Loadable } from '../hooks/api';
import type { MainNavigator } from './MainNavigator';
// It notes the page's address as it loads, which must be before Sign-in replaces that.
import './opening-address';

async function fetchMainNavigator(): Promise<typeof MainNavigator> {
  try {
    return (await import('./MainNavigator')).MainNavigator;
  } catch {
    throw new ApiError('unreachable');
  }
}

/** Loads the screens' own bundle, so that Sign-in opens without it. A mutation, because the query cache gets erased. */
export function useMainNavigator(): Loadable<typeof MainNavigator> {
  const { data, error, isPending, mutate } = useMutation({ mutationFn: fetchMainNavigator });
  useEffect(() => mutate(), [mutate]);
  return { data, error, isFetching: isPending, refetch: mutate };
}
