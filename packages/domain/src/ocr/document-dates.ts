import { dayOfDate } from '../time/calendar.ts';
import { type TextPage, unanimous, withoutOverlaps, words } from './page.ts';
import { pairWithLabels } from './pairing.ts';
import { machineReadableZone } from './passport-zone.ts';
import { MAX_YEARS_AHEAD, printedDates } from './printed-dates.ts';

const YEAR_DAYS = 365.25;

// Nobody may work before 14, so a more recent date is not the holder's birth.
const WORKING_AGE = 14;

// The first to match wins, which keeps "demissão" from being read as a slip for "emissão".
const LABELS = {
  birth: String.raw`~nascimento|nascid[oa](?:\(a\))?|nasc|dn|(?:date of )?birth`,
  unrelated: String.raw`admissao|demissao|(?:1\S?|primeira) ~habilitacao|inicio|retorno|leitura|(?:proximo|ultimo) exame`,
  expiry:
    '~validade|~vencimento|~vigencia|~valido ate|~valida ate|valid[oa] de|vence|expira|venc|val|(?:date of )?~expiry(?: date)?|valid until',
  issue: '~emissao|~expedicao|ex[a-z]{3}icao|~emitido|~expedido|(?:date of )?issue(?: date)?',
  // What a certificate attests. Its date stands in where no issue date is printed.
  event:
    'exame(?: clinico| medico)?|~conclusao|~concluido|~realizacao|~realizado|data de ~inscricao|data(?=:|$|\\s\\s)',
};
type Meaning = keyof typeof LABELS;

const COMPLEMENT = '(?: d[aeo] [a-z]+)?';
const TRANSLATION = '(?: ?/ ?(?:date of [a-z]+|[a-z]+ date|issue|expiry|validity))?';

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

function datesByMeaning(
  page: TextPage,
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
  dates.forEach((printed, index) => {
    const next = dates[index + 1];
    const opensPeriod = next && /^ (a|ate|-) $/.test(page.text.slice(printed.end, next.start));
    const meaning = pairs.get(printed)?.meaning ?? meaningAfter(page.cellAround(printed).before);
    found[meaning].push(opensPeriod && ['expiry', 'event'].includes(meaning) ? next.date : printed.date);
  });
  return found;
}

/** Small labels are the first thing that a photo loses, so on a kind of document that `expires`, the calendar helps. */
export function documentDates(
  page: TextPage,
  today: string,
  expires: boolean,
): { issuedOn: string | null; expiresOn: string | null } {
  const { birth, expiry, issue, event, dateline, unlabelled } = datesByMeaning(page, today);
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
      unlabelled.filter((date) => expires && date > today),
    ],
    (date) => yearsBetween(today, date) <= MAX_YEARS_AHEAD,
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
