import { Button, ButtonRow } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Page } from '../../components/layouts/Page';
import { Fact } from '../../components/lists/Fact';
import { Quiet } from '../../components/Quiet';
import { useDownload } from '../../hooks/download';
import { SpreadsheetPicker } from './SpreadsheetPicker';

export function ImportPeopleScreen(): ReactNode {
  const { t } = useTranslation('peopleImport');
  const template = useDownload('exportPeople');
  return (
    <Page intro={t('intro')}>
      <Card>
        <SpreadsheetPicker kind="filled">{t('choose')}</SpreadsheetPicker>
        <Quiet centered>{t('limits')}</Quiet>
      </Card>
      <Card title={t('how.title')}>
        <Fact icon="account-plus-outline">{t('how.needed')}</Fact>
        <Fact icon="account-sync-outline">{t('how.matched')}</Fact>
        <Fact icon="calendar-clock-outline">{t('how.named')}</Fact>
      </Card>
      <Card title={t('template.title')}>
        <Quiet>{t('template.text')}</Quiet>
        <ButtonRow>
          <Button
            kind="outlined"
            icon="tray-arrow-down"
            busy={template.isPending}
            onPress={() => template.mutate({ query: { state: 'active' } })}
          >
            {t('template.download')}
          </Button>
        </ButtonRow>
      </Card>
    </Page>
  );
}
