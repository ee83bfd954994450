import { foldForSearch } from '../language.ts';

const MONTH_NAMES = [
  'jan',
  'fev|feb',
  'mar',
  'abr|apr',
  'mai|may',
  'jun',
  'jul',
  'ago|aug',
  'set|sep',
  'out|oct',
  'nov',
  'dez|dec',
].map((start) => new RegExp(`^(${start})`));

/** "2021-03", from "03/2021", "3-2021", "2021-03", "15/03/2021", "mar/2021" or "março de 2021". Otherwise null. */
export function readYearMonth(text: string): string | null {
  const parts = foldForSearch(text)
    .replace(/^(\d\d)(\d{4})$/, '$1/$2')
    .split(/[^a-z\d]+/)
    .filter((part) => part && part !== 'de');
  const [year = '', month = ''] = /^\d{4}$/.test(parts[0] ?? '') ? parts : parts.reverse();
  const number = /^\d\d?$/.test(month)
    ? Number(month)
    : MONTH_NAMES.findIndex((name) => name.test(month)) + 1;
  const isMonth = parts.length <= 3 && /^(19|20)\d\d$/.test(year) && number >= 1 && number <= 12;
  return isMonth ? `${year}-${String(number).padStart(2, '0')}` : null;
}
