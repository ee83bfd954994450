import {
  createPunchQueue,
  createPunchStorage,
  ignoreError,
  loadDeviceClock,
  loadFaceGate,
} from '@batente/client/offline';
import { keepTemplate } from '../../frontend/src/stores/face-template.ts';
import { createHandIn } from '../../frontend/src/stores/hand-in.ts';
import { createFakeSecrets, createFakeStorage } from '../fakes/storage.ts';
import { apiAt } from '../support/client.ts';
import { facePunch, type Member } from '../support/company.ts';
import { blockFace } from '../support/ledger.ts';
import { createLine } from '../support/line.ts';
import type { TestServer } from '../support/server.ts';

/**
 * What a phone holds after losing its connection. Its owner's punches are synced, failed, pending though the server
 * has it, and pending. Someone who borrowed it has signed out and left one more to hand in.
 */
export async function recordDevice(server: TestServer, hr: Member, [owner, borrower]: Member[]) {
  const [storage, secrets] = [createFakeStorage(), createFakeSecrets()];
  const line = createLine();
  const createApi = (token: () => string | null) => line.to(apiAt(server.url, token));
  const handIn = createHandIn({ storage, secrets, createApi, signedInId: () => owner.id });
  for (const { id, api } of [borrower, owner])
    await handIn.keepToken(id, (await api.issueHandInToken({})).token);
  await keepTemplate(secrets, owner.id, await owner.api.getFaceTemplate({ params: owner }));
  const clock = await loadDeviceClock(storage);
  const askedAt = Date.now();
  clock.compareWithServer((await owner.api.getAccount({})).serverTime, askedAt);

  async function punch({ id, token }: Member) {
    const queue = createPunchQueue({ storage: createPunchStorage(storage, id), api: createApi(token) });
    await queue.add(
      facePunch(new Date(), {
        clockOffsetMs: clock.store.getState().offsetMs,
        clockSetBack: clock.observe().setBack,
        faceCheck: { misses: 1, abruptTurns: false },
      }),
    );
    await queue.sync().catch(ignoreError);
  }
  await punch(owner);
  await blockFace(owner, server.clock.now());
  await punch(owner);
  await hr.api.unblockFace({ params: owner });
  line.state = 'losesAnswers';
  await punch(owner);
  line.state = 'down';
  await punch(borrower);
  await handIn.sync();
  await punch(owner);

  const gate = await loadFaceGate({ storage, api: createApi(owner.token), clock, personId: owner.id });
  gate.notePunch(true);
  gate.count({ id: crypto.randomUUID(), matched: false });
  gate.keepMisses(2);
  await gate.report().catch(ignoreError);

  return {
    personId: owner.id,
    storage: Object.fromEntries(storage.items),
    secrets: Object.fromEntries(secrets.items),
  };
}
