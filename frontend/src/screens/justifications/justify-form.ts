import {
  clockTime,
  type DayRecord,
  endedIncomplete,
  MAX_ATTACHMENTS,
  type NewJustification,
  newJustification,
} from '@batente/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { type Form, useForm } from '../../components/forms/use-form';
import { useReach } from '../../hooks/account';
import { useCreateJustification } from '../../hooks/justifications';
import { useMessages } from '../../hooks/messages';
import { useUploadTray } from '../../hooks/uploads';
import { useAccount } from '../../runtime/contexts';
import type { UploadTray } from '../../stores/upload-tray';

type Request = z.input<typeof newJustification>;

/** The two switches show further fields, which count only while their switch is on. */
export interface JustifyValues extends Request {
  mending: boolean;
  someHours: boolean;
  addedTimes: string[];
}

function requestOf({ mending, someHours, addedTimes, ...values }: JustifyValues): Request {
  const { disregardedPunchId, movedPunchId, fromTime, toTime, endDate, ...always } = values;
  // With no wrong punch chosen, an empty first time stays in, so that the form asks for it.
  const leastTimes = disregardedPunchId || movedPunchId ? 0 : 1;
  const times = addedTimes.slice(0, Math.max(addedTimes.findLastIndex(Boolean) + 1, leastTimes));
  return {
    ...always,
    ...(mending && { addedTimes: times, disregardedPunchId, movedPunchId }),
    ...(someHours ? { fromTime, toTime } : { endDate }),
  };
}

export const justifyFields = z
  .custom<JustifyValues>()
  .refine(({ someHours, fromTime }) => !someHours || clockTime.safeParse(fromTime).success, {
    error: 'invalid_time',
    path: ['fromTime'],
  })
  .transform(requestOf)
  .pipe(newJustification);

export interface JustifyForm {
  day: DayRecord;
  form: Form<JustifyValues, NewJustification>;
  tray: UploadTray;
  /** HR is correcting someone else's day, and needs nobody's approval. */
  approves: boolean;
  submitLabel: string;
}

interface Options {
  firstValues?: Partial<JustifyValues>;
  idempotencyKey?: string;
  onSent(): void;
}

export function useJustifyForm(
  day: DayRecord,
  { firstValues, idempotencyKey, onSent }: Options,
): JustifyForm {
  const { t } = useTranslation('justifications');
  const { showToast } = useMessages();
  const tray = useUploadTray(MAX_ATTACHMENTS);
  const createJustification = useCreateJustification(idempotencyKey);
  const isOwn = useAccount().person.id === day.personId;
  const approves = useReach('days.correct') !== undefined && !isOwn;

  const form = useForm<JustifyValues, NewJustification>(
    justifyFields,
    {
      personId: day.personId,
      date: day.date,
      text: '',
      endDate: '',
      someHours: false,
      fromTime: '',
      toTime: '',
      mending: endedIncomplete(day),
      addedTimes: [''],
      disregardedPunchId: '',
      movedPunchId: '',
      ...firstValues,
    },
    async (fields) => {
      const body = { ...fields, attachments: await tray.uploadIds(), approve: approves };
      await createJustification.mutateAsync({ body });
      showToast(t(approves ? 'form.saved' : 'form.sent'));
      onSent();
    },
  );
  return { day, form, tray, approves, submitLabel: t(approves ? 'form.save' : 'form.send') };
}
