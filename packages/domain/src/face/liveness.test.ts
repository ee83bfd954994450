import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  advanceLiveness,
  type FaceMeasures,
  LIVENESS_STEPS,
  LIVENESS_TIME_LIMIT_MS,
  type LivenessFrame,
  startLiveness,
} from './liveness.ts';

type Pose = Partial<FaceMeasures & Omit<LivenessFrame, 'face'>> & { gone?: boolean };
type Scene = [milliseconds: number, pose: Pose];

const AT_REST = { x: 0.5, y: 0.6, size: 0.45, yaw: 0, aspect: 0.75, openness: 0.35 };
const AHEAD: Scene = [1200, {}];
const TURNED: Scene = [700, { yaw: 0.33 }];
const CLOSED: Scene = [1000, { openness: 0.1 }];
const PROMPT = [AHEAD, TURNED, AHEAD, CLOSED, AHEAD];

function film(scenes: Scene[], { rate = 15, from = 0, person = {} as Pose } = {}) {
  const frames: LivenessFrame[] = [];
  let [at, sceneEnd] = [from, 0];
  for (const [milliseconds, pose] of scenes) {
    const { gone, rival = 0, light = 0.8, phoneMoved = false, ...face } = { ...AT_REST, ...person, ...pose };
    for (sceneEnd += milliseconds; at < sceneEnd; at += 1000 / rate)
      frames.push({ at, face: gone ? null : face, rival, light, phoneMoved });
  }
  return frames;
}

function statesOver(frames: LivenessFrame[]) {
  let state = startLiveness(frames[0]?.at ?? 0);
  return [state, ...frames.map((frame) => (state = advanceLiveness(state, frame)))];
}

const after = (...script: Parameters<typeof film>) => statesOver(film(...script)).at(-1)!;

const between = (min: number, max: number) =>
  fc.integer({ min: 0, max: 1000 }).map((share) => min + ((max - min) * share) / 1000);
const rates = between(3, 30);
const scenesOf = (pose: Record<string, fc.Arbitrary<unknown>>) =>
  fc.array(fc.tuple(between(30, 1500), fc.record(pose, { requiredKeys: [] })), {
    minLength: 5,
    maxLength: 25,
    size: 'max',
  });

describe('the prompt', () => {
  test('gives its instructions in order, and then passes', () => {
    const states = statesOver(film(PROMPT));
    expect([...new Set(states.map(({ step }) => step))]).toEqual(LIVENESS_STEPS);
    expect(states.at(-1)!.outcome).toBe('passed');
  });

  test('shows how much of the turn is made, from where the head was', () => {
    expect(after([AHEAD, [300, { yaw: -0.06 }]], { person: { yaw: 0.05 } })).toMatchObject({
      step: 'turnHead',
      turn: expect.closeTo(0.5),
    });
  });

  test('counts a quick blink', () => {
    expect(after([AHEAD, TURNED, AHEAD, [100, { openness: 0.1 }], AHEAD]).outcome).toBe('passed');
  });

  test('passes anyone who follows it, at any frame rate, with no hint', () => {
    const people = fc.record({
      yaw: between(-0.09, 0.09),
      aspect: between(0.6, 0.95),
      openness: between(0.12, 0.5),
      size: between(0.21, 0.9),
      light: between(0.25, 1),
    });
    fc.assert(
      fc.property(people, rates, fc.constantFrom(-0.3, 0.3), (person, rate, turn) => {
        const scenes: Scene[] = [
          [3000, {}],
          [700, { yaw: person.yaw + turn }],
          AHEAD,
          [1000, { openness: person.openness * 0.45 }],
          AHEAD,
        ];
        const states = statesOver(film(scenes, { rate, person }));
        expect(states.at(-1)!.outcome).toBe('passed');
        expect(states.filter(({ hint }) => hint)).toEqual([]);
      }),
    );
  });

  test('passes someone who was already part of the way through when it began', () => {
    fc.assert(
      fc.property(
        rates,
        between(0, 5300),
        (rate, from) => after([...PROMPT, ...PROMPT], { rate, from }).outcome === 'passed',
      ),
    );
  });

  test('does not take a blink or a stare for the eyes at rest', () => {
    for (const openness of [0.1, 0.6])
      expect(after([[130, { openness }], AHEAD]).baseline!.openness).toBe(AT_REST.openness);
  });

  test('starts afresh for someone whose posture has changed', () => {
    const slouched = PROMPT.map(([milliseconds, pose]): Scene => [milliseconds, { ...pose, aspect: 0.6 }]);
    expect(after([AHEAD, TURNED, [8000, { aspect: 0.6 }], ...slouched]).outcome).toBe('passed');
  });

  test('ends at its time limit, however often it restarted', () => {
    expect(after([[LIVENESS_TIME_LIMIT_MS - 2000, { gone: true }], ...PROMPT]).outcome).toBe('timedOut');
  });
});

