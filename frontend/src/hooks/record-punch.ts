import { FIX_WAIT_MS, type Position } from '@batente/client/offline';
import type { DevicePunch, FaceCheck } from '@batente/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAppRuntime, usePersonRuntime } from '../runtime/contexts';
import type { DeviceLocation } from '../services/services';
import { withTimeout } from '../services/with-timeout';
import { useMessages } from './messages';
import { useDeviceLocation } from './device-location';

/** A phone that slept with the screen open may wake somewhere else. */
const MAX_FIX_AGE_MS = 30_000;

type Proof = { method: 'face'; matchScore: number; faceCheck: FaceCheck } | { method: 'qr'; qrCode: string };

export type PunchProblem = 'noFix' | 'notSaved';

type Outcome = { punchId: string } | { problem: PunchProblem };

interface PunchRecorder {
  /** The company takes no punch without a location, and the person has turned it off. */
  locationDenied: boolean;
  /** `at` is when the face passed or the code was read, by the device's clock. */
  record(proof: Proof, at?: Date): Promise<Outcome>;
}

function positionOf(deviceLocation: DeviceLocation | undefined): Position | null {
  return deviceLocation?.status === 'found'
    ? { ...deviceLocation.fix, mockLocation: deviceLocation.mocked }
    : null;
}

/** Looks for the location from the moment it is mounted, so that a fix is usually there when the proof is. */
export function useRecordPunch(): PunchRecorder {
  const { t } = useTranslation('clock');
  const navigation = useNavigation();
  const { showToast } = useMessages();
  const { services, clock, deviceId } = useAppRuntime();
  const { queue } = usePersonRuntime();
  const { allowNoLocation } = useAccount().company;
  const { data: deviceLocation, dataUpdatedAt, refetch } = useDeviceLocation();
  const latest = useRef({ deviceLocation, dataUpdatedAt });
  useEffect(() => void (latest.current = { deviceLocation, dataUpdatedAt }));

  function currentPosition(): Position | null {
    const age = Math.abs(Date.now() - latest.current.dataUpdatedAt);
    return age < MAX_FIX_AGE_MS ? positionOf(latest.current.deviceLocation) : null;
  }

  const nextPosition = (): Promise<Position | null> =>
    withTimeout(
      FIX_WAIT_MS,
      refetch({ cancelRefetch: false }).then(({ data }) => positionOf(data)),
      null,
    );

  async function save(proof: Proof, at: Date): Promise<Outcome> {
    const position = currentPosition() ?? (allowNoLocation ? null : await nextPosition());
    if (!position && !allowNoLocation) return { problem: 'noFix' };

    const punch: DevicePunch = {
      id: services.newId(),
      at: at.toISOString(),
      lat: null,
      lng: null,
      accuracyM: null,
      ...position,
      livenessPassed: proof.method === 'face',
      matchScore: null,
      ...proof,
      // The queue sets this when its first try finds no server.
      offline: false,
      deviceId,
      collector: services.collector,
      clockOffsetMs: clock.store.getState().offsetMs ?? undefined,
      clockSetBack: clock.observe().setBack,
    };
    return queue.add(punch, position ? undefined : nextPosition()).then(
      () => ({ punchId: punch.id }),
      () => ({ problem: 'notSaved' }),
    );
  }

  return {
    locationDenied: !allowNoLocation && deviceLocation?.status === 'denied',
    async record(proof, at = new Date()) {
      const outcome = await save(proof, at);
      if (navigation.isFocused()) return outcome;
      // Someone who went back meanwhile must still learn whether they have clocked in.
      if ('problem' in outcome) showToast(t('notSaved.title'), 'error');
      else showToast(t('punchSaved'));
      return outcome;
    },
  };
}
