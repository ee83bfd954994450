import { livenessSteps, type TurnSide } from '@batente/domain';
import type { FaceEngine } from '@batente/engines';
import { EMPLOYEE_AT_CAMERA, STAND_IN_ENGINE, STRANGER_FACE } from '../../../standins/world.ts';
import { useScene } from '../scene';

export const faceEngine: FaceEngine = {
  name: STAND_IN_ENGINE,
  warmUp: async () => undefined,
  embed: async ({ uri }) =>
    ({ employee: EMPLOYEE_AT_CAMERA, slideShow: EMPLOYEE_AT_CAMERA, stranger: STRANGER_FACE })[uri] ?? null,
  async liveness({ nextFrame, challenge: { misses, drawSide }, onProgress, onPass, signal }) {
    const photo = await nextFrame();
    const nobody = photo.uri === 'nobody';
    let side: TurnSide | null = null;
    let turnsDone = 0;
    for (const step of livenessSteps(misses)) {
      if (step === 'turnHead') side = drawSide();
      const turn = { lookAhead: 0, turnHead: 0.6, lookBack: 1, closeEyes: 1, openEyes: 1 }[step];
      onProgress(
        nobody
          ? { step: 'lookAhead', side: null, turn: 0, turnsDone: 0, misses, hint: 'noFace' }
          : { step, side, turn, turnsDone, misses, hint: null },
      );
      if (step === 'lookBack') turnsDone++;
      await new Promise((resolve) => setTimeout(resolve, useScene.getState().stepMs));
      if (signal.aborted) return false;
    }
    if (nobody) return false;
    const check = { misses, abruptTurns: photo.uri === 'slideShow' };
    onPass({ photos: [photo, photo, await nextFrame()], check, mirrored: false });
    return true;
  },
};
