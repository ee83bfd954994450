import { dayOfDate } from '../time/calendar.ts';
import { citesAnother, type DocumentKind } from './document-kinds.ts';
import { type Span, type TextPage, unanimous, withoutOverlaps, words } from './page.ts';
import { pairWithLabels } from './pairing.ts';
import { machineReadableZone } from './passport-zone.ts';
import { MAX_YEARS_AHEAD, type PrintedDate, printedDates } from './printed-dates.ts';

const YEAR_DAYS = 365.25;

// Nobody may work before 14, so a more recent date is not the holder's birth.
const WORKING_AGE = 14;

// The first to match wins, which keeps "demissão" from being read as a slip for "emissão".
const LABELS = {
  birth: String.raw`~nascimento|nascid[oa](?:\(a\))?|nasc|dn|(?:date of )?birth`,
  unrelated: String.raw`admissao|demissao|(?:1\S?|primeira) ~habilitacao|inicio|vigencia inicial|a partir de|retorno|leitura|(?:proximo|ultimo) exame`,
  expiry:
    '~validade|~vencimento|~vigencia|~valido ate|~valida ate|valid[oa] de|vence|expira|venc|val|(?:date of )?~expiry(?: date)?|valid until',
  issue: '~emissao|~expedicao|ex[a-z]{3}icao|~emitido|~expedido|(?:date of )?issue(?: date)?',
  // What a certificate attests. Its date stands in where no issue date is printed.
  event:
    'exame(?: clinico| medico)?|~conclusao|~concluido|~realizacao|~realizado|data de ~inscricao|(?<!nasc\\w{0,6}\\W{1,80})data(?=:|$|\\s\\s)',
};
type Meaning = keyof typeof LABELS;

const COMPLEMENT = '(?: d[aeo] [a-z]+)?';
const TRANSLATION = '(?: ?/ ?(?:date of [a-z]+|[a-z]+ date|issue|expiry|validity))?';

/** What follows the first date of "01/02/2026 a 31/01/2027", even if the second cannot be read. */
const PERIOD_JOINT = /^\s+(a|ate|-)\s+(?=\w{1,2}(?:[/.-]| de ))/;

const wholeLabel = (pattern: string): string =>
  words(`(?:data (?:d[aeo] )?)?(?:${pattern})(?: em| ate)?`) + COMPLEMENT + TRANSLATION;

const yearsBetween = (from: string, to: string): number => (dayOfDate(to) - dayOfDate(from)) / YEAR_DAYS;

/** Documents run for whole years, give or take the last day. */
function areWholeYearsApart(from: string, to: string): boolean {
  const years = yearsBetween(from, to);
  return years > 0.5 && Math.abs(years - Math.round(years)) * YEAR_DAYS < 2;
}

/** For a date in a sentence. A dateline is the "Campinas, 3 de março de 2026" above a signature. */
function meaningAfter(openingWords: string): 'birth' | 'dateline' | 'unlabelled' {
  if (/\bnasc\D*$/.test(openingWords)) return 'birth';
  return /^[a-z][a-z /'-]{2,40}, ?$/.test(openingWords) ? 'dateline' : 'unlabelled';
}

/** The label of a cited document's date, or of the day that a bill falls due. */
function datesSomethingElse(page: TextPage, kind: DocumentKind, label: Span): boolean {
  const lineSoFar = page.text.slice(label.start - label.column, label.end);
  return citesAnother(kind, lineSoFar) || (label.text.includes('venc') && page.text.includes('r$'));
}

function datesByMeaning(
  page: TextPage,
  kind: DocumentKind,
  today: string,
): Record<Meaning | 'dateline' | 'unlabelled', string[]> {
  const labels = withoutOverlaps(
    Object.entries(LABELS).flatMap(([meaning, pattern]) =>
      page.find(wholeLabel(pattern)).map((span) => ({ ...span, meaning: meaning as Meaning })),
    ),
  );
  const dates = printedDates(page, today);
  const pairs = pairWithLabels(page, labels, dates);

  const found: ReturnType<typeof datesByMeaning> = {
    birth: [],
    unrelated: [],
    expiry: [],
    issue: [],
    event: [],
    dateline: [],
    unlabelled: [],
  };
  let periodEnd: PrintedDate | undefined;
  for (const printed of dates) {
    const label = pairs.get(printed);
    const meaning = label?.meaning ?? meaningAfter(page.cellAround(printed).before);
    if (label ? meaning !== 'birth' && datesSomethingElse(page, kind, label) : printed === periodEnd)
      continue;

    const joint = PERIOD_JOINT.exec(page.text.slice(printed.end))?.[0];
    periodEnd = joint ? dates.find(({ start }) => start === printed.end + joint.length) : undefined;
    const meant = joint && ['expiry', 'event'].includes(meaning) ? periodEnd : printed;
    if (meant) found[meaning].push(meant.date);
  }
  return found;
}

/** Small labels are the first thing that a photo loses, so on a kind of document that `expires`, the calendar helps. */
export function documentDates(
  page: TextPage,
  kind: DocumentKind,
  today: string,
): { issuedOn: string | null; expiresOn: string | null } {
  const { birth, expiry, issue, event, dateline, unlabelled } = datesByMeaning(page, kind, today);
  const isRecent = (date: string): boolean => yearsBetween(date, today) < WORKING_AGE;
  const bestOf = (sources: string[][], isPossible: (date: string) => boolean): string | null =>
    unanimous(
      (sources.find((dates) => dates.length > 0) ?? []).filter(
        (date) => isPossible(date) && !birth.includes(date),
      ),
    );

  const expiresOn = bestOf(
    [
      machineReadableZone(page).map((zone) => zone.expiresOn),
      expiry,
      unlabelled.filter((date) => kind.expires && date > today),
    ],
    (date) => isRecent(date) && yearsBetween(today, date) <= MAX_YEARS_AHEAD,
  );
  const issuedOn = bestOf(
    [
      issue,
      dateline.filter(isRecent),
      event.filter(isRecent),
      unlabelled.filter((date) => expiresOn && isRecent(date) && areWholeYearsApart(date, expiresOn)),
    ],
    (date) => date <= today,
  );

  const contradict = issuedOn && expiresOn && expiresOn < issuedOn;
  return contradict ? { issuedOn: null, expiresOn: null } : { issuedOn, expiresOn };
}
