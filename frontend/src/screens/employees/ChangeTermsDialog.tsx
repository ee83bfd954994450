import { addDays, isoDate, termChanges } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DatedChangeDialog } from '../../components/dated/DatedChangeDialog';
import { DateField } from '../../components/forms/fields';
import { useForm } from '../../components/forms/use-form';
import { Quiet } from '../../components/Quiet';
import { useChangeTerms } from '../../hooks/employment';
import { useImpactWarning } from '../../hooks/impact';
import { useMessages } from '../../hooks/messages';
import { useToday } from '../../hooks/time';
import { ScheduleFields, SitesField, TermField, TimekeepingStartField } from './TermFields';

const BLANK = {
  schedule: { scheduleId: '', cycleStartsOn: '' },
  team: { teamId: '' },
  sites: { siteIds: [] },
};

// A start that is left empty would count every day since each person's hiring.
const selectionFields = termChanges.extend({ timekeepingStartsOn: isoDate.optional() });

interface Props {
  personIds: string[];
  term: keyof typeof BLANK | 'timekeeping';
  onClose(): void;
  onDone(): void;
}

/** Changes one term of everyone in a selection, from a date on. */
export function ChangeTermsDialog({ personIds, term, onClose, onDone }: Props): ReactNode {
  const { t } = useTranslation(['employment', 'dated', 'common']);
  const { showToast } = useMessages();
  const changeTerms = useChangeTerms();
  const { warning, maySave } = useImpactWarning();
  const today = useToday();
  const opened =
    term === 'timekeeping' ? { timekeepingStartsOn: addDays(today, 1) } : { ...BLANK[term], effectiveOn: today };
  const form = useForm(selectionFields, opened, async (changes) => {
    const body = { ...changes, personIds };
    if (!(await maySave({ route: 'changeTerms', body }))) return;
    const { changed } = await changeTerms.mutateAsync({ body });
    showToast(t('selection.changed', { count: changed }));
    onDone();
  });
  const { control } = form;

  return (
    <DatedChangeDialog
      title={t(`selection.${term}`)}
      form={form}
      submitLabel={t('common:save')}
      warning={warning}
      onClose={onClose}
    >
      <Quiet>{t('selection.people', { count: personIds.length })}</Quiet>
      {term === 'schedule' && <ScheduleFields control={control} />}
      {term === 'team' && <TermField control={control} term="teamId" />}
      {term === 'sites' && <SitesField control={control} />}
      {term === 'timekeeping' ? <TimekeepingStartField control={control} /> : <DateField
        control={control}
        name="effectiveOn"
        label={t('dated:effectiveOn')}
        hint={t('dated:effectiveOnHint')}
      />}
    </DatedChangeDialog>
  );
}
