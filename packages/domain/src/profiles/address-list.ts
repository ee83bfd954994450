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

interface Entry {
  address: string;
  /** The cells beside it that could be names. */
  names: string[];
}

// Commas, semicolons and tabs divide cells, except between quotes.
const CELL = /(?:"[^"@]{0,200}"|[^,;\t|])+/g;
// An address, or what is left of one whose "@" was mistyped.
const ADDRESS_LIKE = /@|\w\.(com|net|org|br)\b/i;
// A mail header's label, or a sentence that introduces the list.
const LEAD_IN = /^(de|para|cco?|from|to|bcc|[^@]*e-?mails):/i;
const COLUMN_HEADINGS = /[,;\t|].{0,20}e-?mail|e-?mail\W{0,2}[,;\t|]/i;
const SURNAME_HEADING = /sobre ?nome|[uú]ltimo nome|surname|(last|family)[ _]?name/i;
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

const cellsOf = (line: string): string[] => line.trim().replace(LEAD_IN, '').match(CELL) ?? [];

/** Names stand before their address, unless the line starts with an address and ends with a name. */
function entriesOf(line: string): Entry[] {
  const pieces = cellsOf(line).flatMap(piecesOf);
  const namesFollow = pieces[0]?.kind === 'address' && pieces.at(-1)?.kind === 'name';
  const namesBetween: string[][] = [[]];
  const addresses: string[] = [];
  for (const { kind, text } of pieces) {
    if (kind === 'name') namesBetween.at(-1)?.push(text);
    else {
      addresses.push(text);
      namesBetween.push([]);
    }
  }
  return addresses.map((address, index) => ({
    address,
    names: namesBetween[index + Number(namesFollow)] ?? [],
  }));
}

/**
 * Whether the column after the name holds surnames, and not cities or the like. A heading settles it. With none,
 * it does where the two and the address are all of a row, or where some row's first column is a single word.
 */
function hasSurnameColumn(lines: { line: string; entries: Entry[] }[]): boolean {
  const heading = lines.find(({ line, entries }) => entries.length === 0 && COLUMN_HEADINGS.test(line));
  if (heading) return SURNAME_HEADING.test(heading.line);
  return lines.some(({ line, entries: [entry, ...others] }) => {
    const [first = '', second] = others.length === 0 && entry ? entry.names : [];
    return second && (!first.includes(' ') || cellsOf(line).length === 3);
  });
}

/** Reads addresses as they are pasted from a mail's header, a spreadsheet or a message. */
export function readAddressList(text: string): { invitees: Invitee[]; skipped: SkippedAddress[] } {
  const invitees = new Map<string, Invitee>();
  const skipped: SkippedAddress[] = [];
  const skip = (what: string, reason: SkippedAddress['reason']): number =>
    skipped.push({ text: what.slice(0, 120), reason });

  // Chat apps wrap what is copied from them in invisible direction marks.
  const lines = (text.replace(/\p{Cf}/gu, '').match(/[^\r\n]+/g) ?? []).map((line) => ({
    line,
    entries: entriesOf(line),
  }));
  const withSurnames = hasSurnameColumn(lines);
  for (const { line, entries } of lines) {
    if (entries.length === 0 && /[\p{L}\d]/u.test(line)) skip(line.replace(/\s+/g, ' ').trim(), 'no_address');
    for (const { address, names } of entries) {
      const fullName = names.slice(0, withSurnames && entries.length === 1 ? 2 : 1).join(' ');
      const name = personName.safeParse(fullName).data ?? null;
      const { data } = email.safeParse(address);
      if (!data) skip(address, 'invalid_address');
      else if (invitees.has(data)) skip(data, 'repeated');
      else invitees.set(data, { email: data, name });
    }
  }
  return { invitees: [...invitees.values()], skipped };
}
