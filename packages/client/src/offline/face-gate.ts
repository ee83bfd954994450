import {
  afterAttempt,
  type Api,
  clockCorrection,
  faceAttempt,
  faceGate,
  type FaceGate,
  MAX_PUNCHES_PER_SYNC,
  OPEN_GATE,
} from '@batente/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ignoreError, type KeyValueStorage, parseStored } from './storage';
import type { DeviceClock } from './device-clock';
import { createSerialQueue } from './serial-queue';

export const FACE_GATE_PREFIX = 'face-gate:';

const gateState = z.object({
  gate: faceGate,
  unreported: z.array(faceAttempt),
  /** The liveness prompt's misses since the last face punch. */
  misses: z.number().default(0),
  /** That count as the server last knew it. */
  reportedMisses: z.number().default(0),
  /** Whether this device's camera mirrored its frames at the last face punch or enrolment. */
  mirrored: z.boolean().default(false),
});

export interface FaceGateKeeper {
  store: StoreApi<z.output<typeof gateState>>;
  count(attempt: { id: string; matched: boolean }): void;
  keepMisses(misses: number): void;
  /** Call it once a face punch is saved. The punch reports the misses, so their count starts again. */
  notePunch(mirrored: boolean): void;
  /** Takes the server's counts, which cover other devices and HR's unblocking. */
  adopt(gate: FaceGate, misses: number): void;
  report(): Promise<void>;
}

interface Options {
  storage: KeyValueStorage;
  api: Pick<Api, 'reportFaceAttempts'>;
  clock: DeviceClock;
  personId: string;
}

/** The device's own counts of mismatches and misses. Like the queue, it belongs to its person and outlives sign-out. */
export async function loadFaceGate({ storage, api, clock, personId }: Options): Promise<FaceGateKeeper> {
  const key = FACE_GATE_PREFIX + personId;
  const stored = parseStored(gateState, await storage.getItem(key).catch(ignoreError));
  const store: FaceGateKeeper['store'] = createStore(
    () => stored ?? gateState.parse({ gate: OPEN_GATE, unreported: [] }),
  );
  store.subscribe((state, before) => {
    const text = JSON.stringify(state);
    if (text !== JSON.stringify(before)) void storage.setItem(key, text).catch(ignoreError);
  });
  const serially = createSerialQueue();

  function adopt(gate: FaceGate, serverMisses = store.getState().reportedMisses): void {
    const { unreported, misses, reportedMisses } = store.getState();
    if (unreported.length === 0) store.setState({ gate });
    if (misses === reportedMisses) store.setState({ misses: serverMisses, reportedMisses: serverMisses });
  }

  function keepMisses(misses: number): void {
    if (misses !== store.getState().misses) store.setState({ misses });
  }

  return {
    store,
    adopt,
    keepMisses,
    notePunch(mirrored) {
      keepMisses(0);
      store.setState({ mirrored });
    },
    count({ id, matched }) {
      const { gate, unreported } = store.getState();
      if (matched && gate.mismatches === 0) return;
      // The gate is kept in the server's time, and attempts are reported in the device's.
      const serverTime = new Date(Date.now() + clockCorrection(clock.store.getState().offsetMs ?? 0));
      store.setState({
        gate: afterAttempt(gate, { at: serverTime.toISOString(), matched }),
        unreported: [...unreported, { id, at: new Date().toISOString(), matched }],
      });
    },
    report: () =>
      serially(async () => {
        const { unreported, misses, reportedMisses } = store.getState();
        const attempts = unreported.slice(0, MAX_PUNCHES_PER_SYNC);
        const newMisses = misses === reportedMisses ? undefined : misses;
        if (attempts.length === 0 && newMisses === undefined) return;
        const body = { sentAt: new Date().toISOString(), attempts, misses: newMisses };
        const gate = await api.reportFaceAttempts({ body });
        store.setState((now) => ({
          unreported: now.unreported.slice(attempts.length),
          reportedMisses: misses,
        }));
        adopt(gate);
      }),
  };
}
