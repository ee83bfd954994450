import { addDays, isoDate, selectionChanges } from '@batente/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DatedChangeDialog } from '../../components/dated/DatedChangeDialog';
import { DateField } from '../../components/forms/fields';
import { Select } from '../../components/forms/Select';
import { useForm } from '../../components/forms/use-form';
import { Quiet } from '../../components/Quiet';
import { useChangeTerms } from '../../hooks/employment';
import { useImpactWarning } from '../../hooks/impact';
import { useMessages } from '../../hooks/messages';
import { useToday } from '../../hooks/time';
import { useAccount } from '../../runtime/contexts';
import {
  KindField,
  ScheduleFields,
  SelfEnrollmentField,
  SitesField,
  TermField,
  TimekeepingStartField,
} from './TermFields';
import { useTermChoices } from './use-term-choices';

// An empty choice means "none", which must not be what saving does by default.
const NOT_CHOSEN = 'not-chosen';
const chosenId = z
  .custom<string | null | undefined>((value) => value !== NOT_CHOSEN, 'required')
  .pipe(selectionChanges.shape.scheduleId)
  .optional();

const selectionFields = selectionChanges.omit({ personIds: true }).extend({
  scheduleId: chosenId,
  teamId: chosenId,
  // A start that is left empty would count every day since each person's hiring.
  timekeepingStartsOn: isoDate.optional(),
});
type Values = z.input<typeof selectionFields>;
type Subject = Exclude<keyof Values, 'effectiveOn' | 'cycleStartsOn'>;

const NAMED_TERMS = ['siteIds', 'teamId', 'establishmentId', 'payRulesId'] as const;

function openingValues(companyId: string, today: string): Record<Subject, Values> {
  const effectiveOn = today;
  return {
    scheduleId: { scheduleId: NOT_CHOSEN, cycleStartsOn: '', effectiveOn },
    siteIds: { siteIds: [], effectiveOn },
    teamId: { teamId: NOT_CHOSEN, effectiveOn },
    establishmentId: { establishmentId: companyId, effectiveOn },
    payRulesId: { payRulesId: companyId, effectiveOn },
    kind: { kind: 'regular', effectiveOn },
    timekeepingStartsOn: { timekeepingStartsOn: addDays(today, 1) },
    selfEnrollmentAllowed: { selfEnrollmentAllowed: true },
  };
}

interface Props {
  personIds: string[];
  /** With `other`, the dialog asks what to change. */
  change: 'schedule' | 'other';
  onClose(): void;
  onDone(): void;
}

/** Changes one thing for everyone in a selection. */
export function ChangeTermsDialog({ personIds, change, onClose, onDone }: Props): ReactNode {
  const { t } = useTranslation(['employment', 'employees', 'dated', 'common']);
  const { showToast } = useMessages();
  const changeTerms = useChangeTerms();
  const { warning, maySave } = useImpactWarning();
  const choices = useTermChoices();
  const others: { value: Subject; label: string }[] = [
    ...NAMED_TERMS.filter((term) => choices[term].inUse).map((value) => ({
      value,
      label: choices[value].label,
    })),
    { value: 'kind', label: t('kind') },
    { value: 'timekeepingStartsOn', label: t('selection.timekeeping') },
    { value: 'selfEnrollmentAllowed', label: t('employees:face.title') },
  ];
  const [subject, setSubject] = useState<Subject>((change === 'other' && others[0]?.value) || 'scheduleId');
  const opening = openingValues(useAccount().company.id, useToday());
  const form = useForm(selectionFields, opening[subject], async (changes) => {
    const body = { ...changes, personIds };
    if (!(await maySave({ route: 'changeTerms', body }))) return;
    const { changed } = await changeTerms.mutateAsync({ body });
    showToast(t('selection.changed', { count: changed }));
    onDone();
  });
  const { control } = form;

  function choose(chosen: Subject): void {
    setSubject(chosen);
    form.reset(opening[chosen]);
  }

  return (
    <DatedChangeDialog
      title={t(`selection.${change}`)}
      form={form}
      submitLabel={t('common:save')}
      warning={form.formState.isSubmitted ? warning : undefined}
      onClose={onClose}
    >
      <Quiet>{t('selection.people', { count: personIds.length })}</Quiet>
      {change === 'other' && (
        <Select
          label={t('selection.what')}
          options={others}
          value={subject}
          onChange={(value) => choose(value as Subject)}
        />
      )}
      {subject === 'scheduleId' && <ScheduleFields control={control} />}
      {subject === 'siteIds' && <SitesField control={control} />}
      {(subject === 'teamId' || subject === 'establishmentId' || subject === 'payRulesId') && (
        <TermField key={subject} control={control} term={subject} />
      )}
      {subject === 'kind' && <KindField control={control} />}
      {subject === 'timekeepingStartsOn' && <TimekeepingStartField control={control} />}
      {subject === 'selfEnrollmentAllowed' && <SelfEnrollmentField control={control} />}
      {opening[subject].effectiveOn && (
        <DateField
          control={control}
          name="effectiveOn"
          label={t('dated:effectiveOn')}
          hint={t('dated:effectiveOnHint')}
        />
      )}
    </DatedChangeDialog>
  );
}
