import type { Challenge, FaceCheck, FaceVector, LivenessProgress } from '@batente/domain';

export interface Photo {
  /** A `data:` address for a camera frame; any address that the device can read for a picked file. */
  uri: string;
}

export interface LivenessPass {
  /** Frontal frames from before the turns, after them, and after the blink. */
  photos: [Photo, Photo, Photo];
  check: FaceCheck;
  /** Whether the camera's frames proved to be mirrored. */
  mirrored: boolean;
}

export interface LivenessPrompt {
  signal: AbortSignal;
  challenge: Challenge;
  nextFrame(): Promise<Photo>;
  /** Whether the phone was swung since the last call. A turn of the phone is not a turn of the head. */
  phoneMoved(): boolean;
  onProgress(progress: LivenessProgress): void;
  /** Called just before `liveness` answers true. */
  onPass(pass: LivenessPass): void;
}

export interface FaceEngine {
  /** Templates from engines of different names cannot be compared. */
  name: string;
  /** Loads the models, so that the first frame is as quick as the rest. */
  warmUp(): Promise<void>;
  /** 128 floats, or null when the photo shows no face. */
  embed(photo: Photo): Promise<FaceVector | null>;
  /** False when the prompt was not finished in time, or was aborted. It fails when the camera stops giving frames. */
  liveness(prompt: LivenessPrompt): Promise<boolean>;
}

export interface OcrEngine {
  /** Empty when nothing could be read. */
  read(image: Photo): Promise<string>;
  /** The text layer of a PDF's first pages. Empty for a scan. */
  readPdf(file: { uri: string }): Promise<string>;
}
