import { isImprecise, placeAmong, type Site } from '@batente/domain';
import { Notice, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { SitePlan } from '../../components/maps/SitePlan';
import { useFormats } from '../../i18n/formats';
import { useAccount, useServices } from '../../runtime/contexts';
import type { DeviceLocation } from '../../services/services';

export function SiteStatus({
  sites,
  deviceLocation,
}: {
  sites: Site[];
  deviceLocation: DeviceLocation | undefined;
}): ReactNode {
  const { t } = useTranslation('clock');
  const { tones } = useTheme();
  const formats = useFormats();
  const { allowNoLocation } = useAccount().company;
  const { askForLocation } = useServices();
  const fix = deviceLocation?.status === 'found' ? deviceLocation.fix : null;
  const placement = fix && placeAmong(sites, fix);
  const site = placement?.site ?? sites[0];

  function sentence(): string {
    if (!deviceLocation) return t('place.locating');
    if (!fix) return t(allowNoLocation ? 'place.none' : 'place.missing');
    if (!placement) return t('place.noSites');
    return t(placement.outside ? 'place.outside' : 'place.inside', {
      site: placement.site.name,
      distance: formats.distance(placement.distanceM),
    });
  }
  const willBeFlagged = placement?.outside ?? (deviceLocation && !fix);

  return (
    <>
      {fix && isImprecise(fix) && !placement?.outside ? (
        <Notice
          tone="warning"
          icon="map-marker-question-outline"
          title={t('approximate.title')}
          action={askForLocation && { label: t('openSettings'), onPress: askForLocation }}
        >
          {t('approximate.text', { accuracy: formats.distance(fix.accuracyM) })}
        </Notice>
      ) : (
        <Text
          variant="labelLarge"
          style={{ textAlign: 'center', color: tones[willBeFlagged ? 'warning' : 'neutral'].ink }}
        >
          {sentence()}
        </Text>
      )}
      {site && <SitePlan site={site} fix={fix} style={{ flexGrow: 1, maxHeight: 240 }} />}
    </>
  );
}
