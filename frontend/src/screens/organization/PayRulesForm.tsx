import {
  errorText,
  LEGAL_PAY_RULES,
  type NamedPayRules,
  NIGHT_EXTENSIONS,
  type PayRules,
  type PayRulesFields,
  payRulesFields,
  TOLERANCE_RULES,
  versionOn,
} from '@batente/domain';
import type { ReactNode } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useMoveToDate } from '../../components/dated/version-form';
import { VersionDateInput } from '../../components/dated/VersionDateInput';
import { VersionsCard } from '../../components/dated/VersionsCard';
import { NumberField, SelectField, TextField, useField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { NumberInput } from '../../components/forms/NumberInput';
import { Toggle } from '../../components/forms/Toggle';
import { useForm } from '../../components/forms/use-form';
import { Fieldset } from '../../components/layouts/Fieldset';
import { useToday } from '../../hooks/time';
import { useLanguage } from '../../i18n/formats';
import { PayRulesFacts } from './PayRulesFacts';

const USUAL_TIER = { afterMin: 120, percent: 100 };
const USUAL_BANK_MONTHS = 6;

interface FieldsProps {
  control: Control<z.input<typeof payRulesFields>, unknown, PayRulesFields>;
}

function TierFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation('organization', { keyPrefix: 'payRules' });
  const language = useLanguage();
  const { value: tier, onChange } = useField(
    { control, name: 'overtimeTier' },
    null as PayRules['overtimeTier'],
  );
  const errors = useFormState({ control }).errors.overtimeTier;
  return (
    <>
      <Toggle label={t('tier')} value={tier !== null} onChange={(on) => onChange(on ? USUAL_TIER : null)} />
      {tier &&
        (['afterMin', 'percent'] as const).map((name) => (
          <NumberInput
            key={name}
            label={t(name === 'percent' ? 'tierPercent' : 'tierAfter')}
            value={tier[name]}
            onChange={(value) => onChange({ ...tier, [name]: value })}
            error={errors?.[name]?.message && errorText(errors[name].message, language)}
          />
        ))}
    </>
  );
}

function BankFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation('organization', { keyPrefix: 'payRules' });
  const { value: months, onChange, error } = useField({ control, name: 'bankMonths' }, null as number | null);
  return (
    <>
      <Toggle
        label={t('hasBank')}
        hint={t('hasBankHint')}
        value={months !== null}
        onChange={(on) => onChange(on ? USUAL_BANK_MONTHS : null)}
      />
      {months !== null && (
        // An emptied field is kept as 0, which is refused, since null would turn the bank off.
        <NumberInput
          label={t('bankMonths')}
          hint={t('bankMonthsHint')}
          value={months === 0 ? null : months}
          onChange={(typed) => onChange(typed ?? 0)}
          error={error}
        />
      )}
    </>
  );
}

interface Props {
  rules?: NamedPayRules;
  save(fields: PayRulesFields): Promise<unknown>;
  /** The form is about to show another version. */
  onCorrectVersion?(): void;
}

export function PayRulesForm({ rules, save, onCorrectVersion }: Props): ReactNode {
  const { t } = useTranslation('organization');
  const today = useToday();

  function valuesOn(date: string): PayRules {
    if (!rules) return LEGAL_PAY_RULES;
    const { effectiveOn: _from, changed: _changed, ...figures } = versionOn(rules.versions, date);
    return figures;
  }
  const form = useForm(
    payRulesFields,
    { ...valuesOn(today), name: rules?.name ?? '', effectiveOn: today, revision: rules?.revision },
    save,
  );
  const { control } = form;
  const moveToDate = useMoveToDate(form, valuesOn);
  const effectiveOn = useField({ control, name: 'effectiveOn' }, '');

  return (
    <>
      <FormBody form={form}>
        <TextField control={control} name="name" label={t('name')} />
        {rules && <VersionDateInput {...effectiveOn} onChange={moveToDate} />}
        <Fieldset legend={t('payRules.overtime')}>
          <NumberField control={control} name="overtimePercent" label={t('payRules.overtimePercent')} />
          <NumberField control={control} name="restDayPercent" label={t('payRules.restDayPercent')} />
          <TierFields control={control} />
        </Fieldset>
        <Fieldset legend={t('payRules.day')}>
          <SelectField
            control={control}
            name="nightExtension"
            label={t('payRules.nightExtension')}
            options={NIGHT_EXTENSIONS.map((value) => ({
              value,
              label: t(`payRules.nightExtensions.${value}`),
            }))}
          />
          <NumberField
            control={control}
            name="minBreakMin"
            label={t('payRules.minBreakMin')}
            hint={t('payRules.minBreakHint')}
          />
          <SelectField
            control={control}
            name="tolerance"
            label={t('payRules.tolerance')}
            options={TOLERANCE_RULES.map((value) => ({ value, label: t(`payRules.tolerances.${value}`) }))}
          />
        </Fieldset>
        <Fieldset legend={t('payRules.bank')}>
          <BankFields control={control} />
        </Fieldset>
      </FormBody>
      {rules && (
        <VersionsCard
          record={rules}
          removeRoute="deletePayRulesVersion"
          renderFacts={(version) => <PayRulesFacts rules={version} />}
          onCorrect={(date) => {
            moveToDate(date);
            onCorrectVersion?.();
          }}
        />
      )}
    </>
  );
}
