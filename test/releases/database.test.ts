import { expect, test } from 'vitest';
import { apiAt } from '../support/client.ts';
import { actingAs, facePunch, sync } from '../support/company.ts';
import { verifyWholeLedger } from '../support/ledger.ts';
import { answerTo } from './answers.ts';
import { restoreDatabase, VERSIONS, VERSIONS_SINCE_2 } from './fixtures.ts';

test.each(VERSIONS)('the database of %s opens whole and gives the same answers', async (version) => {
  const { reads, upgrade } = await restoreDatabase(version);
  const server = await upgrade();
  for (const read of reads) expect(await answerTo(server.url, read), read.route).toMatchObject(read.answer);
});

test('the candidates of 1.0.0 get applications, and its documents a history', async () => {
  const { hrId, upgrade } = await restoreDatabase('1.0.0');
  const { api } = await actingAs(await upgrade(), hrId);
  for (const [state, stage] of Object.entries({
    invited: 'invited',
    complete: 'in_review',
    hired: 'hired',
  })) {
    const [candidate] = (await api.listCandidates({ query: { state } })).items;
    expect(candidate.applications, state).toMatchObject([{ title: expect.any(String), stage }]);
  }
  const [accepted] = (await api.listDocuments({ query: { state: 'accepted' } })).items;
  const [file] = (await api.getDocument({ params: accepted })).files;
  expect(file.events).toMatchObject([{ action: 'accepted', authorName: 'Helena Prado' }]);
  expect((await api.getUpload({ params: file.upload })).bytes).toHaveLength(file.upload.size);
});

test.each(VERSIONS)('the ledger of each establishment of %s goes on', async (version) => {
  const { hrId, old, upgrade } = await restoreDatabase(version);
  const { rows: counters } = await old.query('select * from public.nsr_counters');
  const server = await upgrade();
  const hr = await actingAs(server, hrId);
  expect((await hr.api.listEstablishments({})).items).toHaveLength(counters.length);

  // 1.0.0 counted by company, whose id its head office now has.
  for (const { company_id, establishment_id: establishmentId = company_id, last_nsr } of counters) {
    const { items } = await hr.api.listPeople({ query: { establishmentId } });
    const { id } = items.find((person) => person.faceEnrolledAt && !person.faceBlockedUntil);
    // An ordinance 671 record first takes the start and the end of the upgrade's downtime.
    const { started } = await hr.api.getRecord671({ params: { id: establishmentId } });
    const nsr = last_nsr + (started ? 2 : 0) + 1;
    expect(await sync(server, await actingAs(server, id), [facePunch(server.clock.now())])).toMatchObject([
      { nsr },
    ]);
    expect(await verifyWholeLedger(hr, 0, establishmentId)).toMatchObject({ soundUpTo: nsr, fault: null });
  }
});

test.each(VERSIONS_SINCE_2)('an activation code of %s signs its person in', async (version) => {
  const { activationCode: code, upgrade } = await restoreDatabase(version);
  const server = await upgrade();
  const { token } = await server.api.activate({ body: { code } });
  const { person } = await apiAt(server.url, () => token).getAccount({});
  expect(person.name).toBe('Iracema Alencar');
});
