export { camera, QrScanner } from './camera';
export type { Camera, CameraHandle, FacePreviewProps, QrScannerProps } from './interfaces';
export { FacePrompt } from './prompt/FacePrompt';
export {
  type LiveFace,
  type PromptOptions,
  type PromptOutcome,
  useFacePrompt,
} from './prompt/use-face-prompt';
