export { camera, QrScanner } from './camera';
export type { Camera, CameraHandle, FacePreviewProps, QrScannerProps } from './interfaces';
export { FacePrompt, PromptInstruction, PromptOverlay, PromptSteps } from './prompt/FacePrompt';
export {
  type LiveFace,
  type PromptOptions,
  type PromptOutcome,
  type PromptProgress,
  useFacePrompt,
} from './prompt/use-face-prompt';
