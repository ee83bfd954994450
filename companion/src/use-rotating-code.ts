import { ApiError, type ErrorCode, QR_LIFETIME_MS, QR_ROTATION_MS } from '@batente/domain';
import { useNow } from '@batente/ui';
import { useQuery } from '@tanstack/react-query';
import type { Services } from './services';

const RETRY_MS = 2000;
/** While its successor is late, a code stays up only as long as there is ample time left to scan it. */
const MAX_SHOWN_MS = QR_LIFETIME_MS - QR_ROTATION_MS;

export type CodeState =
  | { status: 'loading' | 'offline' }
  | { status: 'revoked'; reason: ErrorCode }
  | { status: 'showing'; code: string; secondsLeft: number };

export interface Place {
  siteName: string;
  timezone: string;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

/** `place` is there from the first answer on, and stays when the connection goes. */
export function useRotatingCode(
  { createApi }: Services,
  token: string,
): { state: CodeState; place?: Place; sharedClock?: boolean } {
  const { data, error, errorUpdateCount } = useQuery({
    queryKey: ['code', token],
    async queryFn() {
      const askedAt = Date.now();
      const { code, siteName, timezone, serverTime, sharedClock } = await createApi(token).issueQrCode({});
      const tookMs = Date.now() - askedAt;
      const clockOffsetMs = Date.parse(serverTime) - (askedAt + tookMs / 2);
      return { code, askedAt, tookMs, sharedClock, place: { siteName, timezone, clockOffsetMs } };
    },
    refetchInterval: ({ state }) =>
      state.error || !state.data
        ? RETRY_MS
        : Math.max(QR_ROTATION_MS - Math.abs(state.data.tookMs), RETRY_MS),
  });
  const now = useNow(250);

  function currentState(): CodeState {
    if (error instanceof ApiError && error.status === 401)
      return { status: 'revoked', reason: error.code === 'signed_out' ? 'companion_revoked' : error.code };
    if (error) return { status: 'offline' };
    if (!data) return { status: errorUpdateCount > 0 ? 'offline' : 'loading' };
    const ageMs = Math.abs(now - data.askedAt);
    if (ageMs > MAX_SHOWN_MS) return { status: 'offline' };
    return {
      status: 'showing',
      code: data.code,
      secondsLeft: Math.max(Math.ceil((QR_ROTATION_MS - ageMs) / 1000), 0),
    };
  }
  return { state: currentState(), place: data?.place, sharedClock: data?.sharedClock };
}
