import { isoDate } from '../api/fields.ts';
import { asDigits, countDigits, DIGIT } from './digits.ts';
import { type Span, type TextPage, withoutOverlaps } from './page.ts';

/** No document is valid for longer than this. */
export const MAX_YEARS_AHEAD = 20;

const MONTHS = [
  'jan(?:eiro|uary)?',
  'fev(?:ereiro)?|feb(?:ruary)?',
  'mar(?:[cg]o|ch)?',
  'a[bp]r(?:il)?',
  'maio?|may',
  'jun(?:ho|e)?',
  'jul(?:ho|y)?',
  'ago(?:sto)?|aug(?:ust)?',
  'set(?:embro)?|sep(?:tember)?',
  'out(?:ubro)?|oct(?:ober)?',
  'nov(?:embro|ember)?',
  'dez(?:embro)?|dec(?:ember)?',
].map((names) => names.replace(/o/g, '(?:[o0]{1,2})').replace(/[il]/g, '[il1]').replace(/s/g, '[s5]'));

const MONTH_NAME = MONTHS.join('|');
const WHOLE_MONTHS = MONTHS.map((names) => new RegExp(`^(?:${names})$`));

const SHORT = `(${DIGIT}{1,2})`;
// "20 28" is a year that was split, not the year 2020.
const YEAR = String.raw`(${DIGIT}{4}|(?!(?:19|20) \d\d?(?![\w/.ª-]| (?:de|${MONTH_NAME})))${DIGIT}{2})`;
const MARK = ' ?[/.,|-] ?';
// A date in a sentence may run over the end of a line.
const JOINT = String.raw`(?:\s*de\s*|\.? ?[/.-]? ?|[/|il]{1,3})`;

// The stroke of "FEV/FEB" is often read as "I" or "1", which must not become the day of "FEB".
const ITS_TRANSLATION = `(?: ?[/|il17]{0,3} ?(?:${MONTH_NAME})| ?/ ?[a-z]{2,4})?`;
const DAY_BEFORE_NAME = String.raw`(?<!/|${MONTH_NAME})(\d\d|${DIGIT}\d|\d${DIGIT}(?![a-z])|\b\d)[º°]?`;

// Each gives the day, the month and the year.
const DAY_FIRST = [
  // Whoever prints the month as "03" prints two digits for the day, so "2/03" has lost one.
  `(?!${DIGIT}${MARK}0)${SHORT}${MARK}${SHORT}${MARK}${YEAR}`,
  `${DAY_BEFORE_NAME}${JOINT}(${MONTH_NAME})${ITS_TRANSLATION}${JOINT}${YEAR}`,
  String.raw`(\d\d) (\d\d) ((?:19|20)\d\d)`,
  // One of the two slashes was read as 1, 7, i or l, as in "12103/2028".
  String.raw`(?=\w{2}/|\w{5}/)(\d\d)[/17il](\d\d)[/17il]((?:19|20)\d\d)`,
];
const YEAR_FIRST = String.raw`(\d{4})-(\d\d)-(\d\d)`;

/** Keeps a pattern from matching a part of a longer number, such as an RG or a day split into "1 8". */
const standingAlone = (pattern: string): string =>
  String.raw`(?<![\d_]|\d[/.-])(?!(?<=\b[123] )\d\b)(?:(?=\d)|\b)${pattern}(?!\w|[/.-]\d)`;

export interface PrintedDate extends Span {
  date: string;
}

function dateOf([day = '', month = '', year = '']: string[], today: string): string | undefined {
  const named = WHOLE_MONTHS.findIndex((names) => names.test(month)) + 1;
  let fullYear = Number(asDigits(year));
  if (year.length === 2) fullYear += 2000 + fullYear > parseInt(today) + MAX_YEARS_AHEAD ? 1900 : 2000;
  const parts = [String(fullYear), named ? String(named) : asDigits(month), asDigits(day)];
  return isoDate.safeParse(parts.map((part) => part.padStart(2, '0')).join('-')).data;
}

export function printedDates(page: TextPage, today: string): PrintedDate[] {
  const matches = [
    ...page.find(standingAlone(YEAR_FIRST)).map((match) => ({ ...match, groups: match.groups.reverse() })),
    ...DAY_FIRST.flatMap((pattern) => page.find(standingAlone(pattern))),
  ];
  return withoutOverlaps(
    matches.flatMap(({ groups, ...span }) => {
      const date = countDigits(span.text) >= 3 && dateOf(groups, today);
      return date ? { ...span, date } : [];
    }),
  );
}
