import { wallClock } from '@batente/domain';
import { useNow } from '@batente/ui';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount, useAppRuntime } from '../runtime/contexts';

/** The server's clock minus the device's, as last known. */
export function useClockOffset(): number {
  return useStore(useAppRuntime().clock.store, (clock) => clock.offsetMs ?? 0);
}

/** The time by the server's clock, renewed each minute. */
export function useServerNow(): number {
  return useNow(60_000) + useClockOffset();
}

/** The company's date by the server's clock, whatever the device's zone and clock say. */
export function useToday(): string {
  return wallClock(useAccount().company.timezone, useServerNow()).date;
}

/** Follows `value` once it has stayed the same for a moment. */
export function useSettled<T>(value: T, delayMs = 250): T {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
