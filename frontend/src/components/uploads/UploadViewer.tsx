import { isPhoto, type Upload } from '@batente/domain';
import { Button, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useDownload } from '../../hooks/download';
import { useStoredPhoto } from '../../hooks/uploads';
import { QueryView } from '../layouts/QueryView';
import { Quiet } from '../Quiet';
import { Enlargeable } from './Enlargeable';
import { FileRow } from './FileRow';
import { useFileSize } from './use-file-size';

function StoredPhoto({ id, name }: Upload): ReactNode {
  const { colors } = useTheme();
  return (
    <QueryView query={useStoredPhoto(id)}>
      {(uri) => (
        <Enlargeable name={name} uri={uri}>
          <Image
            source={{ uri }}
            resizeMode="contain"
            style={[styles.photo, { backgroundColor: colors.surfaceVariant }]}
          />
        </Enlargeable>
      )}
    </QueryView>
  );
}

interface Props {
  upload: Upload;
  /** Only the file's row, so that nothing is fetched until it is opened. */
  compact?: boolean;
}

export function UploadViewer({ upload, compact }: Props): ReactNode {
  const { t } = useTranslation('uploads');
  const sizeOf = useFileSize();
  const download = useDownload('getUpload', 'open');
  const { id, name, size } = upload;
  return (
    <View style={styles.viewer}>
      {isPhoto(upload) && !compact && <StoredPhoto {...upload} />}
      <FileRow
        name={name}
        preview={{ icon: isPhoto(upload) ? 'image-outline' : 'file-document-outline' }}
        actions={
          <Button
            kind="text"
            label={t('openFile', { name })}
            busy={download.isPending}
            onPress={() => download.mutate({ params: { id } })}
          >
            {t('open')}
          </Button>
        }
      >
        <Quiet>{sizeOf(size)}</Quiet>
      </FileRow>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { gap: 8 },
  photo: { width: '100%', aspectRatio: 4 / 3, maxHeight: 420 },
});
