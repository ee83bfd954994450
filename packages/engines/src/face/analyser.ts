import type { FaceVector, FrameMeasures } from '@batente/domain';
import { embedFace } from './embed.ts';
import { findFace, rivalOf } from './find.ts';
import type { Region } from './geometry.ts';
import { measureEyes, measureLight, measurePose } from './measure.ts';
import { loadModels, type LocateFaceFile, type Models } from './models.ts';

export interface Observation extends FrameMeasures {
  /** Where to look for the face in the next frame. */
  region: Region | null;
}

/** The part of the engine that runs in the host. It remembers no frame, so a new one can take over at any call. */
export interface FaceAnalyser {
  load(): Promise<void>;
  /** `rival` and `openness` are 0 unless they are wanted, since each takes about as long as all the rest. */
  observe(
    uri: string,
    lastRegion: Region | null,
    wanted: { rivals: boolean; eyes: boolean },
  ): Promise<Observation>;
  embed(uri: string, region: Region | null): Promise<FaceVector | null>;
}

export function createFaceAnalyser(locate: LocateFaceFile): FaceAnalyser {
  let loading: Promise<Models> | undefined;
  const loaded = (): Promise<Models> => (loading ??= loadModels(locate));

  async function study<Result>(
    uri: string,
    look: (models: Models, photo: ImageBitmap) => Result,
  ): Promise<Result> {
    const models = await loaded();
    const photo = await createImageBitmap(await (await fetch(uri)).blob());
    try {
      return look(models, photo);
    } finally {
      photo.close();
    }
  }

  return {
    load: async () => void (await loaded()),
    observe: (uri, lastRegion, wanted) =>
      study(uri, (models, photo) => {
        const face = findFace(models, photo, lastRegion);
        return {
          face: face && {
            ...measurePose(photo, face),
            openness: wanted.eyes ? measureEyes(models, photo, face) : 0,
          },
          region: face && face.region,
          rival: face && wanted.rivals ? rivalOf(models, photo, face) : 0,
          light: measureLight(photo),
        };
      }),
    embed: (uri, region) =>
      study(uri, (models, photo) => {
        const face = findFace(models, photo, region);
        return face && embedFace(models, photo, face);
      }),
  };
}
