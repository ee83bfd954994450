import type { LiveFace, PromptOptions } from '@batente/camera';
import { type FaceVector, judgeMatch, MAX_MISMATCHES } from '@batente/domain';
import { useStore } from 'zustand';
import { usePersonRuntime, useServices } from '../runtime/contexts';
import { type PunchProblem, useRecordPunch } from './record-punch';

type Outcome = { punchId: string } | { problem: PunchProblem } | { attemptsLeft: number };

interface FaceCheck {
  locationDenied: boolean;
  prompt: Pick<PromptOptions, 'start' | 'onMisses'>;
  clockIn(template: FaceVector, face: LiveFace): Promise<Outcome>;
}

/** Turns a live face into the signed-in person's punch, or into a counted mismatch. */
export function useFaceCheck(): FaceCheck {
  const { newId } = useServices();
  const { faceGate, syncNow } = usePersonRuntime();
  const { locationDenied, record } = useRecordPunch();
  const { misses, mirrored } = useStore(faceGate.store);

  return {
    locationDenied,
    prompt: { start: { misses, mirrored }, onMisses: faceGate.keepMisses },
    async clockIn(template, face) {
      const { score, matched } = judgeMatch(template, face.faces);
      faceGate.count({ id: newId(), matched });
      const outcome = matched
        ? await record({ method: 'face', matchScore: score, faceCheck: face.check })
        : { attemptsLeft: MAX_MISMATCHES - faceGate.store.getState().gate.mismatches };
      if ('punchId' in outcome) faceGate.notePunch(face.mirrored);
      syncNow();
      return outcome;
    },
  };
}
