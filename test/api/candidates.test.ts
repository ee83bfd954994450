import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { expect, test } from 'vitest';
import which from 'which';
import { apiAt } from '../support/client.ts';
import { actingAs, createCompany, facePunch, sync, uniqueEmail } from '../support/company.ts';
import { askFor, sendDocument } from '../support/documents.ts';
import { invite } from '../support/hiring.ts';
import { previewLines } from '../support/people-files.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const of = ({ id }: { id: string }) => ({ params: { personId: id, id } });

test('a pasted list invites each new person once, and says who was skipped and why', async () => {
  const { hr, addCandidate } = await createCompany(server);
  const [known, archived] = [(await invite(server, hr)).person, await addCandidate()];
  await hr.api.deactivatePerson(of(archived));
  const [bia, davi] = [uniqueEmail('bia+cv'), uniqueEmail('davi')];
  const addresses = `Name\tE-mail\nBia Reis\t${bia}\n${davi}; ${bia.toUpperCase()}, oops@\n${known.email} ${archived.email} ${hr.email}`;

  const { invited, skipped } = await hr.api.inviteCandidates({ body: { position: 'Baker', addresses } });
  expect(invited).toMatchObject([
    { email: bia, name: 'Bia Reis' },
    { email: davi, name: null },
  ]);
  expect(Object.fromEntries(skipped.map(({ text, reason }) => [reason, text]))).toEqual({
    no_address: 'Name E-mail',
    invalid_address: 'oops@',
    repeated: bia,
    candidate: known.email,
    archived: archived.email,
    staff: hr.email,
  });
  const { text } = await server.takeMail(bia, /fill in your profile/);
  expect(text).toContain('Position: Baker');
  expect(text).toContain(`${server.url}/sign-in?email=${encodeURIComponent(bia)}`);

  const again = await hr.api.inviteCandidates({
    body: { position: 'BAKER', addresses: `${bia} ${uniqueEmail()}` },
  });
  expect(again.skipped).toEqual([{ text: bia, reason: 'candidate' }]);
  expect((await hr.api.listPositions({})).items).toEqual(['Baker']);
});

test('a list with no address or with too many invites nobody', async () => {
  const { hr } = await createCompany(server);
  const invite = (addresses: string) => hr.api.inviteCandidates({ body: { position: 'Baker', addresses } });
  await expect(invite('Bia Reis')).rejects.toMatchObject({ fields: { addresses: 'no_addresses' } });
  await expect(invite(Array.from({ length: 501 }, () => uniqueEmail()).join())).rejects.toMatchObject({
    code: 'too_many_addresses',
  });
  expect((await hr.api.listCandidates({ query: {} })).items).toEqual([]);
});

test('an invitation can be resent, and revoked until it is taken up', async () => {
  const { hr, addCandidate } = await createCompany(server);
  const [idle, keen] = [await addCandidate(), await addCandidate()];
  await hr.api.resendCandidateInvitation(of(idle));
  await server.takeMail(idle.email, /fill in your profile/);
  await hr.api.revokeCandidateInvitation(of(idle));
  await expect(idle.api.getMyProfile({})).rejects.toMatchObject({ status: 401 });

  await keen.api.saveMyProfile({ body: { noticeAccepted: true } });
  await expect(hr.api.revokeCandidateInvitation(of(keen))).rejects.toMatchObject({
    code: 'invitation_taken_up',
  });
});

