import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../hooks/download';

export function TimesheetPdfButton({
  personId,
  from,
  to,
  label,
}: Record<'personId' | 'from' | 'to', string> & { label?: string }): ReactNode {
  const { t } = useTranslation('timesheets');
  const pdf = useDownload('printTimesheet', 'open');
  return (
    <Button
      kind="outlined"
      icon="file-pdf-box"
      busy={pdf.isPending}
      onPress={() => pdf.mutate({ params: { personId }, query: { from, to } })}
    >
      {label ?? t('pdf')}
    </Button>
  );
}
