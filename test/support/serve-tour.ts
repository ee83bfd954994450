// Jest cannot load the server, so its tour of the screens starts this as a child process.
import { seedDemoCompany } from '../../dev/seed/index.ts';
import { screenTour } from './screen-tour.ts';
import { startTestServer } from './server.ts';

const server = await startTestServer();
process.once('disconnect', () => void server.stop());
await seedDemoCompany(server.context);
const visits = Object.values(await screenTour(server)).flatMap(({ who, paths }) =>
  paths.map((path) => ({ path, token: who.token() })),
);
process.send!({ url: server.url, visits });
