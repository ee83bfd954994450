import { MAX_UPLOAD_BYTES } from '@batente/domain';
import { Button, FieldNote, type IconName, Spinner } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { FileSource, UploadTray } from '../../stores/upload-tray';
import { Row } from '../layouts/Row';
import { Quiet } from '../Quiet';
import { PickedFile } from './PickedFile';
import { TrayProblem } from './TrayProblem';
import { useFileSize } from './use-file-size';

const SOURCES: [FileSource, IconName][] = [
  ['camera', 'camera-outline'],
  ['library', 'image-outline'],
  ['document', 'paperclip'],
];

interface Props {
  tray: UploadTray;
  label: string;
  /** The form's own complaint, such as that a file is required. */
  error?: string;
}

export function UploadPicker({ tray, label, error }: Props): ReactNode {
  const { t } = useTranslation('uploads');
  const sizeOf = useFileSize();
  return (
    <View role="group" aria-label={label} style={styles.picker}>
      <Text variant="titleSmall">{label}</Text>
      {tray.items.map((item) => (
        <PickedFile key={item.file.uri} item={item} tray={tray} />
      ))}
      {tray.preparing && (
        <Row>
          <Spinner />
          <Quiet>{t('preparing')}</Quiet>
        </Row>
      )}
      <TrayProblem tray={tray} />
      <View>
        <Row>
          {SOURCES.map(([source, icon]) => (
            <Button
              key={source}
              kind="outlined"
              icon={icon}
              disabled={tray.preparing}
              onPress={() => void tray.add(source)}
              style={styles.source}
            >
              {t(`sources.${source}`)}
            </Button>
          ))}
        </Row>
        <FieldNote error={error} hint={t('hint', { count: tray.max, limit: sizeOf(MAX_UPLOAD_BYTES) })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 8 },
  source: { flexGrow: 1 },
});
