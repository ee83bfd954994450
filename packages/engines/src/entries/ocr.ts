import { serveEngine } from '../host/serve.ts';
import { createOcrReader } from '../ocr/reader.ts';

serveEngine(createOcrReader);
