import { formatBalance, formatHours, type PayrollTotals } from '@batente/domain';
import type { Tone } from '@batente/ui';
import { useTranslation } from 'react-i18next';

interface Figure {
  key: string;
  title: string;
  /** Null when it is zero. */
  value: (totals: PayrollTotals) => string | number | null;
  tone?: Tone;
  /** A table that is short of room leaves it out unless somebody has it. */
  rare?: boolean;
}

const hoursOrNull = (minutes = 0): string | null => (minutes === 0 ? null : formatHours(minutes));

/** The figures of a person's period, with one for each of the overtime rates. */
export function useFigures(percents: number[]): Figure[] {
  const { t } = useTranslation('closings');
  const overtime = [...new Set(percents)]
    .sort((a, b) => a - b)
    .map((percent): Figure => ({
      key: `overtime${percent}`,
      title: t('figures.overtime', { percent }),
      value({ hours }) {
        const rate = hours.overtime.find((each) => each.percent === percent);
        return hoursOrNull(rate && rate.day + rate.night);
      },
      rare: true,
    }));
  return [
    { key: 'expected', title: t('figures.expected'), value: ({ hours }) => formatHours(hours.expected) },
    { key: 'worked', title: t('figures.worked'), value: ({ workedMin }) => formatHours(workedMin) },
    {
      key: 'excused',
      title: t('figures.excused'),
      value: ({ hours }) => hoursOrNull(hours.excused),
      rare: true,
    },
    ...overtime,
    {
      key: 'night',
      title: t('figures.night'),
      value: ({ hours }) => hoursOrNull(hours.nightReduced),
      rare: true,
    },
    {
      key: 'missing',
      title: t('figures.missing'),
      value: ({ hours }) => hoursOrNull(hours.missing),
      tone: 'error',
    },
    {
      key: 'absences',
      title: t('figures.absences'),
      value: ({ absentDates }) => absentDates.length || null,
      tone: 'error',
    },
    {
      key: 'lostRest',
      title: t('figures.lostRest'),
      value: ({ lostRestDates }) => lostRestDates.length || null,
      tone: 'error',
    },
    {
      key: 'holiday',
      title: t('figures.holiday'),
      value: ({ holidayMin }) => hoursOrNull(holidayMin),
      rare: true,
    },
    {
      key: 'waivedHolidays',
      title: t('figures.waivedHolidays'),
      value: ({ waivedHolidayDates }) => waivedHolidayDates.length || null,
      rare: true,
    },
    {
      key: 'breakShort',
      title: t('figures.breakShort'),
      value: ({ hours }) => hoursOrNull(hours.breakShort),
      rare: true,
    },
    {
      key: 'restShort',
      title: t('figures.restShort'),
      value: ({ hours }) => hoursOrNull(hours.restShort),
      rare: true,
    },
    {
      key: 'bank',
      title: t('figures.bank'),
      value: ({ bank }) => bank && formatBalance(bank.balanceMin),
      rare: true,
    },
    {
      key: 'bankPaid',
      title: t('figures.bankPaid'),
      value: ({ bank }) => hoursOrNull(bank?.paidMin),
      rare: true,
    },
    {
      key: 'bankDeducted',
      title: t('figures.bankDeducted'),
      value: ({ bank }) => hoursOrNull(bank?.deductedMin),
      rare: true,
    },
  ];
}

export const percentsIn = ({ hours }: PayrollTotals): number[] =>
  hours.overtime.map(({ percent }) => percent);
