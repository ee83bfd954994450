import { Button } from '@batente/ui';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../runtime/contexts';
import { EmptyState } from './layouts/EmptyState';
import { Loading } from './layouts/QueryView';

/** Shows its children once the camera may be used, and only while the screen is in front. */
export function CameraGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation(['face', 'clock', 'common']);
  const { camera, openSettings } = useServices();
  const isFocused = useIsFocused();
  const access = useQuery({
    queryKey: ['cameraAccess'],
    queryFn: () => camera.requestAccess(),
    staleTime: 'static',
    gcTime: 0,
  });
  const retry = { label: t('common:retry'), busy: access.isFetching, onPress: () => void access.refetch() };

  if (!access.data) return <Loading />;
  if (access.data === 'granted') return isFocused && children;
  if (access.data === 'unavailable') {
    return (
      <EmptyState
        icon="camera-off-outline"
        title={t('camera.unavailableTitle')}
        text={t('camera.unavailable')}
        action={retry}
      />
    );
  }
  const steps = t(openSettings ? 'camera.phoneSteps' : 'camera.browserSteps');
  return (
    <>
      <EmptyState
        icon="camera-lock-outline"
        title={t('camera.deniedTitle')}
        text={`${t('camera.why')} ${steps}`}
        action={retry}
      />
      {openSettings && (
        <Button kind="outlined" onPress={openSettings}>
          {t('clock:openSettings')}
        </Button>
      )}
    </>
  );
}
