export const QR_LIFETIME_MS = 30_000;
export const QR_ROTATION_MS = 10_000;

/** What a code says about itself. Only the server can tell whether its signature is real. */
export interface QrClaims {
  companionId: string;
  /** By the server's clock, in milliseconds. */
  expiresAt: number;
}

// Capitals, digits and colons are QR's compact alphabet: its squares stay large enough to scan from a metre away.
const FORMAT = /^BATENTE:([0-9A-F]{8}):([0-9A-F]{32}):([0-9A-Z]{1,9}):[0-9A-F]{24}$/;
const SIGNATURE_LENGTH = 24;

/** Enough of the id for a phone with no network to notice a neighbouring company's device. */
const tagOf = (companyId: string): string => companyId.slice(0, 8).toUpperCase();

/** `sign` answers in hexadecimal. */
export function writeQrCode(
  companyId: string,
  { companionId, expiresAt }: QrClaims,
  sign: (text: string) => string,
): string {
  const text = ['BATENTE', tagOf(companyId), companionId.replaceAll('-', ''), expiresAt.toString(36)].join(
    ':',
  );
  return `${text}:${sign(text).slice(0, SIGNATURE_LENGTH)}`.toUpperCase();
}

/** Null for any text that is not a code of this company. */
export function readQrCode(companyId: string, code: string): QrClaims | null {
  const [, tag, companion = '', expiry = ''] = FORMAT.exec(code) ?? [];
  if (tag !== tagOf(companyId)) return null;
  return {
    companionId: companion.toLowerCase().replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
    expiresAt: parseInt(expiry, 36),
  };
}

/** `scannedAt` is by the server's clock. */
export function hadExpired({ expiresAt }: QrClaims, scannedAt: number): boolean {
  return scannedAt > expiresAt;
}
