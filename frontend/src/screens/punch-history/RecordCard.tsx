import { formatMoment, MATCH_THRESHOLD, METHOD_NAMES, minuteOf, type Punch } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { DetailRow } from '../../components/lists/DetailRow';
import { useFormats, useLanguage } from '../../i18n/formats';

const percent = (score: number): string => `${Math.round(score * 100)}%`;

/** How a punch was made and how it reached the server. */
export function RecordCard({ punch }: { punch: Punch }): ReactNode {
  const { t } = useTranslation('punchHistory');
  const language = useLanguage();
  const { duration } = useFormats();
  const { nsr, at, syncedAt, timezone, method, matchScore } = punch;

  function delayUntil(arrival: string): string {
    const seconds = Math.round((Date.parse(arrival) - Date.parse(at)) / 1000);
    if (Math.abs(seconds) < 60) return `${Math.max(seconds, 0)} s`;
    const span = duration(Math.abs(minuteOf(arrival) - minuteOf(at)));
    return seconds > 0 ? span : t('record.datedAhead', { span });
  }
  return (
    <Card title={t('record.title')}>
      {nsr !== null && <DetailRow label="NSR" value={String(nsr)} />}
      <DetailRow label={t('record.method')} value={METHOD_NAMES[method][language]} />
      {method === 'face' && matchScore !== null && (
        <DetailRow
          label={t('record.score')}
          value={t('record.scoreValue', { score: percent(matchScore), least: percent(MATCH_THRESHOLD) })}
        />
      )}
      {method === 'face' && punch.livenessPassed && (
        <DetailRow label={t('record.liveness')} value={t('record.passed')} />
      )}
      <DetailRow label={t('record.madeAt')} value={formatMoment(timezone, at, 'timeWithSeconds')} />
      {punch.deviceAt && (
        <DetailRow
          label={t('record.deviceAt')}
          value={formatMoment(timezone, punch.deviceAt, 'timeWithSeconds')}
        />
      )}
      {method !== 'import' && syncedAt && (
        <>
          <DetailRow
            label={t('record.receivedAt')}
            value={formatMoment(timezone, syncedAt, 'timeWithSeconds')}
          />
          <DetailRow label={t('record.delay')} value={delayUntil(syncedAt)} />
        </>
      )}
      {punch.deviceId ? (
        <DetailRow
          label={t(method === 'import' ? 'record.recorder' : 'record.device')}
          value={punch.deviceId}
        />
      ) : null}
    </Card>
  );
}
