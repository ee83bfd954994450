import { addDays, wallClock } from '@batente/domain';
import { Notice } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/layouts/Row';
import { DateBand } from '../../components/lists/DateBand';
import { ListPage } from '../../components/lists/ListPage';
import { type Period, PeriodFilter } from '../../components/lists/PeriodFilter';
import { useIsOnline } from '../../hooks/account';
import { useMessages } from '../../hooks/messages';
import { type OwnPunch, useOwnPunches, useOwnZone, usePunches } from '../../hooks/punches';
import { useServerNow } from '../../hooks/time';
import { useAccount } from '../../runtime/contexts';
import { OwnPunchCard } from './OwnPunchCard';

export function ReceiptsScreen(): ReactNode {
  const { t } = useTranslation(['clock', 'common']);
  const { describe } = useMessages();
  const online = useIsOnline();
  const zone = useOwnZone();
  const today = wallClock(zone, useServerNow()).date;
  const [chosen, setChosen] = useState<Period>();
  const period = chosen ?? { from: addDays(today, -30), to: today };
  const listed = usePunches({ personId: useAccount().person.id, ...period });

  const dateOf = (punch: OwnPunch): string => wallClock(punch.timezone ?? zone, punch.at).date;
  // A punch that the server does not have yet shows whatever the period.
  const punches = useOwnPunches(listed.data).filter(
    (punch) => punch.state !== 'synced' || (dateOf(punch) >= period.from && dateOf(punch) <= period.to),
  );
  const onlyFromDevice = !listed.data && punches.length > 0;

  return (
    <ListPage
      intro={t('receipts.intro')}
      list={{ ...listed, data: listed.data || onlyFromDevice ? punches : undefined }}
      keyOf={(punch) => punch.id}
      renderItem={(punch, previous) => (
        <>
          <DateBand date={dateOf(punch)} previousDate={previous && dateOf(previous)} />
          <OwnPunchCard punch={punch} zone={zone} />
        </>
      )}
      empty={{ icon: 'receipt-text-outline', title: t('receipts.empty'), text: t('receipts.emptyText') }}
    >
      <Row>
        <PeriodFilter value={period} onChange={setChosen} />
      </Row>
      {/* Offline, the app's banner already says so. */}
      {onlyFromDevice && online && listed.error && (
        <Notice
          tone="warning"
          title={t('receipts.onlyFromDevice')}
          action={{ label: t('common:retry'), kind: 'outlined', onPress: () => void listed.refetch() }}
        >
          {describe(listed.error)}
        </Notice>
      )}
    </ListPage>
  );
}
