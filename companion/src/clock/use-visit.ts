import { type CameraHandle, type PromptProgress, useFacePrompt } from '@batente/camera';
import { BADGE_PREFIX } from '@batente/domain';
import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import type { Services } from '../services';
import type { SharedClock } from './shared-clock';
import { createVisitSteps, type Visit, type Visitor } from './visit';

const WAITING: Visit = { stage: 'waiting' };
const FIRST_STEP: PromptProgress = {
  step: 'lookAhead',
  side: null,
  turn: 0,
  turnsDone: 0,
  misses: 0,
  hint: null,
};
/** A badge counts again once it has been out of the camera's sight for this long. */
const BADGE_AWAY_MS = 2000;

/** How long a stage stays up untouched. The face check has its own limit. */
const SHOWN_MS: Record<Visit['stage'], number | null> = {
  waiting: null,
  face: null,
  saved: 2700,
  repeat: 6000,
  problem: 6000,
  mismatch: 10_000,
  unfinished: 10_000,
  broken: 10_000,
  showingCode: 30_000,
};

export interface VisitControls {
  visit: Visit;
  /** Of the face check, while there is one. */
  progress: PromptProgress;
  camera: RefObject<CameraHandle | null>;
  onScanned(code: string): void;
  onTyped(text: string): void;
  tryAgain(visitor: Visitor): void;
  skipFace(visitor: Visitor): void;
  showCode(): void;
  cancel(): void;
}

/** Takes one person after another through the clock. The next person's badge ends whatever the last one left. */
export function useVisit(clock: SharedClock, services: Services): VisitControls {
  const steps = useMemo(() => createVisitSteps(clock, services), [clock, services]);
  const [visit, setVisit] = useState<Visit>(WAITING);
  const camera = useRef<CameraHandle>(null);
  const isBusy = useRef(false);
  const badgesSeenAt = useRef(new Map<string, number>());

  /** One step at a time, so that a double tap makes one punch. */
  function take(step: () => Promise<Visit>): void {
    if (isBusy.current) return;
    isBusy.current = true;
    void step()
      .catch((): Visit => ({ stage: 'problem', problem: 'notSaved' }))
      .then(setVisit);
  }

  useEffect(() => {
    isBusy.current = false;
    const shownMs = SHOWN_MS[visit.stage];
    if (shownMs === null) return;
    const timer = setTimeout(() => setVisit(WAITING), shownMs);
    return () => clearTimeout(timer);
  }, [visit]);

  const check = visit.stage === 'face' ? visit : null;
  const progress = useFacePrompt({
    attempt: check,
    camera,
    faceEngine: services.faceEngine,
    start: check?.visitor.gate.store.getState() ?? { misses: 0, mirrored: null },
    onMisses: check?.visitor.gate.keepMisses,
    onOutcome(outcome) {
      if (!check) return;
      const { visitor, template } = check;
      take(async () =>
        typeof outcome === 'string' ? { stage: outcome, visitor } : steps.byFace(visitor, template, outcome),
      );
    },
  });

  return {
    visit,
    // The camera is already open, so the first instruction need not wait for a frame.
    progress: progress === 'starting' ? FIRST_STEP : progress,
    camera,
    onScanned(code) {
      if (!code.startsWith(BADGE_PREFIX) || isBusy.current) return;
      const now = performance.now();
      const isStillInSight = now - (badgesSeenAt.current.get(code) ?? -Infinity) < BADGE_AWAY_MS;
      badgesSeenAt.current.set(code, now);
      const badgeInUse = visit.stage === 'saved' ? visit.punch.qrCode : check?.visitor.badge;
      if (!isStillInSight && code !== badgeInUse) take(() => steps.identify(code));
    },
    onTyped: (text) => take(() => steps.identify(text.trim())),
    tryAgain: (visitor) => take(() => steps.prove(visitor)),
    skipFace: (visitor) => take(() => steps.byBadge(visitor)),
    showCode: () => setVisit({ stage: 'showingCode' }),
    cancel: () => setVisit(WAITING),
  };
}
