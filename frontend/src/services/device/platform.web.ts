import Constants from 'expo-constants';
import type { PlatformServices } from '../services';

export const platformServices: PlatformServices = {
  collector: 'browser',
  description: `Batente ${Constants.expoConfig?.version}, ${navigator.userAgent}`,
  // Browsers do not offer this on plain HTTP.
  askForLastingStorage: async () => (await navigator.storage?.persist?.().catch(() => false)) ?? false,
  // expo-sensors has no gyroscope in browsers, so there the camera alone judges the turn.
  watchMotion: () => () => undefined,
};
