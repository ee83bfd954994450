import { readdirSync, readFileSync } from 'node:fs';
import { addDays, payrollPeriodOf, PROFILE_STEPS } from '@batente/domain';
import { findActiveAccountHolders } from '../../backend/src/repositories/people.ts';
import { todayAt } from '../../backend/src/services/access.ts';
import { TEST_LOGINS } from '../../dev/standins/world.ts';
import { projectPath } from '../../scripts/expo.ts';
import { afd, clockFile, INES } from './clock-files.ts';
import { closePeriod } from './closings.ts';
import { actingAs } from './company.ts';
import { previewLines } from './people-files.ts';
import { pairCompanion } from './qr.ts';
import type { TestServer } from './server.ts';
import { pairSharedClock } from './shared-clock.ts';

/** The address patterns of all screens. They are read as text, since importing a screen needs React Native. */
export function screenPatterns() {
  const folder = projectPath('frontend/src/screens');
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('screens.ts'))
    .flatMap((name) =>
      [...readFileSync(`${folder}/${name}`, 'utf8').matchAll(/path: '(.+?)'/g)].map(([, path]) => path),
    );
}

/** For each test login of the demo company, the addresses that together show every screen. */
export async function screenTour(server: TestServer) {
  const [employee, hr, candidate, supervisor] = await Promise.all(
    TEST_LOGINS.slice(0, 4).map(async ({ email }) =>
      actingAs(server, (await findActiveAccountHolders(server.context.db, email))[0].id),
    ),
  );
  const first = async (page) => (await page).items[0];
  const punch = await first(employee.api.listPunches({ query: {} }));
  const flagged = await first(hr.api.listPunches({ query: { flag: 'outside_site' } }));
  const site = await first(hr.api.listSites({}));
  const team = await first(hr.api.listTeams({}));
  const teamMember = (await supervisor.api.listTeamMembers({})).items.find(({ id }) => id !== supervisor.id)!;
  const schedule = await first(hr.api.listSchedules({}));
  const checklist = await first(hr.api.listChecklists({}));
  const opening = await first(hr.api.listOpenings({}));
  const ownDocument = await first(employee.api.listDocuments({ query: { state: 'pending' } }));
  const submitted = await first(hr.api.listDocuments({ query: { state: 'submitted' } }));
  const justification = await first(hr.api.listJustifications({ query: { state: 'pending' } }));
  const finalists = (await hr.api.listCandidates({ query: { state: 'complete', limit: 3 } })).items.map(
    ({ personId }) => personId,
  );
  const peopleFile = await previewLines(
    hr,
    'Nome;PIS;Cargo;Salário',
    'Iracema;13001821379;Caixa;1',
    `;${employee.pis};Gerente`,
    'Bia;1',
  );
  const leave = await first(
    hr.api.createLeaves({
      body: { personIds: [employee.id], kind: 'sick', from: '2199-01-01', to: '2199-01-20' },
    }),
  );
  const preview = await hr.api.previewImport({
    body: clockFile([
      afd.header(),
      afd.employee(1, INES),
      afd.punch(2, '07 08:00', `0${INES.pis}`),
      afd.punch(3, '07 08:05'),
    ]),
  });
  await candidate.api.saveMyProfile({ body: { noticeAccepted: true } });

  // The period that ended last stays open, as HR would find it.
  const periodBefore = ({ from }) => payrollPeriodOf(addDays(from, -1), hr.company!.cutOffDay);
  const closing = await closePeriod(
    hr,
    periodBefore(periodBefore(payrollPeriodOf(todayAt(server.context, hr.company!), hr.company!.cutOffDay))),
  );

  return {
    employee: {
      who: employee,
      paths: [
        'clock',
        'clock/face',
        'clock/qr',
        'face-enrollment',
        'my-shifts',
        'receipts',
        `receipts/${punch.id}`,
        'timeline',
        `timeline/${employee.id}/${punch.at.slice(0, 10)}`,
        'my-bank',
        'my-timesheets',
        `timesheets/${closing.id}/${employee.id}`,
        'my-documents',
        `my-documents/${ownDocument.id}`,
        'profile',
        'settings',
        'settings/device',
      ],
    },
    candidate: {
      who: candidate,
      paths: ['profile', ...PROFILE_STEPS.map((step) => `profile/${step}`), 'my-documents', 'settings'],
    },
    hr: {
      who: hr,
      paths: [
        'dashboard',
        'dashboard/present',
        'timeline',
        `timeline/${justification.personId}/${justification.date}`,
        'justifications',
        'corrections',
        'corrections/new',
        'leave',
        'leave/new',
        `leave/${leave.id}`,
        'audit-log',
        'employees',
        'employees/new',
        'employees/import',
        `employees/import/${peopleFile.id}`,
        `employees/${employee.id}`,
        `employees/${employee.id}/edit`,
        'punches',
        `punches/${flagged.id}`,
        'punches/blocked',
        'punches/face-alerts',
        'punches/rejected',
        'punches/verify',
        'openings',
        'openings/new',
        `openings/${opening.id}`,
        `openings/${opening.id}/edit`,
        'candidates',
        'candidates/invite',
        `candidates/compare/${finalists}`,
        `profiles/${finalists[0]}`,
        `profiles/${finalists[0]}/hire`,
        'documents',
        `documents/${submitted.id}`,
        `documents/${submitted.id}/send`,
        'checklists',
        'checklists/new',
        `checklists/${checklist.id}`,
        `checklists/${checklist.id}/edit`,
        'schedules',
        'schedules/new',
        `schedules/${schedule.id}`,
        'rota',
        'teams',
        'teams/new',
        `teams/${team.id}`,
        'pay-rules',
        'pay-rules/new',
        `pay-rules/${hr.companyId}`,
        'establishments',
        'establishments/new',
        `establishments/${hr.companyId}`,
        'sites',
        'sites/new',
        `sites/${site.id}`,
        `sites/${site.id}/edit`,
        'holidays',
        'holidays/new',
        'closing',
        `closing/${closing.id}/payroll`,
        `closing/${closing.id}/acknowledgements`,
        `closing/${addDays(justification.date, -30)}/${justification.date}/${justification.personId}`,
        'bank',
        `bank/${employee.id}`,
        `bank/${employee.id}/new`,
        'files',
        'files/671',
        `files/imports/${preview.id}`,
        'settings',
        'settings/company',
      ],
    },
    supervisor: {
      who: supervisor,
      paths: [
        'dashboard',
        'dashboard/present',
        'timeline',
        `timeline/${teamMember.id}/${justification.date}`,
        'justifications',
        'leave',
        'rota',
      ],
    },
  };
}

/** The tokens of a companion and of a shared clock at the site of the tour's employee. */
export async function pairTourDevices(server: TestServer, tour: Awaited<ReturnType<typeof screenTour>>) {
  const hr = tour.hr.who;
  const [id] = (await hr.api.getPerson({ params: tour.employee.who })).siteIds;
  return {
    companion: (await pairCompanion(server, { hr, site: { id } })).token,
    sharedClock: (await pairSharedClock(server, { hr, site: { id } })).token,
  };
}
