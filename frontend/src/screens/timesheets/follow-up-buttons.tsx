import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../../hooks/messages';
import { useRecordPaperSignatures, useRemindOfTimesheets } from '../../hooks/timesheets';

interface Props {
  closingId: string;
  personIds: string[];
  onDone?: () => void;
}

/** Without `personIds` it is for everyone who has not answered. */
export function RemindButton({
  closingId: id,
  personIds,
  onDone,
}: Partial<Props> & Pick<Props, 'closingId'>): ReactNode {
  const { t } = useTranslation('timesheets');
  const { showToast, confirm } = useMessages();
  const remind = useRemindOfTimesheets();

  function report({ mailed, withoutMail }: { mailed: number; withoutMail: number }): void {
    const others = withoutMail > 0 ? ` ${t('remind.withoutMail', { count: withoutMail })}` : '';
    showToast(t('remind.mailed', { count: mailed }) + others, mailed > 0 ? 'success' : 'error');
    onDone?.();
  }
  async function send(): Promise<void> {
    const question = {
      title: t('remind.allTitle'),
      text: t('remind.allText'),
      confirmLabel: t('remind.some'),
    };
    if (personIds || (await confirm(question)))
      remind.mutate({ params: { id }, body: { personIds } }, { onSuccess: report });
  }
  return (
    <Button kind="outlined" icon="bell-outline" busy={remind.isPending} onPress={send}>
      {t(personIds ? 'remind.some' : 'remind.all')}
    </Button>
  );
}

export function PaperSignatureButton({ closingId: id, personIds, onDone }: Props): ReactNode {
  const { t } = useTranslation('timesheets');
  const { showToast, confirm } = useMessages();
  const record = useRecordPaperSignatures();

  function report({ recorded }: { recorded: number }): void {
    showToast(t('paper.recorded', { count: recorded }), recorded > 0 ? 'success' : 'error');
    onDone?.();
  }
  async function ask(): Promise<void> {
    const question = {
      title: t('paper.title', { count: personIds.length }),
      text: t('paper.text'),
      confirmLabel: t('paper.confirm'),
    };
    if (await confirm(question))
      record.mutate({ params: { id }, body: { personIds } }, { onSuccess: report });
  }
  return (
    <Button kind="outlined" icon="draw-pen" busy={record.isPending} onPress={ask}>
      {t('paper.action')}
    </Button>
  );
}
