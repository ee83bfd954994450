import { expect, jest, test } from '@jest/globals';
import { enableNetworkProviderAsync } from 'expo-location';
import { Linking, Platform } from 'react-native';
import { askForLocation, locate } from '../../frontend/src/services/device/location';

const mockPhone = { status: 'undetermined', timesAsked: 0, switchedOn: false };

jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  hasServicesEnabledAsync: async () => mockPhone.switchedOn,
  enableNetworkProviderAsync: jest.fn(async () => undefined),
  getForegroundPermissionsAsync: async () => mockPhone,
  requestForegroundPermissionsAsync: async () =>
    Object.assign(mockPhone, { status: 'denied', timesAsked: mockPhone.timesAsked + 1 }),
}));

test('location is not asked for again after a refusal, but is once an iPhone has dropped the answer', async () => {
  await locate();
  await locate();
  expect(mockPhone.timesAsked).toBe(1);

  mockPhone.status = 'undetermined';
  await locate();
  expect(mockPhone.timesAsked).toBe(Platform.OS === 'ios' ? 2 : 1);
});

test("the button leads to Android's location switch when that is off, and to the settings for a precise position", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await askForLocation();
  expect(Platform.OS === 'android' ? enableNetworkProviderAsync : openSettings).toHaveBeenCalledTimes(1);

  openSettings.mockClear();
  const approximate = { android: { accuracy: 'coarse' }, ios: { accuracy: 'reduced' } };
  Object.assign(mockPhone, {
    switchedOn: true,
    granted: true,
    timesAsked: 0,
    [Platform.OS]: approximate[Platform.OS],
  });
  await askForLocation();
  expect([mockPhone.timesAsked, openSettings.mock.calls.length]).toEqual([1, 1]);
});
