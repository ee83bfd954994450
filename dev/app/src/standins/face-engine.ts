import { LIVENESS_STEPS } from '@batente/domain';
import type { FaceEngine } from '@batente/frontend/src/services/engines';
import { EMPLOYEE_FACE, STAND_IN_ENGINE, STRANGER_FACE } from '../../../standins/world.ts';
import { useScene } from '../scene';

export const faceEngine: FaceEngine = {
  name: STAND_IN_ENGINE,
  warmUp: async () => undefined,
  embed: async ({ uri }) =>
    ({ employee: EMPLOYEE_FACE.map((value) => value * 0.85), stranger: STRANGER_FACE })[uri] ?? null,
  async liveness({ nextFrame, onProgress, onFrontalPhotos, signal }) {
    const photo = await nextFrame();
    const nobody = photo.uri === 'nobody';
    for (const step of LIVENESS_STEPS) {
      onProgress(nobody ? { step: 'lookAhead', turn: 0, hint: 'noFace' } : { step, turn: 0.6, hint: null });
      await new Promise((resolve) => setTimeout(resolve, useScene.getState().stepMs));
    }
    if (nobody || signal.aborted) return false;
    onFrontalPhotos([photo, photo, await nextFrame()]);
    return true;
  },
};
