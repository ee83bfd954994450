import { ignoreError } from '@batente/client/offline';
import { type Api, isImprecise, wallClock } from '@batente/domain';
import type { device } from '../../i18n/texts/device';
import type { Services } from '../../services/services';
import { withTimeout } from '../../services/with-timeout';
import { SAMPLE_TEXT } from './sample-text';

export const CHECK_NAMES = [
  'camera',
  'faceEngine',
  'ocrEngine',
  'location',
  'clock',
  'zones',
  'secrets',
  'storage',
  'server',
] as const;
export type CheckName = (typeof CHECK_NAMES)[number];

export interface Finding {
  verdict: 'ok' | 'warning' | 'failed';
  /** Names the sentence that says what was found and, unless all is well, what to do. */
  says: keyof typeof device.en.findings;
  /** Only measurements, so that the report can be sent to anyone. */
  figures?: Record<string, number>;
}

export interface CheckTools {
  services: Services;
  api: Api;
  /** Shows the camera for as long as `work` runs. */
  withCamera(work: (takePhoto: () => Promise<unknown>) => Promise<Finding>): Promise<Finding>;
}

const FRAME_COUNT_MS = 2000;
/** A blink or a quick turn slips between slower frames. */
const MIN_FRAMES_PER_SECOND = 3;
/** A picture with no face is searched several times over. */
const MAX_FACE_SEARCH_MS = 3000;
const MAX_FIX_WAIT_MS = 20_000;
const MAX_CLOCK_ERROR_S = 60;
const MAX_ANSWER_MS = 3000;
const PROBE_KEY = 'device-check';
/** About the size of a face template. */
const PROBE = 'x'.repeat(1000);

// Midnight, the far west, and the last summer time that Brazil had.
const KNOWN_READINGS = [
  ['America/Sao_Paulo', '2026-12-07T03:00:00Z', '2026-12-07 00:00'],
  ['America/Rio_Branco', '2026-12-07T03:00:00Z', '2026-12-06 22:00'],
  ['America/Sao_Paulo', '2018-12-07T12:00:00Z', '2018-12-07 10:00'],
] as const;

async function timed<T>(work: () => Promise<T>): Promise<{ result: T; ms: number }> {
  const startedAt = performance.now();
  const result = await work();
  return { result, ms: Math.round(performance.now() - startedAt) };
}

const checks: Record<CheckName, (tools: CheckTools) => Promise<Finding>> = {
  async camera({ services, withCamera }) {
    const access = await services.camera.requestAccess();
    if (access !== 'granted')
      return { verdict: 'failed', says: access === 'denied' ? 'cameraDenied' : 'cameraMissing' };
    return withCamera(async (takePhoto) => {
      // The first frame waits for the camera to open.
      await takePhoto();
      let frames = 0;
      let elapsedMs = 0;
      for (; elapsedMs < FRAME_COUNT_MS && frames < 60; frames++) elapsedMs += (await timed(takePhoto)).ms;
      const fps = (frames * 1000) / Math.max(elapsedMs, FRAME_COUNT_MS);
      return fps < MIN_FRAMES_PER_SECOND
        ? { verdict: 'warning', says: 'cameraSlow', figures: { fps } }
        : { verdict: 'ok', says: 'cameraOk', figures: { fps } };
    });
  },

  async faceEngine({ services: { faceEngine } }) {
    const start = await timed(faceEngine.warmUp);
    const { ms } = await timed(() => faceEngine.embed(SAMPLE_TEXT));
    const figures = { seconds: start.ms / 1000, ms };
    return ms > MAX_FACE_SEARCH_MS
      ? { verdict: 'warning', says: 'faceEngineSlow', figures }
      : { verdict: 'ok', says: 'faceEngineOk', figures };
  },

  async ocrEngine({ services }) {
    const { result, ms } = await timed(() => services.ocrEngine.read(SAMPLE_TEXT));
    return result.includes(SAMPLE_TEXT.digits)
      ? { verdict: 'ok', says: 'ocrEngineOk', figures: { seconds: ms / 1000 } }
      : { verdict: 'warning', says: 'ocrEngineMisread' };
  },

  async location({ services }) {
    const { result, ms } = await timed(() =>
      withTimeout(MAX_FIX_WAIT_MS, services.locate(), { status: 'unavailable' }),
    );
    if (result.status !== 'found')
      return { verdict: 'failed', says: result.status === 'denied' ? 'locationDenied' : 'locationFailed' };
    if (result.mocked) return { verdict: 'warning', says: 'locationMocked' };
    const figures = { metres: Math.round(result.fix.accuracyM), seconds: ms / 1000 };
    return isImprecise(result.fix)
      ? { verdict: 'warning', says: 'locationApproximate', figures }
      : { verdict: 'ok', says: 'locationOk', figures };
  },

  async clock({ api }): Promise<Finding> {
    const answer = await timed(() => api.getAccount({})).catch(ignoreError);
    if (!answer) return { verdict: 'warning', says: 'clockFailed' };
    const seconds = Math.abs(Date.parse(answer.result.serverTime) - (Date.now() - answer.ms / 2)) / 1000;
    return seconds > MAX_CLOCK_ERROR_S
      ? { verdict: 'warning', says: 'clockWrong', figures: { minutes: Math.round(seconds / 60) } }
      : { verdict: 'ok', says: 'clockOk', figures: { seconds } };
  },

  async zones() {
    const allRight = KNOWN_READINGS.every(([zone, moment, reading]) => {
      const { date, time } = wallClock(zone, moment);
      return `${date} ${time}` === reading;
    });
    return allRight ? { verdict: 'ok', says: 'zonesOk' } : { verdict: 'failed', says: 'zonesFailed' };
  },

  async secrets({ services: { secrets } }) {
    await secrets.write(PROBE_KEY, PROBE);
    const kept = await secrets.read(PROBE_KEY);
    await secrets.remove(PROBE_KEY);
    return kept === PROBE
      ? { verdict: 'ok', says: 'secretsOk' }
      : { verdict: 'failed', says: 'secretsFailed' };
  },

  async storage({ services: { storage, askForLastingStorage } }) {
    await storage.setItem(PROBE_KEY, PROBE);
    const kept = await storage.getItem(PROBE_KEY);
    await storage.removeItem(PROBE_KEY);
    if (kept !== PROBE) return { verdict: 'failed', says: 'storageFailed' };
    return (await askForLastingStorage())
      ? { verdict: 'ok', says: 'storageOk' }
      : { verdict: 'warning', says: 'storageMayBeCleared' };
  },

  async server({ api }): Promise<Finding> {
    const { ms } = await timed(() => api.checkHealth({}));
    return ms > MAX_ANSWER_MS
      ? { verdict: 'warning', says: 'serverSlow', figures: { seconds: ms / 1000 } }
      : { verdict: 'ok', says: 'serverOk', figures: { ms } };
  },
};

/** Never rejects: whatever goes wrong in a check is its finding. */
export function runCheck(name: CheckName, tools: CheckTools): Promise<Finding> {
  return checks[name](tools).catch(() => ({ verdict: 'failed', says: `${name}Failed` }));
}
