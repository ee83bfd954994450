import {
  afterAttempt,
  type Api,
  ApiError,
  createApi,
  isPermission,
  judgePunch,
  OPEN_GATE,
  type Person,
  reachOf,
  type Receipt,
  refusalOf,
  routes,
  type SyncRequest,
  firstVersion,
  type ScheduleFields,
  toScheduleCycle,
  toScheduleVersion,
} from '@batente/domain';
import { EMPLOYEE_FACE, SITE_CENTRE } from '../../dev/standins/world.ts';

export const FAKE_CODE = '481516';

const company = {
  id: crypto.randomUUID(),
  legalName: 'Padaria São João Ltda',
  cnpj: '11222333000181',
  timezone: 'America/Sao_Paulo',
  allowNoLocation: true,
  cutOffDay: null,
};
const site = { id: crypto.randomUUID(), name: 'Matriz', ...SITE_CENTRE, radiusM: 100 };
const hours = {
  days: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '08:00', end: '17:00' })),
  breakMin: 60,
  toleranceMin: 10,
  timezone: null,
};
const enrolledAt = '2026-11-02T12:00:00.000Z';

const pageOf = (items: unknown[]) => ({ items, nextCursor: null });

function personWith(fields: Partial<Person>): Person {
  return {
    id: crypto.randomUUID(),
    companyId: company.id,
    role: 'employee',
    name: '',
    displayName: fields.name ?? '',
    email: null,
    pis: null,
    cpf: null,
    scheduleId: null,
    siteIds: [],
    employeeNumber: null,
    jobTitle: null,
    phone: null,
    kind: 'regular',
    establishmentId: company.id,
    teamId: null,
    cycleStartsOn: null,
    payRulesId: company.id,
    hiredOn: '2026-11-02',
    timekeepingStartsOn: null,
    lastDay: null,
    active: true,
    notifyEmail: true,
    language: 'en',
    faceEnrolledAt: null,
    selfEnrollmentAllowed: false,
    faceBlockedUntil: null,
    createdAt: enrolledAt,
    ...fields,
  };
}

function scheduleWith(fields: ScheduleFields) {
  const version = toScheduleVersion(firstVersion(toScheduleCycle(fields)));
  return { id: crypto.randomUUID(), name: fields.name, ...version, versions: [version] };
}

function tokenOf({ id, role, companyId }: Person) {
  const iat = Math.floor(Date.now() / 1000);
  return `fake.${Buffer.from(JSON.stringify({ sub: id, role, companyId, epoch: 0, iat, exp: iat + 3600 })).toString('base64url')}.${id}`;
}

/**
 * The `Api` in memory, for one company with one employee and one HR manager. Its validation, access and
 * clock-in rules are the domain's own. A route with no handler here behaves as if the server were unreachable.
 */
export function createFakeServer() {
  const employee = personWith({
    name: 'Ana Souza',
    email: 'ana@batente.test',
    pis: '12345678900',
    faceEnrolledAt: enrolledAt,
  });
  const hr = personWith({ role: 'hr', name: 'Helena Prado', email: 'helena@batente.test' });
  const people = [employee, hr];
  const schedules = [scheduleWith({ name: 'Comercial', ...hours })];
  const punches: Receipt[] = [];
  const line = { state: 'up' as 'up' | 'down' | 'losingReplies' };
  let faceGate = OPEN_GATE;

  function store(person: Person, sentAt: string, punch: SyncRequest['punches'][number]) {
    const stored = punches.find(({ id }) => id === punch.id);
    if (stored) return { nsr: stored.nsr };
    if (!('at' in punch)) return { error: 'invalid_punch' };
    const circumstances = {
      person,
      everEnrolled: true,
      blocks: [],
      erasures: [],
      allowedSites: [site],
      sentAt: Date.parse(sentAt),
      receivedAt: Date.now(),
    };
    const error = refusalOf(punch, circumstances);
    if (error) return { error };
    const judgement = judgePunch(punch, circumstances);
    punches.push({
      ...punch,
      ...judgement,
      at: new Date(judgement.at).toISOString(),
      deviceAt: null,
      nsr: punches.length + 1,
      establishmentId: company.id,
      companyId: company.id,
      employer: { ...company, address: '' },
      personId: person.id,
      personName: person.name,
      pis: person.pis,
      cpf: person.cpf,
      timezone: company.timezone,
      siteId: judgement.site?.id ?? null,
      syncedAt: new Date().toISOString(),
      seal: null,
      recorderNumber: '9'.repeat(17),
    });
    return { nsr: punches.length };
  }
  const punchesOf = (person: Person) =>
    punches.filter(({ personId }) => person.role === 'hr' || personId === person.id).reverse();

  const handlers = {
    checkHealth: () => ({ status: 'ok' }),
    requestCode: () => ({ expiresInSeconds: 600 }),
    verifyCode({ body }) {
      const person = people.find(({ email }) => email === body.email);
      if (!person || body.code !== FAKE_CODE) throw new ApiError('code_wrong');
      return { token: tokenOf(person), person };
    },
    getAccount: ({ caller }) => ({
      person: caller,
      company,
      supervises: false,
      hasBank: false,
      serverTime: new Date().toISOString(),
    }),
    listPeople: ({ query }) => pageOf(people.filter(({ role }) => !query.role || role === query.role)),
    getPerson: ({ params }) => people.find(({ id }) => id === params.id),
    createPerson: ({ body }) => people[people.push(personWith(body)) - 1],
    listSites: () => pageOf([site]),
    listSchedules: () => pageOf(schedules),
    createSchedule: ({ body }) => schedules[schedules.push(scheduleWith(body)) - 1],
    getClockSetup: ({ caller }) => ({
      days: [],
      sites: [site],
      faceGate,
      faceMisses: 0,
      recentPunches: punchesOf(caller),
    }),
    getSharedClockStatus: () => ({ available: false, badgeIssuedAt: null, needsConsent: false }),
    getFaceTemplate: () => ({ vector: EMPLOYEE_FACE, engine: null, enrolledAt }),
    reportFaceAttempts: ({ body }) => (faceGate = body.attempts.reduce(afterAttempt, faceGate)),
    syncPunches: ({ caller, body }) => ({
      results: body.punches.map((punch) => ({ id: punch.id, ...store(caller, body.sentAt, punch) })),
    }),
    issueHandInToken: ({ caller }) => ({ token: tokenOf(caller) }),
    countPunchReviews: () => ({ blockedPeople: 0, lookalikes: 0, rejectedPunches: 0 }),
    listPunches: ({ caller }) => pageOf(punchesOf(caller)),
    getReceipt: ({ params }) => punches.find(({ id }) => id === params.id),
  };

  const connect = (currentToken: () => string | null): Api =>
    createApi(async ({ route, params, query, body }) => {
      const handle = handlers[Object.keys(routes).find((name) => routes[name] === route)];
      if (!handle || line.state === 'down') throw new ApiError('unreachable');
      const caller = people.find(({ id }) => currentToken()?.endsWith(id));
      if (route.access !== 'public' && !caller) throw new ApiError('signed_out');
      if (isPermission(route.access) && !reachOf(route.access, caller.role)) throw new ApiError('forbidden');
      const answer = handle({
        caller,
        params,
        query: route.query?.parse(query),
        body: route.body?.parse(body),
      });
      if (line.state === 'losingReplies') throw new ApiError('unreachable');
      return route.response?.parse(answer);
    });

  return { connect, tokenOf, employee, hr, people, site, schedules, punches, line };
}
