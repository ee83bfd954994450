import { jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });
// React notes a stack for each element, and Jest would have it keep 100 frames.
Error.stackTraceLimit = 10;

// These draw or measure through native code, which Jest does not have.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Circle: 'Circle',
}));
jest.mock('react-native-drawer-layout', () => {
  const { createElement } = jest.requireActual('react');
  return {
    Drawer: ({ renderDrawerContent, children }) =>
      createElement('Drawer', null, children, renderDrawerContent()),
  };
});
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => undefined) }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual<object>('expo-crypto'),
  randomUUID: () => crypto.randomUUID(),
}));
