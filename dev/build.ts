import { exportApp } from '../scripts/expo.ts';
import { DEV_APP, prepareDevApp } from './server/dev-app.ts';

// The browser tests open this export.
await prepareDevApp();
await exportApp(DEV_APP, 'web');
