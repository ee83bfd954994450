import { json } from 'node:stream/consumers';
import { encodeSpreadsheet, type Spreadsheet } from './encode.ts';

// Takes a spreadsheet as JSON on standard input, and writes its file.
process.stdout.write(await encodeSpreadsheet((await json(process.stdin)) as Spreadsheet));
