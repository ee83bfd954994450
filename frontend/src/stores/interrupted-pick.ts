import { ignoreError, parseStored } from '@batente/client/offline';
import type { LocalFile } from '@batente/domain';
import { z } from 'zod';
import type { Services } from '../services/services';

const KEY = 'picking-for';

const origin = z.object({
  personId: z.string(),
  screen: z.string(),
  params: z.record(z.string(), z.unknown()).optional(),
});
type Origin = z.output<typeof origin>;

/** Android may close the app while its camera or gallery is in front, and hand over the photo at the next start. */
export interface InterruptedPick {
  /** Notes which screen is waiting, for as long as `pick` runs. */
  during<T>(waiting: Origin, pick: () => Promise<T>): Promise<T>;
  /** The screen that was waiting for the recovered photo, until that is taken. */
  waiting(personId: string): Origin | null;
  takePhoto(personId: string, screen: string): LocalFile | null;
}

/** Also erases the files that the last run left, all but the recovered photo. */
export async function recoverInterruptedPick({ storage, files }: Services): Promise<InterruptedPick> {
  const from = parseStored(origin, await storage.getItem(KEY).catch(ignoreError));
  let photo = from && (await files.recoverPhoto().catch(ignoreError));
  const forget = (): void => void storage.removeItem(KEY).catch(ignoreError);
  if (from) forget();
  files.eraseCopies(photo ?? undefined);

  const waiting = (personId: string): Origin | null => (photo && from?.personId === personId ? from : null);
  return {
    during(screen, pick) {
      // Not awaited, since a browser opens its picker only within the tap itself.
      void storage.setItem(KEY, JSON.stringify(screen)).catch(ignoreError);
      return pick().finally(forget);
    },
    waiting,
    takePhoto(personId, screen) {
      if (waiting(personId)?.screen !== screen) return null;
      const taken = photo;
      photo = null;
      return taken;
    },
  };
}
