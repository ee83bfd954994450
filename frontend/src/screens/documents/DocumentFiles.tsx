import { type DocumentDetail, type DocumentFile, formatDate, formatMoment } from '@batente/domain';
import { layout, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { DetailRow } from '../../components/lists/DetailRow';
import { Fact } from '../../components/lists/Fact';
import { Quiet } from '../../components/Quiet';
import { UploadViewer } from '../../components/uploads/UploadViewer';
import { useAccount } from '../../runtime/contexts';
import { DocumentChip } from './statuses';

function FileFields({ file }: { file: DocumentFile }): ReactNode {
  const { t } = useTranslation('documents');
  const { timezone } = useAccount().company;
  const { ocrFields, expiresOn, submittedAt, comment, events } = file;
  return (
    <>
      <DetailRow label={t('fields.number')} value={ocrFields.number ?? t('notGiven')} />
      <DetailRow
        label={t('fields.issuedOn')}
        value={ocrFields.issuedOn ? formatDate(ocrFields.issuedOn) : t('notGiven')}
      />
      <DetailRow label={t('fields.expiresOn')} value={expiresOn ? formatDate(expiresOn) : t('noExpiry')} />
      {expiresOn !== ocrFields.expiresOn && <Quiet>{t('countedExpiry')}</Quiet>}
      <DetailRow label={t('sentOn')} value={formatMoment(timezone, submittedAt)} />
      {comment && <DetailRow label={t('reason')} value={comment} />}
      {events.map(({ action, authorName, at }, index) => (
        <Fact key={index} icon="history">
          {t(`events.${action}`, { name: authorName, moment: formatMoment(timezone, at) })}
        </Fact>
      ))}
    </>
  );
}

function Pages({ file, compact }: { file: DocumentFile; compact?: boolean }): ReactNode {
  return [file.upload, ...file.moreUploads].map((upload) => (
    <UploadViewer key={upload.id} upload={upload} compact={compact} />
  ));
}

interface Props {
  document: DocumentDetail;
  actionsFor?(current: DocumentFile): ReactNode;
}

/** The current file beside its fields and actions, and then every other file. */
export function DocumentFiles({ document, actionsFor }: Props): ReactNode {
  const { t } = useTranslation('documents');
  const current = document.files.find((file) => file.upload.id === document.uploadId);
  const others = document.files.filter((file) => file !== current);
  const stillValid = current?.underReview && others.find((file) => file.state === 'accepted');
  return (
    <>
      {stillValid && <Notice tone="neutral">{t('earlierStillValid')}</Notice>}
      {current && (
        <Card style={styles.sideBySide}>
          <View style={[styles.stack, styles.picture]}>
            <Pages file={current} />
          </View>
          <View style={[styles.stack, styles.fields]}>
            <FileFields file={current} />
            {actionsFor?.(current)}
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
              <Pages compact file={file} />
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
