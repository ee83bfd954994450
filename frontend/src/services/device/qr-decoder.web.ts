// Read before ours is loaded, which installs itself under the same name.
const browserHasDecoder = 'BarcodeDetector' in globalThis;
// The decoder is kept for as long as these stay the same object.
const overrides = { locateFile: (name: string): string => `/vendor/${name}` };

/** Where the browser has no decoder of its own, expo-camera would fetch one from a CDN. This hands it our copy first. */
export async function loadQrDecoder(): Promise<unknown> {
  if (browserHasDecoder) return;
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  return prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    purgeZXingModule();
    throw error;
  });
}
