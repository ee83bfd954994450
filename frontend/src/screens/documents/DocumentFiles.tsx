import { type DocumentDetail, type DocumentFile, formatDate, wallClock } from '@batente/domain';
import { layout } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { DetailRow } from '../../components/lists/DetailRow';
import { Quiet } from '../../components/Quiet';
import { UploadViewer } from '../../components/uploads/UploadViewer';
import { useAccount } from '../../runtime/contexts';
import { DocumentChip } from './statuses';

function FileFields({
  file: { ocrFields, expiresOn, submittedAt, comment },
}: {
  file: DocumentFile;
}): ReactNode {
  const { t } = useTranslation('documents');
  const sent = wallClock(useAccount().company.timezone, submittedAt);
  return (
    <>
      <DetailRow label={t('fields.number')} value={ocrFields.number ?? t('notGiven')} />
      <DetailRow
        label={t('fields.issuedOn')}
        value={ocrFields.issuedOn ? formatDate(ocrFields.issuedOn) : t('notGiven')}
      />
      <DetailRow label={t('fields.expiresOn')} value={expiresOn ? formatDate(expiresOn) : t('noExpiry')} />
      {expiresOn !== ocrFields.expiresOn && <Quiet>{t('countedExpiry')}</Quiet>}
      <DetailRow label={t('sentOn')} value={`${formatDate(sent.date)} ${sent.time}`} />
      {comment && <DetailRow label={t('reason')} value={comment} />}
    </>
  );
}

/** The current file beside its fields and the `children` that act on it, and then every other file. */
export function DocumentFiles({
  document,
  children,
}: {
  document: DocumentDetail;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation('documents');
  const current = document.files.find((file) => file.upload.id === document.uploadId);
  const others = document.files.filter((file) => file !== current);
  return (
    <>
      {current && (
        <Card style={styles.sideBySide}>
          <View style={styles.picture}>
            <UploadViewer upload={current.upload} />
          </View>
          <View style={[styles.stack, styles.fields]}>
            <FileFields file={current} />
            {children}
          </View>
        </Card>
      )}
      {others.length > 0 && (
        <Card title={t('history')}>
          {others.map((file) => (
            <View key={file.upload.id} style={styles.stack}>
              <Divider />
              <Row>
                <DocumentChip status={file.state} />
              </Row>
              <FileFields file={file} />
              <UploadViewer compact upload={file.upload} />
            </View>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', gap: layout.gap },
  picture: { flexGrow: 3, flexShrink: 1, flexBasis: 340 },
  fields: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  stack: { gap: 10 },
});
