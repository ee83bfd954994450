import { annulmentFields, type CorrectionBatch, formatDate } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/fields';
import { FormDialog } from '../../components/forms/FormDialog';
import { useForm } from '../../components/forms/use-form';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { Fact } from '../../components/lists/Fact';
import { Quiet } from '../../components/Quiet';
import { StatusChip } from '../../components/StatusChip';
import { CellButton } from '../../components/tables/cells';
import type { Column } from '../../components/tables/columns';
import { TablePage } from '../../components/tables/TablePage';
import { useAnnulCorrection, useCorrections } from '../../hooks/justifications';
import { useMessages } from '../../hooks/messages';
import type { ScreenProps } from '../../navigation/screen';

function UndoDialog({ batch, onClose }: { batch: CorrectionBatch; onClose(): void }): ReactNode {
  const { t } = useTranslation('justifications');
  const { showToast } = useMessages();
  const annul = useAnnulCorrection();
  const form = useForm(annulmentFields, { comment: '' }, async (body) => {
    await annul.mutateAsync({ params: { id: batch.id }, body });
    showToast(t('batch.undo.done'));
    onClose();
  });
  return (
    <FormDialog
      title={t('batch.undo.title')}
      onClose={onClose}
      form={form}
      submitLabel={t('batch.undo.action')}
      tone="error"
      focusOn="comment"
    >
      <Quiet>{t('batch.undo.text', { count: batch.approvedCount, date: formatDate(batch.date) })}</Quiet>
      <TextField
        control={form.control}
        name="comment"
        label={t('comment')}
        hint={t('annul.hint')}
        multiline
      />
    </FormDialog>
  );
}

export function CorrectionsScreen({ navigation }: ScreenProps<'Corrections'>): ReactNode {
  const { t } = useTranslation('justifications', { keyPrefix: 'batch' });
  const [undoing, setUndoing] = useState<CorrectionBatch>();
  const add = { label: t('add'), onPress: () => navigation.navigate('NewCorrection') };
  const undone = (
    <StatusChip tone="neutral" icon="cancel">
      {t('undo.chip')}
    </StatusChip>
  );
  const undoButton = (
    batch: CorrectionBatch,
  ): { icon: 'undo'; label: string; children: string; onPress(): void } => ({
    icon: 'undo',
    label: `${t('undo.action')}: ${batch.text}`,
    children: t('undo.action'),
    onPress: () => setUndoing(batch),
  });

  const columns: Column<CorrectionBatch>[] = [
    { key: 'date', title: t('date'), width: 104, value: ({ date }) => ({ date }) },
    { key: 'text', title: t('text'), width: 200, grow: 3, value: (batch) => batch.text },
    { key: 'action', title: t('action'), width: 200, value: ({ action }) => t(`actions.${action}`) },
    { key: 'people', title: t('people'), width: 80, alignRight: true, value: (batch) => batch.peopleCount },
    {
      key: 'author',
      title: t('author'),
      width: 150,
      grow: 1,
      optional: true,
      value: (batch) => batch.authorName,
    },
    {
      key: 'state',
      title: t('state'),
      width: 124,
      render: (batch) => (batch.approvedCount > 0 ? <CellButton {...undoButton(batch)} /> : undone),
    },
  ];

  return (
    <>
      <TablePage
        label={t('title')}
        list={useCorrections()}
        keyOf={({ id }) => id}
        columns={columns}
        renderItem={(batch) => (
          <Card title={batch.text}>
            <Fact icon="calendar-outline">{`${formatDate(batch.date)} · ${t(`actions.${batch.action}`)}`}</Fact>
            <Fact icon="account-multiple-outline">{t('peopleCount', { count: batch.peopleCount })}</Fact>
            <Fact icon="account-edit-outline">{batch.authorName}</Fact>
            <Row style={{ justifyContent: 'flex-end' }}>
              {batch.approvedCount > 0 ? <Button kind="outlined" {...undoButton(batch)} /> : undone}
            </Row>
          </Card>
        )}
        countText={(count) => t('count', { count })}
        empty={{ icon: 'account-multiple-check-outline', title: t('empty'), text: t('intro'), action: add }}
        add={add}
      />
      {undoing && <UndoDialog batch={undoing} onClose={() => setUndoing(undefined)} />}
    </>
  );
}
