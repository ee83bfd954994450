import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const BLUE = '#0077B6';
const art = (name: string): string => `../packages/ui/assets/${name}.png`;

const appId = process.env.APP_ID ?? 'br.com.batente.app';
const androidMapsKey = process.env.ANDROID_MAPS_KEY;

const permissionTexts = {
  pt: {
    NSCameraUsageDescription:
      'A câmera confirma que é você ao bater o ponto, lê QR codes e fotografa documentos.',
    NSLocationWhenInUseUsageDescription:
      'Sua localização mostra a distância até o local de trabalho e é registrada em cada marcação.',
    NSMotionUsageDescription:
      'O sensor de movimento confirma que o celular ficou parado enquanto você virou a cabeça.',
    NSPhotoLibraryUsageDescription: 'Escolha fotos para anexar a justificativas e documentos.',
  },
  en: {
    NSCameraUsageDescription:
      'The camera confirms that it is you when you clock in, reads QR codes and photographs documents.',
    NSLocationWhenInUseUsageDescription:
      'Your location shows how far the workplace is, and is recorded with each punch.',
    NSMotionUsageDescription:
      'The motion sensor confirms that the phone stayed still while you turned your head.',
    NSPhotoLibraryUsageDescription: 'Choose photos to attach to justifications and documents.',
  },
};

const config: ExpoConfig = {
  name: 'Batente',
  slug: 'batente',
  scheme: 'batente',
  version: '2.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: art('icon'),
  locales: { 'pt-BR': { ios: permissionTexts.pt }, en: { ios: permissionTexts.en } },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...permissionTexts.pt },
  },
  android: {
    package: appId,
    allowBackup: false,
    // Without it a shift reminder may come late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.ACTIVITY_RECOGNITION'],
    adaptiveIcon: { foregroundImage: art('mark'), monochromeImage: art('mark'), backgroundColor: BLUE },
  },
  web: { output: 'single', favicon: art('icon'), lang: 'pt-BR', themeColor: BLUE },
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
  plugins: [
    // Built with Xcode 27, an app without a scene manifest closes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: art('mark'), imageWidth: 200, backgroundColor: BLUE }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-location', { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }],
    ['expo-localization', { supportedLocales: ['pt-BR', 'en'] }],
    ['expo-notifications', { icon: art('mark'), color: BLUE }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    '@react-native-community/datetimepicker',
    'expo-sensors',
    'expo-system-ui',
  ],
};

// expo-notifications always asks for Apple's push service, but reminders are scheduled on the phone.
export default withEntitlementsPlist(config, (project) => {
  delete project.modResults['aps-environment'];
  return project;
});
