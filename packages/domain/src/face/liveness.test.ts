import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  after,
  AHEAD,
  between,
  CLOSED,
  film,
  LEFT,
  LONGER_PROMPT,
  PAUSE,
  PROMPT,
  rates,
  RIGHT,
  type Scene,
  scenesOf,
  statesOver,
  turning,
} from '../../../../test/support/liveness-scenes.ts';
import { AT_REST } from '../../../../test/support/simulated-prompt.ts';
import { faceCheckOf, LIVENESS_TIME_LIMIT_MS, livenessSteps, missesIfLeft } from './liveness.ts';

describe('the prompt', () => {
  test.each([
    [0, PROMPT],
    [1, LONGER_PROMPT],
  ])('after %i misses it gives its instructions in order, and then passes', (misses, scenes) => {
    const states = statesOver(film(scenes), { misses });
    const steps = states.map(({ step }) => step).filter((step, index, all) => step !== all[index - 1]);
    expect(steps).toEqual(livenessSteps(misses));
    expect(steps.filter((step) => step === 'turnHead')).toHaveLength(2 + misses);
    expect(states.at(-1)).toMatchObject({ outcome: 'passed', misses });
  });

  test('shows how much of the turn is made, from where the head was and only towards the arrow', () => {
    const person = { yaw: -0.05 };
    expect(after([AHEAD, [300, { yaw: 0.06 }]], { person }).turn).toBeCloseTo(0.5);
    expect(after([AHEAD, [300, { yaw: -0.16 }]], { person })).toMatchObject({ step: 'turnHead', turn: 0 });
  });

  test('counts a quick blink that does not shut the eyes fully', () => {
    expect(after([...PROMPT.slice(0, -2), [100, { openness: 0.21 }], AHEAD]).outcome).toBe('passed');
  });

  test('passes anyone who follows it, at any frame rate, with no hint', () => {
    const people = fc.record({
      yaw: between(-0.09, 0.09),
      aspect: between(0.6, 0.95),
      openness: between(0.12, 0.5),
      size: between(0.21, 0.9),
      light: between(0.25, 1),
    });
    const sides = fc.array(fc.constantFrom('left' as const, 'right' as const), {
      minLength: 2,
      maxLength: 2,
    });
    fc.assert(
      fc.property(people, rates, sides, (person, rate, sides) => {
        const scenes: Scene[] = [
          [3000, {}],
          ...sides.flatMap((side): Scene[] => [
            [700, { yaw: person.yaw + (side === 'left' ? 0.3 : -0.3) }],
            AHEAD,
          ]),
          [1000, { openness: person.openness * 0.45 }],
          AHEAD,
        ];
        const arrows = [...sides];
        const states = statesOver(film(scenes, { rate, person }), { drawSide: () => arrows.shift()! });
        expect(states.at(-1)).toMatchObject({ outcome: 'passed', misses: 0 });
        expect(states.filter(({ hint }) => hint)).toEqual([]);
      }),
    );
  });

  test('does not take a blink or a stare for the eyes at rest', () => {
    for (const openness of [0.1, 0.6])
      expect(after([[130, { openness }], AHEAD]).baseline!.openness).toBe(AT_REST.openness);
  });

  test('starts afresh for someone whose posture has changed', () => {
    const slouched = LONGER_PROMPT.map(([milliseconds, pose]): Scene => [
      milliseconds,
      { ...pose, aspect: 0.6 },
    ]);
    expect(after([AHEAD, LEFT, [10_000, { aspect: 0.6 }], ...slouched]).outcome).toBe('passed');
  });

  test('waits for someone who is slow to close their eyes, or whose blinks go unseen', () => {
    expect(after([...PROMPT.slice(0, -2), [3000, {}]]).hint).toBe('closeLonger');
    expect(after([...PROMPT.slice(0, -2), [12_000, {}], CLOSED, AHEAD])).toMatchObject({
      outcome: 'passed',
      misses: 0,
    });
  });

  test('ends at its time limit, however often it restarted', () => {
    expect(after([[LIVENESS_TIME_LIMIT_MS - 2000, { gone: true }], ...PROMPT]).outcome).toBe('timedOut');
    expect(
      after(
        Array(12)
          .fill([AHEAD, [2500, { gone: true }]])
          .flat(),
      ).outcome,
    ).toBe('timedOut');
  });
});

