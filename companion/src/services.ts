import type { Camera } from '@batente/camera';
import type { SecretStore } from '@batente/client';
import type { KeyValueStorage } from '@batente/client/offline';
import type { Api } from '@batente/domain';
import type { FaceEngine } from '@batente/engines';
import type { ComponentType } from 'react';

type Route =
  'pairCompanion' | 'issueQrCode' | 'checkInSharedClock' | 'syncSharedClock' | 'reportSharedClockAttempts';

/** Everything outside the companion. Its entry point builds these and hands them to `<App>`. */
export interface Services {
  createApi(token: string | null): Pick<Api, Route>;
  secrets: SecretStore;
  /** For the shared clock's people and punches. */
  encryptedStorage: KeyValueStorage;
  /** A random text that nobody could guess. */
  newKey(): string;
  /** A UUID. Like the camera, it and `sha256` work in a browser only over HTTPS. */
  newId(): string;
  sha256(text: string): Promise<string>;
  /** Calls back when the device's network comes or goes. */
  watchNetwork(onChange: () => void): () => void;
  camera: Camera;
  faceEngine: FaceEngine;
  /** Whatever the engine needs mounted in order to run. */
  EngineHost?: ComponentType;
  /** Resolves once a newer version is on the device, with the way to switch to it. */
  newVersion?: Promise<() => void>;
}
