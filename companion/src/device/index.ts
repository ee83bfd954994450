import { camera } from '@batente/camera';
import { createHttpApi, serverUrl } from '@batente/client';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytes, randomUUID } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import type { Services } from '../services';
import { disk } from './disk';
import { createEncryptedStorage } from './encrypted-storage';
import { secrets } from './secrets';

/** The real services of a tablet or a browser, all but the face engine. */
export const deviceServices: Omit<Services, 'faceEngine'> = {
  createApi: (token) => createHttpApi(serverUrl(), () => token),
  secrets,
  encryptedStorage: createEncryptedStorage(disk, secrets),
  // On plain HTTP a browser has no randomUUID.
  newKey: () => getRandomBytes(16).join('-'),
  newId: randomUUID,
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  watchNetwork(onChange) {
    const subscription = addNetworkStateListener(() => onChange());
    return () => subscription.remove();
  },
  camera,
};
