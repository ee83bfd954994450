import { ignoreError } from '@batente/client/offline';
import { clockCorrection, MINUTE_MS, minuteOf, plannedReminders, wallClock } from '@batente/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppRuntime, useServices } from '../runtime/contexts';
import { useOwnClock } from './punches';
import { useClockOffset } from './time';

interface NotificationAccess {
  /** Undefined until the phone has answered. It is read again whenever the app comes to the front. */
  allowed: boolean | undefined;
  ask(): Promise<boolean>;
}

export function useNotificationAccess(): NotificationAccess {
  const { t } = useTranslation('reminders');
  const { notifications } = useServices();
  const isAllowed = async (ask: boolean): Promise<boolean> =>
    (await notifications?.isAllowed({ channelName: t('label'), ask }).catch(ignoreError)) ?? false;
  const { data, refetch } = useQuery({ queryKey: ['notificationAccess'], queryFn: () => isAllowed(false) });
  const { mutateAsync } = useMutation({ mutationFn: () => isAllowed(true), onSuccess: () => refetch() });
  return { allowed: data, ask: mutateAsync };
}

/** Keeps the phone's notifications in step with the person's plans and punches. */
export function useShiftReminders(): void {
  const { t } = useTranslation('reminders');
  const { services, preferences } = useAppRuntime();
  const { notifications } = services;
  const { shiftReminders } = useStore(preferences);
  const { allowed, ask } = useNotificationAccess();
  const clock = useOwnClock();
  const correctionMs = clockCorrection(useClockOffset());

  // The phone's question comes once, after a punch, when it is plain what the reminders are for.
  const hasPunched = clock.newPunches.length > 0 || clock.days.some(({ counted }) => counted.length > 0);
  const shouldAsk =
    shiftReminders === undefined &&
    hasPunched &&
    clock.days.some(({ shift, flexible }) => shift && !flexible);
  useEffect(() => {
    if (!notifications || !shouldAsk) return;
    preferences.setState({ shiftReminders: true });
    void ask();
  }, [notifications, shouldAsk, preferences, ask]);

  useEffect(() => {
    // Until the plans have loaded, what was scheduled before stands.
    if (allowed === undefined || (clock.days.length === 0 && shiftReminders !== false)) return;
    const reminders =
      allowed && shiftReminders !== false ? plannedReminders(clock, minuteOf(Date.now() + correctionMs)) : [];
    const correctionMin = Math.round(correctionMs / MINUTE_MS);
    const wanted = reminders.map(({ kind, at, planned, zone }) => {
      const { time } = wallClock(zone, planned * MINUTE_MS);
      return {
        at: (at - correctionMin) * MINUTE_MS,
        title: t(`${kind}.title`, { time }),
        body: t(`${kind}.body`, { time }),
      };
    });
    notifications?.replaceAll(wanted).catch(ignoreError);
  }, [notifications, allowed, shiftReminders, clock, correctionMs, t]);
}
