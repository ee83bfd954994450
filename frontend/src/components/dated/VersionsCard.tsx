import { formatDate, SINCE_ALWAYS, versionOn } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUndoChange } from '../../hooks/impact';
import { useToday } from '../../hooks/time';
import { IconButton } from '../IconButton';
import { Card } from '../layouts/Card';
import { HistoryEntry } from './HistoryEntry';

export interface VersionsCardProps<Version> {
  record: { id: string; versions: Version[] };
  removeRoute: 'deleteScheduleVersion' | 'deletePayRulesVersion';
  onCorrect(effectiveOn: string): void;
  renderFacts(version: Version): ReactNode;
}

/** The versions of a schedule or of pay rules, newest first. */
export function VersionsCard<Version extends { effectiveOn: string }>({
  record: { id, versions },
  removeRoute,
  onCorrect,
  renderFacts,
}: VersionsCardProps<Version>): ReactNode {
  const { t } = useTranslation('dated');
  const today = useToday();
  const undo = useUndoChange(removeRoute);

  const askToRemove = (date: string): Promise<void> =>
    undo(
      { id, date },
      {
        title: t('versions.removeTitle', { date: formatDate(date) }),
        text: t('versions.removeText'),
        confirmLabel: t('versions.remove'),
      },
    );

  return (
    <Card title={t('versions.title')}>
      {[...versions].reverse().map((version) => {
        const { effectiveOn } = version;
        const isFirst = effectiveOn === SINCE_ALWAYS;
        const title = isFirst ? t('fromStart') : t('from', { date: formatDate(effectiveOn) });
        return (
          <HistoryEntry
            key={effectiveOn}
            title={title}
            inForce={version === versionOn(versions, today)}
            planned={effectiveOn > today}
            actions={
              <>
                <IconButton
                  icon="pencil-outline"
                  label={`${t('versions.correct')}: ${title}`}
                  onPress={() => onCorrect(effectiveOn)}
                />
                {!isFirst && (
                  <IconButton
                    icon="delete-outline"
                    label={`${t('versions.remove')}: ${title}`}
                    onPress={() => askToRemove(effectiveOn)}
                  />
                )}
              </>
            }
          >
            {renderFacts(version)}
          </HistoryEntry>
        );
      })}
    </Card>
  );
}
