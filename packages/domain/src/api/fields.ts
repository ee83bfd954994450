import { z } from 'zod';
import { SINCE_ALWAYS } from '../time/dated.ts';

z.config({
  // Generated validators are four times as fast, but the apps' content policy forbids them. Only Node has no `self`.
  jitless: 'self' in globalThis,
  // Every validation message is an error code, which the server and the forms translate alike.
  customError: (issue) => {
    if (issue.input == null || issue.input === '') return 'required';
    return issue.code === 'too_big' && issue.origin !== 'number' ? 'too_long' : 'invalid';
  },
});

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });

// PostgreSQL stores neither NUL nor half a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;

// Normalising takes quadratic time in a run of accents. Unicode's own limit for real text is 30.
const TOO_MANY_ACCENTS = /\p{M}{31}/u;

/** The start of every text field. Longer text is refused before any other check or change runs on it. */
export function boundedText(maxLength: number): z.ZodString {
  return z.string().max(maxLength, { abort: true });
}

/** Free text of several lines, possibly empty. */
export function paragraph(maxLength: number): z.ZodString {
  // Spaces around the text and accents typed apart from their letters do not count toward its length.
  return boundedText(2 * maxLength + 100)
    .refine((text) => !UNSTORABLE.test(text) && !TOO_MANY_ACCENTS.test(text), {
      error: 'invalid_text',
      abort: true,
    })
    .trim()
    .normalize()
    .max(maxLength);
}

/** One required line of text. */
export function line(maxLength: number): z.ZodString {
  return paragraph(maxLength)
    .min(1)
    .overwrite((text) => text.replace(/\s+/g, ' '));
}

/** Text that may be spelled in several ways and is stored in one. */
export function spelled(read: (text: string) => string | null, error: string): z.ZodString {
  return boundedText(40)
    .refine((text) => read(text) !== null, { error, abort: true })
    .overwrite((text) => read(text) ?? text);
}

/** A field that may be left out, or cleared with null or with the empty text of a form. */
export function clearable<Output>(
  field: z.ZodType<Output, string>,
): z.ZodOptional<z.ZodType<Output | null, string | null>> {
  return z
    .string()
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(field.nullable())
    .optional();
}

export const email = boundedText(400)
  .trim()
  .toLowerCase()
  .max(254)
  .min(1)
  .regex(z.regexes.email, 'invalid_email');

export const isoDate = z.iso
  .date('invalid_date')
  .refine((date) => date >= '1900' && date < '2200', 'invalid_date');

/** The date of a version. That of the first one covers all earlier days. */
export const versionDate = z.union([isoDate, z.literal(SINCE_ALWAYS)], 'invalid_date');

export const clockTime = boundedText(20).regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid_time');

/** A moment. The range is wide because a phone whose clock was reset still makes real punches. */
export const instant = z.iso
  .datetime({ offset: true, error: 'invalid_date' })
  .refine((text) => text >= '1970' && text < '2200', 'invalid_date');

export const pageQuery = z.object({
  cursor: boundedText(2000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(500).default(50),
});
export type PageQuery = z.output<typeof pageQuery>;

export const spreadsheetFormat = z.enum(['xlsx', 'csv']);
export type SpreadsheetFormat = z.output<typeof spreadsheetFormat>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
  /** How many items all the pages have. Only some routes count, and only on their first page. */
  total?: number;
}

export function page<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
  total: z.ZodOptional<z.ZodNumber>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable(), total: z.number().optional() });
}

/** For `.check()` on an object with the inclusive dates `from` and `to`. */
export const periodInOrder = z.refine<{ from?: string; to?: string }>(
  ({ from, to }) => !from || !to || from <= to,
  { error: 'invalid_period', path: ['to'] },
);
