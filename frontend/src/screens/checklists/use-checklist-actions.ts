import type { ChecklistPerson, ReminderOutcome } from '@batente/domain';
import { useTranslation } from 'react-i18next';
import { useRemindOfChecklist, useUnassignChecklist } from '../../hooks/checklists';
import { useMessages } from '../../hooks/messages';

export interface ChecklistActions {
  reminding: boolean;
  /** Reminds everyone who owes something, unless people are named. */
  remind(personIds?: string[]): void;
  askToUnassign(person: ChecklistPerson): Promise<void>;
}

export function useChecklistActions(id: string): ChecklistActions {
  const { t } = useTranslation('checklists');
  const { confirm, showToast } = useMessages();
  const reminders = useRemindOfChecklist();
  const unassign = useUnassignChecklist();

  function report(outcome: ReminderOutcome): void {
    const sentences = (['reminded', 'alreadyRemindedToday', 'unreachable'] as const)
      .filter((group) => outcome[group] > 0)
      .map((group) => t(`remind.${group}`, { count: outcome[group] }));
    showToast(sentences.join(' ') || t('grid.nobodyOwes'));
  }

  return {
    reminding: reminders.isPending,
    remind: (personIds) => reminders.mutate({ params: { id }, body: { personIds } }, { onSuccess: report }),
    async askToUnassign({ id: personId, name }) {
      const question = {
        title: t('unassign.title', { name }),
        text: t('keepsFiles'),
        confirmLabel: t('unassign.confirm'),
      };
      if (await confirm({ ...question, destructive: true })) unassign.mutate({ params: { id, personId } });
    },
  };
}
