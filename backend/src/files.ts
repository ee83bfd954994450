import type { Readable } from 'node:stream';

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
