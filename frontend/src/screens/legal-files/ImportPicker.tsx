import { Button, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviewImport } from '../../hooks/legal-files';
import { useMessages } from '../../hooks/messages';
import { Progress } from './Progress';

export function ImportPicker({ onSent }: { onSent(importId: string): void }): ReactNode {
  const { t } = useTranslation('legalFiles');
  const { describe } = useMessages();
  const { mutate, error, sending } = usePreviewImport();

  if (sending?.fraction === 1) return <Progress>{t('import.working.reading')}</Progress>;
  if (sending) {
    return (
      <Progress fraction={sending.fraction}>
        {t('import.sending', { name: sending.fileName, percent: Math.floor(sending.fraction * 100) })}
      </Progress>
    );
  }
  return (
    <>
      {error && <Notice tone="error">{describe(error)}</Notice>}
      <Button
        kind="outlined"
        icon="tray-arrow-up"
        onPress={() => mutate(undefined, { onSuccess: (job) => job && onSent(job.id) })}
      >
        {t('import.choose')}
      </Button>
    </>
  );
}
