import type { PayRules } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../components/lists/Fact';
import { useFormats } from '../../i18n/formats';

export function PayRulesFacts({ rules }: { rules: PayRules }): ReactNode {
  const { t } = useTranslation('organization', { keyPrefix: 'payRules' });
  const { duration } = useFormats();
  const { overtimeTier: tier, bankMonths } = rules;
  const overtime = t('facts.overtime', { percent: rules.overtimePercent, restDay: rules.restDayPercent });
  return (
    <>
      <Fact icon="clock-plus-outline">
        {tier
          ? `${overtime} · ${t('facts.tier', { percent: tier.percent, time: duration(tier.afterMin) })}`
          : overtime}
      </Fact>
      <Fact icon="weather-night">
        {`${t('nightExtension')}: ${t(`nightExtensions.${rules.nightExtension}`).toLowerCase()}`}
      </Fact>
      <Fact icon="coffee-outline">
        {t('facts.day', { time: duration(rules.minBreakMin), tolerance: t(`tolerances.${rules.tolerance}`) })}
      </Fact>
      <Fact icon="bank-outline">
        {bankMonths ? t('facts.bank', { count: bankMonths }) : t('facts.noBank')}
      </Fact>
    </>
  );
}
