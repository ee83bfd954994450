import type { ReminderRequest } from '@batente/domain';
import { useTranslation } from 'react-i18next';
import { useRemindOverdue } from '../../hooks/attendance';
import { useMessages } from '../../hooks/messages';

/** The props of a button that mails those who are not in yet. */
export function useRemind(request: ReminderRequest): {
  icon: 'email-fast-outline';
  busy: boolean;
  onPress(): void;
} {
  const { t } = useTranslation('dashboard');
  const { showToast } = useMessages();
  const remind = useRemindOverdue();
  return {
    icon: 'email-fast-outline',
    busy: remind.isPending,
    onPress: () =>
      remind.mutate(
        { body: request },
        { onSuccess: ({ sent }) => showToast(t('remind.sent', { count: sent })) },
      ),
  };
}
