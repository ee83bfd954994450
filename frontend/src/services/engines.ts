import type { FaceVector, LivenessProgress } from '@batente/domain';

export interface Photo {
  /** A `data:` address for a camera frame; any address that the device can read for a picked file. */
  uri: string;
}

export interface LivenessPrompt {
  signal: AbortSignal;
  nextFrame(): Promise<Photo>;
  /** Whether the phone was swung since the last call. A turn of the phone is not a turn of the head. */
  phoneMoved(): boolean;
  onProgress(progress: LivenessProgress): void;
  /** Called just before a pass, with frontal frames from before the turn, after it, and after the blink. */
  onFrontalPhotos(photos: [Photo, Photo, Photo]): void;
}

export interface FaceEngine {
  /** Templates from engines of different names cannot be compared. */
  name: string;
  /** Loads the models, so that the first frame is as quick as the rest. */
  warmUp(): Promise<void>;
  /** 128 floats, or null when the photo shows no face. */
  embed(photo: Photo): Promise<FaceVector | null>;
  /** False when the prompt was not finished in time, or was aborted. */
  liveness(prompt: LivenessPrompt): Promise<boolean>;
}

export interface OcrEngine {
  /** Empty when nothing could be read. */
  read(image: Photo): Promise<string>;
}
