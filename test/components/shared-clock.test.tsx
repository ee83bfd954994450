import { camera } from '@batente/camera';
import { expect, jest, test } from '@jest/globals';
import { fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { App } from '../../companion/src/App';
import { createFakeSecrets, createFakeStorage } from '../fakes/storage.ts';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: async () => {},
}));

test('a tablet that HR made a shared clock takes one punch from a badge, however long it is held up', async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const badge = 'BATENTE-BADGE:1F';
  const bruno = { id: crypto.randomUUID(), firstName: 'Bruno', badgeDigest: badge, face: null };
  const answer = async () => ({
    code: 'CODE',
    siteName: 'Matriz',
    timezone: 'America/Manaus',
    serverTime: new Date().toISOString(),
    sharedClock: true,
    roster: { version: '1', people: [bruno] },
    gates: [],
  });
  const syncSharedClock = jest.fn(async ({ body }) => ({
    results: body.punches.map(({ id }) => ({ id, nsr: 7 })),
  }));
  const services = {
    createApi: () => ({ issueQrCode: answer, checkInSharedClock: answer, syncSharedClock }),
    secrets: createFakeSecrets({ 'companion-language': 'en', 'companion-token': 'paired' }),
    encryptedStorage: createFakeStorage(),
    newId: () => crypto.randomUUID(),
    sha256: async (text: string) => text,
    watchNetwork: () => () => undefined,
    camera: { ...camera, requestAccess: async () => 'granted' },
  };
  await renderAsync(<App services={services} />);

  const view = await waitFor(() => screen.UNSAFE_getByType(CameraView));
  expect(view.props.facing).toBe('front');
  for (let frames = 0; frames < 3; frames++) await fireEventAsync(view, 'barcodeScanned', { data: badge });
  await screen.findByText('NSR 7');
  expect(screen.getByText('Hello, Bruno!')).toBeTruthy();
  await screen.findByText('Show your badge to the camera');
  expect(syncSharedClock.mock.calls).toMatchObject([
    [{ body: { punches: [{ personId: bruno.id, method: 'badge' }] } }],
  ]);
});
