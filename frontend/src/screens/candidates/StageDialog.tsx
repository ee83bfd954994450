import { stageChange, type StageChange } from '@batente/domain';
import { Notice } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/forms/Chips';
import { Toggle } from '../../components/forms/Toggle';
import { Dialog } from '../../components/modals/Dialog';
import { useChecklists } from '../../hooks/checklists';
import { useChangeStage, useOpenings } from '../../hooks/hiring';
import { useMessages } from '../../hooks/messages';

interface Props {
  ids: string[];
  openingId: string;
  /** The stage that is chosen at first. */
  initial?: StageChange['stage'];
  onMoved?(): void;
  onClose(): void;
}

export function StageDialog({ ids, openingId, initial = 'in_review', onMoved, onClose }: Props): ReactNode {
  const { t } = useTranslation('hiring');
  const { showToast } = useMessages();
  const [stage, setStage] = useState(initial);
  const [notify, setNotify] = useState(true);
  const changeStage = useChangeStage();
  const checklistId = useOpenings().data?.find(({ id }) => id === openingId)?.checklistId;
  const checklist = useChecklists().data?.find(({ id }) => id === checklistId);

  function onSuccess({ changed }: { changed: number }): void {
    if (changed > 0) showToast(t('move.done', { count: changed }));
    onMoved?.();
    onClose();
  }
  return (
    <Dialog
      title={t('move.title')}
      onClose={onClose}
      action={{
        label: t('move.confirm', { count: ids.length }),
        busy: changeStage.isPending,
        onPress: () => changeStage.mutate({ body: { ids, stage, notify } }, { onSuccess }),
      }}
    >
      <ChoiceChips
        hideLabel
        label={t('stage')}
        hint={t('move.visible')}
        options={stageChange.shape.stage.options.map((value) => ({ value, label: t(`stages.${value}`) }))}
        value={stage}
        onChange={setStage}
      />
      {stage === 'offer' && (
        <Notice tone={checklist ? 'info' : 'neutral'}>
          {checklist ? t('move.asksFor', { name: checklist.name }) : t('move.noChecklist')}
        </Notice>
      )}
      {(stage === 'offer' || stage === 'not_selected') && (
        <Toggle label={t(`move.notify.${stage}`)} value={notify} onChange={setNotify} />
      )}
    </Dialog>
  );
}
