import {
  describeWorkerNumber,
  formatDateRange,
  type ImportJob,
  type LineError,
  type LineWarning,
} from '@batente/domain';
import type { Tone } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { DetailRow } from '../../components/lists/DetailRow';
import { Quiet } from '../../components/Quiet';
import { ShortList } from './ShortList';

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

interface FindingsProps {
  title: string;
  hint?: string;
  stripe?: Tone;
  total: number;
  items: { title: string; text: string }[];
}

function Findings({ title, hint, stripe, total, items }: FindingsProps): ReactNode {
  if (total === 0) return null;
  return (
    <Card title={title} stripe={stripe}>
      {hint ? <Quiet>{hint}</Quiet> : null}
      <ShortList items={items} total={total}>
        {(item) => (
          <View>
            <Text variant="labelLarge">{item.title}</Text>
            {item.text !== item.title && <Quiet>{item.text}</Quiet>}
          </View>
        )}
      </ShortList>
    </Card>
  );
}

export function ImportFindings({ job }: { job: ImportJob }): ReactNode {
  const { t } = useTranslation('legalFiles');
  const describe = ({
    line,
    code,
  }: {
    line: number;
    code: LineError | LineWarning;
  }): FindingsProps['items'][0] => ({
    title: t('import.line', { line }),
    text: t(`causes.${code}`),
  });
  return (
    <>
      <Findings
        title={t('import.errors')}
        hint={t('import.errorsHint')}
        stripe="error"
        total={job.errorCount}
        items={job.errors.map(describe)}
      />
      <Findings
        title={t('import.warnings')}
        stripe="warning"
        total={job.warningCount}
        items={job.warnings.map(describe)}
      />
      <Findings
        title={t(job.state === 'committed' ? 'import.added.people' : 'import.toAdd.people')}
        hint={t('import.peopleHint')}
        total={job.peopleCount}
        items={job.people.map((person) => ({ title: person.name, text: describeWorkerNumber(person) }))}
      />
    </>
  );
}
