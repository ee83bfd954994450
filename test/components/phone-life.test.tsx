import { afterEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { BackHandler, Platform } from 'react-native';
import { createI18n } from '../../frontend/src/i18n';
import { createFakeServer } from '../fakes/api.ts';
import { createFakeSecrets, createFakeStorage } from '../fakes/storage.ts';
import { ENGLISH, fakeFiles, startPhone } from './phone';

// The app's time limit on such a call would outlive the test, so the call fails once the test is over.
const unanswered: ((error: Error) => void)[] = [];
const noAnswer = () => new Promise<never>((_resolve, reject) => unanswered.push(reject));
afterEach(() => unanswered.splice(0).forEach((reject) => reject(new Error('The test is over.'))));

function keychainOfEarlierInstall() {
  const server = createFakeServer();
  const token = server.tokenOf(server.employee);
  return createFakeSecrets({ token, 'face-template': '{}', [`hand-in.${server.employee.id}`]: token });
}

test('a new install erases the tokens and the template that the keychain kept', async () => {
  const secrets = keychainOfEarlierInstall();
  const server = await startPhone(null, { secrets, storage: createFakeStorage(ENGLISH) });
  server.line.state = 'down';
  await screen.findByLabelText('E-mail');
  expect([...secrets.items.keys()]).toEqual([]);
});

test('storage that cannot be read is not taken for a new install', async () => {
  const secrets = keychainOfEarlierInstall();
  const storage = createFakeStorage();
  storage.faults.failingReads = 100;
  const server = createFakeServer();
  server.line.state = 'down';
  await startPhone(null, { secrets, storage, createApi: server.connect });
  await screen.findByText('This could not be loaded');
  expect(secrets.items.size).toBe(3);
});

test('copies of files are erased at the start and at sign-out', async () => {
  const eraseCopies = jest.fn();
  await startPhone('employee', { path: 'settings', files: { ...fakeFiles, eraseCopies } });
  const signOut = await screen.findByRole('button', { name: 'Sign out' });
  expect(eraseCopies).toHaveBeenCalledTimes(1);
  await fireEventAsync.press(signOut);
  await waitFor(() => expect(eraseCopies).toHaveBeenCalledTimes(2));
});

test("a punch uses Clock's position while the next one is slow", async () => {
  const locate = jest.fn(noAnswer);
  locate.mockResolvedValueOnce({
    status: 'found',
    fix: { lat: -23.5617, lng: -46.6556, accuracyM: 9 },
    mocked: false,
  } as never);
  const server = await startPhone('employee', { locate });
  await screen.findByText(/You are at Matriz/);
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Clock', disabled: false }));
  await waitFor(() => expect(server.punches).toHaveLength(1));
  expect(server.punches[0]).toMatchObject({ accuracyM: 9, flags: [] });
});

test('the device check names a camera that gives no frame, and goes on to the end', async () => {
  const takePhoto = jest.fn(noAnswer);
  function FacePreview({ ref }) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    return null;
  }
  await startPhone('employee', {
    path: 'settings/device',
    camera: { requestAccess: async () => 'granted', FacePreview },
  });
  const start = await screen.findByRole('button', { name: 'Start the check' });

  // Skips the camera's 15 seconds. Testing Library would take a Jest spy on `setTimeout` for fake timers.
  const { setTimeout } = globalThis;
  globalThis.setTimeout = (run, ms, ...rest) => setTimeout(run, ms === 15_000 ? 0 : ms, ...rest);
  try {
    // The press itself lasts as long as the check.
    fireEvent.press(start);
    await waitFor(() => expect(takePhoto).toHaveBeenCalled());
  } finally {
    globalThis.setTimeout = setTimeout;
  }
  await screen.findByText(/^The camera gave no picture/);
  await screen.findByText('Share the result');
});

if (Platform.OS === 'android') {
  test('Back goes up to the home screen before it leaves the app', async () => {
    const handlers = new Set<() => unknown>();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
      handlers.add(handler);
      return { remove: () => void handlers.delete(handler) };
    });
    const staysInApp = () => act(async () => [...handlers].reverse().some((handler) => handler()));

    await startPhone('hr', { path: 'settings/company' });
    await screen.findByRole('heading', { name: 'Edit company' });
    for (const name of ['Settings', 'Dashboard']) {
      expect(await staysInApp()).toBe(true);
      await screen.findByRole('heading', { name });
    }
    expect(await staysInApp()).toBe(false);
  });
}

test('a count of zero is plural in Portuguese, whatever plural rules the device has', async () => {
  const i18n = await createI18n('pt');
  expect(i18n.t('device:troubles', { count: 0 })).toBe('0 itens precisam de atenção.');
});
