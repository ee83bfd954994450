import { type ClosedTimesheet, timesheetAnswer } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/fields';
import { FormDialog } from '../../components/forms/FormDialog';
import { useForm } from '../../components/forms/use-form';
import { Card } from '../../components/layouts/Card';
import { Quiet } from '../../components/Quiet';
import { useMessages } from '../../hooks/messages';
import { useAnswerTimesheet } from '../../hooks/timesheets';

/** The person's own answer, which they may change for as long as the period stays closed. */
export function AnswerCard({ closingId, hash, state }: ClosedTimesheet): ReactNode {
  const { t } = useTranslation('timesheets');
  const { showToast } = useMessages();
  const answer = useAnswerTimesheet();
  const [disputing, setDisputing] = useState(false);
  const params = { id: closingId };
  const form = useForm(timesheetAnswer, { hash, answer: 'disputed', comment: '' }, async (fields) => {
    await answer.mutateAsync({ params, body: { ...fields, hash } });
    showToast(t('answer.disputeSent'));
    setDisputing(false);
  });
  const agree = (): void =>
    answer.mutate(
      { params, body: { hash, answer: 'agreed' } },
      { onSuccess: () => showToast(t('answer.agreementSent')) },
    );

  function startDispute(): void {
    form.reset();
    setDisputing(true);
  }
  return (
    <Card title={t('answer.title')}>
      <Quiet>{t(`answer.texts.${state}`)}</Quiet>
      {(state === 'pending' || state === 'disputed') && (
        <Button icon="check" busy={answer.isPending && !disputing} onPress={agree}>
          {t('answer.agree')}
        </Button>
      )}
      {state !== 'disputed' && (
        <Button kind="outlined" tone="error" onPress={startDispute}>
          {t('answer.dispute')}
        </Button>
      )}
      {disputing && (
        <FormDialog
          title={t('answer.dispute')}
          onClose={() => setDisputing(false)}
          form={form}
          submitLabel={t('answer.send')}
          focusOn="comment"
        >
          <TextField
            control={form.control}
            name="comment"
            label={t('answer.comment')}
            hint={t('answer.commentHint')}
            multiline
          />
        </FormDialog>
      )}
    </Card>
  );
}
