import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { eraseOnLostRights } from '../../frontend/src/runtime/erasure.ts';
import { keepDraft, readDraft } from '../../frontend/src/stores/form-drafts.ts';
import { createFakeStorage } from '../fakes/storage.ts';

test('a draft outlives an expired sign-in, but not the loss of the HR role', async () => {
  const storage = createFakeStorage();
  const queries = new QueryClient();
  const connection = createStore(() => ({ online: true, sessionExpired: false }));
  queries.setQueryData(['getAccount'], { person: { role: 'hr' } });
  eraseOnLostRights({ storage, files: { eraseCopies() {} } }, queries, connection);
  await keepDraft(storage, 'day', { values: { text: 'Consulta da Ana' }, idempotencyKey: 'key' });

  connection.setState({ sessionExpired: true });
  await new Promise(setImmediate);
  expect(await readDraft(storage, 'day')).not.toBeNull();

  queries.setQueryData(['getAccount'], { person: { role: 'employee' } });
  await expect.poll(() => readDraft(storage, 'day')).toBeNull();
});

test('a supervisor’s saved reads outlive a new member, but not the loss of one', () => {
  const queries = new QueryClient();
  const supervise = (...supervisedIds: string[]) =>
    queries.setQueryData(['getAccount'], { person: { role: 'employee' }, supervisedIds });
  const saved = () => ['listDays', 'getClockSetup'].filter((name) => queries.getQueryData([name]));
  supervise('ana');
  for (const name of ['listDays', 'getClockSetup']) queries.setQueryData([name], {});
  const connection = createStore(() => ({ online: true, sessionExpired: false }));
  eraseOnLostRights({ storage: createFakeStorage(), files: { eraseCopies() {} } }, queries, connection);

  supervise('ana', 'bruno');
  expect(saved()).toEqual(['listDays', 'getClockSetup']);
  supervise('bruno');
  expect(saved()).toEqual(['getClockSetup']);
});
