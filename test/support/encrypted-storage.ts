import { buildSync } from 'esbuild';
import type * as encryptedStorage from '../../companion/src/device/encrypted-storage.ts';
import { projectPath } from '../../scripts/expo.ts';

// Node cannot import expo-crypto, but it has the Web Crypto that its browser build runs on.
const [{ text }] = buildSync({
  entryPoints: [projectPath('companion/src/device/encrypted-storage.ts')],
  bundle: true,
  write: false,
  globalName: 'bundle',
  resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
  alias: { expo: 'expo-modules-core', 'react-native': 'react-native-web' },
  define: { __DEV__: 'false' },
}).outputFiles;

/** The companion's own encrypted storage, as it is built for browsers. */
export const { createEncryptedStorage }: typeof encryptedStorage = new Function(`${text}; return bundle`)();
