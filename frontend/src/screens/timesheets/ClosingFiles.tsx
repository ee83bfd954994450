import type { ClosingPeriod } from '@batente/domain';
import { Button, useIsDesktop } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../hooks/download';
import { useScreenNavigation } from '../../navigation/screen';

/** On a phone, each button fills its line. */
export const useButtonStyle = (): { flexGrow: number } => ({ flexGrow: useIsDesktop() ? 0 : 1 });

export function TimesheetsButton({ period, label }: { period: ClosingPeriod; label: string }): ReactNode {
  const pdf = useDownload('printTimesheets');
  const query = { from: period.from, to: period.to, establishmentId: period.establishmentId ?? undefined };
  return (
    <Button
      style={useButtonStyle()}
      kind="outlined"
      icon="file-pdf-box"
      busy={pdf.isPending}
      onPress={() => pdf.mutate({ query })}
    >
      {label}
    </Button>
  );
}

/** What a closed period gives, for a `Row`. */
export function ClosingFiles({ period, closingId }: { period: ClosingPeriod; closingId: string }): ReactNode {
  const { t } = useTranslation(['timesheets', 'payroll']);
  const navigation = useScreenNavigation();
  const style = useButtonStyle();
  return (
    <>
      <Button
        style={style}
        icon="file-export-outline"
        onPress={() => navigation.navigate('Payroll', { closingId })}
      >
        {t('payroll:title')}
      </Button>
      <Button
        style={style}
        kind="outlined"
        icon="file-sign"
        onPress={() => navigation.navigate('Acknowledgements', { closingId })}
      >
        {t('acknowledgements.title')}
      </Button>
      <TimesheetsButton period={period} label={t('allPdf')} />
    </>
  );
}
