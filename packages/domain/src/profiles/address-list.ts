import { email } from '../api/fields.ts';
import { personName } from '../people/contract.ts';

export const MAX_INVITATIONS = 500;
export const MAX_ADDRESS_LIST_LENGTH = 60_000;

/** The first three are found in the text, and the others by the server. */
export const SKIP_REASONS = [
  'no_address',
  'invalid_address',
  'repeated',
  'candidate',
  'archived',
  'staff',
] as const;

export interface Invitee {
  email: string;
  name: string | null;
}

export interface SkippedAddress {
  text: string;
  reason: (typeof SKIP_REASONS)[number];
}

interface Piece {
  kind: 'address' | 'name';
  text: string;
}

// Commas, semicolons and tabs divide cells, except between quotes.
const CELL = /(?:"[^"@]{0,200}"|[^,;\t|])+/g;
// An address, or what is left of one whose "@" was mistyped.
const ADDRESS_LIKE = /@|\w\.(com|net|org|br)\b/i;
// A mail header's label, or a sentence that introduces the list.
const LEAD_IN = /^(de|para|cco?|from|to|bcc|[^@]*e-?mails):/i;
const LIST_WORD = /^(e|and|[-–—•*]|\d+[.)])$/;

const bareAddress = (word: string): string =>
  word.replace(/^[<(["'“‘]{0,3}(mailto:|e-?mail:)?|[>)\]"'”’.:]{1,3}$/gi, '');

/** Nothing for a cell that cannot be a name, such as a phone or a date. */
function namePiece(words: string[]): Piece[] {
  const inner = words.filter(
    (word, index) => !(LIST_WORD.test(word) && [0, words.length - 1].includes(index)),
  );
  const { data } = personName.safeParse(
    inner.join(' ').replace(/^["'“(]|^n[oa]me:|e-?mail:$|["'”:)]$/gi, ''),
  );
  return data && /\p{L}/u.test(data) && !/[\d!?]/.test(data) ? [{ kind: 'name', text: data }] : [];
}

function piecesOf(cell: string): Piece[] {
  const pieces: Piece[] = [];
  const words: string[] = [];
  for (const word of cell.replace(/<\s?([^\s<>@]+@[^\s<>]+)\s?>/g, ' $1 ').match(/\S+/g) ?? []) {
    if (ADDRESS_LIKE.test(word))
      pieces.push(...namePiece(words.splice(0)), { kind: 'address', text: bareAddress(word) });
    else words.push(word);
  }
  return [...pieces, ...namePiece(words)];
}

/** A name stands before its address, unless the line starts with an address and ends with a name. */
function entriesOf(line: string): { address: string; name: string | null }[] {
  const pieces = (line.trim().replace(LEAD_IN, '').match(CELL) ?? []).flatMap(piecesOf);
  const namesFollow = pieces[0]?.kind === 'address' && pieces.at(-1)?.kind === 'name';
  let afterLastAddress = 0;
  return pieces.flatMap(({ kind, text }, index) => {
    if (kind === 'name') return [];
    const neighbour = pieces[namesFollow ? index + 1 : afterLastAddress];
    afterLastAddress = index + 1;
    return [{ address: text, name: neighbour?.kind === 'name' ? neighbour.text : null }];
  });
}

/** Reads addresses as they are pasted from a mail's header, a spreadsheet or a message. */
export function readAddressList(text: string): { invitees: Invitee[]; skipped: SkippedAddress[] } {
  const invitees = new Map<string, Invitee>();
  const skipped: SkippedAddress[] = [];
  const skip = (what: string, reason: SkippedAddress['reason']): number =>
    skipped.push({ text: what.slice(0, 120), reason });

  // Chat apps wrap what is copied from them in invisible direction marks.
  for (const line of text.replace(/\p{Cf}/gu, '').match(/[^\r\n]+/g) ?? []) {
    const entries = entriesOf(line);
    if (entries.length === 0 && /[\p{L}\d]/u.test(line)) skip(line.replace(/\s+/g, ' ').trim(), 'no_address');
    for (const { address, name } of entries) {
      const { data } = email.safeParse(address);
      if (!data) skip(address, 'invalid_address');
      else if (invitees.has(data)) skip(data, 'repeated');
      else invitees.set(data, { email: data, name });
    }
  }
  return { invitees: [...invitees.values()], skipped };
}
