import {
  addDays,
  type Closing,
  type ClosingPeriod,
  closingPeriod,
  establishmentName,
  formatDate,
  formatDateRange,
  gapBefore,
  type OpenItemCounts,
  periodAround,
  wallClock,
} from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { PeriodFilter } from '../../components/lists/PeriodFilter';
import { Quiet } from '../../components/Quiet';
import { StatusChip } from '../../components/StatusChip';
import { useClosingProgress, useActiveClosings } from '../../hooks/closings';
import { useEstablishments } from '../../hooks/organization';
import { useToday } from '../../hooks/time';
import { useAccount } from '../../runtime/contexts';
import { Progress } from '../legal-files/Progress';
import { ClosingFiles, TimesheetsButton, useButtonStyle } from '../timesheets/ClosingFiles';
import { DisputesButton } from '../timesheets/DisputesButton';
import { CloseDialog, ReopenDialog } from './ClosingDialogs';
import { OpenItemChips } from './open-items';

interface Props {
  period: ClosingPeriod;
  counts: Partial<OpenItemCounts> | undefined;
  onChange(period: ClosingPeriod): void;
}

function ClosingProgress({ closing }: { closing: Closing }): ReactNode {
  const { t } = useTranslation('closings');
  const { storedCount, peopleCount } = useClosingProgress(closing);
  if (peopleCount === 0) return <Progress>{t('starting')}</Progress>;
  return (
    <Progress fraction={storedCount / peopleCount}>{t('progress', { storedCount, peopleCount })}</Progress>
  );
}

/** The closings that have some of the period's dates or people, and so keep it from closing as a whole. */
function PartlyClosed({ closings, onChange }: { closings: Closing[] } & Pick<Props, 'onChange'>): ReactNode {
  const { t } = useTranslation('closings');
  const establishments = useEstablishments().data ?? [];
  return (
    <Row>
      <Quiet>{t('partlyClosed')}</Quiet>
      {closings.map((closing) => (
        <Button key={closing.id} kind="text" icon="lock-outline" onPress={() => onChange(closing)}>
          {[
            formatDateRange(closing.from, closing.to),
            ...establishments
              .filter(({ id }) => id === closing.establishmentId)
              .map((each) => establishmentName(each, establishments)),
          ].join(' · ')}
        </Button>
      ))}
    </Row>
  );
}

/** Which period is shown, how it stands, and the button that closes or reopens it. */
export function PeriodCard({ period, counts, onChange }: Props): ReactNode {
  const { t } = useTranslation(['closings', 'timesheets']);
  const buttonStyle = useButtonStyle();
  const { cutOffDay = null, timezone } = useAccount().company;
  const { from, to, establishmentId = null } = period;
  const ended = to < useToday();
  const [dialog, setDialog] = useState<'close' | 'reopen'>();
  const closings = useActiveClosings(establishmentId);
  const overlapping = closings?.filter((other) => other.from <= to && other.to >= from);
  const closing = overlapping?.find(
    (other) =>
      other.from === from && other.to === to && [null, establishmentId].includes(other.establishmentId),
  );
  const isOpen = overlapping?.length === 0;
  const gap = isOpen && ended && gapBefore(period, closings ?? []);
  const turnTo = (date: string): void =>
    onChange({ establishmentId, ...periodAround(date, cutOffDay, closings ?? []) });

  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.dates}>
          <IconButton icon="chevron-left" label={t('previous')} onPress={() => turnTo(addDays(from, -1))} />
          <View style={styles.shrink}>
            <PeriodFilter
              schema={closingPeriod}
              value={{ from, to }}
              onChange={(dates) => onChange({ establishmentId, ...dates })}
            />
          </View>
          <IconButton icon="chevron-right" label={t('next')} onPress={() => turnTo(addDays(to, 1))} />
        </View>
        <Row style={styles.status}>
          {closing?.state === 'closed' && (
            <StatusChip tone="success" icon="lock-outline">
              {t('closedBy', {
                date: formatDate(wallClock(timezone, closing.createdAt).date),
                name: closing.authorName,
              })}
            </StatusChip>
          )}
          {isOpen && (
            <StatusChip tone="info" icon="lock-open-variant-outline">
              {ended ? t('open') : t('running', { date: formatDate(addDays(to, 1)) })}
            </StatusChip>
          )}
          {counts && <OpenItemChips counts={counts} />}
          {isOpen && <DisputesButton from={from} to={to} />}
        </Row>
        {isOpen && (
          <Row style={styles.actions}>
            <TimesheetsButton period={period} label={t('timesheets:draftsPdf')} />
            {ended && (
              <Button icon="lock-outline" onPress={() => setDialog('close')} style={buttonStyle}>
                {t('close.action')}
              </Button>
            )}
          </Row>
        )}
      </Row>
      {closing?.state === 'closing' && <ClosingProgress closing={closing} />}
      {overlapping && !closing && !isOpen && <PartlyClosed closings={overlapping} onChange={onChange} />}
      {Boolean(counts?.late_punch) && <Quiet>{t('latePunchesHint')}</Quiet>}
      {gap && (
        <Notice tone="warning" action={{ label: t('gap.action'), onPress: () => turnTo(gap.from) }}>
          {t('gap.text', { dates: formatDateRange(gap.from, gap.to) })}
        </Notice>
      )}
      {closing?.state === 'closed' && (
        <Row>
          <ClosingFiles period={period} closingId={closing.id} />
          <Button
            kind="text"
            icon="lock-open-variant-outline"
            onPress={() => setDialog('reopen')}
            style={buttonStyle}
          >
            {t('reopen.action')}
          </Button>
        </Row>
      )}
      {dialog === 'close' && <CloseDialog period={period} onClose={() => setDialog(undefined)} />}
      {dialog === 'reopen' && closing && (
        <ReopenDialog closing={closing} onClose={() => setDialog(undefined)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8, paddingHorizontal: 12 },
  dates: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexGrow: 1,
    flexShrink: 1,
    marginHorizontal: -12,
  },
  shrink: { flexShrink: 1 },
  // It takes nearly all the spare room in a wide row, and the others fill their own lines in a narrow one.
  status: { flexGrow: 1000, flexShrink: 1, flexBasis: 260 },
  actions: { flexGrow: 1, flexShrink: 1 },
});
