import { expect, test } from 'vitest';
import { EMPLOYEE_FACE } from '../../dev/standins/world.ts';
import { useServer } from '../api/use-server.ts';
import { afd, JOSE, textOfLines } from '../support/clock-files.ts';
import { allowFounder } from '../support/company.ts';
import { pdfBytes } from '../support/uploads.ts';

// The calls in the manual of 1.0.0. They are spelled out, so that a change to the route catalogue cannot change them too.

const server = await useServer();
const aString = expect.any(String);
const DAY = 'from=2026-12-07&to=2026-12-07';

function callerWith(token?: string) {
  return async (call: string, body?: object) => {
    const [method, path] = call.split(' ');
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answer = await response.text();
    if (!response.ok) throw new Error(`${call} answered ${response.status}: ${answer}`);
    return response.headers.get('content-type')?.includes('json') ? JSON.parse(answer) : answer;
  };
}
const anyone = callerWith();

async function signIn(email: string) {
  await anyone('POST /auth/code', { email });
  const code = (await server.takeMail(email, /^\d{6} /)).subject.slice(0, 6);
  const { token, person } = await anyone('POST /auth/verify', { email, code });
  expect(person).toMatchObject({ id: aString, role: aString });
  return callerWith(token);
}

function multipart(name: string, bytes: Buffer) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

async function companyWithEmployee() {
  server.clock.set('2026-12-07T11:00:00Z');
  const hr = await signIn(allowFounder(server));
  await hr('POST /company', {
    legalName: 'Padaria',
    cnpj: '11.222.333/0001-81',
    timezone: 'America/Sao_Paulo',
  });
  const site = await hr('POST /sites', { name: 'Matriz', lat: -23.5617, lng: -46.6556, radiusM: 100 });
  const days = [{ weekday: 1, start: '08:00', end: '17:00' }];
  const hours = { name: 'Dia', days, breakMin: 60, toleranceMin: 10 };
  const schedule = await hr('POST /schedules', hours);
  await hr(`PUT /schedules/${schedule.id}`, { ...hours, toleranceMin: 5, effectiveOn: '2026-12-07' });
  const person = await hr('POST /people', {
    role: 'employee',
    ...JOSE,
    email: `jose.${site.id}@example.com`,
    scheduleId: schedule.id,
    siteIds: [site.id],
    hiredOn: '2026-12-01',
  });
  return { hr, site, person, jose: await signIn(person.email) };
}

async function punchNow(caller, proof: object) {
  const [id, at] = [crypto.randomUUID(), server.clock.now()];
  const punch = { id, at, lat: -23.5617, lng: -46.6556, accuracyM: 12, offline: false, deviceId: 'phone-1' };
  const answer = await caller('POST /punches/sync', { sentAt: at, punches: [{ ...punch, ...proof }] });
  expect(answer).toEqual({ results: [{ id, nsr: 1 }] });
}

test('from a new company to its legal files', async () => {
  const { hr, person, jose } = await companyWithEmployee();
  await anyone('GET /health');
  expect(await anyone('GET /openapi.json')).toHaveProperty('paths');
  expect(await hr('POST /auth/renew')).toMatchObject({ token: aString });
  await hr(`PUT /people/${person.id}/face`, { vector: EMPLOYEE_FACE, consent: true });
  server.clock.set('2026-12-07T11:08:00Z');
  await punchNow(jose, { method: 'face', livenessPassed: true, matchScore: 0.91 });

  for (const query of [DAY, `personId=${person.id}&${DAY}`]) {
    expect(await hr(`GET /punches?${query}`)).toMatchObject({ items: [{ nsr: 1 }], nextCursor: null });
    expect((await hr(`GET /days?${query}`)).items).toMatchObject([{ date: '2026-12-07', lateMin: 3 }]);
  }
  for (const kind of ['afd', 'afdt', 'acjef']) {
    expect(await hr(`GET /files/${kind}?${DAY}`)).toContain(JOSE.pis);
    expect((await hr(`GET /files/summary?kind=${kind}&${DAY}`)).items).toMatchObject([{ punches: 1 }]);
  }

  const lines = [afd.header(), afd.punch(1, '04 08:00'), afd.punch(2, '04 17:00', '0')];
  const job = await hr('POST /imports', multipart('AFD.txt', Buffer.from(textOfLines(lines), 'latin1')));
  const counts = { rows: 1, skipped: 0, errors: [{ line: 3, code: 'bad_length' }] };
  expect(job).toMatchObject({ state: 'preview', ...counts });
  expect(await hr(`POST /imports/${job.id}/commit`)).toMatchObject({ state: 'committed', ...counts });
  expect(await hr(`GET /imports/${job.id}`)).toMatchObject({ state: 'committed' });
  expect((await hr('GET /imports')).items).toMatchObject([{ id: job.id }]);
});

