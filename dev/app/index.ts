import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DevApp } from './src/DevApp';
import { DevCompanion } from './src/DevCompanion';

// One bundle holds both apps, so that Metro builds their shared packages once.
registerRootComponent(/\/companion\/?$/.test(globalThis.location?.pathname ?? '') ? DevCompanion : DevApp);
