import type { EngineFiles } from '../host/engine-files.ts';

export const FACE_FILES = {
  'tfjs.wasm': '@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm.wasm',
  'tfjs-simd.wasm': '@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm-simd.wasm',
  'blazeface.json': '@vladmandic/human/models/blazeface.json',
  'blazeface.bin': '@vladmandic/human/models/blazeface.bin',
  'facemesh.json': '@vladmandic/human/models/facemesh.json',
  'facemesh.bin': '@vladmandic/human/models/facemesh.bin',
  'iris.json': '@vladmandic/human/models/iris.json',
  'iris.bin': '@vladmandic/human/models/iris.bin',
  'recognition.json': '@vladmandic/face-api/model/face_recognition_model-weights_manifest.json',
  'recognition.bin': '@vladmandic/face-api/model/face_recognition_model.bin',
  'NOTICE.txt': '@batente/engines/src/face/NOTICE.txt',
  'LICENSE-face-api.txt': '@vladmandic/face-api/LICENSE',
  'LICENSE-human.txt': '@vladmandic/human/LICENSE',
  'LICENSE-Apache-2.0.txt': 'comlink/LICENSE',
} satisfies EngineFiles;
