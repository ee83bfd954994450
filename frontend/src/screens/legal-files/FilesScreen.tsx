import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Page, PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { SectionHeading } from '../../components/layouts/SectionHeading';
import { Quiet } from '../../components/Quiet';
import { useImports } from '../../hooks/legal-files';
import type { ScreenProps } from '../../navigation/screen';
import { ExportForm } from './ExportForm';
import { ImportCard } from './ImportCard';
import { ImportPicker } from './ImportPicker';

export function FilesScreen({ navigation }: ScreenProps<'Files'>): ReactNode {
  const { t } = useTranslation('legalFiles');
  const imports = useImports();
  const openImport = (id: string): void => navigation.navigate('Import', { id });

  return (
    <Page heading={t('export.heading')} intro={t('export.intro')}>
      <ExportForm />
      <Divider />
      <PageOpening heading={t('import.heading')} intro={t('import.intro')} />
      <ImportPicker onSent={openImport} />
      <SectionHeading>{t('import.past')}</SectionHeading>
      <QueryView query={imports}>
        {(jobs) =>
          jobs.length === 0 ? (
            <Quiet>{t('import.none')}</Quiet>
          ) : (
            jobs.map((job) => <ImportCard key={job.id} job={job} onPress={() => openImport(job.id)} />)
          )
        }
      </QueryView>
      {imports.loadMore && (
        <Button kind="text" busy={imports.isFetching} onPress={imports.loadMore}>
          {t('showMore')}
        </Button>
      )}
    </Page>
  );
}
