import { minuteOf, type Punch, type PunchFlag } from '@batente/domain';
import type { IconName, Tone } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../i18n/formats';
import { StatusChip } from '../StatusChip';

const LOOKS: Record<PunchFlag, { tone: Tone; icon: IconName }> = {
  offline: { tone: 'neutral', icon: 'cloud-off-outline' },
  outside_site: { tone: 'error', icon: 'map-marker-alert-outline' },
  no_location: { tone: 'warning', icon: 'map-marker-off-outline' },
  imprecise_location: { tone: 'warning', icon: 'map-marker-question-outline' },
  mock_location: { tone: 'error', icon: 'map-marker-remove-outline' },
  clock_suspect: { tone: 'error', icon: 'clock-alert-outline' },
  face_blocked: { tone: 'warning', icon: 'lock-outline' },
  face_misses: { tone: 'warning', icon: 'head-question-outline' },
  face_abrupt: { tone: 'error', icon: 'head-alert-outline' },
  badge_only: { tone: 'warning', icon: 'badge-account-alert-outline' },
  site_not_allowed: { tone: 'error', icon: 'store-alert-outline' },
  late_sync: { tone: 'error', icon: 'calendar-alert' },
  accepted_by_hr: { tone: 'info', icon: 'account-check-outline' },
};

/** A punch's chips, for a `Row`. Where a sound location put it inside a site, one chip says so. */
export function PunchFlags({
  punch,
}: {
  punch: Pick<Punch, 'flags' | 'at'> & Partial<Pick<Punch, 'syncedAt' | 'siteId'>>;
}): ReactNode {
  const { t } = useTranslation('clock');
  const { duration } = useFormats();
  const delayMin = punch.syncedAt ? minuteOf(punch.syncedAt) - minuteOf(punch.at) : 0;
  // A newer server may raise flags that this app has no words for.
  const knownFlags = punch.flags.filter((flag) => flag in LOOKS);
  const isInside =
    Boolean(punch.siteId) &&
    !punch.flags.some(
      (flag) => flag === 'outside_site' || flag === 'site_not_allowed' || flag.endsWith('_location'),
    );
  return (
    <>
      {isInside && (
        <StatusChip tone="success" icon="map-marker-check-outline">
          {t('insideSite')}
        </StatusChip>
      )}
      {knownFlags.map((flag) => (
        <StatusChip key={flag} {...LOOKS[flag]}>
          {flag === 'offline' && delayMin > 0
            ? t('offlineFor', { delay: duration(delayMin) })
            : t(`flags.${flag}`)}
        </StatusChip>
      ))}
    </>
  );
}
