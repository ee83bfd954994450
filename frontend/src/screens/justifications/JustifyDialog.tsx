import { type DayRecord, formatDate } from '@batente/domain';
import { FieldNote } from '@batente/ui';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardQuestion } from '../../components/forms/FormBody';
import { Dialog } from '../../components/modals/Dialog';
import { Quiet } from '../../components/Quiet';
import { type JustifyValues, useJustifyForm } from './justify-form';
import { JustifyFields } from './JustifyFields';

interface Props {
  day: DayRecord;
  firstValues?: Partial<JustifyValues>;
  onClose(): void;
}

/** The form over whatever screen shows the day. */
export function JustifyDialog({ day, firstValues, onClose }: Props): ReactNode {
  const { t } = useTranslation(['timeline', 'common']);
  const mayDiscard = useDiscardQuestion();
  const justify = useJustifyForm(day, { firstValues, onSent: onClose });
  const { isDirty, isSubmitting, errors } = useFormState({ control: justify.form.control });

  async function close(): Promise<void> {
    if (!isDirty || (await mayDiscard())) onClose();
  }
  return (
    <Dialog
      title={t('table.mendDay', { date: formatDate(day.date) })}
      onClose={close}
      action={{ label: justify.submitLabel, busy: isSubmitting, onPress: justify.form.submit }}
    >
      <Quiet>{[day.personName, ...day.marks.map(({ time }) => time)].join(' · ')}</Quiet>
      <JustifyFields {...justify} />
      {Object.keys(errors).some((name) => name !== 'root') && <FieldNote error={t('common:fixFields')} />}
    </Dialog>
  );
}
