import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, test } from 'vitest';
import { queueLetters } from '../../backend/src/mail/outbox.ts';
import { createSmtpMailer } from '../../backend/src/mail/smtp.ts';
import { createCompany, facePunch, sync, uniqueEmail } from '../support/company.ts';
import { eventually, startTestServer, takeMailFrom } from '../support/server.ts';
import { startSmtpServer } from '../support/smtp.ts';

const smtp = await startSmtpServer();
const server = await startTestServer({ variables: { LOG_LEVEL: 'silent', SMTP_CONNECTIONS: '10' } });
const settings = { ...server.context.settings, SMTP_URL: smtp.url, PUBLIC_URL: 'https://ponto.batente.test' };
server.mailbox.send = createSmtpMailer(settings).send;
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});

const write = (to: string, count = 1) =>
  queueLetters(server.context, Array(count).fill({ to, language: 'en', subject: 'Hello' }));
const copiesTo = (address: string) => smtp.received.filter(({ to }) => to === address);
const triesAt = (address: string) => smtp.turnedAway.filter((to) => to === address).length;
const query = (text: string) => server.context.pool.query(text);
const emptyQueue = () =>
  query(
    'delete from graphile_worker._private_jobs where id in (select id from graphile_worker._private_jobs for update skip locked)',
  );

test("a refusal that is not the recipient's fault is tried again, and the greeting is the public host", async () => {
  const replies = [
    '550 5.4.5 Daily sending quota exceeded',
    '550 Sender verify failed',
    '504 5.5.2 Helo command rejected',
  ];
  await Promise.all(
    replies.map(async (reply) => {
      const address = uniqueEmail();
      smtp.refusals.set(address, reply);
      await write(address);
      await eventually(() => triesAt(address), 'the first try');
      smtp.refusals.delete(address);
      await takeMailFrom(smtp.received, address, /Hello/);
    }),
  );
  expect([...smtp.greetings]).toEqual(['ponto.batente.test']);
});

test('a mail acknowledged after 25 seconds arrives once, and one that is sent again keeps its Message-ID', async () => {
  const [slow, unacknowledged] = [uniqueEmail(), uniqueEmail()];
  smtp.hooks.beforeAcknowledging = async ({ to }) => {
    if (to === slow) await sleep(25_000);
    if (to === unacknowledged && copiesTo(to).length === 1) throw new Error('Try again');
  };
  await Promise.all([write(slow), write(unacknowledged)]);
  await eventually(() => copiesTo(unacknowledged).length === 2, 'the second try');
  await server.mailSettled();
  expect(copiesTo(slow)).toHaveLength(1);
  const [first, second] = copiesTo(unacknowledged);
  expect(second.id).toBe(first.id);
  expect(copiesTo(slow)[0].id).not.toBe(first.id);
});

test("one person's flood of receipts does not hold up a colleague's receipt or an invitation", async () => {
  const { addEmployee } = await createCompany(server);
  const [flooder, colleague] = [await addEmployee(), await addEmployee()];
  const now = server.clock.now().getTime();
  const flood = Array.from({ length: 1500 }, (_, index) => facePunch(new Date(now - (1500 - index) * 1000)));
  while (flood.length > 0) await sync(server, flooder, flood.splice(0, 500));

  await sync(server, colleague, [facePunch(server.clock.now())]);
  const invited = await addEmployee();
  await takeMailFrom(smtp.received, colleague.email, /NSR/);
  await takeMailFrom(smtp.received, invited.email, /invited/);
  expect(copiesTo(flooder.email).length).toBeLessThan(1400);
  await emptyQueue();
});

test('a large batch of letters does not hold up a later one', async () => {
  const [crowd, later] = [uniqueEmail(), uniqueEmail()];
  await write(crowd, 2000);
  await write(later);
  await takeMailFrom(smtp.received, later, /Hello/);
  expect(copiesTo(crowd).length).toBeLessThan(1000);
  await emptyQueue();
});

test('fresh mail goes ahead of 1,000 mails that were refused before', async () => {
  const [refused, fresh] = [uniqueEmail(), uniqueEmail()];
  smtp.refusals.set(refused, '550 5.7.1 Recipient address rejected');
  // As receipts are after one try each: ahead of letters, and waiting for their next.
  await server.context.db.transaction(async (db) => {
    await queueLetters(
      { ...server.context, db },
      Array(1000).fill({ to: refused, language: 'en', subject: 'A' }),
    );
    await db.execute(`update graphile_worker._private_jobs
      set priority = 0, attempts = 1, last_error = 'refused', run_at = now() + interval '1 hour' where locked_at is null`);
  });
  const waitingLong = "select from graphile_worker.jobs where run_at > now() + interval '2 minutes'";
  await eventually(async () => (await query(waitingLong)).rowCount === 0, 'the sweep of failed mail');
  await query('update graphile_worker._private_jobs set run_at = now()');

  await write(fresh);
  await takeMailFrom(smtp.received, fresh, /Hello/);
  expect(triesAt(refused)).toBeLessThan(500);
});
