import {
  addDays,
  formatDate,
  isoDate,
  type Leave,
  LEAVE_KINDS,
  leaveChanges,
  type LeaveKind,
  MAX_ATTACHMENTS,
  newLeave,
  type NewLeave,
  sickDaysCountFrom,
  socialSecurityFrom,
  type TimeOff,
  timesOffOverlap,
  usualLeaveDays,
} from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, SelectField, TextField, useField } from '../../components/forms/fields';
import { DateTimeInput } from '../../components/forms/DateTimeInput';
import { FormBody } from '../../components/forms/FormBody';
import { HoursFields } from '../../components/forms/HoursFields';
import { type NamedPerson, PeopleInput } from '../../components/forms/PeopleInput';
import { Toggle } from '../../components/forms/Toggle';
import { useForm } from '../../components/forms/use-form';
import { UploadPicker } from '../../components/uploads/UploadPicker';
import { useLeaves } from '../../hooks/leaves';
import { useUploadTray } from '../../hooks/uploads';
import { useLeaveWords } from './leave-words';
import { LeaveFiles } from './LeaveFiles';

const formFields = newLeave.safeExtend({ revision: leaveChanges.shape.revision });
const hoursFormFields = formFields.refine(({ fromTime }) => fromTime, {
  error: 'required',
  path: ['fromTime'],
});

interface WarningsProps {
  id: string | undefined;
  kind: LeaveKind | undefined;
  period: TimeOff;
  personIds: string[];
}

/** What the people's other leave means for this one. */
function Warnings({ id, kind, period, personIds }: WarningsProps): ReactNode {
  const { t } = useTranslation('leaves');
  const { kindName, when } = useLeaveWords();
  const personId = personIds.length === 1 ? personIds[0] : undefined;
  const from = personId ? sickDaysCountFrom(period.from) : period.from;
  const others = (useLeaves({ personId, from, to: period.to, limit: 500 }).data ?? []).flatMap((leave) =>
    leave.kind && leave.id !== id && personIds.includes(leave.personId) ? { ...leave, kind: leave.kind } : [],
  );
  const overlapping = others.filter((leave) => timesOffOverlap(leave, period));
  const unpaidFrom = kind && socialSecurityFrom({ ...period, kind }, personId ? others : []);
  return (
    <>
      {overlapping.length > 0 && (
        <Notice tone="warning" title={t('overlap')}>
          {overlapping
            .map((leave) => `${leave.personName}: ${kindName(leave.kind)}, ${when(leave)}`)
            .join('\n')}
        </Notice>
      )}
      {unpaidFrom ? (
        <Notice tone="warning">{t('socialSecurity.text', { date: formatDate(unpaidFrom) })}</Notice>
      ) : null}
    </>
  );
}

interface Props {
  /** The leave that is being edited. */
  leave?: Leave;
  firstPeople: NamedPerson[];
  firstDate?: string;
  firstKind?: string;
  onSave(fields: NewLeave & Pick<Leave, 'revision'>): Promise<void>;
}

export function LeaveForm({ leave, firstPeople, firstDate = '', firstKind, onSave }: Props): ReactNode {
  const { t } = useTranslation('leaves');
  const { kindName, length } = useLeaveWords();
  const files = leave?.files ?? [];
  const tray = useUploadTray(Math.max(MAX_ATTACHMENTS - files.length, 1));
  const [people, setPeople] = useState(firstPeople);
  const [someHours, setSomeHours] = useState(Boolean(leave?.fromTime));
  const takesFiles = people.length <= 1 && files.length < MAX_ATTACHMENTS;
  const form = useForm(
    someHours ? hoursFormFields : formFields,
    {
      personIds: firstPeople.map(({ id }) => id),
      kind: leave?.kind ?? LEAVE_KINDS.find((kind) => kind === firstKind),
      from: leave?.from ?? firstDate,
      to: leave?.to ?? firstDate,
      fromTime: leave?.fromTime ?? '',
      toTime: leave?.toTime ?? '',
      note: leave?.note ?? '',
      revision: leave?.revision,
    },
    async (fields) => onSave({ ...fields, attachments: takesFiles ? await tray.uploadIds() : [] }),
  );
  const { control } = form;
  const { kind, to = '', fromTime, toTime } = useWatch({ control });
  const personIds = useField({ control, name: 'personIds' }, [] as string[]);
  const from = useField({ control, name: 'from' }, '');
  const hasStart = isoDate.safeParse(from.value).success;
  const hasDates = hasStart && isoDate.safeParse(to).success && from.value <= to;
  const period = { from: from.value, to, fromTime: fromTime || null, toTime: toTime || null };
  const usualDays = kind && hasStart && !someHours ? usualLeaveDays(kind, from.value) : undefined;
  const usualEnd = usualDays ? addDays(from.value, usualDays - 1) : to;
  const setEnd = (date: string): void =>
    form.setValue('to', date, { shouldDirty: true, shouldValidate: Boolean(date) });

  function toggleHours(on: boolean): void {
    setSomeHours(on);
    form.setValue('fromTime', '');
    form.setValue('toTime', '');
    if (on) setEnd(from.value);
  }

  return (
    <FormBody form={form}>
      {!leave && (
        <PeopleInput
          label={t('people')}
          value={people}
          error={personIds.error}
          onChange={(chosen) => {
            setPeople(chosen);
            personIds.onChange(chosen.map(({ id }) => id));
          }}
        />
      )}
      <SelectField
        control={control}
        name="kind"
        label={t('kind')}
        hint={kind && t(`hints.${kind}`)}
        options={LEAVE_KINDS.map((value) => ({ value, label: kindName(value) }))}
      />
      <Toggle label={t('someHours')} value={someHours} onChange={toggleHours} />
      <DateTimeInput
        mode="date"
        label={t(someHours ? 'date' : 'from')}
        value={from.value}
        error={from.error}
        onChange={(date) => {
          from.onChange(date);
          if (someHours) setEnd(date);
        }}
      />
      {someHours ? (
        <HoursFields control={control} />
      ) : (
        <DateField control={control} name="to" label={t('to')} hint={hasDates ? length(period) : undefined} />
      )}
      {usualEnd !== to && (
        <Button
          kind="text"
          icon="calendar-arrow-right"
          onPress={() => setEnd(usualEnd)}
          style={{ alignSelf: 'flex-start' }}
        >
          {t('usualLength', { length: length({ ...period, to: usualEnd }) })}
        </Button>
      )}
      {hasDates && <Warnings id={leave?.id} kind={kind} period={period} personIds={personIds.value} />}
      <TextField control={control} name="note" label={t('note')} hint={t('noteHint')} multiline />
      {leave && <LeaveFiles leave={leave} />}
      {takesFiles && <UploadPicker tray={tray} label={t('attachments')} />}
    </FormBody>
  );
}
