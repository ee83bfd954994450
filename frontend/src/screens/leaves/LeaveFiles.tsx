import type { Leave, Upload } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layouts/Row';
import { UploadViewer } from '../../components/uploads/UploadViewer';
import { useRemoveLeaveAttachment } from '../../hooks/leaves';
import { useMessages } from '../../hooks/messages';

export function LeaveFiles({ leave: { id, files } }: { leave: Leave }): ReactNode {
  const { t } = useTranslation('leaves', { keyPrefix: 'erase' });
  const { confirm } = useMessages();
  const removal = useRemoveLeaveAttachment();

  async function remove({ id: uploadId, name }: Upload): Promise<void> {
    const question = { title: t('title'), text: t('text', { name }), confirmLabel: t('action') };
    if (await confirm({ ...question, destructive: true })) removal.mutate({ params: { id, uploadId } });
  }

  return files.map((file) => (
    <Row key={file.id}>
      <View style={{ flex: 1 }}>
        <UploadViewer upload={file} compact />
      </View>
      <IconButton icon="delete-outline" label={`${t('action')}: ${file.name}`} onPress={() => remove(file)} />
    </Row>
  ));
}
