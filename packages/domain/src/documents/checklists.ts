import { foldForSearch, type Language, type Translated } from '../language.ts';
import type { ChecklistFields, ChecklistItemFields } from './checklist-contract.ts';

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

/**
 * Whether a new name plainly means the same document: it only adds or drops words at an end, or changes a letter
 * or two, as from "Atestdo" to "Atestado". Another digit makes another document, as from "NR-12" to "NR-35".
 */
export function isRespelling(oldName: string, newName: string): boolean {
  const [a, b] = [foldForSearch(oldName), foldForSearch(newName)];
  if (` ${a} `.includes(` ${b} `) || ` ${b} `.includes(` ${a} `)) return true;
  const shortest = Math.min(a.length, b.length);
  let [start, end] = [0, 0];
  while (start < shortest && a[start] === b[start]) start++;
  while (start + end < shortest && a.at(-1 - end) === b.at(-1 - end)) end++;
  return start + end > 3 && [a, b].every((name) => /^\D{0,2}$/.test(name.slice(start, name.length - end)));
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
