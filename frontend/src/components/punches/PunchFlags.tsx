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
  const isInside =
    Boolean(punch.siteId) &&
    !punch.flags.some((flag) => flag === 'outside_site' || flag.endsWith('_location'));
  return (
    <>
      {isInside && (
        <StatusChip tone="success" icon="map-marker-check-outline">
          {t('insideSite')}
        </StatusChip>
      )}
      {punch.flags.map((flag) => (
        <StatusChip key={flag} {...LOOKS[flag]}>
          {flag === 'offline' && delayMin > 0
            ? t('offlineFor', { delay: duration(delayMin) })
            : t(`flags.${flag}`)}
        </StatusChip>
      ))}
    </>
  );
}
