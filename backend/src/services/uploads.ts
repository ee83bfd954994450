import { Readable } from 'node:stream';
import { ApiError, DAY_MS, MAX_UPLOAD_BYTES, type Upload } from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { type OutgoingFile, type ReceiveFile, wholeFile } from '../files.ts';
import * as uploads from '../repositories/uploads.ts';
import { createWorkLimit } from '../work-limit.ts';
import { orNotFound, requireInScope } from './access.ts';
import { fitForStorage } from './upload-content.ts';

// The oldest gives way, so that abandoned forms never stop someone from sending a file.
const MAX_UNCLAIMED_PER_PERSON = 12;

// One at a time leaves the other cores, the thread pool and the database's disk to punches.
const storing = createWorkLimit({ total: 1, perCaller: 1, maxWaitMs: 8000 });

interface Owner {
  id: string;
}

export function storeUpload(
  { db, clock }: Context,
  owner: Owner,
  name: string,
  bytes: Buffer,
): Promise<Upload> {
  return storing(owner.id, async () => {
    const file = await fitForStorage(name, bytes);
    const stored = await uploads.insertUpload(db, { ...file, personId: owner.id, createdAt: clock.now() });
    await uploads.keepNewestUnclaimed(db, owner.id, MAX_UNCLAIMED_PER_PERSON);
    return stored;
  });
}

export async function receiveUpload(context: Context, actor: Actor, receive: ReceiveFile): Promise<Upload> {
  const { name, chunks } = await receive(MAX_UPLOAD_BYTES);
  return storeUpload(context, actor, name, await wholeFile(chunks));
}

export async function readUpload({ db }: Context, actor: Actor, id: string): Promise<OutgoingFile> {
  const { personId, name, mimeType, content } = orNotFound(await uploads.findUpload(db, actor.companyId, id));
  requireInScope(actor, personId);
  return { name, contentType: mimeType, content: Readable.from(content, { objectMode: false }) };
}

/**
 * Keeps a person's own uploads for good, each for one record. Call it in the transaction that saves the record.
 * When HR files a record for someone else, its files pass to that `owner`.
 */
export async function claimUploads(
  { db }: Context,
  uploader: Owner,
  ids: string[],
  owner: Owner = uploader,
): Promise<void> {
  if (ids.length > 0 && (await uploads.markClaimed(db, uploader.id, ids, owner.id)) < ids.length) {
    throw new ApiError('upload_unavailable');
  }
}

/** In the order asked for. The caller has already checked who may see the record that holds them. */
export async function describeUploads({ db }: Context, ids: string[]): Promise<Upload[]> {
  if (ids.length === 0) return [];
  const byId = new Map((await uploads.findDescriptions(db, ids)).map((upload) => [upload.id, upload]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/** The files that a person's records hold, for their data download. */
export function ownUploads({ db }: Context, owner: Owner): Promise<uploads.StoredUpload[]> {
  return uploads.findClaimedUploads(db, owner.id);
}

export function purgeUnclaimedUploads({ db, clock }: Context): Promise<void> {
  return uploads.deleteUnclaimedBefore(db, new Date(clock.now().getTime() - DAY_MS));
}
