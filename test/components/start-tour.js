import { fork } from 'node:child_process';
import { once } from 'node:events';
import process from 'node:process';

/** Starts one server with the demo company for both platforms. */
export default async function startTour() {
  const serverProcess = fork('test/support/serve-tour.ts', { execArgv: ['--import', 'tsx'] });
  const [tour] = await Promise.race([once(serverProcess, 'message'), once(serverProcess, 'exit')]);
  if (!tour?.url) throw new Error('The server with the demo company did not start.');
  process.env.SCREEN_TOUR = JSON.stringify(tour);
  globalThis.tourServer = serverProcess;
}
