import { Readable } from 'node:stream';
import { justification, type Punch, routes, STATEMENTS } from '@batente/domain';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { Actor, Context } from '../../context.ts';
import type { OutgoingFile } from '../../files.ts';
import { todayAt } from '../access.ts';
import { accountOf } from '../accounts.ts';
import { ownDocuments } from '../documents.ts';
import { ownJustifications } from '../justifications/read.ts';
import { listPunches } from '../punches.ts';
import { ownUploads } from '../uploads.ts';
import { readProfile } from './profiles.ts';

interface Entry {
  header: ZipDeflate | ZipPassThrough;
  bytes: Uint8Array;
}

function jsonEntry(name: string, value: unknown): Entry {
  return { header: new ZipDeflate(`${name}.json`), bytes: Buffer.from(JSON.stringify(value, null, 2)) };
}

async function ownPunches(context: Context, actor: Actor, cursor?: string): Promise<Punch[]> {
  const page = await listPunches(context, actor, { personId: actor.id, limit: 500, cursor });
  const { items, nextCursor } = routes.listPunches.response.parse(page);
  return nextCursor ? [...items, ...(await ownPunches(context, actor, nextCursor))] : items;
}

/** Records pass through their route's schema, which drops the columns that are only the server's. */
async function* entriesOf(context: Context, actor: Actor): AsyncIterable<Entry> {
  yield jsonEntry('account', routes.getAccount.response.parse(accountOf(context, actor)));
  yield jsonEntry('profile', {
    ...routes.getProfile.response.parse(await readProfile(context, actor, actor.id)),
    statements: STATEMENTS.map((statement) => statement[actor.language]),
  });
  yield jsonEntry('punches', await ownPunches(context, actor));
  yield jsonEntry('justifications', justification.array().parse(await ownJustifications(context, actor)));
  yield jsonEntry('documents', routes.getDocument.response.array().parse(await ownDocuments(context, actor)));
  for await (const { id, name, content } of ownUploads(context, actor)) {
    // The name came from a device, and must not be a path where the archive is unpacked.
    const plainName = name.replace(/[^\p{L}\d.-]+/gu, '_').slice(-80);
    yield { header: new ZipPassThrough(`files/${id}-${plainName}`), bytes: content };
  }
}

/** Holds one entry in memory at a time. */
async function* zipped(entries: AsyncIterable<Entry>): AsyncIterable<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for await (const { header, bytes } of entries) {
    zip.add(header);
    header.push(bytes, true);
    yield* chunks.splice(0);
  }
  zip.end();
  yield* chunks;
}

export function ownData(context: Context, actor: Actor): OutgoingFile {
  const title = { en: 'my-data', pt: 'meus-dados' }[actor.language];
  return {
    name: `batente-${title}-${todayAt(context, actor.company)}.zip`,
    contentType: 'application/zip',
    content: Readable.from(zipped(entriesOf(context, actor)), { objectMode: false }),
  };
}
