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
import { useVersionedForm } from '../../components/dated/use-versioned-form';
import { VersionedFormBody } from '../../components/dated/VersionedFormBody';
import { NumberField, SelectField, useField } from '../../components/forms/fields';
import { NumberInput } from '../../components/forms/NumberInput';
import { Toggle } from '../../components/forms/Toggle';
import { Fieldset } from '../../components/layouts/Fieldset';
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

  function valuesOn(date: string): PayRules {
    if (!rules) return LEGAL_PAY_RULES;
    const { effectiveOn: _from, changed: _changed, ...figures } = versionOn(rules.versions, date);
    return figures;
  }
  const form = useVersionedForm(payRulesFields, { record: rules, valuesOn, save });
  const { control } = form;

  return (
    <VersionedFormBody
      form={form}
      record={rules}
      nameLabel={t('name')}
      removeRoute="deletePayRulesVersion"
      renderFacts={(version) => <PayRulesFacts rules={version} />}
      onCorrectVersion={onCorrectVersion}
    >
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
    </VersionedFormBody>
  );
}
