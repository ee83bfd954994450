import { errorText } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useLanguage } from '../i18n/formats';
import { useAppRuntime, usePersonRuntime } from '../runtime/contexts';
import { Banner } from './Banner';

export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { session } = useAppRuntime();
  const { online, sessionExpired } = useStore(usePersonRuntime().connection);

  if (!online)
    return (
      <Banner tone="warning" icon="cloud-off-outline">
        {t('offline')}
      </Banner>
    );
  if (!sessionExpired) return null;
  return (
    <Banner
      tone="error"
      icon="lock-outline"
      action={{ label: t('signInAgain'), onPress: () => void session.getState().signOut() }}
    >
      {errorText('session_expired', language)}
    </Banner>
  );
}
