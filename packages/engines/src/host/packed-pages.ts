import { Asset } from 'expo-asset';
import type { EngineName, PackedPages } from './link.ts';

/** The `file:` address of an engine's page, which is copied out of the app's package if need be. */
export async function packedPageUri(name: EngineName, pages: PackedPages): Promise<string> {
  const page = pages[name];
  if (page === undefined) throw new Error(`This app has no ${name} engine.`);
  const { localUri, uri } = await Asset.fromModule(page).downloadAsync();
  return localUri ?? uri;
}
