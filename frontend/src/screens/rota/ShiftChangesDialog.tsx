import type { ShiftChange } from '@batente/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, type DialogProps } from '../../components/modals/Dialog';
import { useWarningText } from '../../components/shifts/use-warning-text';
import { useWarnOnce } from '../../hooks/impact';
import { useMessages } from '../../hooks/messages';
import { useChangeShifts, useCheckShifts } from '../../hooks/rota';

interface Props extends Omit<DialogProps, 'action'> {
  /** Null while what was typed is not valid. */
  changes: ShiftChange[] | null;
  submitLabel: string;
}

/** Saves changes to the rota. If they break a limit or reach ended days, the first press says so. */
export function ShiftChangesDialog({ changes, submitLabel, children, ...dialog }: Props): ReactNode {
  const { t } = useTranslation(['rota', 'dated', 'common']);
  const { describe, showToast } = useMessages();
  const describeWarning = useWarningText();
  const checkShifts = useCheckShifts();
  const changeShifts = useChangeShifts();

  const { warningFor, maySave } = useWarnOnce(async (changes: ShiftChange[]) => {
    const { warnings, endedDays } = await checkShifts.mutateAsync({ body: { changes } });
    const lines = warnings.map((warning) => `${warning.personName}: ${describeWarning(warning)}`);
    if (endedDays > 0) lines.push(t('edit.endedDays', { count: endedDays }));
    return lines.join('\n') || null;
  });
  const saving = useMutation({
    async mutationFn() {
      if (!changes || !(await maySave(changes))) return;
      await changeShifts.mutateAsync({ body: { changes } });
      showToast(t('common:saved'));
      dialog.onClose();
    },
  });

  const warning = changes && warningFor(changes);
  const label = warning ? t('dated:impact.confirm') : submitLabel;
  return (
    <Dialog
      {...dialog}
      warning={warning}
      error={saving.error && describe(saving.error)}
      action={{ label, busy: saving.isPending, onPress: () => saving.mutate() }}
    >
      {children}
    </Dialog>
  );
}
