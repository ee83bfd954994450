import { camera, QrScanner } from '@batente/camera';
import { secureStore } from '@batente/client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { createApi } from '../api';
import type { Services } from '../services';
import { files } from './files';
import { locate } from './location';
import { platformServices } from './platform';

/** The real services of a phone or a browser, all but the engines. */
export const deviceServices: Omit<Services, 'faceEngine' | 'ocrEngine'> = {
  ...platformServices,
  createApi,
  storage: AsyncStorage,
  secrets: secureStore,
  newId: randomUUID,
  watchNetwork(onChange) {
    const subscription = addNetworkStateListener(({ isConnected }) => onChange(isConnected !== false));
    return () => subscription.remove();
  },
  locate,
  camera,
  QrScanner,
  files,
};
