import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { ApiError, type Call, createApi, routeUrl } from '@batente/domain';
import { expect, test } from '@jest/globals';
import { fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { App as Companion } from '../../companion/src/App';
import { namespaces } from '../../frontend/src/i18n/namespaces';
import { screens } from '../../frontend/src/navigation/screens';
import { createFakeSecrets, createFakeStorage } from '../fakes/storage.ts';
import { fakeFiles, installedStorage, startPhone } from './phone';

const { crashed, loadFailed, loading, offline } = namespaces.common.en;

const failuresShown = () =>
  [crashed.title, loadFailed, offline].filter((text) => screen.queryAllByText(text).length);

const tour: {
  url: string;
  visits: { role: string; path: string; token: string }[];
  devices: Record<string, string>;
} = JSON.parse(process.env.SCREEN_TOUR!);

/** Through Node's own client, since jest-expo replaces `fetch`. */
async function callServer(token: string | null, { route, params, query = {}, body }: Call) {
  const search = new URLSearchParams(JSON.parse(JSON.stringify(query)));
  const sent = request(`${tour.url}/api${routeUrl(route, params)}?${search}`, {
    method: route.method,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
  }).end(JSON.stringify(body));
  const [response] = await once(sent, 'response');
  const bytes = await buffer(response);
  if (response.statusCode >= 300) throw new ApiError(JSON.parse(String(bytes)).code);
  if (route.response === 'file') return { name: 'file', mimeType: response.headers['content-type'], bytes };
  return route.response && JSON.parse(String(bytes));
}

/** Opens the app on the demo company, and waits until the screen has all its answers. */
async function visit({ path, token }: (typeof tour.visits)[number], services = {}) {
  const failures: string[] = [];
  let unanswered = 0;
  const connect = (currentToken: () => string | null) =>
    createApi(async (call) => {
      unanswered++;
      try {
        return await callServer(currentToken(), call);
      } catch (error) {
        failures.push(`${call.route.path}: ${error}`);
        throw error;
      } finally {
        // React draws an answer a moment after it came.
        setTimeout(() => unanswered--, 20);
      }
    });
  await startPhone(null, {
    path,
    createApi: connect,
    secrets: createFakeSecrets({ token }),
    // The face prompt would otherwise pass at once and leave its screen.
    camera: { requestAccess: async () => 'denied', FacePreview: () => null },
    ...services,
  });
  // Counts, since each try that failed on a list of elements would print React's whole tree.
  await waitFor(() => {
    expect(unanswered).toBe(0);
    expect(screen.queryAllByLabelText(loading).length).toBe(0);
    expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
  });
  return failures;
}

test.each(Object.entries(screens))('%s draws the demo company', async (_name, { path: pattern, title }) => {
  const fixedPaths = Object.values(screens).map(({ path }) => path);
  const address = new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`);
  const stop = tour.visits.find(
    ({ path }) => path === pattern || (address.test(path) && !fixedPaths.includes(path)),
  );
  if (!stop) throw new Error(`Add "${pattern}" to test/support/screen-tour.ts.`);

  expect(await visit(stop)).toEqual([]);
  const [namespace, key] = title.split(':');
  const words = key.split('.').reduce((texts, part) => texts[part], namespaces[namespace].en);
  expect(screen.queryAllByRole('heading', { name: words })).not.toHaveLength(0);
  expect(failuresShown()).toEqual([]);
});

test("a supervisor's screens draw their team", async () => {
  const stops = tour.visits.filter(({ role }) => role === 'supervisor');
  expect(stops).not.toHaveLength(0);
  for (const stop of stops) {
    expect([stop.path, ...(await visit(stop)), ...failuresShown()]).toEqual([stop.path]);
    await screen.unmountAsync();
  }
});

test.each([
  ['companion', /^New code in/],
  ['sharedClock', 'Show your badge to the camera'],
])('a paired %s draws its site', async (device, words) => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const services = {
    createApi: (token: string) => createApi((call) => callServer(token, call)),
    secrets: createFakeSecrets({ 'companion-language': 'en', 'companion-token': tour.devices[device] }),
    encryptedStorage: createFakeStorage(),
    watchNetwork: () => () => undefined,
    camera: { requestAccess: async () => 'granted', FacePreview: () => null },
    faceEngine: { warmUp: async () => undefined },
  };
  await renderAsync(<Companion services={services} />);
  await screen.findByText(words);
  await screen.findByRole('heading', { name: 'Matriz Paulista' });
});

test('the menu opens another screen', async () => {
  await visit(tour.visits.find(({ path }) => path === 'receipts')!);
  await fireEventAsync.press(screen.getByLabelText(namespaces.common.en.menu));
  await fireEventAsync.press(await screen.findByRole('link', { name: 'Settings' }));
  await screen.findByRole('heading', { name: 'Settings' });
});

test('a list draws its rows', async () => {
  await visit(tour.visits.find(({ path }) => path === 'receipts')!);
  expect(screen.queryAllByText(/NSR \d+/)).not.toHaveLength(0);
});

test('a photo that was taken while the system closed the app returns to its form', async () => {
  const stop = tour.visits.find(({ path }) => path.startsWith('my-documents/'))!;
  const storage = installedStorage();
  await visit(stop, { storage, files: { ...fakeFiles, pick: () => new Promise(() => undefined) } });
  await fireEventAsync.press(screen.getByRole('button', { name: namespaces.uploads.en.sources.camera }));
  await screen.unmountAsync();

  const photo = {
    uri: 'file:///cache/ImagePicker/1.jpg',
    name: 'cnh.jpg',
    mimeType: 'image/jpeg',
    size: 900,
  };
  await visit({ ...stop, path: '' }, { storage, files: { ...fakeFiles, recoverPhoto: async () => photo } });
  expect(await screen.findAllByText(/cnh\.jpg/)).not.toHaveLength(0);
});
