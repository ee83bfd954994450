import { formatDate, type PeopleImport } from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Page, PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Row } from '../../components/layouts/Row';
import { Fact } from '../../components/lists/Fact';
import { Quiet } from '../../components/Quiet';
import { useMessages } from '../../hooks/messages';
import { useMapColumns, usePeopleImport } from '../../hooks/people-import';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';
import { PrintActivationCodesButton } from '../employees/ActivationCode';
import { UnscheduledNotice } from '../employees/UnscheduledNotice';
import { ColumnsCard } from './ColumnsCard';
import { CommitForm } from './CommitForm';
import { ImportChanges, ImportCounts, ImportErrors } from './ImportReport';
import { SpreadsheetPicker } from './SpreadsheetPicker';

function Preview({ report }: { report: PeopleImport }): ReactNode {
  const { t } = useTranslation('peopleImport');
  const { describe } = useMessages();
  const mapping = useMapColumns(report.id);

  const columns = report.columns.map((column, index) =>
    mapping.isPending ? { ...column, field: mapping.variables[index] ?? null } : column,
  );
  const identifiesPeople = report.columns.some(
    ({ field }) => field === 'cpf' || field === 'pis' || field === 'employeeNumber',
  );
  const count = report.added + report.updated;

  return (
    <>
      <PageOpening heading={report.fileName} intro={t('nothingSaved')} />
      {identifiesPeople ? (
        <ImportCounts report={report} />
      ) : (
        <Notice tone="warning">{t('noIdentifier')}</Notice>
      )}
      {report.otherSheets.length > 0 && (
        <Notice tone="warning">{t('otherSheets', { names: report.otherSheets.join(', ') })}</Notice>
      )}
      <ColumnsCard columns={columns} startsOpen={count + report.unchanged === 0} onChange={mapping.mutate} />
      {mapping.error && <Notice tone="error">{describe(mapping.error)}</Notice>}
      {identifiesPeople && <ImportErrors errors={report.errors} />}
      <ImportChanges report={report} />
      {count > 0 ? (
        <CommitForm report={report} busy={mapping.isPending} />
      ) : (
        report.unchanged > 0 && <Notice>{t('nothingToSave')}</Notice>
      )}
      <SpreadsheetPicker kind="outlined">{t('another')}</SpreadsheetPicker>
    </>
  );
}

function Outcome({ report }: { report: PeopleImport }): ReactNode {
  const { t } = useTranslation('peopleImport');
  const navigation = useScreenNavigation();
  return (
    <>
      <PageOpening heading={report.fileName} />
      <Notice tone="success" title={t('done.title')}>
        {report.timekeepingStartsOn
          ? t('done.startText', { date: formatDate(report.timekeepingStartsOn) })
          : t('done.text')}
      </Notice>
      <ImportCounts report={report} />
      {report.added > 0 && (
        <Card title={t('next.title')}>
          <Fact icon="tablet">{t('next.sharedClock')}</Fact>
          <Fact icon="cellphone">{t('next.ownPhone')}</Fact>
        </Card>
      )}
      {report.idsWithoutEmail.length > 0 && (
        <Card title={t('withoutEmail', { count: report.idsWithoutEmail.length })}>
          <Quiet>{t('withoutEmailText')}</Quiet>
          <Row>
            <PrintActivationCodesButton kind="outlined" personIds={report.idsWithoutEmail} />
          </Row>
        </Card>
      )}
      <UnscheduledNotice />
      <ImportErrors errors={report.errors} />
      <Button onPress={() => navigation.popTo('Employees')}>{t('done.open')}</Button>
      {report.errors.length > 0 && <SpreadsheetPicker kind="outlined">{t('another')}</SpreadsheetPicker>}
    </>
  );
}

export function PeopleImportScreen({ route }: ScreenProps<'PeopleImport'>): ReactNode {
  const query = usePeopleImport(route.params.id);
  return (
    // The outcome starts at the top, wherever the preview was scrolled to.
    <Page key={query.data?.state}>
      <QueryView query={query}>
        {(report) =>
          report.state === 'preview' ? (
            <Preview key={report.id} report={report} />
          ) : (
            <Outcome report={report} />
          )
        }
      </QueryView>
    </Page>
  );
}
