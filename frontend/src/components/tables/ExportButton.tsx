import { type DownloadedFile, type SpreadsheetFormat, spreadsheetFormat } from '@batente/domain';
import { Button } from '@batente/ui';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../../hooks/messages';
import { useServices } from '../../runtime/contexts';
import { IconButton } from '../IconButton';
import { Dialog } from '../modals/Dialog';
import { Quiet } from '../Quiet';

export function ExportButton({
  fetchFile,
}: {
  fetchFile(format: SpreadsheetFormat): Promise<DownloadedFile>;
}): ReactNode {
  const { t } = useTranslation('table');
  const { files } = useServices();
  const [open, setOpen] = useState(false);
  const download = useMutation({
    mutationFn: async (format: SpreadsheetFormat) => files.share(await fetchFile(format)),
    onSuccess: () => setOpen(false),
    onError: useMessages().showError,
  });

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
              onPress={() => download.mutate(format)}
            >
              {t(`export.${format}`)}
            </Button>
          ))}
        </Dialog>
      )}
    </>
  );
}