describe('what never passes', () => {
  test.each<[string, Scene[]]>([
    ['closing the eyes before the turn', [AHEAD, CLOSED, AHEAD, TURNED, AHEAD]],
    ['closing them while turned', [AHEAD, TURNED, [1000, { yaw: 0.33, openness: 0.1 }], AHEAD]],
    [
      'tipping the face until the eyes look narrow',
      [AHEAD, TURNED, AHEAD, [1000, { aspect: 0.4, openness: 0.15 }], AHEAD],
    ],
    ['eyes that stay closed', [AHEAD, TURNED, AHEAD, CLOSED, CLOSED]],
  ])('%s', (_name, scenes) => expect(after(scenes).outcome).toBeNull());

  test.each([
    ['no full turn', { yaw: between(-0.1, 0.11), openness: between(0.05, 0.45) }],
    ['no closed eyes', { yaw: between(-0.6, 0.6), openness: between(0.26, 0.45) }],
  ])('any film with %s', (_name, pose) => {
    fc.assert(
      fc.property(scenesOf(pose), rates, (scenes, rate) => after(scenes, { rate }).outcome !== 'passed'),
    );
  });

  test('whatever is filmed, no step is skipped', () => {
    const poses = { yaw: between(-0.5, 0.5), openness: between(0, 0.45), rival: between(0, 0.8) };
    fc.assert(
      fc.property(scenesOf(poses), rates, (scenes, rate) => {
        const reached = statesOver(film(scenes, { rate })).map(({ step, outcome }) =>
          outcome === 'passed' ? LIVENESS_STEPS.length : LIVENESS_STEPS.indexOf(step),
        );
        return reached.every((step, index) => step === 0 || [0, 1].includes(step - reached[index - 1]));
      }),
    );
  });
});

describe('interruptions', () => {
  const interruptions: [string, Pose, string][] = [
    ['the face is lost', { gone: true }, 'noFace'],
    ['the light goes out', { gone: true, light: 0.05 }, 'moreLight'],
    ['a second face comes as close', { rival: 0.9 }, 'onePerson'],
    ['the phone is swung', { phoneMoved: true }, 'holdStill'],
    ['a face elsewhere takes over', { x: 0.95 }, 'holdStill'],
    ['a much nearer face takes over', { size: 0.8 }, 'holdStill'],
  ];

  test.each(interruptions)('when %s at any step, it must be done again', (_name, pose, hint) => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 4 }), rates, (cut, rate) => {
        const interrupted: Scene[] = [...PROMPT.slice(0, cut), [2000, pose], ...PROMPT.slice(cut)];
        const states = statesOver(film(interrupted, { rate }));
        expect(states.at(-1)!.outcome).toBeNull();
        expect(states.find((state) => state.hint)).toMatchObject({ step: 'lookAhead', hint });
        expect(after([...interrupted, ...PROMPT], { rate }).outcome).toBe('passed');
      }),
      { numRuns: 30 },
    );
  });

  test('a pause in the frames restarts it, since anyone may have stepped in', () => {
    const frames = film(PROMPT).map((frame) => ({ ...frame, at: frame.at + (frame.at > 2500 ? 4000 : 0) }));
    expect(statesOver(frames).at(-1)!.outcome).toBeNull();
  });

  test.each<[string, Scene[]]>([
    ['a blurred frame', [AHEAD, [100, { gone: true }], ...PROMPT.slice(1)]],
    ['a turn so wide that the face is gone', [AHEAD, TURNED, [1000, { gone: true }], ...PROMPT.slice(2)]],
    [
      'a colleague further back',
      PROMPT.map(([milliseconds, pose]) => [milliseconds, { ...pose, rival: 0.5 }]),
    ],
  ])('%s is none', (_name, scenes) => expect(after(scenes).outcome).toBe('passed'));

  test.each([
    [{ light: 0.1 }, 'moreLight'],
    [{ size: 0.12 }, 'comeCloser'],
  ])('with %o it waits and says %s', (person, hint) => {
    expect(after(PROMPT, { person })).toMatchObject({ step: 'lookAhead', hint, outcome: null });
  });
});
