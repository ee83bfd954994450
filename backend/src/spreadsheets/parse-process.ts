import { buffer } from 'node:stream/consumers';
import { parserFor } from './parse.ts';
import { TooLarge, withinLimits } from './sheet.ts';

// Takes a file on standard input, and writes its sheets or an error code as JSON.
const bytes = await buffer(process.stdin);
const parse = await parserFor(bytes);
const answer = await parse(bytes)
  .then(withinLimits)
  .catch((error: unknown) =>
    error instanceof TooLarge ? 'spreadsheet_too_large' : 'spreadsheet_unreadable',
  );
process.stdout.write(JSON.stringify(answer));
