import { expect, test } from 'vitest';
import { audited } from '../../backend/src/services/audit.ts';
import { describeEntry } from '../../frontend/src/screens/audit/describe-entry.ts';
import { createCompany, weekdays } from '../support/company.ts';
import { december, moment } from '../support/days.ts';
import { useServer } from './use-server.ts';

const server = await useServer();

test('a change reads in plain words, and is found by person, author and date', async () => {
  server.clock.set(moment(1, '09:00'));
  const { hr, addEmployee, addPerson } = await createCompany(server);
  const [ana, rui] = [await addEmployee(), await addPerson({ role: 'hr', name: 'Rui Alves' })];
  const early = await hr.api.createSchedule({ body: weekdays('06:00', '15:00') });
  server.clock.set(moment(7, '23:30'));
  await rui.api.updatePerson({
    params: { id: ana.id },
    body: { scheduleId: early.id, jobTitle: 'Padeira', kind: 'intern' },
  });

  const find = async (query: object) => (await hr.api.listAuditEntries({ query })).items;
  const entries = await find({ authorId: rui.id });
  expect(await find({ personId: ana.id, from: december(7), to: december(7) })).toEqual(entries);
  expect(await find({ from: december(8) })).toEqual([]);
  const { changes, ...words } = describeEntry(entries[0], 'pt', 'America/Sao_Paulo');
  expect(words).toEqual({
    when: '07/12/2026 23:30',
    author: 'Rui Alves',
    action: 'Alterou funcionário',
    about: 'Ana Souza',
  });
  expect(changes.map(({ field, change }) => `${field}: ${change}`)).toEqual([
    'Tipo: Efetivo → Estagiário',
    'Cargo: Padeira',
    'Escala: 08:00 to 17:00 → 06:00 to 15:00',
    'A partir de: 07/12/2026',
  ]);
});

test('a change that fails leaves no entry, and no entry can be changed', async () => {
  const { hr } = await createCompany(server);
  const { total } = await hr.api.listAuditEntries({ query: {} });
  const failing = audited(server.context, hr, async (_context, record) => {
    record({ action: 'site.deleted' });
    throw new Error('Refused');
  });
  await expect(failing).rejects.toThrow('Refused');
  for (const sql of [
    'delete from audit_entries',
    "update audit_entries set subject = ''",
    'update audit_entries set person_id = null',
  ])
    await expect(server.context.pool.query(sql)).rejects.toThrow(/never changed/);
  expect((await hr.api.listAuditEntries({ query: {} })).total).toBe(total);
});

test('erasing a candidate erases their details from the log', async () => {
  const { hr, addCandidate } = await createCompany(server);
  const { id, email } = await addCandidate({ name: 'Zuleica Prates' });
  const stored = async () =>
    JSON.stringify((await server.context.pool.query('select * from audit_entries')).rows);
  expect(await stored()).toContain(email);

  await hr.api.eraseCandidate({ params: { personId: id } });
  expect(await stored()).not.toMatch(new RegExp(`Zuleica|${email}|${id}`));
  const { items } = await hr.api.listAuditEntries({ query: {} });
  expect(items).toContainEqual(
    expect.objectContaining({ action: 'candidate.created', authorId: hr.id, after: null }),
  );
});
