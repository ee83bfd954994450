import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Everything that rests on APP_SECRET. Each purpose has a key of its own. */
export interface Vault {
  keyFor(purpose: string): Buffer;
  /** A keyed hash, so that a stolen database cannot be searched for six-digit codes. */
  digest(text: string): string;
  encrypt(value: unknown): string;
  decrypt(ciphertext: string): unknown;
}

export function createVault(secret: string): Vault {
  const keyFor = (purpose: string): Buffer => Buffer.from(hkdfSync('sha256', secret, 'batente', purpose, 32));
  const digestKey = keyFor('digest');
  const encryptionKey = keyFor('encryption');

  return {
    keyFor,
    digest: (text) => createHmac('sha256', digestKey).update(text).digest('base64url'),
    encrypt(value) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', encryptionKey, nonce);
      const body = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
      return Buffer.concat([nonce, body, cipher.getAuthTag()]).toString('base64');
    },
    decrypt(ciphertext) {
      const bytes = Buffer.from(ciphertext, 'base64');
      const decipher = createDecipheriv('aes-256-gcm', encryptionKey, bytes.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      const body = bytes.subarray(NONCE_BYTES, -TAG_BYTES);
      return JSON.parse(Buffer.concat([decipher.update(body), decipher.final()]).toString());
    },
  };
}
