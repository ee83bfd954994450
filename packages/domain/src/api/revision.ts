import { boundedText } from './fields.ts';

/**
 * A record's `revision` changes whenever one of its editable fields does. A change that names the revision it
 * was based on is refused with `edit_conflict` if the record has moved on. One that names none is always saved.
 */
export const revision = boundedText(64).optional();
