import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  after,
  film,
  LONGER_PROMPT,
  PAUSE,
  type Pose,
  PROMPT,
  rates,
  type Scene,
  statesOver,
} from '../../../../test/support/liveness-scenes.ts';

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
      fc.property(fc.integer({ min: 1, max: 6 }), rates, (cut, rate) => {
        const interrupted: Scene[] = [...PROMPT.slice(0, cut), [2000, pose]];
        const states = statesOver(film([...interrupted, ...PROMPT.slice(cut)], { rate }));
        expect(states.at(-1)!.outcome).toBeNull();
        expect(states.find((state) => state.hint)).toMatchObject({ step: 'lookAhead', hint });
        expect(after([...interrupted, PAUSE, ...LONGER_PROMPT], { rate })).toMatchObject({
          outcome: 'passed',
          misses: 1,
        });
      }),
      { numRuns: 30 },
    );
  });

  test('a pause in the frames restarts it, since anyone may have stepped in', () => {
    const frames = film(PROMPT).map((frame) => ({ ...frame, at: frame.at + (frame.at > 2500 ? 4000 : 0) }));
    expect(statesOver(frames).at(-1)!.outcome).toBeNull();
  });

  test.each([1, 2, 3, 30])('one blurred frame anywhere is none, at %i frames a second', (rate) => {
    const frames = film(
      PROMPT.map(([, pose]) => [3000, pose]),
      { rate },
    );
    for (let blurred = 1; blurred < frames.length; blurred += Math.ceil(rate / 3)) {
      const states = statesOver(frames.with(blurred, { ...frames[blurred], face: null }));
      expect(states.at(-1)).toMatchObject({ outcome: 'passed', misses: 0 });
    }
  });

  test.each<[string, Scene[]]>([
    ['a turn so wide that the face is gone', PROMPT.toSpliced(2, 0, [1000, { gone: true }])],
    [
      'a colleague further back',
      PROMPT.map(([milliseconds, pose]) => [milliseconds, { ...pose, rival: 0.5 }]),
    ],
  ])('%s is none', (_name, scenes) => expect(after(scenes).outcome).toBe('passed'));

  test.each([
    [{ light: 0.1 }, 'moreLight'],
    [{ size: 0.12 }, 'comeCloser'],
  ])('with %o it waits and says %s', (person, hint) => {
    expect(after(PROMPT, { person })).toMatchObject({ step: 'lookAhead', hint, outcome: null, misses: 0 });
  });
});
