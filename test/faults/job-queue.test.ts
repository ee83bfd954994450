import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { createCompany } from '../support/company.ts';
import { eventually, startTestServer } from '../support/server.ts';

test('the queue starts again after it once failed to mark a job as done', async () => {
  const server = await startTestServer({ variables: { SMTP_CONNECTIONS: '10' } });
  onTestFinished(server.stop);
  const { pool } = server.context;
  const { addEmployee } = await createCompany(server);
  // A sequence is not rolled back, so only the first deletion of a letter fails.
  await pool.query(`
    create sequence deletions;
    create function fail_once() returns trigger language plpgsql as $$
      begin
        if nextval('deletions') = 1 then raise exception 'The database failed.'; end if;
        return old;
      end $$;
    create trigger fail_once before delete on graphile_worker._private_jobs
    for each row when (old.payload->>'letter' is not null) execute function fail_once()`);

  const { send } = server.mailbox;
  const held: (() => void)[] = [];
  server.mailbox.send = () => new Promise((resolve) => held.push(resolve));
  await Promise.all(Array.from({ length: 5 }, () => addEmployee()));
  await eventually(() => held.length === 5, 'five letters to be under way');
  server.mailbox.send = send;
  for (const finish of held) {
    finish();
    await sleep(300);
  }

  const { email } = await addEmployee();
  expect(await server.takeMail(email, /./)).toMatchObject({ to: email });
});
