import { useTranslation } from 'react-i18next';
import { useCancelLeaves } from '../../hooks/leaves';
import { useMessages } from '../../hooks/messages';

/** Asks first, then cancels. */
export function useCancelling(onDone: () => void): { busy: boolean; cancel(ids: string[]): Promise<void> } {
  const { t } = useTranslation('leaves');
  const { confirm, showToast } = useMessages();
  const cancelLeaves = useCancelLeaves();

  async function cancel(ids: string[]): Promise<void> {
    const confirmed = await confirm({
      title: t('cancel.title', { count: ids.length }),
      text: t('cancel.text'),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      destructive: true,
    });
    if (!confirmed) return;
    cancelLeaves.mutate(
      { body: { ids } },
      {
        onSuccess() {
          showToast(t('cancel.done'));
          onDone();
        },
      },
    );
  }
  return { busy: cancelLeaves.isPending, cancel };
}
