import { Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../../hooks/messages';
import { useAgreeToSharedClocks, useSharedClockStatus } from '../../hooks/shared-clock';
import { useAccount } from '../../runtime/contexts';

/** Asks someone who enrolled under the earlier notice, once one of their sites has a shared clock. */
export function ConsentNotice(): ReactNode {
  const { t } = useTranslation(['sharedClock', 'face']);
  const { showToast } = useMessages();
  const status = useSharedClockStatus(useAccount().person.id).data;
  const agree = useAgreeToSharedClocks();
  if (!status?.available || !status.needsConsent) return null;
  const onPress = (): void => agree.mutate({}, { onSuccess: () => showToast(t('consent.done')) });
  return (
    <Notice
      icon="tablet"
      title={t('consent.title')}
      action={{ label: t('consent.agree'), busy: agree.isPending, onPress }}
    >
      {`${t('face:consent.sharedClock')} ${t('consent.otherwise')}`}
    </Notice>
  );
}
