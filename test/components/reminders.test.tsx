import { MINUTE_MS, minuteOf, wallClock } from '@batente/domain';
import { expect, jest, test } from '@jest/globals';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { notifications } from '../../frontend/src/services/device/notifications';
import { createFakeServer } from '../fakes/api.ts';
import { createFakeSecrets } from '../fakes/storage.ts';
import { startPhone } from './phone';

const mockScheduled = new Map();
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: true }),
  requestPermissionsAsync: async () => ({ granted: true }),
  getAllScheduledNotificationsAsync: async () => [...mockScheduled.values()],
  scheduleNotificationAsync: async (request) => mockScheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => mockScheduled.delete(identifier),
  dismissAllNotificationsAsync: async () => undefined,
}));

const expectTitles = (...patterns: RegExp[]) =>
  waitFor(() =>
    expect([...mockScheduled.values()].map(({ content }) => content.title)).toEqual(
      patterns.map((each) => expect.stringMatching(each)),
    ),
  );

/** Opens the app half an hour before a shift. */
async function startBeforeShift(path: string) {
  mockScheduled.clear();
  const server = createFakeServer();
  const [zone, start] = ['UTC', minuteOf(Date.now()) + 30];
  const shift = { start, end: start + 240, breakMin: 0, breakStart: null };
  const day = {
    date: wallClock(zone, start * MINUTE_MS).date,
    zone,
    startsAt: start - (start % 1440),
    shift,
    flexible: false,
    counted: [],
  };
  await startPhone(null, {
    path,
    notifications,
    secrets: createFakeSecrets({ token: server.tokenOf(server.employee) }),
    createApi(currentToken) {
      const api = server.connect(currentToken);
      return { ...api, getClockSetup: async () => ({ ...(await api.getClockSetup({})), days: [day] }) };
    },
  });
  await expectTitles(/starts at/, /clocked in\?/, /ends at/);
  expect([...mockScheduled.values()][0].trigger.date).toBe((start - 10) * MINUTE_MS);
  return server;
}

test('a punch with no network cancels the reminders of the entry', async () => {
  const server = await startBeforeShift('clock');
  const clock = await screen.findByRole('button', { name: 'Clock', disabled: false });
  server.line.state = 'down';
  await fireEventAsync.press(clock);
  await expectTitles(/ends at/, /clocked out\?/);
});

test('Settings turns reminders off and on, and signing out cancels them', async () => {
  await startBeforeShift('settings');
  const toggle = async () =>
    fireEventAsync.press(await screen.findByRole('switch', { name: 'Shift reminders' }));
  await toggle();
  await expectTitles();
  await toggle();
  await expectTitles(/starts at/, /clocked in\?/, /ends at/);
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Sign out' })[0]);
  await expectTitles();
});
