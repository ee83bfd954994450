import { MAX_UPLOAD_BYTES } from '@batente/domain';
import { Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../../hooks/messages';
import { useServices } from '../../runtime/contexts';
import { CameraDenied } from '../../services/device/files';
import type { UploadTray } from '../../stores/upload-tray';
import { useFileSize } from './use-file-size';

/** Says why the last file was not added. */
export function TrayProblem({ tray: { problem, max } }: { tray: UploadTray }): ReactNode {
  const { t } = useTranslation(['uploads', 'clock']);
  const { describe } = useMessages();
  const { openSettings } = useServices();
  const sizeOf = useFileSize();

  if (!problem) return null;
  if (problem.kind === 'full') return <Notice tone="error">{t('full', { max })}</Notice>;
  if (problem.kind === 'refused') {
    const { name, size } = problem.file;
    return (
      <Notice tone="error" title={t('refused', { name })}>
        {size > MAX_UPLOAD_BYTES
          ? t('tooLarge', { size: sizeOf(size), limit: sizeOf(MAX_UPLOAD_BYTES) })
          : describe(problem.error)}
      </Notice>
    );
  }
  if (!(problem.error instanceof CameraDenied)) return <Notice tone="error">{t('pickFailed')}</Notice>;
  return (
    <Notice
      tone="warning"
      icon="camera-lock-outline"
      action={openSettings && { label: t('clock:openSettings'), onPress: openSettings }}
    >
      {t('cameraDenied')}
    </Notice>
  );
}
