import { ApiError, hadExpired, isQrRefusal, type QrRefusal, readQrCode } from '@batente/domain';
import { useAccount, useAppRuntime, usePersonRuntime } from '../runtime/contexts';
import { withTimeout } from '../services/with-timeout';

/** Sync judges the code again, so a punch waits no longer than this for the server's opinion. */
const TIMEOUT_MS = 1500;

/** Why a code that was read at `at`, by the device's clock, gives no punch. Null for a good code. */
export function useQrCheck(): (code: string, at: Date) => Promise<QrRefusal | null> {
  const { clock } = useAppRuntime();
  const { api, queue } = usePersonRuntime();
  const { company } = useAccount();

  return async (code, at) => {
    const claims = readQrCode(company.id, code);
    if (!claims) return 'qr_invalid';
    const { entries } = queue.store.getState();
    if (entries.some(({ punch, state }) => punch.qrCode === code && state !== 'failed')) return 'qr_used';

    const scannedAt = at.getTime() + (clock.store.getState().offsetMs ?? 0);
    const ownVerdict = hadExpired(claims, scannedAt) ? 'qr_expired' : null;
    const serverVerdict = api
      .verifyQrCode({ body: { code, scannedAt: new Date(scannedAt).toISOString() } })
      .then(
        ({ serverTime }) => {
          // If the device's clock was changed a moment ago, the punch must carry the new difference.
          clock.compareWithServer(serverTime, at.getTime());
          return null;
        },
        (error: unknown) => (error instanceof ApiError && isQrRefusal(error.code) ? error.code : ownVerdict),
      );
    return withTimeout(TIMEOUT_MS, serverVerdict, ownVerdict);
  };
}