describe('misses', () => {
  test('a turn to the wrong side restarts the prompt, which then asks for three turns', () => {
    expect(after([AHEAD, LEFT, AHEAD, RIGHT])).toMatchObject({
      step: 'lookAhead',
      hint: 'wrongSide',
      misses: 1,
    });
    expect(after([AHEAD, RIGHT, PAUSE, ...PROMPT]).outcome).toBeNull();
    expect(after([AHEAD, RIGHT, PAUSE, ...LONGER_PROMPT])).toMatchObject({ outcome: 'passed', misses: 1 });
  });

  test('a restart or an exit is free until an arrow shows, and a miss from then on', () => {
    expect(
      missesIfLeft(
        after([
          [300, {}],
          [2000, { gone: true }],
          [300, {}],
        ]),
      ),
    ).toBe(0);
    for (let cut = 1; cut < PROMPT.length; cut++) {
      expect(missesIfLeft(after(PROMPT.slice(0, cut)))).toBe(1);
      expect(missesIfLeft(after([...PROMPT.slice(0, cut), [5000, { gone: true }]]))).toBe(1);
    }
  });

  test('one mistake is one miss, even if the head then swings to the other side', () => {
    expect(after([AHEAD, RIGHT, [600, {}], RIGHT, [300, {}]]).misses).toBe(1);
  });

  test('no number of them blocks', () => {
    expect(after(LONGER_PROMPT, { misses: 500 }).outcome).toBe('passed');
  });
});

describe('a camera that mirrors its frames', () => {
  test('is learnt from the first turn where nothing is known of it', () => {
    expect(after(turning(RIGHT, RIGHT), { mirrored: null })).toMatchObject({
      outcome: 'passed',
      mirrored: true,
    });
    expect(after(turning(RIGHT, LEFT), { mirrored: null })).toMatchObject({ outcome: null, misses: 1 });
  });

  test('once known, passes with no miss', () => {
    expect(after(turning(RIGHT, RIGHT), { mirrored: true })).toMatchObject({ outcome: 'passed', misses: 0 });
  });

  test('if unexpected, costs two misses and keeps nobody out', () => {
    const scenes = [AHEAD, RIGHT, PAUSE, AHEAD, RIGHT, PAUSE, ...turning(RIGHT, RIGHT, RIGHT)];
    expect(after(scenes)).toMatchObject({ outcome: 'passed', misses: 2, mirrored: true });
  });
});

describe('turns that jump like slides', () => {
  const areAbrupt = (scenes: Scene[], rate: number) => faceCheckOf(after(scenes, { rate })).abruptTurns;

  test('are reported from 10 frames a second, and not where a real turn could look the same', () => {
    fc.assert(fc.property(between(10, 60), (rate) => areAbrupt(PROMPT, rate)));
    fc.assert(fc.property(between(2, 8), (rate) => !areAbrupt(PROMPT, rate)));
  });

  test('are cleared by one frame on the way, but not by a sway after the turns', () => {
    const halfTurned: Scene = [70, { yaw: 0.14 }];
    expect(areAbrupt(PROMPT.toSpliced(4, 0, halfTurned), 15)).toBe(false);
    expect(areAbrupt(PROMPT.toSpliced(5, 0, halfTurned), 15)).toBe(true);
  });
});

describe('what never passes', () => {
  const TURNS = PROMPT.slice(0, -2);
  test.each<[string, Scene[]]>([
    ['one turn', turning(LEFT)],
    ['one long turn', turning([5000, { yaw: 0.33 }])],
    ['closing the eyes before the turns', [AHEAD, CLOSED, ...TURNS]],
    ['closing them while turned', [...TURNS, [1000, { yaw: 0.33, openness: 0.1 }], AHEAD]],
    [
      'tipping the face until the eyes look narrow',
      [...TURNS, [1000, { aspect: 0.4, openness: 0.15 }], AHEAD],
    ],
    ['eyes that stay closed', [...TURNS, CLOSED, CLOSED]],
  ])('%s', (_name, scenes) => expect(after(scenes).outcome).toBeNull());

  test.each([
    ['no full turn', { yaw: between(-0.1, 0.11), openness: between(0.05, 0.45) }],
    ['no closed eyes', { yaw: between(-0.1, 0.6), openness: between(0.3, 0.45) }],
  ])('any film with %s', (_name, pose) => {
    fc.assert(
      fc.property(scenesOf(pose), rates, (scenes, rate) => after(scenes, { rate }).outcome !== 'passed'),
    );
  });

  test('whatever is filmed, each round that showed an arrow and did not pass is counted', () => {
    const poses = { yaw: between(-0.5, 0.5), openness: between(0, 0.45), rival: between(0, 0.8) };
    fc.assert(
      fc.property(scenesOf(poses), rates, (scenes, rate) => {
        const states = statesOver(film(scenes, { rate }));
        const rounds = states.filter(({ side }, index) => side && !states[index - 1].side);
        return missesIfLeft(states.at(-1)!) === rounds.length;
      }),
    );
  });
});
