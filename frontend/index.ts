import { installForOfflineUse } from '@batente/client';
import { createEngines } from '@batente/engines';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { deviceServices } from './src/services/device';

const services = { ...deviceServices, ...createEngines(), newVersion: installForOfflineUse('/sw.js') };

// Without this, a browser that is short of space may clear the queue of punches.
void services.askForLastingStorage();
registerRootComponent(() => createElement(App, { services }));
