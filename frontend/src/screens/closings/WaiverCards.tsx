import type { ClosingRow } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Toggle } from '../../components/forms/Toggle';
import { Card } from '../../components/layouts/Card';
import { DetailRow } from '../../components/lists/DetailRow';
import { Quiet } from '../../components/Quiet';
import { useWaiveHolidayPay, useWaiveLostRest } from '../../hooks/closings';
import { useFormats } from '../../i18n/formats';

interface Props {
  kind: 'rest' | 'holiday';
  /** Those that go to payroll. */
  dates: string[];
  waivedDates: string[];
  closed: boolean;
  onChange(date: string, waived: boolean): void;
}

function WaiverCard({ kind, dates, waivedDates, closed, onChange }: Props): ReactNode {
  const { t } = useTranslation('closings', { keyPrefix: 'waivers' });
  const { longDate } = useFormats();
  if (dates.length + waivedDates.length === 0) return null;
  return (
    <Card title={t(`${kind}.title`)}>
      <Quiet>{`${t(`${kind}.rule`)} ${t(closed ? 'closed' : `${kind}.hint`)}`}</Quiet>
      {[...dates, ...waivedDates].sort().map((date) => {
        const applies = dates.includes(date);
        const state = t(`${kind}.${applies ? 'applied' : 'waived'}`);
        return closed ? (
          <DetailRow key={date} label={longDate(date)} value={state} />
        ) : (
          <Toggle
            key={date}
            label={longDate(date)}
            hint={state}
            value={applies}
            onChange={(on) => onChange(date, !on)}
          />
        );
      })}
    </Card>
  );
}

/** What the law proposes for a person's period, and HR may waive date by date. */
export function WaiverCards({ row: { personId: id, totals, closed } }: { row: ClosingRow }): ReactNode {
  const waiveHolidayPay = useWaiveHolidayPay();
  const waiveLostRest = useWaiveLostRest();
  return (
    <>
      <WaiverCard
        kind="holiday"
        dates={totals.paidHolidayDates}
        waivedDates={totals.waivedHolidayDates}
        closed={closed}
        onChange={(date, waived) => waiveHolidayPay.mutate({ params: { id, date }, body: { waived } })}
      />
      <WaiverCard
        kind="rest"
        dates={totals.lostRestDates}
        waivedDates={totals.waivedRestDates}
        closed={closed}
        onChange={(date, waived) => waiveLostRest.mutate({ params: { id, date }, body: { waived } })}
      />
    </>
  );
}
