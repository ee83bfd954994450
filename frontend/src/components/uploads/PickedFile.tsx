import { isPhoto } from '@batente/domain';
import { useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar, Text } from 'react-native-paper';
import type { TrayItem, UploadTray } from '../../stores/upload-tray';
import { IconButton } from '../IconButton';
import { Quiet } from '../Quiet';
import { FileRow } from './FileRow';
import { useFileSize } from './use-file-size';

export function PickedFile({ item, tray }: { item: TrayItem; tray: UploadTray }): ReactNode {
  const { t } = useTranslation('uploads');
  const { colors } = useTheme();
  const sizeOf = useFileSize();
  const { file, status, progress } = item;
  const { name, uri } = file;
  return (
    <FileRow
      name={name}
      preview={isPhoto(file) ? { uri } : { icon: 'file-document-outline' }}
      actions={
        <>
          {status === 'failed' && (
            <IconButton icon="refresh" label={t('sendAgain', { name })} onPress={() => tray.retry(file)} />
          )}
          <IconButton icon="close" label={t('remove', { name })} onPress={() => tray.remove(file)} />
        </>
      }
    >
      {status === 'sent' && <Quiet>{sizeOf(file.size)}</Quiet>}
      {status === 'sending' && (
        <>
          <Quiet>{t('sending', { percent: Math.round(progress * 100) })}</Quiet>
          <View aria-hidden>
            <ProgressBar progress={progress} />
          </View>
        </>
      )}
      {status === 'failed' && (
        <Text role="alert" variant="bodyMedium" style={{ color: colors.error }}>
          {t('notSent')}
        </Text>
      )}
    </FileRow>
  );
}
