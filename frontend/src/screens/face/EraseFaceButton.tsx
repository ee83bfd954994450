import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEraseFace } from '../../hooks/faces';
import { useMessages } from '../../hooks/messages';
import { usePersonRuntime, useServices } from '../../runtime/contexts';
import { forgetTemplate } from '../../stores/face-template';

export function EraseFaceButton({ personId }: { personId: string }): ReactNode {
  const { t } = useTranslation('face');
  const { showToast, confirm } = useMessages();
  const { secrets } = useServices();
  const isOwn = usePersonRuntime().personId === personId;
  const eraseFace = useEraseFace();

  function onSuccess(): void {
    if (isOwn) void forgetTemplate(secrets);
    showToast(t('erase.done'));
  }

  async function askToErase(): Promise<void> {
    const question = {
      title: t('erase.title'),
      text: t('erase.text'),
      confirmLabel: t('erase.confirm'),
      destructive: true,
    };
    if (await confirm(question)) eraseFace.mutate({ params: { id: personId } }, { onSuccess });
  }
  return (
    <Button kind="outlined" tone="error" busy={eraseFace.isPending} onPress={askToErase}>
      {t('erase.label')}
    </Button>
  );
}
