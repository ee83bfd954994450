import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { type FaceVector, templateFrom } from '@batente/domain';
import type { Photo } from '@batente/engines';
import type { Browser } from '@playwright/test';
import { build } from 'esbuild';
import { ON_SITE } from '../../dev/standins/world.ts';
import type { Host } from '../../packages/engines/src/host/link.ts';
import { createActor, type Footage } from './actor.ts';
import { type DeviceOptions, openDevice } from './chromium.ts';
import { createFramePlayer } from './frame-player.ts';
import { samplePath } from './samples.ts';

export const photoOf = (jpeg: Buffer): Photo => ({
  uri: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
});

/** The paths of the sample clips. A "turn-close" clip is a slide show: ahead, turned, ahead, eyes closed, ahead. */
export async function sampleClips(ending = '') {
  const folder = samplePath('faces/clips');
  const names = await readdir(folder, { recursive: true });
  return names
    .filter((name) => name.endsWith(`${ending}.mp4`))
    .sort()
    .map((name) => join(folder, name));
}

/** `filter` is ffmpeg's. */
export async function framesOf(clip: string, framesPerSecond: number, filter = 'null') {
  const folder = await mkdtemp(join(tmpdir(), 'batente-clip-'));
  const filters = `fps=${framesPerSecond},${filter}`;
  await promisify(execFile)('ffmpeg', ['-i', clip, '-vf', filters, '-q:v', '3', join(folder, '%04d.jpg')]);
  const names = (await readdir(folder)).sort();
  const frames = await Promise.all(names.map((name) => readFile(join(folder, name)).then(photoOf)));
  await rm(folder, { recursive: true });
  return frames;
}

/** Cuts a "turn-close" slide show into movements. Its one turn is to the person's right, and mirrored gives the other. */
export async function slidesOf(clip: string, filter = 'null'): Promise<Footage<Photo>> {
  const [plain, mirrored] = await Promise.all([
    framesOf(clip, 2, filter),
    framesOf(clip, 2, `hflip,${filter}`),
  ]);
  const [ahead, turned, closed] = [1, 4, 9];
  return {
    framesPerSecond: 15,
    left: [plain[ahead], mirrored[turned]],
    right: [plain[ahead], plain[turned]],
    closed: [plain[ahead], plain[closed]],
  };
}

/** The template that enrolling with this footage gives. */
export async function templateOf(footage: Footage<Photo>, host: Host) {
  const { faceEngine, play } = createFramePlayer(host);
  const { photos } = await play(createActor(footage), 3);
  return templateFrom((await Promise.all(photos!.map(faceEngine.embed))) as FaceVector[])!;
}

/**
 * A device on site whose camera shows someone obeying the prompt on its screen. By default it gives
 * 6 frames a second, at which slides cannot be told from a quick turn.
 */
export async function openDeviceFilming(
  browser: Browser,
  serverUrl: string,
  footage: Footage<Photo>,
  { framesPerSecond = 6, ...options }: DeviceOptions & { framesPerSecond?: number } = {},
) {
  const device = await openDevice(browser, serverUrl, {
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: ON_SITE.lat, longitude: ON_SITE.lng, accuracy: ON_SITE.accuracyM },
    ...options,
  });
  const entryPoints = [join(import.meta.dirname, 'obeying-camera-page.ts')];
  const { outputFiles } = await build({
    entryPoints,
    bundle: true,
    globalName: 'obeyingCamera',
    write: false,
  });
  await device.page
    .context()
    .addInitScript(
      `${outputFiles[0].text}; obeyingCamera.install(${JSON.stringify(footage)}, ${framesPerSecond})`,
    );
  return { ...device, close: () => device.page.context().close() };
}
