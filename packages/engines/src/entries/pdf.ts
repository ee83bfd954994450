import { serveEngine } from '../host/serve.ts';
import { readTextLayer } from '../pdf/text-layer.ts';

serveEngine(() => ({ read: readTextLayer }));
