import type { ClosingPeriod } from '@batente/domain';
import { Button, useIsDesktop } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/layouts/Row';
import { useDownload } from '../../hooks/download';
import { useScreenNavigation } from '../../navigation/screen';
import { DisputesButton } from './DisputesButton';

const useButtonStyle = (): { flexGrow: number } => ({ flexGrow: useIsDesktop() ? 0 : 1 });

function TimesheetsButton({ period, label }: { period: ClosingPeriod; label: string }): ReactNode {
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

/** What an open period gives, for a `Row`. */
export function DraftFiles({ period }: { period: ClosingPeriod }): ReactNode {
  const { t } = useTranslation('timesheets');
  return (
    <>
      <DisputesButton from={period.from} to={period.to} />
      <TimesheetsButton period={period} label={t('draftsPdf')} />
    </>
  );
}

export function ClosingFiles({ period, closingId }: { period: ClosingPeriod; closingId: string }): ReactNode {
  const { t } = useTranslation(['timesheets', 'payroll']);
  const navigation = useScreenNavigation();
  const style = useButtonStyle();
  return (
    <Row>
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
    </Row>
  );
}
