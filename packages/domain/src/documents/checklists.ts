import { ApiError } from '../catalogue.ts';
import { foldForSearch, type Language, type Translated } from '../language.ts';
import type { Checklist, ChecklistFields, ChecklistItemFields } from './checklist-contract.ts';

/**
 * Gives each edited item the id of the stored one that it continues: its own, or else that of an item of the
 * same type. So removing a document and typing it again does not ask everyone for it a second time.
 */
export function matchChecklistItems(
  edited: ChecklistItemFields[],
  stored: { id: string; docType: string }[],
): ChecklistItemFields[] {
  const unclaimed = new Map(stored.map(({ id, docType }) => [id, foldForSearch(docType)]));
  const claim = (id: string | undefined): string | undefined => (id && unclaimed.delete(id) ? id : undefined);
  const ofSameType = (docType: string): string | undefined =>
    [...unclaimed].find(([, type]) => type === foldForSearch(docType))?.[0];

  return edited
    .map((item) => ({ ...item, id: item.askAgain ? undefined : claim(item.id) }))
    .map((item) => ({ ...item, id: item.id ?? claim(ofSameType(item.docType)) }));
}

export const isSameName = (a: string, b: string): boolean =>
  foldForSearch(a.trim()) === foldForSearch(b.trim());

/** One letter missing, or two swapped, in a word of five or more. "Admissional" and "demissional" are no such pair. */
function isTypo(a: string, b: string): boolean {
  if (!/^\p{L}{5,} \p{L}{5,}$/u.test(`${a} ${b}`)) return false;
  let start = 0;
  while (start < a.length && a[start] === b[start]) start++;
  const [x, y] = [a.slice(start), b.slice(start)];
  return x.slice(1) === y || y.slice(1) === x || x.replace(/^(.)(.)/, '$2$1') === y;
}

/** Whether a new name only adds or drops words at an end, or mends typos, as from "Atestdo" to "Atestado". */
export function isRespelling(oldName: string, newName: string): boolean {
  const [a, b] = [foldForSearch(oldName), foldForSearch(newName)];
  if (` ${a} `.includes(` ${b} `) || ` ${b} `.includes(` ${a} `)) return true;
  const [oldWords, newWords] = [a.split(' '), b.split(' ')];
  return (
    oldWords.length === newWords.length &&
    oldWords.every((word, index) => word === newWords[index] || isTypo(word, newWords[index] ?? ''))
  );
}

/**
 * Refuses a renamed item that has files and no `askAgain`, unless `isSameDocument` holds for its two names.
 * Otherwise renaming "CNH" to "Proof of address" would turn every accepted licence into one.
 */
export function requireRenameChoices(
  items: ChecklistItemFields[],
  stored: Checklist['items'],
  isSameDocument: (oldName: string, newName: string) => boolean,
): void {
  const undecided = items.flatMap(({ id, docType, askAgain }, index) => {
    const old = stored.find((item) => item.id === id);
    const needsChoice = askAgain == null && old?.hasFiles && !isSameDocument(old.docType, docType);
    return needsChoice ? [[`items.${index}.docType`, 'rename_choice_needed']] : [];
  });
  if (undecided.length > 0) throw new ApiError('invalid_request', Object.fromEntries(undecided));
}

const HIRING_ITEMS: (Translated & { required: boolean; validityDays?: number })[] = [
  { en: 'Identity card (RG or CIN)', pt: 'Identidade (RG ou CIN)', required: true },
  { en: 'CPF', pt: 'CPF', required: true },
  { en: 'Work card (CTPS)', pt: 'Carteira de trabalho (CTPS)', required: true },
  { en: 'Proof of address', pt: 'Comprovante de residência', required: true },
  {
    en: 'Health certificate (ASO)',
    pt: 'Atestado de saúde (ASO)',
    required: true,
    validityDays: 365,
  },
  { en: 'Birth or marriage certificate', pt: 'Certidão de nascimento ou casamento', required: true },
  { en: 'Voter card', pt: 'Título de eleitor', required: false },
  { en: 'Military service certificate', pt: 'Certificado de reservista', required: false },
  { en: 'Proof of education', pt: 'Comprovante de escolaridade', required: false },
];

/** What a Brazilian company usually asks of someone that it hires. */
export function hiringChecklist(language: Language): ChecklistFields {
  return {
    name: { en: 'Hiring', pt: 'Admissão' }[language],
    items: HIRING_ITEMS.map((item) => ({
      docType: item[language],
      required: item.required,
      validityDays: item.validityDays ?? null,
    })),
  };
}
