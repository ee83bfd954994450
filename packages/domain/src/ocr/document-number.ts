import { countDigits } from './digits.ts';
import type { NumberKind } from './document-kinds.ts';
import { overlap, type Span, type TextPage, unanimous } from './page.ts';
import { pairWithLabels } from './pairing.ts';
import { machineReadableZone } from './passport-zone.ts';

const MIN_DIGITS = 4;
const MAX_LENGTH = 32;

function numbersOf(kind: NumberKind, page: TextPage, dates: Span[]): string[] {
  const printed = page
    .find(String.raw`(?<!\w|\d[.,/-]|\w[/-])(?:${kind.shape})(?!\w|,\d| ?[./-] ?[\d_]|[\]!/-])`)
    .filter((span) => countDigits(span.text) >= MIN_DIGITS && !dates.some((date) => overlap(span, date)))
    .map((span) => ({ ...span, number: kind.tidy(span.text) }))
    .filter(({ number }) => number.length <= MAX_LENGTH);
  const labelled = [...pairWithLabels(page, page.find(kind.label), printed).keys()];
  const proven = printed.filter(({ number }) => kind.proves?.(number));

  const best = [
    labelled.filter((candidate) => proven.includes(candidate)),
    // Letters are taken for digits only where the check digits agree.
    labelled.filter(({ text, number }) => countDigits(text) === countDigits(number)),
    proven,
  ].find((candidates) => candidates.length > 0);
  return best?.map(({ number }) => number) ?? [];
}

/** The document's own number, as opposed to the others that are printed on it. */
export function documentNumber(page: TextPage, kind: NumberKind, dates: Span[]): string | null {
  const number = machineReadableZone(page)[0]?.number ?? unanimous(numbersOf(kind, page, dates));
  return number?.toUpperCase() ?? null;
}
