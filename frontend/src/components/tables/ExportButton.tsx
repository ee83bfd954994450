import { type DownloadedFile, type SpreadsheetFormat, spreadsheetFormat } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileDownload } from '../../hooks/download';
import { IconButton } from '../IconButton';
import { Dialog } from '../modals/Dialog';
import { Quiet } from '../Quiet';

export function ExportButton({
  fetchFile,
}: {
  fetchFile(format: SpreadsheetFormat): Promise<DownloadedFile>;
}): ReactNode {
  const { t } = useTranslation('table');
  const [open, setOpen] = useState(false);
  const download = useFileDownload(fetchFile);

  return (
    <>
      <IconButton icon="tray-arrow-down" label={t('export.action')} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={t('export.action')} onClose={() => setOpen(false)}>
          <Quiet>{t('export.text')}</Quiet>
          {spreadsheetFormat.options.map((format) => (
            <Button
              key={format}
              kind={format === 'xlsx' ? 'filled' : 'outlined'}
              busy={download.isPending && download.variables === format}
              onPress={() => download.mutate(format, { onSuccess: () => setOpen(false) })}
            >
              {t(`export.${format}`)}
            </Button>
          ))}
        </Dialog>
      )}
    </>
  );
}
