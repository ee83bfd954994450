import { addDays, wallClock } from '@batente/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/layouts/Row';
import { DateBand } from '../../components/lists/DateBand';
import { ListPage } from '../../components/lists/ListPage';
import { type Period, PeriodFilter } from '../../components/lists/PeriodFilter';
import { type OwnPunch, useOwnPunches, useOwnZone, usePunches } from '../../hooks/punches';
import { useServerNow } from '../../hooks/time';
import { useAccount } from '../../runtime/contexts';
import { OwnPunchCard } from './OwnPunchCard';

export function ReceiptsScreen(): ReactNode {
  const { t } = useTranslation('clock');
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

  return (
    <ListPage
      intro={t('receipts.intro')}
      list={{ ...listed, data: listed.data || punches.length > 0 ? punches : undefined }}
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
    </ListPage>
  );
}
