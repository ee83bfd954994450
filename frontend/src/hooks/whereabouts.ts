import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useServices } from '../runtime/contexts';
import type { Whereabouts } from '../services/services';

/** Where the device is, followed only while the screen is in front. No screen gets a position that another one read. */
export function useWhereabouts(): UseQueryResult<Whereabouts> {
  const { locate } = useServices();
  return useQuery({
    queryKey: ['whereabouts', useId()],
    queryFn: () => locate(),
    enabled: useIsFocused(),
    refetchInterval: 10_000,
    gcTime: 0,
  });
}
