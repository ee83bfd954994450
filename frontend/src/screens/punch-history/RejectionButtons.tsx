import { ignoreError } from '@batente/client/offline';
import { MAX_PUNCHES_PER_SYNC, type RejectedPunch } from '@batente/domain';
import { Button, ButtonRow } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../../hooks/messages';
import { useAcceptRejectedPunches, useDismissRejectedPunches } from '../../hooks/punch-history';

export type Decidable = Pick<RejectedPunch, 'personId' | 'id' | 'state'>;

interface Props {
  punches: Decidable[];
  onDone?(): void;
}

/** Accepts or dismisses those of some rejected punches that allow it. */
export function RejectionButtons({ punches, onDone }: Props): ReactNode {
  const { t } = useTranslation('punchHistory');
  const { confirm, showToast } = useMessages();
  const acceptance = useAcceptRejectedPunches();
  const dismissal = useDismissRejectedPunches();
  const keysOf = (...states: RejectedPunch['state'][]): Pick<RejectedPunch, 'personId' | 'id'>[] =>
    punches
      .filter(({ state }) => states.includes(state))
      .slice(0, MAX_PUNCHES_PER_SYNC)
      .map(({ personId, id }) => ({ personId, id }));
  const [acceptable, waiting] = [keysOf('waiting', 'dismissed'), keysOf('waiting')];

  async function accept(): Promise<void> {
    const count = acceptable.length;
    const question = {
      title: t('rejected.acceptQuestion', { count }),
      text: t('rejected.acceptText'),
      confirmLabel: t('rejected.accept'),
    };
    if (!(await confirm(question))) return;
    await acceptance.mutateAsync({ body: { punches: acceptable } });
    showToast(t('rejected.accepted', { count }));
    onDone?.();
  }

  async function dismiss(): Promise<void> {
    await dismissal.mutateAsync({ body: { punches: waiting } });
    showToast(t('rejected.dismissed', { count: waiting.length }));
    onDone?.();
  }

  if (acceptable.length === 0) return null;
  return (
    <ButtonRow>
      <Button icon="check" busy={acceptance.isPending} onPress={() => accept().catch(ignoreError)}>
        {t('rejected.accept')}
      </Button>
      {waiting.length > 0 && (
        <Button kind="outlined" busy={dismissal.isPending} onPress={() => dismiss().catch(ignoreError)}>
          {t('rejected.dismiss')}
        </Button>
      )}
    </ButtonRow>
  );
}
