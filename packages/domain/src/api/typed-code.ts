import type { z } from 'zod';
import { line } from './fields.ts';

// Nothing here is mistaken for another character. Each one adds 4.9 bits.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

interface TypedCode {
  create: (randomBelow: (limit: number) => number) => string;
  /** Takes a code in either case and with any spacing, and gives it as HR's screen shows it. */
  field: z.ZodString;
}

/** A random code that a person reads and types, such as 7KQ2M-X9RTD. */
export function typedCode(groups: number, groupLength: number, wrongLengthError: string): TypedCode {
  const length = groups * groupLength;
  const inGroups = (characters: string): string =>
    characters.replace(new RegExp(`.{${groupLength}}(?=.)`, 'g'), '$&-');
  return {
    create: (randomBelow) =>
      inGroups(Array.from({ length }, () => ALPHABET[randomBelow(ALPHABET.length)]).join('')),
    field: line(40)
      .overwrite((typed) => typed.toUpperCase().replace(/[^0-9A-Z]/g, ''))
      .refine((characters) => characters.length === length, wrongLengthError)
      .overwrite(inGroups),
  };
}
