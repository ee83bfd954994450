import { buffer } from 'node:stream/consumers';
import { parseSpreadsheet } from './parse.ts';

// Takes a file on standard input, and writes its sheets or an error code as JSON.
process.stdout.write(JSON.stringify(await parseSpreadsheet(await buffer(process.stdin))));
