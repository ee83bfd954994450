import { type Companion, formatDate, wallClock } from '@batente/domain';
import { Button, ButtonRow } from '@batente/ui';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Toggle } from '../../components/forms/Toggle';
import { Card } from '../../components/layouts/Card';
import { QueryView } from '../../components/layouts/QueryView';
import { Row } from '../../components/layouts/Row';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { Quiet } from '../../components/Quiet';
import { StatusChip } from '../../components/StatusChip';
import { useMessages } from '../../hooks/messages';
import { useSetCompanionMode } from '../../hooks/shared-clock';
import { useCompanions, useOfferPairing, useRevokeCompanion } from '../../hooks/sites';
import { useAccount } from '../../runtime/contexts';
import { PairingDialog } from './PairingDialog';

const WHILE_PAIRING_MS = 2000;

function PairedDevice({ companion }: { companion: Companion }): ReactNode {
  const { id, name, lastSeenAt, online, sharedClock, waitingPunches } = companion;
  const { t } = useTranslation(['qr', 'sharedClock']);
  const setMode = useSetCompanionMode();
  const { showToast, confirm } = useMessages();
  const revoke = useRevokeCompanion();
  const { date, time } = wallClock(useAccount().company.timezone, lastSeenAt);

  async function changeMode(isOn: boolean): Promise<void> {
    const question = {
      title: t('sharedClock:turnOff.title', { name }),
      text: t('sharedClock:turnOff.text'),
      confirmLabel: t('sharedClock:turnOff.confirm'),
    };
    if (isOn || (await confirm(question))) setMode.mutate({ params: { id }, body: { sharedClock: isOn } });
  }

  async function askToRevoke(): Promise<void> {
    const question = {
      title: t('revoke.title', { name }),
      text: t(sharedClock ? 'sharedClock:turnOff.text' : 'revoke.question'),
      confirmLabel: t('revoke.button'),
    };
    if (await confirm({ ...question, destructive: true }))
      revoke.mutate({ params: { id } }, { onSuccess: () => showToast(t('revoke.done')) });
  }

  return (
    <>
      <ItemHeading
        icon="tablet"
        title={name}
        subtitle={t('devices.lastSeen', { date: formatDate(date), time })}
      />
      <Row>
        <StatusChip
          tone={online ? 'success' : 'warning'}
          icon={!online ? 'cloud-off-outline' : sharedClock ? 'clock-check-outline' : 'qrcode'}
        >
          {t(!online ? 'devices.offline' : sharedClock ? 'sharedClock:online' : 'devices.online')}
        </StatusChip>
        {waitingPunches > 0 && (
          <StatusChip tone="warning" icon="cloud-upload-outline">
            {t('sharedClock:waiting', { count: waitingPunches })}
          </StatusChip>
        )}
        <Button
          kind="text"
          tone="error"
          icon="link-off"
          label={`${t('revoke.button')} ${name}`}
          busy={revoke.isPending}
          onPress={askToRevoke}
          style={{ marginLeft: 'auto' }}
        >
          {t('revoke.button')}
        </Button>
      </Row>
      {sharedClock && !online && <Quiet>{t('sharedClock:offlineText')}</Quiet>}
      <Toggle
        label={t('sharedClock:mode')}
        hint={t('sharedClock:modeHint')}
        value={sharedClock}
        onChange={changeMode}
      />
      <Divider />
    </>
  );
}

export function CompanionsCard({ siteId }: { siteId: string }): ReactNode {
  const { t } = useTranslation('qr');
  const { showToast } = useMessages();
  const { data: offer, isPending, mutate, reset } = useOfferPairing();
  const askForCode = (): void => mutate({ params: { id: siteId } });
  const all = useCompanions(offer && WHILE_PAIRING_MS);
  const companions = { ...all, data: all.data?.filter((companion) => companion.siteId === siteId) };

  const hasPaired = companions.data?.some(({ id }) => id === offer?.companionId);
  useEffect(() => {
    if (!hasPaired) return;
    reset();
    showToast(t('pairing.done'));
  }, [hasPaired, reset, showToast, t]);

  return (
    <Card title={t('devices.title')}>
      <QueryView query={companions}>
        {(paired) =>
          paired.length === 0 ? (
            <Quiet>{t('devices.none')}</Quiet>
          ) : (
            paired.map((companion) => <PairedDevice key={companion.id} companion={companion} />)
          )
        }
      </QueryView>
      <ButtonRow>
        <Button icon="qrcode-plus" busy={isPending} onPress={askForCode}>
          {t('pairing.title')}
        </Button>
      </ButtonRow>
      {offer && <PairingDialog offer={offer} onRenew={askForCode} onClose={reset} />}
    </Card>
  );
}
