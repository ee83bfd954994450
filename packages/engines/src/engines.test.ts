import { expose } from 'comlink';
import { afterEach, expect, test, vi } from 'vitest';
import { EMPLOYEE_FACE, STRANGER_FACE } from '../../../dev/standins/world.ts';
import { createFramePlayer } from '../../../test/support/frame-player.ts';
import { enginesOn } from './engines.ts';
import type { Host } from './host/link.ts';
import { createPageBridge, PAGE_READY, textEndpoint } from './host/page-bridge.ts';

/** Its photos are words: who is there, and their pose. */
const scriptedAnalyser = () => ({
  load: vi.fn(async () => {}),
  observe: vi.fn(async (uri: string) => ({
    face: {
      x: 0.5,
      y: 0.5,
      size: 0.4,
      aspect: 0.75,
      yaw: uri.endsWith('turned') ? -0.35 : 0,
      openness: uri.endsWith('closed') ? 0.1 : 0.35,
    },
    region: { x: 240, y: 240, side: 190, angle: 0 },
    rival: 0,
    light: 0.8,
  })),
  embed: vi.fn(async (uri: string) => (uri.startsWith('ana') ? EMPLOYEE_FACE : STRANGER_FACE)),
});

function hostOf(engine: object) {
  const pages: { kill(): void; stopped: boolean }[] = [];
  const host: Host = {
    readableUri: async (uri) => `readable ${uri}`,
    start(_name, onLost) {
      const page = { kill: onLost, stopped: false };
      pages.push(page);
      const bridge = createPageBridge();
      const inPage = textEndpoint((text) => page.stopped || bridge.receive(text, inPage.deliver));
      expose(engine, inPage.endpoint);
      queueMicrotask(() => bridge.receive(PAGE_READY, inPage.deliver));
      return { endpoint: bridge.endpoint, stop: () => (page.stopped = true) };
    },
  };
  return { host, pages };
}

const RATE = 5;
const seconds = (...uris: string[]) => uris.flatMap((uri) => Array.from({ length: RATE }, () => ({ uri })));
const PROMPT = ['ana', 'ana turned', 'ana', 'ana turned', 'ana', 'ana closed', 'ana'];
const anasPrompt = () => seconds(...PROMPT);

afterEach(() => vi.useRealTimers());

test('the frontal photos are already embedded when the prompt passes', async () => {
  const analyser = scriptedAnalyser();
  const { faceEngine, play } = createFramePlayer(hostOf(analyser).host);
  const { passed, photos } = await play(anasPrompt(), RATE);
  expect({ passed, photos }).toEqual({ passed: true, photos: Array(3).fill({ uri: 'ana' }) });

  analyser.embed.mockClear();
  for (const photo of photos!) expect(await faceEngine.embed(photo)).toHaveLength(128);
  expect(analyser.embed).not.toHaveBeenCalled();
});

test('the eyes may close straight after the last turn, and that frame is compared but not matched', async () => {
  const { play } = createFramePlayer(hostOf(scriptedAnalyser()).host);
  const brisk = PROMPT.toSpliced(4, 1);
  expect((await play(seconds(...brisk), RATE)).photos).toEqual(Array(3).fill({ uri: 'ana' }));
  expect(await play(seconds(...brisk.with(4, 'bruno closed')), RATE)).toMatchObject({ passed: false });
  expect(await play(seconds(...brisk.toSpliced(2, 2)), RATE)).toMatchObject({ passed: false });
});

test('the face is searched for once, and followed from then on', async () => {
  const analyser = scriptedAnalyser();
  await createFramePlayer(hostOf(analyser).host).play(anasPrompt(), RATE);
  expect(analyser.observe.mock.calls.filter(([, lastRegion]) => !lastRegion)).toHaveLength(1);
});

test.each([1, 2, 3, 4, 5, 6])(
  'someone else standing in for step %i restarts the prompt, as a miss',
  async (step) => {
    const { play } = createFramePlayer(hostOf(scriptedAnalyser()).host);
    const swapped = seconds(...PROMPT.with(step, PROMPT[step].replace('ana', 'bruno')));
    expect(await play(swapped, RATE)).toMatchObject({ passed: false, hints: ['onePerson'] });
    const again = seconds('ana', 'ana', 'ana', 'ana turned', ...PROMPT);
    expect(await play([...swapped, ...again], RATE)).toMatchObject({ passed: true, check: { misses: 1 } });
  },
);

test.each([0, 7])('a camera that stalls after %i frames fails the prompt', async (frames) => {
  vi.useFakeTimers();
  let taken = 0;
  const prompt = enginesOn(hostOf(scriptedAnalyser()).host).faceEngine.liveness({
    signal: new AbortController().signal,
    challenge: { misses: 0, mirrored: false, drawSide: () => 'left' },
    nextFrame: () => (taken++ < frames ? Promise.resolve({ uri: 'ana' }) : new Promise(() => {})),
    phoneMoved: () => false,
    onProgress: () => {},
    onPass: () => {},
  });
  const outcome = Promise.race([prompt, vi.advanceTimersByTimeAsync(11_000)]);
  await expect(outcome).rejects.toThrow('The camera gave no frame.');
});

test('after a failed load, the next prompt loads the engine again', async () => {
  const analyser = scriptedAnalyser();
  const { faceEngine, play } = createFramePlayer(hostOf(analyser).host);
  analyser.load.mockRejectedValue(new Error('No network'));
  await expect(faceEngine.warmUp()).rejects.toThrow('No network');

  analyser.load.mockResolvedValue();
  expect(await play(anasPrompt(), RATE)).toMatchObject({ passed: true });
});

test('a host that is killed in the middle of a frame is replaced, and the prompt goes on', async () => {
  const analyser = scriptedAnalyser();
  const { host, pages } = hostOf(analyser);
  analyser.observe.mockImplementationOnce(() => new Promise(() => pages[0].kill()));
  expect(await createFramePlayer(host).play(anasPrompt(), RATE)).toMatchObject({ passed: true });
  expect(pages).toMatchObject([{ stopped: true }, { stopped: false }]);
});

test('the OCR engine runs only while it reads', async () => {
  const { host, pages } = hostOf({ read: async (uri: string) => `text of ${uri}` });
  const { ocrEngine } = enginesOn(host);
  expect(pages).toEqual([]);
  expect(await ocrEngine.read({ uri: 'photo' })).toBe('text of readable photo');
  expect(pages).toMatchObject([{ stopped: true }]);
});

test('an engine that never answers is given up on', async () => {
  vi.useFakeTimers();
  const { host, pages } = hostOf({ read: () => new Promise(() => {}) });
  await Promise.all([
    expect(enginesOn(host).ocrEngine.read({ uri: 'photo' })).rejects.toThrow('did not answer'),
    vi.runAllTimersAsync(),
  ]);
  expect(pages).toMatchObject([{ stopped: true }]);
});
