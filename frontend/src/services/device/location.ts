import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { DeviceLocation } from '../services';

// On the web the last two reach the browser, which would otherwise answer with an old position.
const FRESH_FIX = {
  accuracy: Location.Accuracy.High,
  mayShowUserSettingsDialog: false,
  maximumAge: 0,
  timeout: 30_000,
};
const BROWSER_PERMISSION_DENIED = 1;

let hasAsked = false;

/** The position is refreshed every few seconds, and someone who said no is not asked each time. */
async function isDenied(): Promise<boolean> {
  let { status } = await Location.getForegroundPermissionsAsync();
  const allowOnceLapsed = Platform.OS === 'ios' && status === Location.PermissionStatus.UNDETERMINED;
  if (!hasAsked || allowOnceLapsed) {
    hasAsked = true;
    ({ status } = await Location.requestForegroundPermissionsAsync());
  }
  return status === Location.PermissionStatus.DENIED;
}

export async function locate(): Promise<DeviceLocation> {
  try {
    if ((await isDenied()) || !(await Location.hasServicesEnabledAsync())) return { status: 'denied' };
    const { coords, mocked = false } = await Location.getCurrentPositionAsync(FRESH_FIX);
    const fix = { lat: coords.latitude, lng: coords.longitude, accuracyM: Math.max(coords.accuracy ?? 0, 0) };
    return { status: 'found', fix, mocked };
  } catch (error) {
    return {
      status: (error as { code?: unknown }).code === BROWSER_PERMISSION_DENIED ? 'denied' : 'unavailable',
    };
  }
}

/** Leads to whatever keeps a phone from giving a precise position. */
export async function askForLocation(): Promise<void> {
  // The app's own page in Android's settings does not have the location switch.
  if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync()))
    return Location.enableNetworkProviderAsync().catch(() => undefined);

  const isPrecise = ({ android, ios, granted }: Location.LocationPermissionResponse): boolean =>
    granted && android?.accuracy !== 'coarse' && ios?.accuracy !== 'reduced';
  // Android offers "precise" again in a dialog, while an iPhone asks only once.
  const wasPrecise = isPrecise(await Location.getForegroundPermissionsAsync());
  if (wasPrecise || !isPrecise(await Location.requestForegroundPermissionsAsync()))
    await Linking.openSettings();
}
