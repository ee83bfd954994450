import { FaceRecognitionNet, NetInput, tf as declaredTf } from '@vladmandic/face-api';
import type { LocateFile } from '../host/engine-files.ts';
import type { FACE_FILES } from './files.ts';

type Tensor = declaredTf.Tensor;

/** face-api exports the whole of TensorFlow.js, but declares only the part that it uses itself. */
const tf = declaredTf as typeof declaredTf & {
  setWasmPaths(paths: Record<string, string>): void;
  setBackend(name: string): Promise<boolean>;
  loadGraphModelSync(source: [object, ArrayBuffer]): { execute(input: Tensor): Tensor | Tensor[] };
};

export type LocateFaceFile = LocateFile<typeof FACE_FILES>;

export interface Model {
  /** The side of the square picture that it takes, in pixels. */
  side: number;
  /** The outputs come shortest first, since their own order is not fixed. */
  run(picture: ImageData, exposure?: number): Float32Array[];
}

export type Models = Record<'detector' | 'mesh' | 'eye' | 'recogniser', Model>;

function modelOf(
  execute: (input: declaredTf.Tensor4D) => Tensor | Tensor[],
  side: number,
  [black, white]: [number, number],
): Model {
  const rgb = new Float32Array(side * side * 3);
  const gain = (white - black) / 255;
  return {
    side,
    run({ data: rgba }, exposure = 1) {
      for (let from = 0, to = 0; to < rgb.length; from++) {
        if (from % 4 !== 3) rgb[to++] = Math.min(255, (rgba[from] ?? 0) * exposure) * gain + black;
      }
      return tf
        .tidy(() =>
          [execute(tf.tensor4d(rgb, [1, side, side, 3]))]
            .flat()
            .map((output) => output.dataSync<'float32'>()),
        )
        .sort((a, b) => a.length - b.length);
    },
  };
}

async function download(address: string): Promise<Response> {
  const response = await fetch(address);
  if (!response.ok) throw new Error(`${address} answered ${response.status}.`);
  return response;
}

async function startBackend(locate: LocateFaceFile): Promise<void> {
  // Threads need a cross-origin isolated page, so their file is named only because all three must be.
  tf.ENV.set('WASM_HAS_MULTITHREAD_SUPPORT', false);
  tf.setWasmPaths({
    'tfjs-backend-wasm.wasm': locate('tfjs.wasm'),
    'tfjs-backend-wasm-simd.wasm': locate('tfjs-simd.wasm'),
    'tfjs-backend-wasm-threaded-simd.wasm': locate('tfjs-simd.wasm'),
  });
  if (!(await tf.setBackend('wasm'))) throw new Error('WebAssembly could not be started.');
}

export async function loadModels(locate: LocateFaceFile): Promise<Models> {
  const backendStarted = startBackend(locate);
  const filesOf = (name: 'blazeface' | 'facemesh' | 'iris' | 'recognition') =>
    Promise.all([
      download(locate(`${name}.json`)).then((response) => response.json()),
      download(locate(`${name}.bin`)).then((response) => response.arrayBuffer()),
      backendStarted,
    ]);

  async function loadGraph(name: 'blazeface' | 'facemesh' | 'iris'): Promise<Parameters<typeof modelOf>[0]> {
    const [description, weights] = await filesOf(name);
    const graph = tf.loadGraphModelSync([description, weights]);
    return (input) => graph.execute(input);
  }

  async function loadRecogniser(): Promise<Parameters<typeof modelOf>[0]> {
    const [[manifest], weights] = await filesOf('recognition');
    const net = new FaceRecognitionNet();
    net.loadFromWeightMap(tf.io.decodeWeights(weights, manifest.weights));
    return (input) => net.forwardInput(new NetInput([input]));
  }

  const [detector, mesh, eye, recogniser] = await Promise.all([
    loadGraph('blazeface'),
    loadGraph('facemesh'),
    loadGraph('iris'),
    loadRecogniser(),
  ]);
  const models = {
    detector: modelOf(detector, 256, [-1, 1]),
    mesh: modelOf(mesh, 192, [0, 1]),
    eye: modelOf(eye, 64, [0, 1]),
    recogniser: modelOf(recogniser, 150, [0, 255]),
  };
  // A model's first run is several times slower than the rest.
  for (const { run, side } of Object.values(models)) run(new ImageData(side, side));
  return models;
}
