// Only the server reads and writes the files, so these stay out of the package's main entry and of the apps.
export { type Entry, type Listener, recorderOf, type Source } from './entries.ts';
export { type Heading, legalFileName } from './heading.ts';
export { LegalFileReader, refusalOfOpening } from './reader.ts';
export { workerColumn, workerIn, type WorkerNumbers } from './worker-number.ts';
export { hoursInAcjef, writeAcjef } from './write-acjef.ts';
export { type RawPunch, writeAfd } from './write-afd.ts';
export { writeAfdt } from './write-afdt.ts';
