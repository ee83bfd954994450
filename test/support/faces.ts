import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ON_SITE } from '../../dev/standins/world.ts';
import type { Photo } from '../../frontend/src/services/engines.ts';
import { type DeviceOptions, launchChromium, openDevice } from './chromium.ts';
import { samplePath } from './samples.ts';

export const photoOf = (jpeg: Buffer): Photo => ({
  uri: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
});

/** The paths of the sample clips. Only a "turn-close" clip shows the whole prompt. */
export async function sampleClips(ending = '') {
  const folder = samplePath('faces/clips');
  const names = await readdir(folder, { recursive: true });
  return names
    .filter((name) => name.endsWith(`${ending}.mp4`))
    .sort()
    .map((name) => join(folder, name));
}

async function convert(clip: string, filter: string, name: string) {
  const folder = await mkdtemp(join(tmpdir(), 'batente-clip-'));
  await promisify(execFile)('ffmpeg', ['-i', clip, '-vf', filter, '-q:v', '3', join(folder, name)]);
  return folder;
}

export async function framesOf(clip: string, framesPerSecond: number) {
  const folder = await convert(clip, `fps=${framesPerSecond}`, '%04d.jpg');
  const names = (await readdir(folder)).sort();
  const frames = await Promise.all(names.map((name) => readFile(join(folder, name)).then(photoOf)));
  await rm(folder, { recursive: true });
  return frames;
}

/** A device on site, in a browser of its own, whose camera plays a clip in a loop. `filter` is ffmpeg's. */
export async function openDeviceFilming(
  clip: string,
  serverUrl: string,
  { filter = 'null', ...options }: DeviceOptions & { filter?: string } = {},
) {
  const folder = await convert(clip, `${filter},format=yuv420p`, 'camera.y4m');
  const browser = await launchChromium({ cameraClip: join(folder, 'camera.y4m') });
  const device = await openDevice(browser, serverUrl, {
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: ON_SITE.lat, longitude: ON_SITE.lng, accuracy: ON_SITE.accuracyM },
    ...options,
  });
  return { ...device, close: () => browser.close().then(() => rm(folder, { recursive: true })) };
}
