/* eslint-disable @typescript-eslint/no-require-imports -- Metro packs an asset where it is required. */
import { Asset } from 'expo-asset';
import type { EngineName } from './link.ts';

// `npm run build:engines` writes these.
const PAGES: Record<EngineName, number> = {
  face: require('../../dist/face.html'),
  ocr: require('../../dist/ocr.html'),
  pdf: require('../../dist/pdf.html'),
};

/** The `file:` address of an engine's page, which is copied out of the app's package if need be. */
export async function packedPageUri(name: EngineName): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(PAGES[name]).downloadAsync();
  return localUri ?? uri;
}
