import { ApiError } from '@batente/domain';
import { ThemeProvider } from '@batente/ui';
import { expect, jest, test } from '@jest/globals';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { App as Companion } from '../../companion/src/App';
import { MapCanvas } from '../../frontend/src/components/maps/MapCanvas';
import { createI18n } from '../../frontend/src/i18n';
import { createFakeSecrets, createFakeStorage } from '../fakes/storage.ts';
import { startPhone } from './phone';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: async () => undefined,
}));

test('the site form draws a plan in place of the map only on Android, which has no maps key here', async () => {
  await startPhone('hr', { path: 'sites/new' });
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), 'Filial');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Use my location' }));
  await screen.findByDisplayValue('-23.5617, -46.6556');
  expect({
    plan: screen.queryByLabelText('Plan of Filial') !== null,
    map: screen.queryByText('Tap the map to move the centre.') !== null,
  }).toEqual({ plan: Platform.OS === 'android', map: Platform.OS === 'ios' });
});

test("the phone's map draws the radius and reports a tap", async () => {
  const fence = { lat: -23.5, lng: -46.6, radiusM: 150 };
  const onPick = jest.fn();
  await renderAsync(
    <I18nextProvider i18n={await createI18n('en')}>
      <ThemeProvider>
        <MapCanvas fence={fence} view={fence} tiles={undefined} onPick={onPick} />
      </ThemeProvider>
    </I18nextProvider>,
  );
  const map = await screen.findByLabelText('Map');
  expect(map.findByType('Circle').props).toMatchObject({
    center: { latitude: -23.5, longitude: -46.6 },
    radius: 150,
  });
  await fireEventAsync.press(map, { nativeEvent: { coordinate: { latitude: -22.9, longitude: -43.2 } } });
  expect(onPick).toHaveBeenCalledWith({ lat: -22.9, lng: -43.2 });
});

async function startCompanion(secrets, issueQrCode) {
  const pairCompanion = jest.fn(async () => ({ token: 'paired' }));
  await renderAsync(
    <Companion
      services={{
        secrets,
        encryptedStorage: createFakeStorage(),
        watchNetwork: () => () => undefined,
        newKey: () => 'key',
        createApi: () => ({ pairCompanion, issueQrCode, checkInSharedClock: issueQrCode }),
      }}
    />,
  );
  return pairCompanion;
}

test('a companion that cannot store its pairing still works, stays awake and says so', async () => {
  const secrets = {
    ...createFakeSecrets({ 'companion-language': 'en' }),
    write: () => Promise.reject(new Error()),
  };
  const shown = {
    code: 'CODE',
    siteName: 'Matriz',
    timezone: 'America/Manaus',
    serverTime: '2026-12-07T12:00:30Z',
  };
  const pairCompanion = await startCompanion(secrets, async () => shown);
  await fireEventAsync.changeText(await screen.findByLabelText('Pairing code'), 'abcde fghjk');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Pair' }));

  await screen.findByRole('heading', { name: 'Matriz' });
  await screen.findByText(/^08:0\d:\d\d$/);
  await screen.findByText(/could not store its pairing/);
  expect(pairCompanion).toHaveBeenCalledWith(
    { body: { code: 'ABCDE-FGHJK', name: 'Entrance' } },
    { idempotencyKey: 'key' },
  );
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
});

test('a revoked companion forgets its token and leaves the sign-in of the app alone', async () => {
  const secrets = createFakeSecrets({
    'companion-language': 'en',
    'companion-token': 'paired',
    token: 'of a person',
  });
  await startCompanion(secrets, () => Promise.reject(new ApiError('companion_revoked')));
  await screen.findByText(/This device was revoked/);
  expect([await secrets.read('companion-token'), await secrets.read('token')]).toEqual([null, 'of a person']);
});
