import { setTimeout as sleep } from 'node:timers/promises';
import { facePunch } from '../support/punches.ts';

const PUNCHES_A_WAVE = 5;
const GIVE_UP_MS = 90_000;

/** Phones that send each punch again, to one server after the other, until it is answered. `meanwhile` runs beside every fifth. */
export function createPhones(
  tokens: string[],
  serverUrls: string[],
  meanwhile?: (turn: number) => Promise<void>,
) {
  /** Every answer that a phone was given. */
  const answers: { id: string; nsr: number }[] = [];
  const tally = { made: 0, retries: 0 };

  async function deliver(token: string, punch: object, firstServer: number) {
    for (let turn = firstServer, deadline = Date.now() + GIVE_UP_MS; Date.now() < deadline; turn++) {
      const answer = await fetch(`${serverUrls[turn % serverUrls.length]}/api/punches/sync`, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ sentAt: new Date(), punches: [punch] }),
        signal: AbortSignal.timeout(20_000),
      })
        .then((response) => response.json())
        .catch(() => null);
      if (answer?.results) return void answers.push(...answer.results);
      tally.retries++;
      await sleep(100);
    }
    throw new Error('No server took the punch.');
  }

  return {
    answers,
    tally,
    deliver,
    /** Everyone makes a few punches, every seventh sent to two servers at once. The fault strikes a third of the way in. */
    async wave(fault: () => Promise<unknown>) {
      let left = Math.floor((tokens.length * PUNCHES_A_WAVE) / 3);
      async function punchAway(token: string) {
        for (let count = 0; count < PUNCHES_A_WAVE; count++) {
          const [punch, serial] = [facePunch(new Date()), tally.made++];
          const firstServers = serial % 7 === 0 ? [0, 1] : [serial];
          const deliveries = firstServers.map((server) => deliver(token, punch, server));
          await Promise.all([...deliveries, serial % 5 === 0 && meanwhile?.(serial / 5)]);
          if (--left === 0) await fault();
        }
      }
      await Promise.all(tokens.map(punchAway));
    },
  };
}
