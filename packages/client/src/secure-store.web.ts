import { del, get, set } from 'idb-keyval';
import type { SecretStore } from './secret-store';

interface Envelope {
  cryptoKey: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

/** Browsers have no keychain. Each secret is encrypted with a key that scripts can use but not export. */
export const secureStore: SecretStore = {
  async read(key) {
    const envelope = await get<Envelope>(key);
    if (!envelope) return null;
    const { cryptoKey, iv, ciphertext } = envelope;
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, cryptoKey, ciphertext),
    );
  },
  async write(key, value) {
    const cryptoKey = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const ciphertext = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv },
      cryptoKey,
      new TextEncoder().encode(value),
    );
    await set(key, { cryptoKey, iv, ciphertext } satisfies Envelope);
  },
  remove: (key) => del(key),
};
