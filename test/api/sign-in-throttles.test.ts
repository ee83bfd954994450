import { DAY_MS, MINUTE_MS } from '@batente/domain';
import { expect, test } from 'vitest';
import { allowFounder, uniqueEmail } from '../support/company.ts';
import { useServer } from './use-server.ts';

const server = await useServer({ variables: { TRUSTED_PROXIES: 'loopback' } });

/** Someone whom the proxy reports at this address. Each call gives its status. */
function at(ip: string) {
  async function post(path: string, body: object) {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': ip };
    const response = await fetch(`${server.url}/api/auth/${path}`, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
    });
    await response.text();
    return response.status;
  }
  const ask = (email: string) => post('code', { email });
  const answer = (email: string, code: string) => post('verify', { email, code });
  async function receiveCode(email: string) {
    expect(await ask(email)).toBe(200);
    return (await server.takeMail(email, /^\d{6} /)).subject.slice(0, 6);
  }
  return {
    ask,
    answer,
    receiveCode,
    signIn: async (email: string) => answer(email, await receiveCode(email)),
    guess: (email: string, times: number) =>
      Promise.all(Array.from({ length: times }, () => answer(email, '000000'))),
  };
}
const countOf = (statuses: number[], status: number) => statuses.filter((each) => each === status).length;

test('a stranger who uses up codes and tries, before or after the owner asks, does not lock the owner out', async () => {
  const [email, owner] = [allowFounder(server), at('192.0.2.1')];
  async function pester(stranger: ReturnType<typeof at>) {
    for (let count = 0; count < 5; count++) await stranger.receiveCode(email);
    expect(await stranger.ask(email)).toBe(429);
    expect(countOf(await stranger.guess(email, 25), 401)).toBe(15);
  }
  await pester(at('192.0.2.2'));
  const code = await owner.receiveCode(email);
  await pester(at('192.0.2.3'));
  expect(await owner.answer(email, code)).toBe(200);
});

test('a phone that changes networks between asking and typing signs in', async () => {
  const email = allowFounder(server);
  expect(await at('2001:db8:1::1').answer(email, await at('192.0.2.10').receiveCode(email))).toBe(200);
});

test('past 100 failures a network has one try an address, which still signs its people in', async () => {
  // One subscriber, with another IPv6 address each time.
  const guesser = (index: number) => at(`2001:db8:2:${index.toString(16)}::1`);
  const statuses = [];
  for (let index = 0; index < 40; index++) statuses.push(...(await guesser(index).guess(uniqueEmail(), 5)));
  expect([countOf(statuses, 401), countOf(statuses, 429)]).toEqual([120, 80]);
  expect(await guesser(0).signIn(allowFounder(server))).toBe(200);

  server.clock.advance(DAY_MS);
  expect(await guesser(0).guess(uniqueEmail(), 2)).toEqual([401, 401]);
});

test('the typing mistakes of a whole site never add up', async () => {
  const site = at('198.51.100.1');
  for (let count = 0; count < 30; count++) {
    const email = allowFounder(server);
    const code = await site.receiveCode(email);
    await site.guess(email, 4);
    expect(await site.answer(email, code)).toBe(200);
  }
});

test('many networks get 60 guesses a day at one address, and its owner still signs in where they did before', async () => {
  const [email, owner] = [allowFounder(server), at('198.51.100.2')];
  expect(await owner.signIn(email)).toBe(200);
  const statuses = [];
  for (let index = 0; index < 8; index++) statuses.push(...(await at(`203.0.113.${index}`).guess(email, 10)));
  expect(countOf(statuses, 401)).toBe(60);

  server.clock.advance(MINUTE_MS);
  expect(await owner.signIn(email)).toBe(200);
});
