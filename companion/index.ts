import '@expo/metro-runtime';
import { installForOfflineUse } from '@batente/client';
import { createFaceEngineAlone } from '@batente/engines/face-alone';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { deviceServices } from './src/device';

const services = {
  ...deviceServices,
  ...createFaceEngineAlone(),
  newVersion: installForOfflineUse('/companion/sw.js'),
};

registerRootComponent(() => createElement(App, { services }));
