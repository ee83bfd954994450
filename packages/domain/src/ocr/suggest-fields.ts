import { documentDates } from './document-dates.ts';
import { documentKind } from './document-kinds.ts';
import { documentNumber } from './document-number.ts';
import { textPage } from './page.ts';
import { printedDates } from './printed-dates.ts';

export interface SuggestedFields {
  number: string | null;
  issuedOn: string | null;
  expiresOn: string | null;
}

/** Picks a document's number and dates out of its text. Whatever is in doubt stays blank. */
export function suggestFields(text: string, today: string): SuggestedFields {
  const page = textPage(text);
  const kind = documentKind(page);
  return {
    number: documentNumber(page, kind.number, printedDates(page, today)),
    ...documentDates(page, kind, today),
  };
}

// Far enough apart that a label at the foot of one page does not head a value on the next.
const PAGE_BREAK = '\n'.repeat(5);

/** Pages are read as one text, since a card names its kind on one side and may print its number on the other. */
export function suggestFromPages(pages: string[], today: string): SuggestedFields {
  return suggestFields(pages.filter(Boolean).join(PAGE_BREAK), today);
}
