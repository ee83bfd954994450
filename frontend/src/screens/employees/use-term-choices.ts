import { establishmentName } from '@batente/domain';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/forms/control-props';
import { useEstablishments, usePayRules, useTeams } from '../../hooks/organization';
import { useSchedules } from '../../hooks/schedules';
import { useSites } from '../../hooks/sites';

interface TermChoice {
  label: string;
  /** False while the company has nothing to choose between, which keeps the term out of its forms. */
  inUse: boolean;
  nameOf(id: string | null): string;
  /** A deleted record stays among the options of someone who has it. */
  optionsFor(currentId?: string | null): Option[];
}

type Term = 'scheduleId' | 'teamId' | 'establishmentId' | 'payRulesId' | 'siteIds';

function choiceOf(
  label: string,
  records: { id: string; name: string }[] | undefined,
  words: { none?: string; deleted?: string },
): TermChoice {
  const options = [
    ...(words.none ? [{ value: '', label: words.none }] : []),
    ...(records ?? []).map(({ id, name }) => ({ value: id, label: name })),
  ];
  const optionOf = (id: string | null): Option | undefined =>
    options.find(({ value }) => value === (id ?? ''));
  const nameOf = (id: string | null): string => optionOf(id)?.label ?? (records && words.deleted) ?? '…';
  return {
    label,
    inUse: options.length > 1,
    nameOf,
    optionsFor: (id) => (id && !optionOf(id) ? [...options, { value: id, label: nameOf(id) }] : options),
  };
}

/** The company's schedules, teams, sites, establishments and pay rules, as a person's terms name them. */
export function useTermChoices(): Record<Term, TermChoice> {
  const { t } = useTranslation(['employment', 'employees']);
  const establishments = useEstablishments().data?.map((establishment, _index, all) => ({
    id: establishment.id,
    name: establishmentName(establishment, all),
  }));
  return {
    scheduleId: choiceOf(t('employees:schedule'), useSchedules().data, {
      none: t('employees:noSchedule'),
      deleted: t('employees:archivedSchedule'),
    }),
    teamId: choiceOf(t('team'), useTeams().data, { none: t('noTeam'), deleted: t('archivedTeam') }),
    siteIds: choiceOf(t('employees:sites'), useSites().data, {
      none: t('employees:allSites'),
      deleted: t('archivedSite'),
    }),
    establishmentId: choiceOf(t('establishment'), establishments, {}),
    payRulesId: choiceOf(t('payRules'), usePayRules().data, { deleted: t('archivedPayRules') }),
  };
}
