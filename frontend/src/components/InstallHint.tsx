import { Notice } from '@batente/ui';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppRuntime } from '../runtime/contexts';

/** Safari clears a tab's storage after a week without a visit, and spares a web app that is installed. */
export function InstallHint(): ReactNode {
  const { t } = useTranslation('device');
  const { services, preferences } = useAppRuntime();
  const seen = useStore(preferences, (state) => state.installHintSeen);
  const lasts = useQuery({
    queryKey: ['lastingStorage'],
    queryFn: services.askForLastingStorage,
    staleTime: 'static',
  }).data;

  if (seen || lasts !== false) return null;
  return (
    <Notice
      icon="cellphone-arrow-down"
      title={t('install.title')}
      action={{
        kind: 'outlined',
        label: t('install.dismiss'),
        onPress: () => preferences.setState({ installHintSeen: true }),
      }}
    >
      {t('findings.storageMayBeCleared')}
    </Notice>
  );
}
