import type { Member } from './company.ts';
import { uploadPdf } from './uploads.ts';

export const HEALTH_CERTIFICATE = { docType: 'Atestado de saúde', required: true, validityDays: 365 };

export const documentsOf = async (member: Member) =>
  (await member.api.listDocuments({ query: { personId: member.id } })).items;

/** Assigns a new checklist. `params` and `one` name the request for its first item. */
export async function askFor(
  hr: Member,
  member: Member,
  items: { docType: string }[] = [HEALTH_CERTIFICATE],
) {
  const checklist = await hr.api.createChecklist({ body: { name: 'Admissão', items } });
  await hr.api.assignChecklist({ params: { id: checklist.id }, body: { personIds: [member.id] } });
  const requests = await documentsOf(member);
  const params = { id: requests.find(({ itemId }) => itemId === checklist.items[0]!.id)!.id };
  return { checklist, requests, params, one: { params, query: {} } };
}

export async function sendDocument(member: Member, { id }: { id: string }, ocrFields = {}) {
  const upload = await uploadPdf(member);
  return member.api.submitDocument({ params: { id }, body: { uploadId: upload.id, ocrFields } });
}

/** The types of document that a person is still asked for. */
export const askedOf = async (person) =>
  (await documentsOf(person)).filter(({ archived }) => !archived).map(({ docType }) => docType);
