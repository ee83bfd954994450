import { formatCoordinates, type Site } from '@batente/domain';
import { Button, ButtonRow } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Page, PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { DetailRow } from '../../components/lists/DetailRow';
import { SitePlan } from '../../components/maps/SitePlan';
import { itemOf } from '../../hooks/api';
import { useMessages } from '../../hooks/messages';
import { useDeleteSite, useSites } from '../../hooks/sites';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';
import { SiteBadgesCard } from '../shared-clock/SiteBadgesCard';
import { CompanionsCard } from './CompanionsCard';

function PlaceCard({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation(['sites', 'common']);
  const navigation = useScreenNavigation();
  const { showToast, confirm } = useMessages();
  const deleteSite = useDeleteSite();
  const params = { id: site.id };

  function leave(): void {
    showToast(t('deleted'));
    navigation.popTo('Sites');
  }

  async function askToDelete(): Promise<void> {
    const question = {
      title: t('deleteTitle', { name: site.name }),
      text: t('deleteQuestion'),
      confirmLabel: t('common:delete'),
    };
    if (await confirm({ ...question, destructive: true }))
      deleteSite.mutate({ params }, { onSuccess: leave });
  }

  return (
    <Card>
      <SitePlan site={site} fix={null} style={{ height: 180 }} />
      <DetailRow label={t('centre')} value={formatCoordinates(site)} />
      <DetailRow label={t('radius')} value={`${site.radiusM} m`} />
      <ButtonRow>
        <Button kind="outlined" icon="pencil-outline" onPress={() => navigation.navigate('EditSite', params)}>
          {t('common:edit')}
        </Button>
        <Button
          kind="text"
          tone="error"
          icon="delete-outline"
          busy={deleteSite.isPending}
          onPress={askToDelete}
        >
          {t('common:delete')}
        </Button>
      </ButtonRow>
    </Card>
  );
}

export function SiteScreen({ route }: ScreenProps<'Site'>): ReactNode {
  return (
    <Page>
      <QueryView query={itemOf(useSites(), route.params.id)}>
        {(site) => (
          <>
            <PageOpening heading={site.name} />
            <PlaceCard site={site} />
            <CompanionsCard siteId={site.id} />
            <SiteBadgesCard siteId={site.id} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
