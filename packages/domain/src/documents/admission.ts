import type { Checklist } from './checklist-contract.ts';
import type { DocumentRequest } from './contract.ts';

/** Whether the person has to send a file for it. */
export function isOwed({ required, archived, state }: DocumentRequest): boolean {
  return required && !archived && (state === 'pending' || state === 'expired');
}

/** The types of the required documents that a person does not have accepted, given the checklists that hiring adds. */
export function admissionGaps(
  requests: DocumentRequest[],
  checklistsOnHiring: Checklist[],
): Record<'owed' | 'underReview' | 'notAsked', string[]> {
  const typesOf = (documents: { docType: string }[]): string[] => documents.map(({ docType }) => docType);
  const items = checklistsOnHiring.flatMap((checklist) => checklist.items);
  // A file from an earlier contract counts again once its item is asked for.
  const asked = requests
    .filter(
      ({ required, archived, itemId }) => required && (!archived || items.some(({ id }) => id === itemId)),
    )
    .map((request) => ({ ...request, archived: false }));
  return {
    owed: typesOf(asked.filter(isOwed)),
    underReview: typesOf(asked.filter(({ state }) => state === 'submitted')),
    notAsked: typesOf(
      items.filter(({ id, required }) => required && asked.every(({ itemId }) => itemId !== id)),
    ),
  };
}
