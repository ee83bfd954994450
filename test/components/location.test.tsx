import { expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { locate } from '../../frontend/src/services/device/location';

const mockPhone = { status: 'undetermined', timesAsked: 0 };

jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  hasServicesEnabledAsync: async () => false,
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
