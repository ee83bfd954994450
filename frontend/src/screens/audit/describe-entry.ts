import {
  AUDIT_RECORDS,
  AUDIT_VERBS,
  type AuditEntry,
  formatDate,
  formatMoment,
  id,
  type Language,
  type Translated,
} from '@batente/domain';
import { audit } from '../../i18n/texts/audit';
import { auditFields, auditValues } from '../../i18n/texts/audit-fields';

export interface EntryInWords {
  when: string;
  author: string;
  action: string;
  /** The person, the record, or both. */
  about: string;
  changes: { field: string; change: string }[];
}

const MOMENT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const DATES = /\d{4}-\d\d-\d\d/g;

/** A field with no label of its own still reads as words: "lastSeenOn" is "last seen on". */
const spelledOut = (name: string): string => name.replace(/[A-Z]/g, ' $&').replaceAll('_', ' ').toLowerCase();

const FIELD_ORDER = Object.keys(auditFields);
const placeOf = (field: string): number =>
  field in auditFields ? FIELD_ORDER.indexOf(field) : FIELD_ORDER.length;
const byFieldOrder = (a: string, b: string): number => placeOf(a) - placeOf(b);

export function describeEntry(entry: AuditEntry, language: Language, zone: string): EntryInWords {
  const texts = audit[language];
  const wordFor = (words: Record<string, Translated>, name: string): string =>
    words[name]?.[language] ?? spelledOut(name);

  function objectText(fields: Record<string, unknown>): string {
    const { start, end, id: _id, ...others } = fields;
    const details = Object.entries(others)
      .filter(([, value]) => value != null)
      .sort(([a], [b]) => byFieldOrder(a, b))
      .map(([field, value]) => `${wordFor(auditFields, field)}: ${valueText(field, value)}`);
    return [start && `${start}–${end}`, details.length > 0 && `(${details.join(', ')})`]
      .filter(Boolean)
      .join(' ');
  }

  function valueText(field: string, value: unknown): string {
    if (value == null || value === '')
      return field === 'shift' || field === 'cycle' ? texts.dayOff : texts.nothing;
    if (typeof value === 'boolean') return value ? texts.yes : texts.no;
    if (Array.isArray(value)) return value.map((each) => valueText(field, each)).join(', ') || texts.nothing;
    if (typeof value === 'object') return objectText({ ...value });
    const text = String(value);
    if (MOMENT.test(text) && Date.parse(text)) return formatMoment(zone, text);
    return auditValues(language)[field]?.[text] ?? text.replace(DATES, formatDate);
  }

  const { before, after } = entry;
  // An id that is left names nothing that the reader knows, such as an upload.
  const fields = Object.entries({ ...before, ...after }).flatMap(([field, value]) =>
    id.safeParse([value].flat()[0]).success ? [] : field,
  );
  const changes = fields.sort(byFieldOrder).flatMap((field) => {
    const sides = [before, after].flatMap((side) => (side ? valueText(field, side[field]) : []));
    const change = sides.slice(sides[0] === texts.nothing ? 1 : 0).join(' → ');
    return change ? { field: wordFor(auditFields, field), change } : [];
  });

  const [record = '', verb = ''] = entry.action.split('.');
  return {
    when: formatMoment(zone, entry.at),
    author: entry.authorName ?? (entry.authorId ? texts.erasedAuthor : texts.automatic),
    action: `${wordFor(AUDIT_VERBS, verb)} ${wordFor(AUDIT_RECORDS, record)}`,
    about: [entry.personName, entry.subject?.replace(DATES, formatDate)].filter(Boolean).join(' · '),
    changes,
  };
}
