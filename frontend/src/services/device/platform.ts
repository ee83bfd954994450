import { Gyroscope } from 'expo-sensors';
import { Linking } from 'react-native';
import type { Services } from '../services';

// A hand's tremor stays well below this; swinging the phone round a still face does not.
const SWING_RADIANS_PER_SECOND = 0.8;

export const platformServices: Pick<Services, 'collector' | 'watchMotion' | 'openSettings'> = {
  collector: 'phone',
  openSettings: () => void Linking.openSettings(),
  watchMotion(onSwing) {
    const subscription = Gyroscope.isAvailableAsync().then((available) => {
      if (!available) return null;
      Gyroscope.setUpdateInterval(200);
      return Gyroscope.addListener(({ y }) => Math.abs(y) > SWING_RADIANS_PER_SECOND && onSwing());
    });
    return () => void subscription.then((listener) => listener?.remove());
  },
};
