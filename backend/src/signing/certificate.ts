import { createPrivateKey, type KeyObject, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import forge from 'node-forge';
import { reasonOf } from '../logging.ts';
import { failWithSetting, type Settings } from '../settings.ts';

export interface Signer {
  key: KeyObject;
  certificate: X509Certificate;
  /** The other certificates in the file: those of its authorities. */
  chain: X509Certificate[];
  /** The certificate's common name. */
  name: string;
  expiresAt: Date;
}

const { asn1, pkcs12, pki, util } = forge;

const derOf = (value: forge.asn1.Asn1): Buffer => Buffer.from(asn1.toDer(value).getBytes(), 'binary');

const isWrongPassword = (error: unknown): boolean => reasonOf(error).includes('MAC could not be verified');

function readBags(file: Buffer, password: string): forge.pkcs12.Bag[] {
  const bagsIn = (pfx: forge.asn1.Asn1, secret: string): forge.pkcs12.Bag[] =>
    pkcs12.pkcs12FromAsn1(pfx, secret).safeContents.flatMap(({ safeBags }) => safeBags);
  const parse = (): forge.asn1.Asn1 => asn1.fromDer(file.toString('binary'));
  try {
    return bagsIn(parse(), password);
  } catch (error) {
    if (isWrongPassword(error)) throw error;
    // The MAC takes the password as UTF-16 and AES takes it as UTF-8, but node-forge gives both the same.
    // That fails for a password with accents, so a file whose MAC has passed is read again without it.
    const pfx = parse();
    return bagsIn({ ...pfx, value: pfx.value.slice(0, 2) }, util.encodeUtf8(password));
  }
}

function signerIn(bags: forge.pkcs12.Bag[]): Signer {
  const keys = bags.flatMap(({ key }) => (key ? createPrivateKey(pki.privateKeyToPem(key)) : []));
  const certificates = bags
    .filter(({ type }) => type === pki.oids.certBag)
    .map((bag) => new X509Certificate(derOf(bag.cert ? pki.certificateToAsn1(bag.cert) : bag.asn1)));
  for (const certificate of certificates) {
    const key = keys.find((each) => certificate.checkPrivateKey(each));
    if (!key) continue;
    return {
      key,
      certificate,
      chain: certificates.filter((other) => other !== certificate),
      name: /^CN=(.+)$/m.exec(certificate.subject)?.[1] ?? certificate.subject,
      expiresAt: new Date(certificate.validTo),
    };
  }
  throw new Error('it holds no RSA key with its certificate');
}

/** Null when no certificate is set. Throws an error that names the setting to look at. */
export async function loadSigner({
  SIGNING_PFX,
  SIGNING_PFX_PASSWORD = '',
}: Pick<Settings, 'SIGNING_PFX' | 'SIGNING_PFX_PASSWORD'>): Promise<Signer | null> {
  if (!SIGNING_PFX) return null;
  try {
    return signerIn(readBags(await readFile(SIGNING_PFX), SIGNING_PFX_PASSWORD));
  } catch (error) {
    if (isWrongPassword(error))
      throw new Error('SIGNING_PFX_PASSWORD is not the password of the certificate file.');
    return failWithSetting('SIGNING_PFX')(error);
  }
}

/** An expired certificate signs nothing, since no checker would accept the signature. */
export function signerAt(signer: Signer | null, now: Date): Signer | null {
  return signer && now <= signer.expiresAt ? signer : null;
}
