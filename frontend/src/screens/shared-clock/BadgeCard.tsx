import { formatDate, wallClock } from '@batente/domain';
import { Button, ButtonRow, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Quiet } from '../../components/Quiet';
import { useMessages } from '../../hooks/messages';
import { usePrintBadges, useRevokeBadge, useSharedClockStatus } from '../../hooks/shared-clock';
import { useAccount } from '../../runtime/contexts';

/** Nothing, for someone with no badge and no shared clock at their sites. */
export function BadgeCard({ personId }: { personId: string }): ReactNode {
  const { t } = useTranslation('sharedClock');
  const { showToast, confirm } = useMessages();
  const { timezone } = useAccount().company;
  const { data: status, refetch } = useSharedClockStatus(personId);
  const print = usePrintBadges();
  const revoke = useRevokeBadge();
  if (!status?.available && !status?.badgeIssuedAt) return null;
  const { badgeIssuedAt, needsConsent } = status;

  async function askToRevoke(): Promise<void> {
    const question = {
      title: t('badge.revokeTitle'),
      text: t('badge.revokeText'),
      confirmLabel: t('badge.revoke'),
    };
    if (await confirm({ ...question, destructive: true }))
      revoke.mutate({ params: { id: personId } }, { onSuccess: () => showToast(t('badge.revoked')) });
  }

  return (
    <Card title={t('badge.title')}>
      <Quiet>
        {badgeIssuedAt
          ? t('badge.issuedOn', { date: formatDate(wallClock(timezone, badgeIssuedAt).date) })
          : t('badge.none')}
      </Quiet>
      {needsConsent && <Notice>{t('badge.needsConsent')}</Notice>}
      <ButtonRow>
        <Button
          kind={badgeIssuedAt ? 'outlined' : 'filled'}
          icon="printer-outline"
          busy={print.isPending}
          onPress={() =>
            print.mutate({ body: { personIds: [personId] } }, { onSettled: () => void refetch() })
          }
        >
          {t(badgeIssuedAt ? 'badge.printAgain' : 'badge.print')}
        </Button>
        {badgeIssuedAt && (
          <Button kind="outlined" tone="error" busy={revoke.isPending} onPress={askToRevoke}>
            {t('badge.revoke')}
          </Button>
        )}
      </ButtonRow>
    </Card>
  );
}
