import { EMPLOYEE_FACE, STRANGER_FACE } from '../../dev/standins/world.ts';
import type { Member, TestCompany } from '../support/company.ts';
import { createLine } from '../support/line.ts';
import { eventually, type TestServer } from '../support/server.ts';
import { badgeOf, pairSharedClock } from '../support/shared-clock.ts';
import { startTablet } from './tablet.ts';

/** What a shared clock holds after losing its connection. The server already has one of its two pending punches. */
export async function recordSharedClock(
  server: TestServer,
  company: Pick<TestCompany, 'hr' | 'site'>,
  [synced, unanswered, offline, mismatched]: Member[],
) {
  await company.hr.api.eraseFace({ params: unanswered });
  const badgeWithoutFace = await badgeOf(server, company, unanswered);
  const badge = await badgeOf(server, company, mismatched);
  const { token } = await pairSharedClock(server, company);
  const line = createLine();
  const tablet = await startTablet(server.url, line, { storage: {}, secrets: { 'companion-token': token } });
  tablet.refresh();
  await eventually(() => tablet.store.getState().site, 'the roster');

  await tablet.showFace(synced.cpf!, EMPLOYEE_FACE);
  await tablet.queue.sync();
  line.state = 'losesAnswers';
  await tablet.identify(badgeWithoutFace);
  await eventually(() => tablet.entries()[1].punch.offline, 'the lost answer');
  line.state = 'down';
  await tablet.showFace(offline.cpf!, EMPLOYEE_FACE);
  await tablet.showFace(badge, STRANGER_FACE);
  (await tablet.gates.of(mismatched.id)).keepMisses(2);

  const { siteName, roster } = tablet.store.getState().site!;
  return {
    siteName,
    rosterIds: roster.people.map(({ id }) => id),
    mismatched: { personId: mismatched.id, badge },
    ...(await tablet.switchOff()),
  };
}
