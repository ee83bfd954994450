import { createHash } from 'node:crypto';
import type { Context } from '../../context.ts';
import { signDigest } from '../../signing/cades.ts';
import { signerAt } from '../../signing/certificate.ts';
import type { ZipEntry } from '../../zip.ts';
import type { LegalFile } from './heading.ts';

/** Notes go to Brazilian inspectors, so they are in Portuguese. */
export function noteEntry(name: string, lines: string[]): ZipEntry {
  return { name, content: Buffer.from([...lines, ''].join('\r\n')) };
}

/** A file, then the signature of exactly the bytes that went out or, with no certificate, a note that says so. */
export async function* signedEntries(
  context: Context,
  { name, pieces }: LegalFile,
): AsyncGenerator<ZipEntry> {
  const digest = createHash('sha256');
  async function* hashed(): AsyncGenerator<Uint8Array> {
    for await (const piece of pieces) {
      digest.update(piece);
      yield piece;
    }
  }
  yield { name, content: hashed() };

  const now = context.clock.now();
  const signer = signerAt(context.signer, now);
  yield signer
    ? { name: `${name}.p7s`, content: signDigest(signer, digest.digest(), now) }
    : noteEntry(`SEM_ASSINATURA_${name}`, [
        `O arquivo ${name} está sem assinatura digital: o servidor não tem um certificado válido.`,
        `The file ${name} is unsigned: the server has no valid certificate.`,
      ]);
}
