import { type DayRecord, formatDate } from '@batente/domain';
import { FieldNote } from '@batente/ui';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/forms/FormDialog';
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
  const justify = useJustifyForm(day, { firstValues, onSent: onClose });
  const { errors } = useFormState({ control: justify.form.control });

  return (
    <FormDialog
      title={t('table.mendDay', { date: formatDate(day.date) })}
      onClose={onClose}
      form={justify.form}
      submitLabel={justify.submitLabel}
    >
      <Quiet>{[day.personName, ...day.marks.map(({ time }) => time)].join(' · ')}</Quiet>
      <JustifyFields {...justify} />
      {Object.keys(errors).some((name) => name !== 'root') && <FieldNote error={t('common:fixFields')} />}
    </FormDialog>
  );
}
