import { annulmentFields, approvalFields, type Justification, rejectionFields } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/fields';
import { FormDialog } from '../../components/forms/FormDialog';
import { useForm } from '../../components/forms/use-form';
import { QueryView } from '../../components/layouts/QueryView';
import { Quiet } from '../../components/Quiet';
import { type Decision, useDecideJustification, useJustificationEffect } from '../../hooks/justifications';
import { useMessages } from '../../hooks/messages';
import { EffectView } from './EffectView';

const FIELDS = { approve: approvalFields, reject: rejectionFields, annul: annulmentFields };

function Effect({ id }: { id: string }): ReactNode {
  return (
    <QueryView query={useJustificationEffect(id)}>{(effect) => <EffectView effect={effect} />}</QueryView>
  );
}

interface Props {
  justification: Justification;
  decision: Decision;
  onClose(): void;
  /** What is being decided, where the screen behind does not show it. */
  children?: ReactNode;
}

export function DecisionDialog({
  justification: { id, personName },
  decision,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation('justifications');
  const { showToast } = useMessages();
  const decide = useDecideJustification(decision);
  const form = useForm(FIELDS[decision], { comment: '' }, async (body) => {
    await decide.mutateAsync({ params: { id }, body });
    showToast(t(`${decision}.done`));
    onClose();
  });

  return (
    <FormDialog
      title={t(`${decision}.title`, { name: personName })}
      onClose={onClose}
      form={form}
      submitLabel={t(`${decision}.action`)}
      tone={decision === 'approve' ? 'success' : 'error'}
      focusOn={decision === 'reject' ? 'comment' : undefined}
    >
      {children}
      {decision === 'reject' ? <Quiet>{t('reject.effect')}</Quiet> : <Effect id={id} />}
      <TextField
        control={form.control}
        name="comment"
        label={t('comment')}
        hint={t(`${decision}.hint`)}
        multiline
      />
    </FormDialog>
  );
}
