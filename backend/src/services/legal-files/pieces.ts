import { promisify } from 'node:util';
import { constants, deflateRaw, inflateRaw } from 'node:zlib';
import { ApiError, MAX_LEGAL_FILE_BYTES } from '@batente/domain';
import { refusalOfOpening } from '@batente/domain/legal-files';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/connection.ts';
import type { ReceiveFile } from '../../files.ts';
import { deletePieces, type ImportRow, insertPiece, readPiece } from '../../repositories/imports.ts';

const PIECE_BYTES = 256 * 1024;

const deflate = promisify(deflateRaw);
const inflate = promisify(inflateRaw);

const textOf = (bytes: Buffer): string => bytes.toString('latin1');

/** Empty at the end of the file. */
async function nextPiece(chunks: AsyncIterator<Buffer>): Promise<Buffer> {
  const parts: Buffer[] = [];
  for (let size = 0; size < PIECE_BYTES;) {
    const { done, value } = await chunks.next();
    if (done) break;
    parts.push(value);
    size += value.length;
  }
  return Buffer.concat(parts);
}

/** A browser reads no answer until it has sent everything. */
async function discardRest(chunks: AsyncIterator<Buffer>): Promise<void> {
  while (!(await chunks.next()).done);
}

async function storePieces(
  { db, clock }: Context,
  importId: string,
  chunks: AsyncIterator<Buffer>,
): Promise<number> {
  let piece = await nextPiece(chunks);
  const refusal = refusalOfOpening(textOf(piece));
  if (refusal) throw new ApiError(refusal);
  let position = 0;
  for (; piece.length > 0; piece = await nextPiece(chunks)) {
    const content = await deflate(piece, { level: constants.Z_BEST_SPEED });
    await insertPiece(db, { importId, position: position++, content, createdAt: clock.now() });
  }
  return position;
}

/** Keeps an upload in the database, where whichever process gets the commit can read it. */
export async function storeImportFile(
  context: Context,
  importId: string,
  receive: ReceiveFile,
): Promise<{ fileName: string; pieceCount: number }> {
  let chunks: AsyncIterator<Buffer> | undefined;
  try {
    const file = await receive(MAX_LEGAL_FILE_BYTES);
    chunks = file.chunks[Symbol.asyncIterator]();
    return { fileName: file.name, pieceCount: await storePieces(context, importId, chunks) };
  } catch (error) {
    if (chunks) discardRest(chunks).catch(() => undefined);
    await deletePieces(context.db, importId);
    throw error instanceof ApiError && error.code === 'too_large'
      ? new ApiError('import_file_too_large')
      : error;
  }
}

export async function textOfPiece(db: Database, importId: string, position: number): Promise<string> {
  return textOf(await inflate(await readPiece(db, importId, position)));
}

export async function* originalFile(
  db: Database,
  { id, pieceCount }: Pick<ImportRow, 'id' | 'pieceCount'>,
): AsyncGenerator<Buffer> {
  for (let position = 0; position < pieceCount; position++) yield inflate(await readPiece(db, id, position));
}
