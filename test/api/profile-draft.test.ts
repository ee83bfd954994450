import { ApiError } from '@batente/domain';
import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { loadProfileDraft, saveStateOf } from '../../frontend/src/stores/profile-draft.ts';
import { createFakeStorage } from '../fakes/storage.ts';
import { createCompany, type Member } from '../support/company.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const { addCandidate } = await createCompany(server);

async function openDevice(member: Member, storage = createFakeStorage()) {
  const api = { ...member.api };
  const refusals: string[] = [];
  const draft = await loadProfileDraft({
    storage,
    api,
    queries: new QueryClient(),
    personId: member.id,
    onReadyToSend() {},
    onRefused: ({ code }) => refusals.push(code),
  });
  return { ...draft, api, storage, refusals, state: () => saveStateOf(draft.store.getState()) };
}

test('unsent changes outlive a restart, belong to their person, and leave another device’s alone', async () => {
  const caio = await addCandidate();
  const [phone, laptop] = [await openDevice(caio), await openDevice(caio)];
  phone.change({ list: 'answers', key: 0, value: 5 });
  phone.change({ list: 'skills', key: 'Excel', value: 'Excel' });
  laptop.change({ list: 'answers', key: 2, value: 1 });
  laptop.change({ list: 'skills', key: 'Sales', value: 'Sales' });
  laptop.change({ field: 'city', value: 'Santos' });
  await laptop.send();

  expect((await openDevice(await addCandidate(), phone.storage)).state()).toBe('saved');
  await (await openDevice(caio, phone.storage)).send();
  expect(await caio.api.getMyProfile({})).toMatchObject({
    answers: [5, null, 1],
    skills: ['Sales', 'Excel'],
    city: 'Santos',
  });
  expect(await phone.storage.getAllKeys()).toEqual([]);
});

test('an answer that changes while it is being sent, or after a lost reply, ends as last given', async () => {
  const caio = await addCandidate();
  const phone = await openDevice(caio);
  phone.change({ list: 'answers', key: 0, value: 1 });
  phone.api.saveMyProfile = (input) => {
    phone.change({ list: 'answers', key: 0, value: 2 });
    return caio.api.saveMyProfile(input);
  };
  await phone.send();

  phone.api.saveMyProfile = (input) =>
    caio.api.saveMyProfile(input).then(() => Promise.reject(new ApiError('unreachable')));
  await expect(phone.send()).rejects.toThrow();
  expect(phone.state()).toBe('onDevice');
  expect((await caio.api.getMyProfile({})).answers).toEqual([2]);

  phone.change({ list: 'answers', key: 0, value: 1 });
  phone.api.saveMyProfile = caio.api.saveMyProfile;
  await phone.send();
  expect(phone.state()).toBe('saved');
  expect((await caio.api.getMyProfile({})).answers).toEqual([1]);
});

test('neither a half-typed field nor a refused change holds up the others', async () => {
  const caio = await addCandidate();
  const phone = await openDevice(caio);
  await caio.api.saveMyProfile({ body: { answers: Array(40).fill(3) } });
  await caio.api.submitMyProfile({});
  phone.change({ field: 'phone', value: '(11) 987' });
  phone.change({ list: 'answers', key: 0, value: 5 });
  phone.change({ field: 'city', value: 'Santos' });
  await phone.send();

  expect(await caio.api.getMyProfile({})).toMatchObject({
    city: 'Santos',
    phone: null,
    traits: { openness: 50 },
  });
  expect(phone.refusals).toEqual(['answers_fixed']);
  expect(phone.state()).toBe('incomplete');
});
