import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { DAY_MS } from '@batente/domain';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { projectPath } from '../../scripts/expo.ts';
import { apiAt } from '../support/client.ts';
import { actingAs, facePunch, sync } from '../support/company.ts';
import { createThrowawayDatabase } from '../support/database.ts';
import { verifyWholeLedger } from '../support/ledger.ts';
import { startTestServer } from '../support/server.ts';

test.each(readdirSync(projectPath('test/fixtures')))(
  'the database of %s opens whole and its ledger goes on',
  async (version) => {
    const read = (name: string) =>
      gunzipSync(readFileSync(projectPath('test/fixtures', version, name))).toString();
    const { now, APP_SECRET, hrId, employeeId, reads } = JSON.parse(read('answers.json.gz'));
    const database = await createThrowawayDatabase();
    onTestFinished(database.drop);
    const loader = new pg.Pool({ connectionString: database.url });
    await loader.query(read('database.sql.gz'));
    const { rowCount: sealed } = await loader.query("select from public.punches where method <> 'import'");
    await loader.end();

    const server = await startTestServer({ variables: { DATABASE_URL: database.url, APP_SECRET } });
    onTestFinished(server.stop);
    server.clock.set(now);
    for (const { token, route, input, answer } of reads) {
      expect(await apiAt(server.url, () => token)[route](input), route).toMatchObject(answer);
    }

    const { api } = await actingAs(server, hrId);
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

    server.clock.advance(DAY_MS);
    const employee = await actingAs(server, employeeId);
    expect(await sync(server, employee, [facePunch(server.clock.now())])).toMatchObject([
      { nsr: sealed + 1 },
    ]);
    expect(await verifyWholeLedger(await actingAs(server, hrId))).toMatchObject({
      soundUpTo: sealed + 1,
      fault: null,
    });
  },
);
