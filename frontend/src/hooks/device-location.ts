import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../runtime/contexts';
import type { DeviceLocation } from '../services/services';

/**
 * Where the device is, followed only while the screen is in front. A fix can take over ten seconds, so a
 * screen opened from Clock starts with Clock's. `dataUpdatedAt` tells how old it is.
 */
export function useDeviceLocation(): UseQueryResult<DeviceLocation> {
  const { locate } = useServices();
  return useQuery({
    queryKey: ['deviceLocation'],
    queryFn: () => locate(),
    enabled: useIsFocused(),
    refetchInterval: 10_000,
    gcTime: 0,
  });
}
