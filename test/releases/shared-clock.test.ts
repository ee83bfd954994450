import { expect, onTestFinished, test } from 'vitest';
import { EMPLOYEE_FACE } from '../../dev/standins/world.ts';
import { createLine } from '../support/line.ts';
import { eventually } from '../support/server.ts';
import { readFixture, restoreDatabase, storedNsrs, VERSIONS_SINCE_2 } from './fixtures.ts';
import { startTablet } from './tablet.ts';

test.each(VERSIONS_SINCE_2)(
  'a shared clock of %s works offline, and then syncs each punch once',
  async (version) => {
    const { siteName, rosterIds, mismatched, ...stored } = readFixture(version, 'shared-clock.json');
    const server = await (await restoreDatabase(version)).upgrade();
    const before = await storedNsrs(server);
    const line = createLine();
    line.state = 'down';
    const tablet = await startTablet(server.url, line, stored);
    onTestFinished(tablet.stop);
    await eventually(() => !tablet.store.getState().online, 'the failed sync');

    expect(atob(stored.storage.site)).not.toContain(siteName);
    expect(tablet.store.getState().site).toMatchObject({
      siteName,
      roster: { people: rosterIds.map((id) => ({ id })) },
    });
    expect(tablet.entries().map(({ state, punch }) => [state, punch.method, before.has(punch.id)])).toEqual([
      ['synced', 'face', true],
      ['pending', 'badge', true],
      ['pending', 'face', false],
    ]);
    const gate = await tablet.gates.of(mismatched.personId);
    expect(gate.store.getState()).toMatchObject({ gate: { mismatches: 1 }, misses: 2 });
    expect(await tablet.showFace(mismatched.badge, EMPLOYEE_FACE)).toMatchObject({ stage: 'saved' });

    line.state = 'up';
    tablet.refresh();
    await eventually(
      () => tablet.store.getState().online && tablet.entries().every(({ state }) => state !== 'pending'),
      'the sync',
    );
    const [first] = tablet.entries();
    const nsrs = [0, 1, 2, 3].map((step) => first.nsr + step);
    const after = await storedNsrs(server);
    expect(tablet.entries().map(({ nsr }) => nsr)).toEqual(nsrs);
    expect(tablet.entries().map(({ punch }) => after.get(punch.id))).toEqual(nsrs);
    expect(after.size).toBe(before.size + 2);
  },
);
