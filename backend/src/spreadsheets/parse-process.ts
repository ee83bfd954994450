import { buffer } from 'node:stream/consumers';
import { parseSpreadsheet, TooLarge } from './parse.ts';

// Takes a file on standard input, and writes its sheets or an error code as JSON.
const answer = await parseSpreadsheet(await buffer(process.stdin)).catch((error: unknown) =>
  error instanceof TooLarge ? 'spreadsheet_too_large' : 'spreadsheet_unreadable',
);
process.stdout.write(JSON.stringify(answer));
