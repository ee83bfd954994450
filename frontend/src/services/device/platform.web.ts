import type { Services } from '../services';

export const platformServices: Pick<Services, 'collector' | 'watchMotion' | 'openSettings'> = {
  collector: 'browser',
  // expo-sensors has no gyroscope in browsers, so there the camera alone judges the turn.
  watchMotion: () => () => undefined,
};
