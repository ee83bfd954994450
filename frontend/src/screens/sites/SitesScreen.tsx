import { type Companion, foldForSearch, formatCoordinates } from '@batente/domain';
import { Icon } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { Fact } from '../../components/lists/Fact';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { ListPage } from '../../components/lists/ListPage';
import { SearchBar } from '../../components/lists/SearchBar';
import { StatusChip } from '../../components/StatusChip';
import { useCompanions, useSites } from '../../hooks/sites';
import type { ScreenProps } from '../../navigation/screen';

const SEARCH_FROM = 7;

function DeviceFacts({ companions }: { companions: Companion[] }): ReactNode {
  const { t } = useTranslation('qr');
  const offline = companions.filter(({ online }) => !online).length;
  if (companions.length === 0) return null;
  return (
    <Row>
      <Fact icon="qrcode">{t('devices.count', { count: companions.length })}</Fact>
      {offline > 0 && (
        <StatusChip tone="warning" icon="cloud-off-outline">
          {t('devices.offlineCount', { offline })}
        </StatusChip>
      )}
    </Row>
  );
}

export function SitesScreen({ navigation }: ScreenProps<'Sites'>): ReactNode {
  const { t } = useTranslation(['sites', 'common']);
  const [search, setSearch] = useState('');
  const sites = useSites();
  const count = sites.data?.length ?? 0;
  const wanted = foldForSearch(search.trim());
  const companions = useCompanions().data ?? [];
  const add = { label: t('add'), onPress: () => navigation.navigate('NewSite') };
  return (
    <ListPage
      intro={t('intro')}
      list={{ ...sites, data: sites.data?.filter(({ name }) => foldForSearch(name).includes(wanted)) }}
      keyOf={(site) => site.id}
      renderItem={(site) => (
        <Card onPress={() => navigation.navigate('Site', { id: site.id })}>
          <ItemHeading icon="map-marker-outline" title={site.name} subtitle={formatCoordinates(site)}>
            <Icon name="chevron-right" />
          </ItemHeading>
          <Fact icon="radius-outline">{t('radiusOf', { metres: site.radiusM })}</Fact>
          <DeviceFacts companions={companions.filter(({ siteId }) => siteId === site.id)} />
        </Card>
      )}
      empty={
        count > 0
          ? { icon: 'map-search-outline', title: t('common:noResults') }
          : { icon: 'map-marker-radius-outline', title: t('empty.title'), text: t('empty.text'), action: add }
      }
      add={add}
    >
      {(count >= SEARCH_FROM || search !== '') && (
        <SearchBar label={t('search')} value={search} onChange={setSearch} />
      )}
    </ListPage>
  );
}
