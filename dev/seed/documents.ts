import {
  addDays,
  type ChecklistFields,
  DAY_MS,
  type DocumentRequest,
  hiringChecklist,
} from '@batente/domain';
import type { Actor, Context } from '../../backend/src/context.ts';
import { todayAt } from '../../backend/src/services/access.ts';
import { addChecklist, assignChecklist } from '../../backend/src/services/checklists.ts';
import { acceptDocument, rejectDocument, submitDocument } from '../../backend/src/services/document-files.ts';
import { listDocuments } from '../../backend/src/services/documents.ts';
import { storeUpload } from '../../backend/src/services/uploads.ts';
import { actorOf, type Demo } from './company.ts';
import { drawDocument } from './draw-document.ts';

const HEALTH_AND_SAFETY: ChecklistFields = {
  name: 'Saúde e segurança',
  items: [
    { docType: 'Exame periódico (ASO)', required: true, validityDays: 365 },
    { docType: 'Curso de manipulação de alimentos', required: true, validityDays: 365 },
    { docType: 'Treinamento de máquinas (NR-12)', required: true, validityDays: 365 },
    { docType: 'Carteira de vacinação', required: false, validityDays: null },
  ],
};

interface Story {
  sentDaysAgo: number;
  decision?: 'accept' | 'reject';
}

/** Dealt to the requests in turn. A year's validity makes 380 days expired, and 350 about to be. */
const STORIES: (Story | null)[] = [
  null,
  { sentDaysAgo: 350, decision: 'accept' },
  { sentDaysAgo: 3, decision: 'reject' },
  { sentDaysAgo: 1 },
  { sentDaysAgo: 380, decision: 'accept' },
  { sentDaysAgo: 40, decision: 'accept' },
  ...[120, 60, 200, 90, 150, 20, 240, 75].map((sentDaysAgo): Story => ({ sentDaysAgo, decision: 'accept' })),
];

const NEWCOMER_STORIES: (Story | null)[] = [
  { sentDaysAgo: 0, decision: 'accept' },
  { sentDaysAgo: 0 },
  null,
  null,
  null,
];

async function playOut(
  present: Context,
  hr: Actor,
  request: DocumentRequest,
  { sentDaysAgo, decision }: Story,
  number: string,
): Promise<void> {
  const { id, docType, validityDays } = request;
  const then = new Date(present.clock.now().getTime() - sentDaysAgo * DAY_MS);
  const context = { ...present, clock: { now: (): Date => then } };
  const owner = await actorOf(context, request.personId);
  const issuedOn = addDays(todayAt(context, hr.company), -2);
  const ocrFields = { number, issuedOn, expiresOn: validityDays ? addDays(issuedOn, validityDays) : null };

  const upload = await storeUpload(
    context,
    owner,
    `IMG_${number.slice(-4)}.jpg`,
    await drawDocument(docType, owner.name, ocrFields),
  );
  await submitDocument(context, owner, id, { uploadId: upload.id, ocrFields });
  if (decision === 'accept') await acceptDocument(context, hr, id);
  if (decision === 'reject')
    await rejectDocument(context, hr, id, 'Falta a assinatura do responsável. Envie a via assinada.');
}

async function dealStories(
  context: Context,
  hr: Actor,
  name: string,
  stories: (Story | null)[],
): Promise<void> {
  const { items } = await listDocuments(context, hr, { limit: 500 });
  for (const [index, request] of items.filter(({ checklistName }) => checklistName === name).entries()) {
    const story = stories[index % stories.length];
    if (story) await playOut(context, hr, request, story, String(48_213_907 + index * 7919));
  }
}

export async function seedDocuments(context: Context, { hr, employees }: Demo): Promise<void> {
  const { id, name } = await addChecklist(context, hr, HEALTH_AND_SAFETY);
  await assignChecklist(context, hr, id, {
    personIds: employees.map((person) => person.id),
    allEmployees: false,
  });
  await dealStories(context, hr, name, STORIES);
  await dealStories(context, hr, hiringChecklist('pt').name, NEWCOMER_STORIES);
}
