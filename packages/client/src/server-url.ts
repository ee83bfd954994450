/** A phone app learns its server's address when it is built. */
export function serverUrl(): string {
  const url: string | undefined = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!url) throw new Error('This app was built without EXPO_PUBLIC_SERVER_URL.');
  return url.replace(/\/$/, '');
}
