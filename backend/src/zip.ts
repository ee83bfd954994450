import { Readable } from 'node:stream';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { OutgoingFile } from './files.ts';

export interface ZipEntry {
  name: string;
  content: Uint8Array | AsyncIterable<Uint8Array>;
  /** Worth it for text. Photos and PDFs are compressed already. */
  compress?: boolean;
}

type ZipEntries = Iterable<ZipEntry> | AsyncIterable<ZipEntry>;

async function* zipChunks(entries: ZipEntries): AsyncIterable<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for await (const { name, content, compress } of entries) {
    const entry = compress ? new ZipDeflate(name) : new ZipPassThrough(name);
    zip.add(entry);
    for await (const piece of content instanceof Uint8Array ? [content] : content) {
      entry.push(piece);
      yield* chunks.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* chunks;
}

/** Entries are read only as fast as the download takes them. */
export function zipFile(name: string, entries: ZipEntries): OutgoingFile {
  return {
    name,
    contentType: 'application/zip',
    content: Readable.from(zipChunks(entries), { objectMode: false }),
  };
}

/** For a name that a user gave, which must not become a path where the archive is unpacked. */
export const safeEntryName = (name: string): string => name.replace(/[^\p{L}\p{N} ._-]|^\.+|^$/gu, '_');
