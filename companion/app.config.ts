import type { ExpoConfig } from 'expo/config';

const backgroundColor = '#0B4F78';
const icon = './assets/icon.png';
const mark = './assets/mark.png';

const appId = process.env.COMPANION_APP_ID ?? 'br.com.batente.companion';

const permissionTexts = {
  pt: { NSCameraUsageDescription: 'A câmera lê os crachás e confirma quem está batendo o ponto.' },
  en: { NSCameraUsageDescription: 'The camera reads badges and confirms who is clocking in.' },
};

const config: ExpoConfig = {
  name: 'Batente QR',
  slug: 'batente-companion',
  version: '2.0.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon,
  locales: { 'pt-BR': { ios: permissionTexts.pt }, en: { ios: permissionTexts.en } },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    requireFullScreen: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...permissionTexts.pt },
  },
  android: {
    package: appId,
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: { foregroundImage: mark, monochromeImage: mark, backgroundColor },
  },
  web: { output: 'single', favicon: icon, themeColor: backgroundColor },
  // The server that serves the app at its root serves the companion here.
  experiments: { baseUrl: '/companion' },
  plugins: [
    // Built with Xcode 27, an app without a scene manifest closes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: mark, imageWidth: 200, backgroundColor }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-localization', { supportedLocales: ['pt-BR', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-system-ui',
  ],
};

export default config;
