import {
  describeWorkerNumber,
  formatDateRange,
  type ImportJob,
  type LineError,
  type LineWarning,
} from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/lists/DetailRow';
import { type Finding, FindingsCard } from '../../components/lists/FindingsCard';

export function ImportFigures({ job }: { job: ImportJob }): ReactNode {
  const { t } = useTranslation(['legalFiles', 'common']);
  const tense = job.state === 'committed' ? 'added' : 'toAdd';
  const figure = (label: string, value: number): ReactNode => (
    <DetailRow label={label} value={t('number', { value })} />
  );
  return (
    <>
      {job.from && job.to ? (
        <DetailRow label={t('common:period.title')} value={formatDateRange(job.from, job.to)} />
      ) : null}
      {(job.kind !== 'acjef' || job.rows > 0) && figure(t(`import.${tense}.punches`), job.rows)}
      {(job.kind === 'afdt' || job.corrections > 0) &&
        figure(t(`import.${tense}.corrections`), job.corrections)}
      {(job.kind === 'acjef' || job.days > 0) && figure(t(`import.${tense}.days`), job.days)}
      {figure(t(`import.${tense}.people`), job.peopleCount)}
      {figure(t('import.skipped'), job.skipped)}
      {figure(t('import.errors'), job.errorCount)}
    </>
  );
}

export function ImportFindings({ job }: { job: ImportJob }): ReactNode {
  const { t } = useTranslation('legalFiles');
  const describe = ({ line, code }: { line: number; code: LineError | LineWarning }): Finding => ({
    title: t('import.line', { line }),
    text: t(`causes.${code}`),
  });
  return (
    <>
      <FindingsCard
        title={t('import.errors')}
        hint={t('import.errorsHint')}
        stripe="error"
        total={job.errorCount}
        items={job.errors}
        describe={describe}
      />
      <FindingsCard
        title={t('import.warnings')}
        stripe="warning"
        total={job.warningCount}
        items={job.warnings}
        describe={describe}
      />
      <FindingsCard
        title={t(job.state === 'committed' ? 'import.added.people' : 'import.toAdd.people')}
        hint={t('import.peopleHint')}
        total={job.peopleCount}
        items={job.people}
        describe={(person) => ({ title: person.name, text: describeWorkerNumber(person) })}
      />
    </>
  );
}
