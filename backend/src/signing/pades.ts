import { createHash } from 'node:crypto';
import { signDigest } from './cades.ts';
import type { Signer } from './certificate.ts';

/** For the signature itself and its attributes, besides the certificates. */
const SPARE_BYTES = 3072;
const UNKNOWN_RANGE = [0, 9_999_999_999, 9_999_999_999, 9_999_999_999];
/** In a form's flags: it has signatures, and may only be appended to. */
const SIGNED_AND_APPEND_ONLY = 3;
/** In an annotation's flags: printed and locked. */
const PRINTED_AND_LOCKED = 132;

/** PDFKit has no call for a signature field, and its types leave out the dictionaries that one goes into. */
interface Dictionaries {
  _root: { data: { AcroForm: { data: Record<string, unknown> } } };
  page: { annotations: unknown[] };
}

/** Leaves room for an invisible PAdES signature in a document, and returns the function that signs the finished file. */
export function reserveSignature(
  document: PDFKit.PDFDocument,
  signer: Signer,
  signedAt: Date,
): (file: Buffer) => Buffer {
  const room = [signer.certificate, ...signer.chain].reduce((sum, { raw }) => sum + raw.length, SPARE_BYTES);
  const signature = document.ref({
    Type: 'Sig',
    Filter: 'Adobe.PPKLite',
    SubFilter: 'ETSI.CAdES.detached',
    M: signedAt,
    ByteRange: UNKNOWN_RANGE,
    Contents: Buffer.alloc(room),
  });
  const field = document.ref({
    Type: 'Annot',
    Subtype: 'Widget',
    FT: 'Sig',
    // PDFKit writes a plain string as a name, and a String object as text.
    T: new String('Signature1'),
    V: signature,
    F: PRINTED_AND_LOCKED,
    Rect: [0, 0, 0, 0],
    P: document.page.dictionary,
  });
  for (const reference of [signature, field]) reference.end(undefined);
  const { _root: catalog, page } = document.initForm() as unknown as Dictionaries;
  page.annotations.push(field);
  // A reader that drew the form's appearance itself would be changing a signed file.
  Object.assign(catalog.data.AcroForm.data, {
    Fields: [field],
    SigFlags: SIGNED_AND_APPEND_ONLY,
    NeedAppearances: false,
  });

  return (file) => {
    const unknownRange = `/ByteRange [${UNKNOWN_RANGE.join(' ')}]`;
    const start = file.indexOf(`<${'00'.repeat(room)}>`);
    const end = start + 2 * room + 2;
    const range = `/ByteRange [0 ${start} ${end} ${file.length - end}]`;
    file.write(range.padEnd(unknownRange.length), file.lastIndexOf(unknownRange, start));
    const digest = createHash('sha256').update(file.subarray(0, start)).update(file.subarray(end)).digest();
    file.write(signDigest(signer, digest).toString('hex'), start + 1);
    return file;
  };
}
