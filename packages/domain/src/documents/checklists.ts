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

/**
 * For the form: refuses a renamed item that has files and no `askAgain`. Otherwise renaming "CNH" to
 * "Proof of address" would turn every accepted licence into one.
 */
export function requireRenameChoices(items: ChecklistItemFields[], stored: Checklist['items']): void {
  const undecided = items.flatMap(({ id, docType, askAgain }, index) => {
    const old = stored.find((item) => item.id === id);
    const needsChoice = askAgain == null && old?.hasFiles && !isSameName(old.docType, docType);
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
