import { formatDate, type Person, type TermName } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/lists/DetailRow';
import { useTermChoices } from './use-term-choices';

interface Props {
  terms: Pick<Person, Exclude<TermName, 'deactivated'>>;
  /** By default, all that the company uses. */
  only?: TermName[];
}

export function TermRows({ terms, only }: Props): ReactNode {
  const { t } = useTranslation('employment');
  const choices = useTermChoices();
  const shows = (name: TermName, usually: boolean): boolean => only?.includes(name) ?? usually;
  const { kind, scheduleId, cycleStartsOn, siteIds } = terms;
  return (
    <>
      {shows('kind', kind !== 'regular') && <DetailRow label={t('kind')} value={t(`kinds.${kind}`)} />}
      {(['establishmentId', 'teamId', 'payRulesId'] as const)
        .filter((name) => shows(name, choices[name].inUse))
        .map((name) => (
          <DetailRow key={name} label={choices[name].label} value={choices[name].nameOf(terms[name])} />
        ))}
      {shows('scheduleId', true) && (
        <DetailRow label={choices.scheduleId.label} value={choices.scheduleId.nameOf(scheduleId)} />
      )}
      {shows('cycleStartsOn', true) && cycleStartsOn && (
        <DetailRow label={t('cycleStartsOn')} value={formatDate(cycleStartsOn)} />
      )}
      {shows('siteIds', true) && (
        <DetailRow
          label={choices.siteIds.label}
          value={siteIds.map(choices.siteIds.nameOf).join(', ') || choices.siteIds.nameOf(null)}
        />
      )}
    </>
  );
}
