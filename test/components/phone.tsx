import { renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { EMPLOYEE_FACE, ON_SITE } from '../../dev/standins/world.ts';
import { App } from '../../frontend/src/App';
import type { Services } from '../../frontend/src/services/services';
import { createFakeServer } from '../fakes/api.ts';
import { createFakeSecrets, createFakeStorage } from '../fakes/storage.ts';

export const ENGLISH = { preferences: JSON.stringify({ language: 'en', appearance: 'light' }) };

export const installedStorage = () => createFakeStorage({ ...ENGLISH, 'device-id': 'phone-1' });

export const fakeFiles: Services['files'] = {
  pick: async () => null,
  recoverPhoto: async () => null,
  shrinkPhoto: async (file) => file,
  share: async () => undefined,
  open: async () => undefined,
  eraseCopies: () => undefined,
};

/** Starts the whole app on the in-memory server, as `role` or signed out, and as if opened by a link to `path`. */
export async function startPhone(
  role: 'employee' | 'hr' | null,
  { path = '', ...overrides }: Partial<Services> & { path?: string } = {},
) {
  // React's switch for end-to-end tests: the app's clock, sync and reads run by themselves, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const server = createFakeServer();
  const photo = { uri: 'data:,' };
  const services: Services = {
    createApi: server.connect,
    storage: installedStorage(),
    askForLastingStorage: async () => true,
    description: 'Jest',
    secrets: createFakeSecrets(role ? { token: server.tokenOf(server[role]) } : {}),
    newId: () => crypto.randomUUID(),
    collector: 'phone',
    watchNetwork: () => () => undefined,
    watchMotion: () => () => undefined,
    locate: async () => ({ status: 'found', fix: ON_SITE, mocked: false }),
    openSettings: () => undefined,
    camera: { requestAccess: async () => 'granted', FacePreview: () => null },
    QrScanner: () => null,
    files: fakeFiles,
    faceEngine: {
      name: 'fake',
      warmUp: async () => undefined,
      embed: async () => EMPLOYEE_FACE,
      async liveness({ challenge: { misses }, onPass }) {
        onPass({ photos: [photo, photo, photo], check: { misses, abruptTurns: false }, mirrored: false });
        return true;
      },
    },
    ocrEngine: { read: async () => '', readPdf: async () => '' },
    ...overrides,
  };
  Linking.getInitialURL = async () => `batente://${path}`;
  await renderAsync(<App services={services} />);
  return server;
}
