import {
  changesPay,
  formatCnpj,
  formatDateRange,
  formatHours,
  HOUR_FORMATS,
  PAYROLL_FORMATS,
  payrollEventName,
  type PayrollSettings,
  type PayrollSummary,
} from '@batente/domain';
import { Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ChoiceChips } from '../../components/forms/Chips';
import { ChoiceField, TextField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useForm } from '../../components/forms/use-form';
import { EmptyState } from '../../components/layouts/EmptyState';
import { Fieldset } from '../../components/layouts/Fieldset';
import { Page, PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Row } from '../../components/layouts/Row';
import { Quiet } from '../../components/Quiet';
import { useDownload } from '../../hooks/download';
import { usePayrollSettings, usePayrollSummary, useSavePayrollSettings } from '../../hooks/payroll';
import { useLanguage } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/screen';
import { payrollFormSchema, withCodesFor } from './payroll-form';

interface Props {
  closingId: string;
  summary: PayrollSummary;
  settings: PayrollSettings;
}

function PayrollForm({ closingId, summary, settings }: Props): ReactNode {
  const { t } = useTranslation('payroll');
  const language = useLanguage();
  const save = useSavePayrollSettings();
  const file = useDownload('exportPayroll');
  const { events, establishments, unnumbered } = summary;

  const form = useForm(payrollFormSchema(summary), withCodesFor(settings, summary), async (body) => {
    if (isDirty) form.reset(withCodesFor(await save.mutateAsync({ body }), summary));
    await file.mutateAsync({ params: { id: closingId }, query: { format: body.format } });
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const forDominio = useWatch({ control, name: 'format' }) === 'dominio';
  const { field: eventDigits } = useController({ control, name: 'eventDigits' });

  return (
    <FormBody form={form} submitLabel={t(isDirty ? 'saveAndDownload' : 'download')}>
      <PageOpening
        heading={formatDateRange(summary.from, summary.to)}
        intro={t('intro', { count: summary.peopleCount })}
      />
      <Fieldset legend={t('file')}>
        <ChoiceField
          control={control}
          name="format"
          label={t('format')}
          options={PAYROLL_FORMATS.map((value) => ({ value, label: t(`formats.${value}`) }))}
        />
        <ChoiceField
          control={control}
          name="hourFormat"
          label={t('hours')}
          options={HOUR_FORMATS.map((value) => ({ value, label: t(`hourFormats.${value}`) }))}
        />
      </Fieldset>
      {forDominio && (
        <Fieldset legend="Domínio">
          <Notice tone="warning">{t('dominio.untried')}</Notice>
          {unnumbered.count > 0 && (
            <Notice tone="error" title={t('dominio.unnumbered', { count: unnumbered.count })}>
              {t('dominio.unnumberedText', {
                names:
                  unnumbered.firstNames.join(', ') +
                  (unnumbered.count > unnumbered.firstNames.length ? '…' : '.'),
              })}
            </Notice>
          )}
          {establishments.map(({ id, legalName, cnpj }, index) => (
            <TextField
              key={id}
              control={control}
              name={`companyCodes.${index}.code`}
              label={t('dominio.companyCode')}
              hint={`${legalName} · ${formatCnpj(cnpj)}`}
              inputMode="numeric"
            />
          ))}
          <ChoiceChips
            label={t('dominio.eventDigits')}
            value={String(eventDigits.value)}
            onChange={(digits) => eventDigits.onChange(Number(digits))}
            options={['9', '4'].map((value) => ({ value, label: t('dominio.digits', { digits: value }) }))}
          />
        </Fieldset>
      )}
      <Fieldset legend={t('events')}>
        <Quiet>{t(forDominio ? 'dominio.codesHint' : 'codesHint')}</Quiet>
        {events.map(({ event, people, minutes, days }, index) => (
          <View key={event} role="group" aria-label={payrollEventName(event, language)}>
            <Row style={styles.event}>
              <View style={styles.name}>
                <Text variant="titleSmall">{payrollEventName(event, language)}</Text>
                <Quiet>{`${days ? t('days', { count: days }) : formatHours(minutes)} · ${t('people', { count: people })}`}</Quiet>
              </View>
              <View style={styles.code}>
                <TextField
                  control={control}
                  name={`eventCodes.${index}.code`}
                  label={t('code')}
                  hint={forDominio && !changesPay(event) ? t('optional') : undefined}
                  autoCapitalize="characters"
                  autoCorrect={false}
                />
              </View>
            </Row>
          </View>
        ))}
      </Fieldset>
    </FormBody>
  );
}

export function PayrollScreen({ route }: ScreenProps<'Payroll'>): ReactNode {
  const { t } = useTranslation('payroll');
  const { closingId } = route.params;
  const storedSettings = usePayrollSettings();
  return (
    <Page>
      <QueryView query={usePayrollSummary(closingId)}>
        {(summary) =>
          summary.events.length === 0 ? (
            <EmptyState icon="file-export-outline" title={t('empty')} text={t('emptyText')} />
          ) : (
            <QueryView query={storedSettings}>
              {(settings) => <PayrollForm closingId={closingId} summary={summary} settings={settings} />}
            </QueryView>
          )
        }
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  event: { alignItems: 'flex-start' },
  name: { flexGrow: 20, flexBasis: 150, paddingTop: 8 },
  code: { flexGrow: 1, flexBasis: 120 },
});