test('the list filters by state and position, searches and pages', async () => {
  const { hr, addCandidate, addEmployee } = await createCompany(server);
  const names = async (query: object) =>
    (await hr.api.listCandidates({ query })).items.map(({ name }) => name);
  const { invited } = await hr.api.inviteCandidates({
    body: { position: 'Baker', addresses: `João Melo ${uniqueEmail()}` },
  });
  const joao = await actingAs(server, invited[0]!.personId);
  const [, sara, hugo, alice] = [
    await addCandidate({ name: 'Inês' }),
    await addCandidate({ name: 'Sara' }),
    await addCandidate({ name: 'Hugo' }),
    await addCandidate({ name: 'Alice' }),
  ];
  await sara.api.saveMyProfile({
    body: { socialName: 'Sol', city: 'São Luís', skills: ['Confeitaria'], cpf: '52998224725' },
  });
  for (const { api } of [joao, hugo, await addEmployee()]) {
    await api.saveMyProfile({ body: { answers: Array(40).fill(3) } });
    await api.submitMyProfile({});
  }
  await hr.api.updatePerson({ ...of(hugo), body: { role: 'employee', cpf: '11144477735' } });
  await hr.api.deactivatePerson(of(alice));

  expect(await names({})).toEqual(['Sara', 'Inês', 'João Melo']);
  const byState = {
    invited: 'Inês',
    started: 'Sara',
    complete: 'João Melo',
    hired: 'Hugo',
    archived: 'Alice',
  };
  for (const [state, name] of Object.entries(byState)) expect(await names({ state })).toEqual([name]);
  expect(await names({ position: 'Baker' })).toEqual(['João Melo']);
  expect(await names({ search: 'melo JOAO' })).toEqual(['João Melo']);
  for (const search of ['sol', 'sara sao luis', 'confeit', '529.982.247-25'])
    expect(await names({ search })).toEqual(['Sara']);
  expect(await names({ search: '%' })).toEqual([]);

  const { nextCursor } = await hr.api.listCandidates({ query: { limit: 2 } });
  expect((await hr.api.listCandidates({ query: { cursor: nextCursor! } })).items).toMatchObject([
    { name: 'João Melo', completion: 55, traits: { openness: 50 } },
  ]);
});

const hasPgDump = Boolean(which.sync('pg_dump', { nothrow: true }));

test.skipIf(!hasPgDump)('erasing a candidate leaves nothing of them in a dump', async () => {
  const { hr } = await createCompany(server);
  const { person: caio, params } = await invite(server, hr, 'Baker', uniqueEmail(), 'Caio Xavantino');
  const [firstEmail, email, cpf] = [caio.email, uniqueEmail(), generateCpf()];
  await apiAt(server.url).requestCode({ body: { email: firstEmail } });
  const code = (await server.takeMail(firstEmail, /^\d{6} /)).subject.slice(0, 6);
  await apiAt(server.url).verifyCode({ body: { email: firstEmail, code } });
  await hr.api.updatePerson({ ...of(caio), body: { name: 'Caio Xavantino Jr', email, cpf } });
  Object.assign(caio, await actingAs(server, caio.id));
  await apiAt(server.url).requestCode({ body: { email } });
  await previewLines(hr, 'Nome;CPF;E-mail', `Caio Xavantino;${cpf};${email}`);
  await caio.api.saveMyProfile({ body: { city: 'Santos', socialName: 'Cacá Xavantino' } });
  await hr.api.addProfileNote({ ...of(caio), body: { text: 'Call Xavantino back.' } });
  await hr.api.changeStage({ body: { ids: [params.id], stage: 'offer', notify: true } });
  const { one } = await askFor(hr, caio);
  await sendDocument(caio, one.params);
  await hr.api.rejectDocument({ ...one, body: { comment: 'It does not say Xavantino' } });
  await caio.api.withdrawApplication({ params });
  await caio.api.eraseCandidate(of(caio));

  const { stdout: dump } = await promisify(execFile)('pg_dump', [server.context.settings.DATABASE_URL], {
    maxBuffer: 2 ** 28,
  });
  expect(dump).toContain(hr.email);
  expect(
    dump.match(new RegExp(`^.*(${caio.id}|${email}|${firstEmail}|xavantino|${cpf}).*`, 'gim')),
  ).toBeNull();
});

test('an employee cannot be erased', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  await sync(server, ana, [facePunch(server.clock.now())]);
  for (const { api } of [ana, hr])
    await expect(api.eraseCandidate(of(ana))).rejects.toMatchObject({ code: 'not_a_candidate' });
  expect((await ana.api.listPunches({ query: {} })).items).toHaveLength(1);
});

test('whatever HR does to a candidate who is erasing themselves is either done or refused', async () => {
  const { hr, addCandidate } = await createCompany(server);
  const { checklist } = await askFor(hr, hr);
  for (const act of [
    (caio) => hr.api.updatePerson({ ...of(caio), body: { role: 'hr' } }),
    (caio) => hr.api.deactivatePerson(of(caio)),
    (caio) => hr.api.addProfileNote({ ...of(caio), body: { text: 'Call back.' } }),
    (caio) => hr.api.assignChecklist({ ...of(checklist), body: { personIds: [caio.id] } }),
  ]) {
    for (let round = 0; round < 3; round++) {
      const caio = await addCandidate();
      const outcomes = await Promise.allSettled([caio.api.eraseCandidate(of(caio)), act(caio)]);
      expect(outcomes.map(({ reason }) => reason?.status)).not.toContain(500);
    }
  }
});
