/** The server that serves a web app is also its API. */
export function serverUrl(): string {
  return window.location.origin;
}
