import type { SecretStore } from '@batente/client';
import { createSerialQueue, ignoreError, type KeyValueStorage } from '@batente/client/offline';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { z } from 'zod';

const KEY_NAME = 'companion-storage-key';

async function decrypt(base64: string, key: AESEncryptionKey): Promise<string> {
  // On Android this takes only bytes, whatever its type says.
  const sealed = AESSealedData.fromCombined(z.util.base64ToUint8Array(base64));
  return new TextDecoder().decode(await aesDecryptAsync(sealed, key));
}

/** Encrypts each value with AES-GCM, under a key that is kept with the device's secrets. */
export function createEncryptedStorage(disk: KeyValueStorage, secrets: SecretStore): KeyValueStorage {
  const serially = createSerialQueue();
  let loadedKey: AESEncryptionKey | undefined;
  // The queue reads all its entries before each try, and a day offline leaves thousands.
  const decrypted = new Map<string, string>();

  async function loadKey(): Promise<AESEncryptionKey> {
    const stored = await secrets.read(KEY_NAME);
    if (stored) return AESEncryptionKey.import(stored, 'hex');
    const key = await AESEncryptionKey.generate();
    await secrets.write(KEY_NAME, await key.encoded('hex'));
    return key;
  }
  const encryptionKey = (): Promise<AESEncryptionKey> =>
    serially(async () => (loadedKey ??= await loadKey()));

  async function read(name: string): Promise<string | null> {
    const sealed = await disk.getItem(name);
    if (sealed === null) return null;
    // One damaged value must not keep the others from being read.
    const value = await decrypt(sealed, await encryptionKey()).catch(ignoreError);
    if (value !== null && !decrypted.has(name)) decrypted.set(name, value);
    return decrypted.get(name) ?? null;
  }

  // In order, so that a large value which is slow to encrypt cannot land after its own erasure.
  const writeInTurn = createSerialQueue();
  return {
    getAllKeys: () => writeInTurn(() => disk.getAllKeys()),
    getItem: async (name) => decrypted.get(name) ?? read(name),
    setItem: (name, value) =>
      writeInTurn(async () => {
        const sealed = await aesEncryptAsync(new TextEncoder().encode(value), await encryptionKey());
        await disk.setItem(name, await sealed.combined('base64'));
        decrypted.set(name, value);
      }),
    removeItem: (name) =>
      writeInTurn(async () => {
        await disk.removeItem(name);
        decrypted.delete(name);
      }),
  };
}
