import '@expo/metro-runtime';
import { createHttpApi, installForOfflineUse, secureStore, serverUrl } from '@batente/client';
import { registerRootComponent } from 'expo';
import { getRandomBytes } from 'expo-crypto';
import { createElement } from 'react';
import { App } from './src/App';
import type { Services } from './src/services';

const services: Services = {
  createApi: (token) => createHttpApi(serverUrl(), () => token),
  secrets: secureStore,
  // On plain HTTP a browser has no randomUUID.
  newKey: () => getRandomBytes(16).join('-'),
};

// Nobody attends the device, so it takes a new version by itself.
void installForOfflineUse('/companion/sw.js').then((reload) => reload());
registerRootComponent(() => createElement(App, { services }));
