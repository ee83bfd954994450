import { formatBalance, MANUAL_BANK_KINDS, newBankEntry } from '@batente/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField, DateField, TextField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useForm } from '../../components/forms/use-form';
import { Page } from '../../components/layouts/Page';
import { useAddBankEntry, useBank } from '../../hooks/bank';
import { useMessages } from '../../hooks/messages';
import { useToday } from '../../hooks/time';
import type { ScreenProps } from '../../navigation/screen';
import { parseHours } from './hours-text';

const SIDES = ['credit', 'debit'] as const;

/** The form has hours as text and a side in place of a sign. */
const typedEntry = z
  .object({
    kind: z.enum(MANUAL_BANK_KINDS),
    side: z.enum(SIDES),
    minutes: z.string(),
    date: z.string(),
    reason: z.string(),
  })
  .transform(({ side, minutes, ...entry }) => {
    const lowers = entry.kind === 'payment' || (entry.kind !== 'deduction' && side === 'debit');
    return { ...entry, minutes: (lowers ? -1 : 1) * parseHours(minutes) };
  })
  .pipe(newBankEntry);

export function NewBankEntryScreen({ navigation, route }: ScreenProps<'NewBankEntry'>): ReactNode {
  const { t } = useTranslation(['bank', 'common']);
  const { showToast } = useMessages();
  const { personId } = route.params;
  const bank = useBank(personId).data;
  const addEntry = useAddBankEntry();
  const form = useForm(
    typedEntry,
    { kind: 'adjustment', side: 'credit', minutes: '', date: useToday(), reason: '' },
    async (body) => {
      await addEntry.mutateAsync({ params: { personId }, body });
      showToast(t('common:saved'));
      navigation.popTo('Bank', { personId });
    },
  );
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  return (
    <Page
      heading={bank?.personName}
      intro={bank && t('balanceAfter', { hours: formatBalance(bank.balanceMin) })}
    >
      <FormBody form={form}>
        <ChoiceField
          control={control}
          name="kind"
          label={t('form.kind')}
          hint={t(`form.hints.${kind}`)}
          options={MANUAL_BANK_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        />
        {(kind === 'opening' || kind === 'adjustment') && (
          <ChoiceField
            control={control}
            name="side"
            label={t('form.side')}
            options={SIDES.map((value) => ({ value, label: t(`form.${value}`) }))}
          />
        )}
        <TextField
          control={control}
          name="minutes"
          label={t('form.hours')}
          hint={t('form.hoursHint')}
          keyboardType="numbers-and-punctuation"
        />
        <DateField control={control} name="date" label={t('form.date')} />
        <TextField control={control} name="reason" label={t('form.reason')} hint={t('form.reasonHint')} />
      </FormBody>
    </Page>
  );
}
