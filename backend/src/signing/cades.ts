import { hash, sign } from 'node:crypto';
import { ObjectIdentifier, OctetString, Sequence, Set as Asn1Set, UTCTime } from 'asn1js';
import {
  AlgorithmIdentifier,
  Attribute,
  Certificate,
  ContentInfo,
  EncapsulatedContentInfo,
  GeneralName,
  GeneralNames,
  IssuerAndSerialNumber,
  SignedAndUnsignedAttributes,
  SignedData,
  SignerInfo,
} from 'pkijs';
import type { Signer } from './certificate.ts';

const OIDS = {
  contentType: '1.2.840.113549.1.9.3',
  messageDigest: '1.2.840.113549.1.9.4',
  signingTime: '1.2.840.113549.1.9.5',
  signingCertificateV2: '1.2.840.113549.1.9.16.2.47',
  sha256: '2.16.840.1.101.3.4.2.1',
  sha256WithRsa: '1.2.840.113549.1.1.11',
};
const DIRECTORY_NAME = 4;

const attribute = (type: string, value: object): Attribute => new Attribute({ type, values: [value] });
const derOf = (value: Attribute | ContentInfo): Buffer => Buffer.from(value.toSchema().toBER());

/** The attribute that makes a CMS signature a CAdES one: it ties the signature to one certificate. */
function signingCertificate(raw: Buffer, { issuer, serialNumber }: Certificate): Attribute {
  const issuerNames = new GeneralNames({ names: [new GeneralName({ type: DIRECTORY_NAME, value: issuer })] });
  const certificateId = new Sequence({
    value: [
      new OctetString({ valueHex: hash('sha256', raw, 'buffer') }),
      new Sequence({ value: [issuerNames.toSchema(), serialNumber] }),
    ],
  });
  return attribute(
    OIDS.signingCertificateV2,
    new Sequence({ value: [new Sequence({ value: [certificateId] })] }),
  );
}

/** A detached CAdES signature of content with this SHA-256. A PDF's has no `signedAt`: the PDF itself holds the time. */
export function signDigest(signer: Signer, digest: Buffer, signedAt?: Date): Buffer {
  const parse = ({ raw }: Signer['certificate']): Certificate => Certificate.fromBER(new Uint8Array(raw));
  const certificate = parse(signer.certificate);
  // DER orders a set by its members' bytes.
  const attributes = [
    attribute(OIDS.contentType, new ObjectIdentifier({ value: ContentInfo.DATA })),
    attribute(OIDS.messageDigest, new OctetString({ valueHex: digest })),
    signingCertificate(signer.certificate.raw, certificate),
    ...(signedAt ? [attribute(OIDS.signingTime, new UTCTime({ valueDate: signedAt }))] : []),
  ].sort((a, b) => Buffer.compare(derOf(a), derOf(b)));
  const signedBytes = new Asn1Set({ value: attributes.map((each) => each.toSchema()) }).toBER();

  const digestAlgorithm = new AlgorithmIdentifier({ algorithmId: OIDS.sha256 });
  const signerInfo = new SignerInfo({
    version: 1,
    sid: new IssuerAndSerialNumber({ issuer: certificate.issuer, serialNumber: certificate.serialNumber }),
    digestAlgorithm,
    signedAttrs: new SignedAndUnsignedAttributes({ type: 0, attributes }),
    signatureAlgorithm: new AlgorithmIdentifier({ algorithmId: OIDS.sha256WithRsa }),
    signature: new OctetString({ valueHex: sign('sha256', Buffer.from(signedBytes), signer.key) }),
  });
  const signedData = new SignedData({
    version: 1,
    digestAlgorithms: [digestAlgorithm],
    encapContentInfo: new EncapsulatedContentInfo({ eContentType: ContentInfo.DATA }),
    certificates: [certificate, ...signer.chain.map(parse)],
    signerInfos: [signerInfo],
  });
  return derOf(new ContentInfo({ contentType: ContentInfo.SIGNED_DATA, content: signedData.toSchema() }));
}
