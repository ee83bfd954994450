import type { ClosingPeriod } from '@batente/domain';
import { Button, useIsDesktop } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../hooks/download';
import { useScreenNavigation } from '../../navigation/screen';
import { DisputesButton } from './DisputesButton';

/** The buttons for what a period gives. Until it is closed, that is only the draft timesheets. */
export function ClosingFiles({
  period,
  closingId,
}: {
  period: ClosingPeriod;
  closingId?: string;
}): ReactNode {
  const { t } = useTranslation(['timesheets', 'payroll']);
  const navigation = useScreenNavigation();
  const pdf = useDownload('printTimesheets');
  const style = { flexGrow: useIsDesktop() ? 0 : 1 };
  const query = { from: period.from, to: period.to, establishmentId: period.establishmentId ?? undefined };
  return (
    <>
      {closingId ? (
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
        </>
      ) : (
        <DisputesButton from={period.from} to={period.to} />
      )}
      <Button
        style={style}
        kind="outlined"
        icon="file-pdf-box"
        busy={pdf.isPending}
        onPress={() => pdf.mutate({ query })}
      >
        {t(closingId ? 'allPdf' : 'draftsPdf')}
      </Button>
    </>
  );
}
