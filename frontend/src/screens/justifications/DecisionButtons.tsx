import type { Justification } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/layouts/Row';
import { type Decision, useWithdrawJustification } from '../../hooks/justifications';
import { useMessages } from '../../hooks/messages';
import { DecisionDialog } from './DecisionDialog';

/** What the reader may do about a justification now. */
export function DecisionButtons({ justification }: { justification: Justification }): ReactNode {
  const { t } = useTranslation('justifications');
  const { confirm, showToast } = useMessages();
  const withdrawal = useWithdrawJustification();
  const [decision, setDecision] = useState<Decision>();
  const { id, canDecide, canWithdraw, canAnnul } = justification;

  async function withdraw(): Promise<void> {
    if (
      await confirm({
        title: t('withdraw.title'),
        text: t('withdraw.text'),
        confirmLabel: t('withdraw.action'),
      })
    )
      withdrawal.mutate({ params: { id } }, { onSuccess: () => showToast(t('withdraw.done')) });
  }

  if (!canDecide && !canWithdraw && !canAnnul) return null;
  return (
    <Row style={{ justifyContent: 'flex-end' }}>
      {canWithdraw && (
        <Button kind="text" icon="undo" busy={withdrawal.isPending} onPress={withdraw}>
          {t('withdraw.action')}
        </Button>
      )}
      {canAnnul && (
        <Button kind="text" tone="error" icon="cancel" onPress={() => setDecision('annul')}>
          {t('annul.action')}
        </Button>
      )}
      {canDecide && (
        <>
          <Button kind="outlined" tone="error" onPress={() => setDecision('reject')}>
            {t('reject.action')}
          </Button>
          <Button tone="success" onPress={() => setDecision('approve')}>
            {t('approve.action')}
          </Button>
        </>
      )}
      {decision && (
        <DecisionDialog
          justification={justification}
          decision={decision}
          onClose={() => setDecision(undefined)}
        />
      )}
    </Row>
  );
}
