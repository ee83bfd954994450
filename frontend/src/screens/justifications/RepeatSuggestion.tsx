import type { DayRecord } from '@batente/domain';
import { Notice } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JustifyDialog } from './JustifyDialog';

/** For a day whose punches do not pair up because one of them came minutes after another. */
export function RepeatSuggestion({ day, mayJustify }: { day: DayRecord; mayJustify: boolean }): ReactNode {
  const { t } = useTranslation('justifications');
  const [open, setOpen] = useState(false);
  const punchId = day.likelyRepeatPunchId;
  const time = day.marks.find(({ punch }) => punch?.id === punchId)?.time;
  const isAsked = day.justifications.some(
    (each) => each.state === 'pending' && each.disregardedPunchId === punchId,
  );
  const action = { label: t('repeat.action', { time }), onPress: () => setOpen(true) };
  return (
    <>
      <Notice tone="warning" icon="repeat" action={mayJustify && !isAsked ? action : undefined}>
        {t('repeat.text', { time })}
      </Notice>
      {open && (
        <JustifyDialog
          day={day}
          firstValues={{
            reason: 'other',
            text: t('repeat.reason'),
            mending: true,
            disregardedPunchId: punchId,
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
