import { DAY_MINUTES, dayOfDate, toWallMinute } from '@batente/domain';
import {
  afd671Name,
  legalFileName,
  type RawPunch,
  workerColumn,
  writeAfd,
  writeAfd671,
} from '@batente/domain/legal-files';
import type { Database } from '../../db/connection.ts';
import type { NsrRange } from '../../repositories/ledger-audit.ts';
import { readEvents, type StoredEvent } from '../../repositories/ledger-events.ts';
import {
  readPunches,
  readSealedLines,
  summarizeRecords,
  widenToRange,
} from '../../repositories/ledger-records.ts';
import { loadSealedNumbers } from '../../repositories/sealed-identities.ts';
import type { FileHeading, LegalFile } from './heading.ts';

const NSRS_PER_READ = 2000;

/**
 * Punches and events in NSR order. Records are only ever appended, so short reads up to a fixed NSR
 * agree with each other, and none holds a connection while the client downloads.
 */
async function* readRecords<Punch extends { nsr: number }>(
  db: Database,
  heading: FileHeading,
  { firstNsr, lastNsr }: NsrRange,
  readPart: (part: NsrRange) => Promise<Punch[]>,
): AsyncGenerator<(Punch | StoredEvent)[]> {
  for (let nsr = firstNsr; nsr <= lastNsr; nsr += NSRS_PER_READ) {
    const part = { firstNsr: nsr, lastNsr: Math.min(nsr + NSRS_PER_READ - 1, lastNsr) };
    const [punches, events] = await Promise.all([readPart(part), readEvents(db, heading, part)]);
    yield [...punches, ...events].sort((a, b) => a.nsr - b.nsr);
  }
}

async function* recordsOn1510Dates(
  db: Database,
  heading: FileHeading,
): AsyncGenerator<(RawPunch | StoredEvent)[]> {
  const range = await summarizeRecords(db, heading, heading);
  const numbersOf = await loadSealedNumbers(db, heading.establishmentId);
  const readPart = async (part: NsrRange): Promise<RawPunch[]> =>
    (await readPunches(db, heading, part)).map((punch) => {
      const { nsr, zone, minute } = punch;
      const numbers = numbersOf(punch);
      if (!numbers) throw new Error(`NSR ${nsr} was sealed under nobody's number.`);
      return { type: 'punch', nsr, at: toWallMinute(zone, minute), worker: workerColumn(numbers) };
    });

  const [since, before] = [dayOfDate(heading.from) * DAY_MINUTES, (dayOfDate(heading.to) + 1) * DAY_MINUTES];
  for await (const records of readRecords(db, heading, range, readPart)) {
    yield records.filter(({ type, at }) => {
      const wallMinute = type === 'punch' ? at : at.minute + at.offset;
      return wallMinute >= since && wallMinute < before;
    });
  }
}

export function afd1510(db: Database, heading: FileHeading): LegalFile {
  return { name: legalFileName('afd', heading), pieces: writeAfd(heading, recordsOn1510Dates(db, heading)) };
}

/** A gap would break the chain of hashes, so it holds every record between the period's first and last, of any date. */
export function afd671(db: Database, heading: FileHeading): LegalFile {
  async function* pieces(): AsyncGenerator<Uint8Array> {
    const range = await summarizeRecords(db, heading, heading);
    const records = readRecords(db, heading, range, (part) => readSealedLines(db, heading, part));
    yield* writeAfd671({ ...heading, ...(await widenToRange(db, heading, heading, range)) }, records);
  }
  return { name: afd671Name(heading), pieces: pieces() };
}
