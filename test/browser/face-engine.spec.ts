import { MATCH_THRESHOLD, matchScore } from '@batente/domain';
import sharp from 'sharp';
import { projectPath } from '../../scripts/expo.ts';
import { openPhoneEngines, openWebEngines } from '../support/engines.ts';
import { photoOf } from '../support/faces.ts';
import { createFramePlayer } from '../support/frame-player.ts';
import { expect, test } from './fixtures.ts';

// Four people side by side. The portraits are cut out of it.
const group = () => sharp(projectPath('node_modules/@vladmandic/face-api/demo/sample6.jpg'));
const FIRST = { left: 1380, top: 220, width: 420, height: 420 };
const SECOND = { left: 620, top: 260, width: 400, height: 400 };

const asPhoto = async (image: sharp.Sharp) => photoOf(await image.jpeg().toBuffer());
const portrait = async (area: sharp.Region, edit = (image: sharp.Sharp) => image) =>
  asPhoto(edit(sharp(await group().extract(area).toBuffer())));
const wall = (background: string) =>
  asPhoto(sharp({ create: { width: 480, height: 640, channels: 3, background } }));

test('the phone’s engine page tells faces apart from file://, with no network', async ({ browser }) => {
  const engines = await openPhoneEngines(browser, 'face');
  const { faceEngine, context } = engines;
  const template = (await faceEngine.embed(await portrait(FIRST)))!;
  expect(template).toHaveLength(128);
  const scoreOf = async (...cut: Parameters<typeof portrait>) =>
    matchScore(template, (await faceEngine.embed(await portrait(...cut)))!);

  expect(await scoreOf(SECOND)).toBeLessThan(MATCH_THRESHOLD);
  expect(await scoreOf(FIRST, (image) => image.flop().resize(240).linear(0.35))).toBeGreaterThan(
    MATCH_THRESHOLD,
  );
  for (const degrees of [90, 180, 270])
    expect(await scoreOf(FIRST, (image) => image.rotate(degrees))).toBeGreaterThan(MATCH_THRESHOLD);
  expect(await faceEngine.embed(await wall('#bbb'))).toBeNull();

  await test.step('a new page takes over from one that was killed', async () => {
    await context.pages()[0].close();
    expect(await scoreOf(FIRST)).toBe(1);
  });
  expect(engines.requests).toEqual([]);
  await engines.close();
});

test('the browser’s engine gives the hint that fits, and a still photo gets no further than the turn', async ({
  browser,
}) => {
  const engines = await openWebEngines(browser, 'face');
  const { faceEngine, play } = createFramePlayer(engines.host);

  await test.step('it recovers from a download that failed', async () => {
    await engines.context.route('**/iris.bin', (route) => route.fulfill({ status: 503 }));
    await expect(faceEngine.warmUp()).rejects.toThrow('503');
    await engines.context.unroute('**/iris.bin');
  });

  const shown = async (photo: ReturnType<typeof asPhoto>) =>
    (await play(Array(3).fill(await photo), 3)).progress.at(-1);
  const fromAfar = (image: sharp.Sharp) =>
    image.resize(130).extend({ top: 175, bottom: 175, left: 175, right: 175, background: '#bbb' });
  expect(await shown(portrait(FIRST))).toMatchObject({ step: 'turnHead', hint: null });
  expect(await shown(wall('#bbb'))).toMatchObject({ hint: 'noFace' });
  expect(await shown(portrait(FIRST, (image) => image.linear(0.12)))).toMatchObject({ hint: 'moreLight' });
  expect(await shown(portrait(FIRST, fromAfar))).toMatchObject({ hint: 'comeCloser' });
  expect(await shown(portrait({ ...FIRST, left: 1020, width: 780 }))).toMatchObject({ hint: 'onePerson' });
  await engines.close();
});
