import { once } from 'node:events';

export default async function stopTour() {
  globalThis.tourServer.disconnect();
  await once(globalThis.tourServer, 'exit');
}