test('QR codes', async () => {
  const { hr, site, jose } = await companyWithEmployee();
  const offer = await hr(`POST /sites/${site.id}/pairing-codes`);
  expect(offer).toMatchObject({ expiresAt: aString, companionUrl: aString });
  const { token } = await anyone('POST /companions', { code: offer.code, name: 'Porta' });
  const shown = await callerWith(token)('POST /qr/codes');
  const ofSite = { expiresAt: aString, siteId: site.id, siteName: 'Matriz', serverTime: aString };
  expect(shown).toMatchObject({ ...ofSite, timezone: 'America/Sao_Paulo' });
  expect(await jose('POST /qr/verify', { code: shown.code })).toMatchObject(ofSite);
  await punchNow(jose, { method: 'qr', qrCode: shown.code, clockOffsetMs: 0 });

  expect((await hr('GET /companions')).items).toMatchObject([
    { id: offer.companionId, siteId: site.id, name: 'Porta', lastSeenAt: aString, online: true },
  ]);
  await hr(`DELETE /companions/${offer.companionId}`);
  await expect(jose('POST /qr/verify', { code: shown.code })).rejects.toThrow('answered 410');
  expect(Object.keys(await hr('GET /map-tiles'))).toEqual(['url', 'credit']);
});

test('documents and uploads', async () => {
  const { hr, person, jose } = await companyWithEmployee();
  const items = [{ docType: 'CNH', required: true, validityDays: 365 }];
  const checklist = await hr('POST /checklists', { name: 'Admissão', items });
  const path = `/checklists/${checklist.id}`;
  await hr(`PUT ${path}`, { name: 'Motoristas', items: [{ ...items[0], id: checklist.items[0].id }] });
  expect((await hr('GET /checklists')).items).toMatchObject([{ name: 'Motoristas' }]);
  for (const who of [{ personIds: [person.id] }, { allEmployees: true }])
    await hr(`POST ${path}/people`, who);
  expect(JSON.stringify(await hr(`GET ${path}/people`))).toContain(person.id);

  const [{ id }] = (await jose('GET /documents')).items;
  async function submit() {
    const upload = await jose('POST /uploads', multipart('cnh.pdf', pdfBytes()));
    expect(upload).toMatchObject({ name: 'cnh.pdf', mimeType: 'application/pdf', size: 2000 });
    const ocrFields = { number: '123', issuedOn: '2026-11-02', expiresOn: '2030-01-01' };
    await jose(`POST /documents/${id}/submit`, { uploadId: upload.id, ocrFields });
    return upload.id;
  }
  expect(await hr(`GET /uploads/${await submit()}`)).toMatch(/^%PDF/);
  expect(await hr(`GET /documents/counts?personId=${person.id}`)).toMatchObject({ submitted: 1 });
  await hr(`POST /documents/${id}/reject`, { comment: 'Ilegível' });
  await expect(hr(`POST /documents/${id}/accept`)).rejects.toThrow('answered 409');
  await hr(`POST /documents/${id}/accept?uploadId=${await submit()}`);
  expect((await hr('GET /documents?state=accepted&search=jose')).items).toMatchObject([{ id }]);
  const renamed = { id: checklist.items[0].id, docType: 'Carteira de motorista' };
  await hr(`PUT ${path}`, { name: 'Motoristas', items: [renamed] });
  expect(await jose(`GET /documents/${id}`)).toMatchObject({ docType: renamed.docType, files: [{}, {}] });

  await hr(`DELETE ${path}/people/${person.id}`);
  await hr(`DELETE ${path}`);
  expect((await hr('GET /checklists')).items).toEqual([]);
});

test('profiles', async () => {
  const { hr } = await companyWithEmployee();
  const { id, email } = await hr('POST /people', {
    role: 'candidate',
    name: 'Caio',
    email: 'caio@example.com',
  });
  const caio = await signIn(email);
  const experience = [{ role: 'Padeiro', years: 3 }];
  await caio('PUT /profiles/me', { answers: Array(40).fill(3), experience });
  await caio('PUT /profiles/me', {
    phone: '+55 11 98765-4321',
    edits: [{ list: 'answers', key: 0, value: 4 }],
  });
  await caio('POST /profiles/me/submit');
  expect(await hr(`GET /profiles/${id}`)).toMatchObject({
    state: 'complete',
    experience,
    traits: { openness: expect.any(Number) },
  });
});
