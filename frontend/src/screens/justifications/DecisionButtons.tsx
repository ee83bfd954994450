import { approvalFields, type Justification, rejectionFields } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/fields';
import { useForm } from '../../components/forms/use-form';
import { Row } from '../../components/layouts/Row';
import { Dialog } from '../../components/modals/Dialog';
import { Quiet } from '../../components/Quiet';
import { type Decision, useDecideJustification } from '../../hooks/justifications';
import { useMessages } from '../../hooks/messages';

interface DialogProps {
  justification: Justification;
  decision: Decision;
  onClose(): void;
}

function DecisionDialog({ justification, decision, onClose }: DialogProps): ReactNode {
  const { t } = useTranslation('justifications');
  const { showToast } = useMessages();
  const decide = useDecideJustification(decision);
  const { id, personName, excusesTime } = justification;
  const approving = decision === 'approve';
  const form = useForm(approving ? approvalFields : rejectionFields, { comment: '' }, async (body) => {
    await decide.mutateAsync({ params: { id }, body });
    showToast(t(`${decision}.done`));
    onClose();
  });
  const approvalEffect = excusesTime ? 'approve.excuses' : 'approve.mends';

  return (
    <Dialog
      title={t(`${decision}.title`, { name: personName })}
      onClose={onClose}
      action={{
        label: t(`${decision}.action`),
        tone: approving ? 'success' : 'error',
        busy: decide.isPending,
        onPress: form.submit,
      }}
    >
      <Quiet>{t(approving ? approvalEffect : 'reject.effect')}</Quiet>
      <TextField
        control={form.control}
        name="comment"
        label={t('comment')}
        hint={t(`${decision}.hint`)}
        multiline
      />
    </Dialog>
  );
}

export function DecisionButtons({ justification }: { justification: Justification }): ReactNode {
  const { t } = useTranslation('justifications');
  const [decision, setDecision] = useState<Decision>();
  return (
    <Row style={{ justifyContent: 'flex-end' }}>
      <Button kind="outlined" tone="error" onPress={() => setDecision('reject')}>
        {t('reject.action')}
      </Button>
      <Button tone="success" onPress={() => setDecision('approve')}>
        {t('approve.action')}
      </Button>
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
