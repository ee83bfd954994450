import { isoDate } from '../api/fields.ts';
import { foldForSearch } from '../language.ts';

export interface SuggestedFields {
  number: string | null;
  issuedOn: string | null;
  expiresOn: string | null;
}

function dateAfter(label: string, text: string): string | null {
  const [, day, month, year] = new RegExp(`${label}\\W*(\\d\\d)/(\\d\\d)/(\\d{4})`).exec(text) ?? [];
  return isoDate.safeParse(`${year}-${month}-${day}`).data ?? null;
}

/** Picks a document's number and dates out of its text. Whatever is in doubt stays blank. */
export function suggestFields(text: string, today: string): SuggestedFields {
  const folded = foldForSearch(text);
  const issuedOn = dateAfter('emissao', folded);
  return {
    number: /nº\s*(\d[\d.-]+\d)/.exec(folded)?.[1] ?? null,
    issuedOn: issuedOn && issuedOn <= today ? issuedOn : null,
    expiresOn: dateAfter('validade', folded),
  };
}
