import { fixOf, placeAmong, type Punch } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { DetailRow } from '../../components/lists/DetailRow';
import { SitePlan } from '../../components/maps/SitePlan';
import { Quiet } from '../../components/Quiet';
import { useFormats } from '../../i18n/formats';

/** Where a punch was made, against the site as it was then. */
export function PlaceCard({ punch }: { punch: Punch }): ReactNode {
  const { t } = useTranslation(['punchHistory', 'sharedClock']);
  const { distance } = useFormats();
  const { site } = punch;
  const fix = fixOf(punch);
  const placement = fix && site && placeAmong([site], fix);

  function verdict(): string {
    if (!fix && site && punch.method !== 'qr') return t('sharedClock:madeOn', { site: site.name });
    if (!fix) return site ? t('place.scannedOnly', { site: site.name }) : t('place.unknown');
    if (!placement) return t('place.noSites');
    if (punch.method === 'qr' && placement.outside)
      return t('place.scannedAway', { site: placement.site.name });
    const beyondRadius = placement.distanceM > placement.site.radiusM;
    const where = placement.outside ? 'outside' : beyondRadius ? 'withinAccuracy' : 'inside';
    return t(`place.${where}`, { site: placement.site.name });
  }
  return (
    <Card title={t('place.title')}>
      <Quiet>{verdict()}</Quiet>
      {placement && (
        <>
          <SitePlan site={placement.site} fix={fix} style={{ height: 220 }} />
          <DetailRow label={t('place.distance')} value={distance(placement.distanceM)} />
          <DetailRow label={t('place.radius')} value={distance(placement.site.radiusM)} />
        </>
      )}
      {fix && (
        <>
          <DetailRow
            label={t('place.accuracy')}
            value={punch.accuracyM === null ? t('place.notReported') : `± ${distance(punch.accuracyM)}`}
          />
          <DetailRow label={t('place.coordinates')} value={`${fix.lat.toFixed(5)}, ${fix.lng.toFixed(5)}`} />
        </>
      )}
    </Card>
  );
}
