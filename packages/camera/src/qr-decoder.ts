import type { BarcodeDetector } from 'barcode-detector';

// The decoder is kept for as long as these stay the same object.
const overrides = {
  locateFile: (name: string): string => `${process.env.EXPO_BASE_URL ?? ''}/vendor/${name}`,
};

/** A browser's QR decoder, from our own server in place of the library's CDN. A phone's is part of the app. */
export async function loadQrDecoder(): Promise<BarcodeDetector> {
  const { BarcodeDetector, prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    purgeZXingModule();
    throw error;
  });
  return new BarcodeDetector({ formats: ['qr_code'] });
}
