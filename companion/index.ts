import '@expo/metro-runtime';
import { createHttpApi, secureStore, serverUrl } from '@batente/client';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import type { Services } from './src/services';

const services: Services = {
  createApi: (token) => createHttpApi(serverUrl(), () => token),
  secrets: secureStore,
};

registerRootComponent(() => createElement(App, { services }));
