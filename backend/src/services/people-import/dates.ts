import { addDays, foldForSearch } from '@batente/domain';

const MONTHS = [
  'jan',
  'fev feb',
  'mar',
  'abr apr',
  'mai may',
  'jun',
  'jul',
  'ago aug',
  'set sep',
  'out oct',
  'nov',
  'dez dec',
];
/** The day that spreadsheets count from. */
const SERIAL_ZERO = '1899-12-30';
const YEARS_AHEAD = 5;

/** "4 de março de 2024 08:00" gives 4, marco and 2024. */
function partsOf(text: string): string[] {
  const date = foldForSearch(text.slice(0, 60)).replace(/[t ]\d\d?:\d\d.*/, '');
  return (date.match(/\d+|[a-z]+/g) ?? []).filter((part) => part !== 'de');
}

/** A date as people write it, day first, in the form 2024-03-04. The caller checks that such a date exists. */
export function toIsoDate(text: string, today: string): string {
  if (/^\d{5}([.,]\d+)?$/.test(text)) return addDays(SERIAL_ZERO, parseInt(text));
  const parts =
    /^(\d\d)(\d\d)((?:19|20)\d\d)$/.exec(text)?.slice(1) ??
    /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ??
    partsOf(text);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return text;

  const [year, month, day] = /^\d{4}$/.test(first)
    ? [first, second, third]
    : /^\d/.test(first)
      ? [third, second, first]
      : [third, first, second];
  const monthNumber =
    Number(month) || MONTHS.findIndex((names) => names.split(' ').includes(month.slice(0, 3))) + 1;
  const century = year.length !== 2 ? '' : 2000 + Number(year) > parseInt(today) + YEARS_AHEAD ? '19' : '20';
  return `${century}${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

const TWO_SMALL_NUMBERS = /^(\d\d?)[/.-](\d\d?)[/.-]/;

export const dependsOnOrder = (text: string): boolean => TWO_SMALL_NUMBERS.test(text);

/** Some date can only be month first, like 11/13/2023, and none can only be day first. Its 3/4/2024 is then in doubt. */
export function looksMonthFirst(dates: string[]): boolean {
  const isOver12 = (position: number): boolean =>
    dates.some((text) => Number(TWO_SMALL_NUMBERS.exec(text)?.[position]) > 12);
  return isOver12(2) && !isOver12(1);
}
