import { line } from '../api/fields.ts';

// Nothing here is mistaken for another character. Ten of them make 49 bits, too many to guess before a code expires.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const LENGTH = 10;

export const PAIRING_MINUTES = 10;

const inTwoGroups = (characters: string): string =>
  `${characters.slice(0, LENGTH / 2)}-${characters.slice(LENGTH / 2)}`;

export function newPairingCode(randomBelow: (limit: number) => number): string {
  return inTwoGroups(Array.from({ length: LENGTH }, () => ALPHABET[randomBelow(ALPHABET.length)]).join(''));
}

/** Takes a code in either case and with any spacing, and gives it as HR's screen shows it. */
export const pairingCode = line(40)
  .overwrite((typed) => typed.toUpperCase().replace(/[^0-9A-Z]/g, ''))
  .refine((characters) => characters.length === LENGTH, 'pairing_code_length')
  .overwrite(inTwoGroups);
