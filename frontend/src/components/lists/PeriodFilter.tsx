import { addDays, formatDate, isoDate, periodInOrder } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useToday } from '../../hooks/time';
import { DateField } from '../forms/fields';
import { useForm } from '../forms/use-form';
import { Row } from '../layouts/Row';
import { Dialog } from '../modals/Dialog';
import { FilterButton } from './FilterButton';

const periodFields = z.object({ from: isoDate, to: isoDate }).check(periodInOrder);
export type Period = z.output<typeof periodFields>;

/** From the first of a date's month up to that date. */
export const monthUpTo = (date: string): Period => ({ from: `${date.slice(0, 8)}01`, to: date });

interface Props {
  value: Period;
  onChange(period: Period): void;
}

function PeriodDialog({ value, onChange, onClose }: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm(periodFields, value, onChange);
  const shortcuts = [
    ['today', { from: today, to: today }],
    ['lastWeek', { from: addDays(today, -6), to: today }],
    ['thisMonth', monthUpTo(today)],
    ['lastMonth', monthUpTo(addDays(monthUpTo(today).from, -1))],
  ] as const;

  return (
    <Dialog title={t('period.title')} onClose={onClose} action={{ label: t('apply'), onPress: form.submit }}>
      <Row>
        {shortcuts.map(([name, period]) => (
          <Button key={name} kind="outlined" onPress={() => onChange(period)} style={{ flexGrow: 1 }}>
            {t(`period.${name}`)}
          </Button>
        ))}
      </Row>
      <DateField control={form.control} name="from" label={t('period.from')} />
      <DateField control={form.control} name="to" label={t('period.to')} />
    </Dialog>
  );
}

export function PeriodFilter({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const dates = [...new Set([value.from, value.to])].map(formatDate).join(' – ');

  function choose(period: Period): void {
    setOpen(false);
    onChange(period);
  }
  return (
    <>
      <FilterButton
        icon="calendar-range"
        name={t('period.title')}
        value={dates}
        onPress={() => setOpen(true)}
      />
      {open && <PeriodDialog value={value} onChange={choose} onClose={() => setOpen(false)} />}
    </>
  );
}
