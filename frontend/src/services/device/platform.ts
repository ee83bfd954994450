import Constants from 'expo-constants';
import { Gyroscope } from 'expo-sensors';
import { Linking, Platform } from 'react-native';
import type { PlatformServices } from '../services';
import { askForLocation } from './location';
import { notifications } from './notifications';

// A hand's tremor stays well below this; swinging the phone round a still face does not.
const SWING_RADIANS_PER_SECOND = 0.8;

export const platformServices: PlatformServices = {
  collector: 'phone',
  openSettings: () => void Linking.openSettings(),
  description: `Batente ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}`,
  askForLocation,
  notifications,
  askForLastingStorage: async () => true,
  watchMotion(onSwing) {
    const subscription = Gyroscope.isAvailableAsync().then((available) => {
      if (!available) return null;
      Gyroscope.setUpdateInterval(200);
      return Gyroscope.addListener(({ y }) => Math.abs(y) > SWING_RADIANS_PER_SECOND && onSwing());
    });
    return () => void subscription.then((listener) => listener?.remove());
  },
};
