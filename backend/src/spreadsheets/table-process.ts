import { buffer } from 'node:stream/consumers';
import { serialize } from 'node:v8';
import type { Language } from '@batente/domain';
import { encodeTable } from './table.ts';

// Takes a table as JSON on standard input and a language as its argument, and writes what `encodeTable` gives.
process.stdout.write(serialize(await encodeTable(await buffer(process.stdin), process.argv[2] as Language)));
