import { addDays, dayOfDate, routes, weekdayOf } from '@batente/domain';
import { seedDemoCompany } from '../../dev/seed/index.ts';
import { send } from '../support/client.ts';
import { afd, clockFile, importFile, JOSE } from '../support/clock-files.ts';
import { closePeriod } from '../support/closings.ts';
import { actingAs, facePunch, type Member, sync } from '../support/company.ts';
import { blockFace, start671 } from '../support/ledger.ts';
import { importLines } from '../support/people-files.ts';
import { pairCompanion } from '../support/qr.ts';
import { screenTour } from '../support/screen-tour.ts';
import type { TestServer } from '../support/server.ts';

/** Reopens the tour's period, corrects it and closes it again. The employee then agrees to their timesheet. */
async function closeAgain(hr: Member, employee: Member) {
  const [{ id, from, to }] = (await hr.api.listClosings({})).items;
  await hr.api.reopenClosing({ params: { id }, body: { comment: 'Faltou um atestado' } });
  // The demo's punches begin later, so an earlier start gives the period absences to correct.
  await hr.api.updatePerson({ params: employee, body: { timekeepingStartsOn: from } });
  const sunday = addDays(from, 7 - weekdayOf(dayOfDate(from)));
  const [monday, tuesday] = [addDays(sunday, 1), addDays(sunday, 2)];
  const personIds = [employee.id];
  await hr.api.waiveLostRest({ params: { id: employee.id, date: sunday }, body: { waived: true } });
  await hr.api.waiveHolidayPay({ params: { id: employee.id, date: sunday }, body: { waived: true } });
  await hr.api.createLeaves({ body: { personIds, kind: 'sick', from: monday, to: monday } });
  await hr.api.createCorrection({
    body: { personIds, date: tuesday, action: 'excuse', text: 'Falta de luz' },
  });
  await hr.api.savePayrollSettings({ body: { hourFormat: 'clock' } });

  const closing = await closePeriod(hr, { from, to });
  const params = { id: closing.id, personId: employee.id };
  const { hash } = await employee.api.getClosedTimesheet({ params });
  await employee.api.answerTimesheet({ params, body: { hash, answer: 'agreed' } });
  return closing;
}

/** One person signs in, and another mistypes their code. */
async function trySigningIn({ api, takeMail }: TestServer, known: Member, mistaken: Member) {
  async function codeFor(email: string) {
    await api.requestCode({ body: { email } });
    return (await takeMail(email, /^\d{6} /)).subject.slice(0, 6);
  }
  await api.verifyCode({ body: { email: known.email, code: await codeFor(known.email) } });
  const code = (await codeFor(mistaken.email)) === '000000' ? '000001' : '000000';
  await api.verifyCode({ body: { email: mistaken.email, code } }).catch(() => undefined);
}

/** The demo company, after some use of each feature that it leaves untouched. */
export async function fillDatabase(server: TestServer) {
  await seedDemoCompany(server.context);
  const tour = await screenTour(server);
  const [hr, employee] = [tour.hr.who, tour.employee.who];
  async function colleagues(query: object) {
    const { items } = await hr.api.listPeople({ query: { role: 'employee', ...query } });
    const enrolled = items.filter(({ id, faceEnrolledAt }) => faceEnrolledAt && id !== employee.id);
    return Promise.all(enrolled.map(({ id }) => actingAs(server, id)));
  }
  const site = { id: (await hr.api.getPerson({ params: employee })).siteIds[0] };
  const branch = (await hr.api.listEstablishments({})).items.find(({ id }) => id !== hr.companyId)!;
  const [atSite, atBranch] = [
    await colleagues({ siteId: site.id }),
    await colleagues({ establishmentId: branch.id }),
  ];

  await importFile(
    hr,
    clockFile([afd.header(), afd.employee(1, JOSE), afd.punch(2, '07 08:00'), afd.punch(3, '07 17:00')]),
  );
  await pairCompanion(server, { hr, site });
  await blockFace(employee, server.clock.now());
  await start671(hr, branch);
  await sync(server, atBranch.at(-1)!, [facePunch(server.clock.now())]);
  await importLines(hr, 'Nome;PIS', 'Iracema Alencar;13001821379');
  const [withoutEmail] = (await hr.api.listPeople({ query: { search: 'Iracema' } })).items;
  const { code: activationCode } = await hr.api.issueActivationCode({ params: withoutEmail });
  await send(server.url, hr.token(), {
    route: routes.createTeam,
    body: { name: 'Entregas' },
    idempotencyKey: crypto.randomUUID(),
  });
  await trySigningIn(server, hr, employee);
  const closing = await closeAgain(hr, employee);
  return { hr, employee, site, branch, atSite, atBranch, closing, activationCode };
}
