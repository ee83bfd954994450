import { createEngines } from '@batente/engines';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { deviceServices } from './src/services/device';
import { keepAppForOfflineUse } from './src/services/device/offline-install';

const services = { ...deviceServices, ...createEngines() };

keepAppForOfflineUse();
registerRootComponent(() => createElement(App, { services }));
