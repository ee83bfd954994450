import { expect, test } from 'vitest';
import { createSessionStore } from '../../frontend/src/stores/session.ts';
import { createFakeServer } from '../fakes/api.ts';
import { createFakeSecrets } from '../fakes/storage.ts';

const server = createFakeServer();
const [ana, helena] = [server.employee, server.hr].map(server.tokenOf);

async function openTab(secrets) {
  const session = createSessionStore(secrets);
  await session.getState().restore();
  return session.getState;
}

test('a forgotten tab does not renew its person’s token over the next person’s', async () => {
  const secrets = createFakeSecrets({ token: ana });
  const [forgotten, inUse] = [await openTab(secrets), await openTab(secrets)];
  await inUse().signOut();
  await inUse().signIn(helena);
  await forgotten().renew(ana);
  expect([secrets.items.get('token'), forgotten().token]).toEqual([helena, helena]);
});

test('a renewal that arrives during sign-out does not sign the person back in', async () => {
  const secrets = createFakeSecrets({ token: ana });
  const tab = await openTab(secrets);
  await Promise.all([tab().signOut(), tab().renew(ana)]);
  expect([secrets.items.size, tab().token]).toEqual([0, null]);
});
