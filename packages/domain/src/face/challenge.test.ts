import { expect, test } from 'vitest';
import {
  AT_REST,
  everyLoop,
  getsUnflaggedPunch,
  looping,
  obeying,
  randomFrom,
  runPrompt,
  shareOf,
  unhurried,
} from '../../../../test/support/simulated-prompt.ts';

// Invented movements. The benchmark runs the same simulations on measured ones.
const turn = (sign: number) =>
  [0, 0.04, 0.12, 0.21, 0.28, 0.32].map((yaw) => ({ ...AT_REST, yaw: sign * yaw }));
const footage = {
  framesPerSecond: 15,
  left: turn(1),
  right: turn(-1),
  closed: [AT_REST, { ...AT_REST, openness: 0.15 }],
};

test('the best fixed looping recording gets an unflagged punch in at most 35% of 1,000 runs', () => {
  const successOf = (runs: number) => (loop) =>
    shareOf(runs, (seed) => getsUnflaggedPunch(() => looping(footage, loop), 5, seed));
  // An unflagged punch has seen five arrows at most, so 32 seeds rank the loops exactly.
  const loops = everyLoop();
  const shares = loops.map(successOf(32));
  expect(Math.max(...shares)).toBe(11 / 32);
  expect(successOf(1000)(loops[shares.indexOf(11 / 32)])).toBeLessThanOrEqual(0.35);
});

test.each([2, 3, 10, 30])('someone unhurried is unflagged 98% of the time at %i frames a second', (rate) => {
  const share = shareOf(300, (seed) => {
    const random = randomFrom(seed);
    return getsUnflaggedPunch(() => unhurried(footage, random), rate, seed);
  });
  expect(share).toBeGreaterThanOrEqual(0.98);
});

test.each([2, 3, 10, 30])('someone brisk is done in under 6 s at %i frames a second', (rate) => {
  const { unflagged, ms } = runPrompt(obeying(footage), rate);
  expect(unflagged).toBe(true);
  expect(ms).toBeLessThan(6000);
});
