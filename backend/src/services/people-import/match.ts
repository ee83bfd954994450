import { foldForSearch } from '@batente/domain';
import type { PersonRecord } from '../people/edit.ts';
import { RowProblem, type RowValues } from './cells.ts';

/** What no two people of a company share, with the error for taking someone else's. */
const TAKEN = {
  cpf: 'cpf_taken',
  pis: 'pis_taken',
  employeeNumber: 'employee_number_taken',
  email: 'email_taken',
} as const;
type UniqueField = keyof typeof TAKEN;
const UNIQUE_FIELDS = Object.keys(TAKEN) as UniqueField[];

/** A spreadsheet turns the number 0042 into 42. */
export const withoutLeadingZeros = (text: string): string => text.replace(/^0+(?=\d+$)/, '');

export interface Matcher {
  /** Whom a row is about, or null for someone new. Throws if it would take what is someone else's. */
  find(values: RowValues): PersonRecord | null;
  /** Keeps later rows from naming this person, or taking their numbers. */
  claim(person: PersonRecord): void;
}

export function createMatcher(people: PersonRecord[]): Matcher {
  const keysOf = (person: PersonRecord): string[] =>
    UNIQUE_FIELDS.flatMap((field) => (person[field] ? `${field} ${person[field]}` : []));
  const owners = new Map<string, PersonRecord>();
  for (const person of people)
    if (person.employeeNumber)
      owners.set(`employeeNumber ${withoutLeadingZeros(person.employeeNumber)}`, person);
  for (const person of people) for (const key of keysOf(person)) owners.set(key, person);
  const claimed = new Set<string>();

  function find(values: RowValues): PersonRecord | null {
    const given = UNIQUE_FIELDS.filter((field) => values[field]);
    const repeated = given.find((field) => claimed.has(`${field} ${values[field]}`));
    if (repeated) throw new RowProblem('row_repeated', repeated);

    const [match, ...others] = given.flatMap((field) => {
      const person = owners.get(`${field} ${values[field]}`);
      return person ? { field, person } : [];
    });
    if (!match) return null;
    const { field, person } = match;
    if (person.role === 'candidate') throw new RowProblem('row_is_candidate', field);
    const conflict = isSamePerson(person, field, values)
      ? others.find((other) => other.person !== person)
      : match;
    if (conflict) throw new RowProblem(TAKEN[conflict.field], conflict.field);
    if (claimed.has(person.id)) throw new RowProblem('row_repeated', field);
    return person;
  }

  function claim(person: PersonRecord): void {
    for (const key of [person.id, ...keysOf(person)]) claimed.add(key);
  }
  return { find, claim };
}

/** "Helena Prado" is short for "Helena Maria Prado", and for itself. */
function isShortFor(short: string, full: string): boolean {
  const [first, ...others] = foldForSearch(short).split(' ');
  const words = foldForSearch(full).split(' ');
  return first === words[0] && others.every((word) => words.includes(word));
}

/** A reused or mistyped number must not hand one person's punches to another, so a doubtful match needs the name too. */
function isSamePerson(person: PersonRecord, matchedBy: UniqueField, values: RowValues): boolean {
  const hasSameName = foldForSearch(values.name ?? '') === foldForSearch(person.name);
  const contradicts = (field: 'cpf' | 'pis'): boolean =>
    Boolean(values[field] && person[field] && values[field] !== person[field]);
  switch (matchedBy) {
    case 'cpf':
    case 'pis':
      return hasSameName || !(contradicts('cpf') || contradicts('pis'));
    case 'employeeNumber':
      return hasSameName || !(values.name || contradicts('cpf') || contradicts('pis'));
    case 'email':
      // Only an HR manager can have neither number, and lists often give HR's address to those who have none.
      return !person.cpf && !person.pis && (!values.name || isShortFor(person.name, values.name));
  }
}
