// Jest cannot load the server, so its tour of the screens starts this as a child process.
import { seedDemoCompany } from '../../dev/seed/index.ts';
import { pairTourDevices, screenTour } from './screen-tour.ts';
import { startTestServer } from './server.ts';

const server = await startTestServer({ fewConnections: true });
process.once('disconnect', () => void server.stop());
await seedDemoCompany(server.context);
const tour = await screenTour(server);
const visits = Object.entries(tour).flatMap(([role, { who, paths }]) =>
  paths.map((path) => ({ role, path, token: who.token() })),
);
process.send!({ url: server.url, visits, devices: await pairTourDevices(server, tour) });
