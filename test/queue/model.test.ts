import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDevice } from './device.ts';

const tab = fc.constantFrom(0, 1);
const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('punch'), tab }) },
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('sync'), tab }) },
  fc.record({ kind: fc.constant('restart'), tab }),
  fc.record({ kind: fc.constant('line'), state: fc.constantFrom('up', 'down', 'losingReplies') }),
  fc.record({
    kind: fc.constantFrom('failingReads', 'failingWrites'),
    count: fc.integer({ min: 1, max: 4 }),
  }),
);

test('restarts, storage errors, lost replies and two tabs never lose, double or reorder a punch', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.scheduler(),
      fc.array(step, { minLength: 5, maxLength: 40, size: 'max' }),
      async (scheduler, steps) => {
        // The scheduler interleaves every storage call and request of both tabs.
        const device = createDevice(() => scheduler.schedule(Promise.resolve()));
        const tabs = [device.openApp(), device.openApp()];
        const shownAsSaved = [];
        const storedOnDevice: string[] = [];
        const syncs = [];

        for (const next of steps) {
          if (next.kind === 'punch') {
            const punch = device.nextPunch();
            const app = tabs[next.tab];
            // Only a punch that the device could not store is first seen as anything but pending.
            const stopWatching = app.store.subscribe(({ entries }) => {
              const entry = entries.find((each) => each.punch.id === punch.id);
              if (entry?.state === 'pending') storedOnDevice.push(punch.id);
              if (entry) stopWatching();
            });
            await scheduler.waitFor(
              app.add(punch).then(
                () => shownAsSaved.push(punch),
                () => undefined,
              ),
            );
          } else if (next.kind === 'sync') {
            syncs.push(tabs[next.tab].sync().catch(() => undefined));
          } else if (next.kind === 'restart') {
            tabs[next.tab].kill();
            tabs[next.tab] = device.openApp();
          } else if (next.kind === 'line') {
            device.server.line.state = next.state;
          } else {
            device.disk.faults[next.kind] = next.count;
          }
        }

        await scheduler.waitFor(Promise.all(syncs));
        device.server.line.state = 'up';
        Object.assign(device.disk.faults, { failingReads: 0, failingWrites: 0 });
        const afterAll = device.openApp();
        await scheduler.waitFor(afterAll.sync());

        const ids = device.idsOnServer();
        expect(new Set(ids).size).toBe(ids.length);
        for (const { id, at } of shownAsSaved)
          expect(device.server.punches.find((punch) => punch.id === id)?.at).toBe(at);
        expect(ids.filter((id) => storedOnDevice.includes(id))).toEqual(storedOnDevice);
        for (const entry of afterAll.entries()) expect(entry.nsr).toBe(ids.indexOf(entry.punch.id) + 1);
      },
    ),
    { numRuns: 400 },
  );
});
