import { Readable } from 'node:stream';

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
