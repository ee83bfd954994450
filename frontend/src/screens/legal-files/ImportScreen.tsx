import { errorText, type ImportJob } from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Quiet } from '../../components/Quiet';
import { useCommitImport, useImport } from '../../hooks/legal-files';
import { useLanguage } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/screen';
import { UnscheduledNotice } from '../employees/UnscheduledNotice';
import { ImportCard } from './ImportCard';
import { ImportFigures, ImportFindings } from './ImportReport';
import { Progress } from './Progress';

/** What the person can do about an import now, or what became of it. */
function Outcome({ job }: { job: ImportJob }): ReactNode {
  const { t } = useTranslation('legalFiles');
  const language = useLanguage();
  const commit = useCommitImport();
  const state = job.state === 'preview' && (commit.isPending || commit.isSuccess) ? 'committing' : job.state;

  if (state === 'reading' || state === 'committing')
    return <Progress>{t(`import.working.${state}`)}</Progress>;
  if (job.failure === 'period_closed') return <Notice tone="error">{t('import.periodClosed')}</Notice>;
  if (state === 'failed')
    return <Notice tone="error">{errorText(job.failure ?? 'import_failed', language)}</Notice>;
  if (state === 'committed') {
    return (
      <Notice tone="success" title={t('import.done')}>
        {t(job.peopleCount > 0 ? 'import.doneWithPeople' : 'import.doneHint')}
      </Notice>
    );
  }
  if (job.rows + job.corrections + job.days === 0) return <Notice>{t('import.nothingNew')}</Notice>;
  return (
    <>
      <Quiet>{t('import.permanent')}</Quiet>
      <Button icon="check" onPress={() => commit.mutate({ params: { id: job.id } })}>
        {t('import.commit')}
      </Button>
    </>
  );
}

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  return (
    <Page>
      <QueryView query={useImport(route.params.id)}>
        {(job) => {
          const hasReport = job.state !== 'reading' && job.state !== 'failed';
          return (
            <>
              <ImportCard job={job}>{hasReport && <ImportFigures job={job} />}</ImportCard>
              {hasReport && <ImportFindings job={job} />}
              <Outcome job={job} />
              {job.state === 'committed' && <UnscheduledNotice />}
            </>
          );
        }}
      </QueryView>
    </Page>
  );
}
