import { countDigits } from './digits.ts';
import type { NumberKind } from './document-kinds.ts';
import { overlap, type Span, type TextPage, unanimous } from './page.ts';
import { pairWithLabels } from './pairing.ts';
import { machineReadableZone } from './passport-zone.ts';

const MIN_DIGITS = 4;
const MAX_LENGTH = 32;

/** The rest of a number that OCR split, as in "4821 3907". */
const MORE_DIGITS = /^\W ?(\d+|x)(?![\w/])/;

function numbersOf(kind: NumberKind, page: TextPage, dates: Span[]): string[] {
  const printed = page
    .find(String.raw`(?<!\w|\d[.,/-]|\w[/-])(?:${kind.shape})(?!\w|,\d| ?[./-] ?[\d_]|[\]!/-])`)
    .filter((span) => countDigits(span.text) >= MIN_DIGITS && !dates.some((date) => overlap(span, date)))
    .map((span) => ({ ...span, number: kind.tidy(span.text) }))
    .filter(({ number }) => number.length <= MAX_LENGTH);
  const labelled = [...pairWithLabels(page, page.find(kind.label), printed).keys()];
  const proven = printed.filter(({ number }) => kind.proves?.(number));
  // Letters are taken for digits only where the check digits agree.
  const isClear = (candidate: Span & { number: string }): boolean =>
    countDigits(candidate.text) === countDigits(candidate.number) &&
    !MORE_DIGITS.test(page.cellAround(candidate).after);

  const best = [
    labelled.filter((candidate) => proven.includes(candidate)),
    kind.hasCheckDigits ? [] : labelled.filter(isClear),
    proven,
  ].find((candidates) => candidates.length > 0);
  return best?.map(({ number }) => number) ?? [];
}

/** The document's own number, as opposed to the others that are printed on it. */
export function documentNumber(page: TextPage, kind: NumberKind, dates: Span[]): string | null {
  const number = machineReadableZone(page)[0]?.number ?? unanimous(numbersOf(kind, page, dates));
  return number?.toUpperCase() ?? null;
}
