import { createFaceAnalyser } from '../face/analyser.ts';
import { serveEngine } from '../host/serve.ts';

serveEngine(createFaceAnalyser);
