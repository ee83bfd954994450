import { addDays, firstOfMonth, formatDateRange, isoDate, periodInOrder } from '@batente/domain';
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
export const monthUpTo = (date: string): Period => ({ from: firstOfMonth(date), to: date });

interface Props {
  /** Absent for all dates. */
  value?: Period;
  onChange(period: Period): void;
  /** Offers all dates as a choice. */
  onClear?: () => void;
  /** The periods that may be chosen, where a list has a limit. */
  schema?: z.ZodType<Period, Period>;
}

function PeriodDialog({
  value,
  onChange,
  onClear,
  schema = periodFields,
  onClose,
}: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm(schema, value ?? monthUpTo(today), onChange);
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
        {onClear && (
          <Button kind="outlined" onPress={onClear} style={{ flexGrow: 1 }}>
            {t('period.all')}
          </Button>
        )}
      </Row>
      <DateField control={form.control} name="from" label={t('period.from')} />
      <DateField control={form.control} name="to" label={t('period.to')} />
    </Dialog>
  );
}

export function PeriodFilter({ value, onChange, onClear, schema }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const dates = value ? formatDateRange(value.from, value.to) : t('period.all');

  function choose(period?: Period): void {
    setOpen(false);
    if (period) onChange(period);
    else onClear?.();
  }
  return (
    <>
      <FilterButton
        icon="calendar-range"
        name={t('period.title')}
        value={dates}
        unset={!value}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PeriodDialog
          value={value}
          schema={schema}
          onChange={choose}
          onClear={onClear && choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
