// Only the server reads and writes the files, so these stay out of the package's main entry and of the apps.
export { type Entry, type Listener, recorderOf, type Source } from './entries.ts';
export { afd671Name, type Heading, type Heading671, inpiNumberOf, legalFileName } from './heading.ts';
export { type LedgerChange, type LedgerEvent, lineOfEvent } from './ledger-events.ts';
export { LegalFileReader, refusalOfOpening } from './reader.ts';
export { workerColumn, workerIn, type WorkerNumbers } from './worker-number.ts';
export { hoursInAcjef, writeAcjef } from './write-acjef.ts';
export { writeAej } from './write-aej.ts';
export { writeAfd671 } from './write-afd-671.ts';
export { type RawPunch, writeAfd } from './write-afd.ts';
export { writeAfdt } from './write-afdt.ts';
