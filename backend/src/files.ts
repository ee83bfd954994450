import { Readable } from 'node:stream';
import { foldForSearch } from '@batente/domain';

export interface IncomingFile {
  name: string;
  /** Throws `too_large` instead of ending early when the file passes the limit. */
  chunks: AsyncIterable<Buffer>;
}

/** The body of a `file` route. The service states its own size limit. */
export type ReceiveFile = (maxBytes: number) => Promise<IncomingFile>;

export interface OutgoingFile {
  name: string;
  contentType: string;
  content: Buffer | Readable;
}

/** Node's own `buffer()` goes through a Blob, which copies the file twice more. */
export async function wholeFile(chunks: AsyncIterable<Buffer>): Promise<Buffer> {
  return Buffer.concat(await Readable.from(chunks).toArray());
}

/** "perfil-joao-davila": a name that is safe on any system, whatever the words were. */
export function fileNameOf(...words: string[]): string {
  return (foldForSearch(words.join(' ')).match(/[a-z\d]+/g) ?? []).join('-').slice(0, 180);
}
