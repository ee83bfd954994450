import { formatDate, formatDateRange, type Justification, wallClock } from '@batente/domain';
import { Notice, useTheme } from '@batente/ui';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { DetailRow } from '../../components/lists/DetailRow';
import { Fact } from '../../components/lists/Fact';
import { Quiet } from '../../components/Quiet';
import { UploadViewer } from '../../components/uploads/UploadViewer';
import { useAccount } from '../../runtime/contexts';

/** What a justification asks for. */
export function requestsOf(
  justification: Justification,
  t: TFunction<'justifications'>,
): { label: string; value: string }[] {
  const { addedTimes, disregardedTime, movedTime, movedTo, excusesTime, fromTime, toTime } = justification;
  const requests = [
    [t('addedTime', { count: addedTimes.length }), addedTimes.join(', ')],
    [t('disregardedPunch'), disregardedTime],
    [t('movedPunch'), movedTo && `${movedTime} → ${formatDate(movedTo)}`],
    [t('excuse'), excusesTime && (fromTime ? `${fromTime}–${toTime}` : t('allHours'))],
  ] as const;
  return requests.flatMap(([label, value]) => (value ? { label, value } : []));
}

export function JustificationDetails({
  justification,
  compact,
}: {
  justification: Justification;
  compact?: boolean;
}): ReactNode {
  const { t } = useTranslation('justifications');
  const { colors } = useTheme();
  const { timezone } = useAccount().company;
  const { date, endDate, state, imported, text, files, attachments, comment, annulment } = justification;
  const dateOf = (moment: string): string => formatDate(wallClock(timezone, moment).date);
  const details = [
    { label: t(endDate > date ? 'dates' : 'date'), value: formatDateRange(date, endDate) },
    ...requestsOf(justification, t),
    { label: t('sentOn'), value: imported ? null : dateOf(justification.createdAt) },
    { label: t('sentBy'), value: justification.authorName },
    { label: t('decidedBy'), value: justification.reviewerName },
  ];

  return (
    <>
      {details.map(({ label, value }) =>
        value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
      {text ? (
        <Text
          selectable
          variant="bodyMedium"
          style={[styles.inset, { backgroundColor: colors.surfaceVariant }]}
        >
          {text}
        </Text>
      ) : null}
      {imported && <Quiet>{t('imported')}</Quiet>}
      {justification.batchId ? <Quiet>{t('inBatch')}</Quiet> : null}
      {files.map((file) => (
        <UploadViewer key={file.id} upload={file} compact={compact} />
      ))}
      {attachments.length > files.length && (
        <Fact icon="paperclip">{t('hiddenFiles', { count: attachments.length })}</Fact>
      )}
      {comment ? (
        <Notice
          tone={state === 'rejected' ? 'warning' : 'neutral'}
          icon="comment-text-outline"
          title={t('comment')}
        >
          {comment}
        </Notice>
      ) : null}
      {annulment && (
        <Notice
          tone="neutral"
          icon="cancel"
          title={t('annulledBy', { name: annulment.byName, date: dateOf(annulment.at) })}
        >
          {annulment.comment}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({ inset: { padding: 12, borderRadius: 8, overflow: 'hidden' } });
