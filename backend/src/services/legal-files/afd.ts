import { DAY_MINUTES, dayOfDate, toWallMinute } from '@batente/domain';
import {
  type Heading,
  legalFileName,
  type RawPunch,
  workerColumn,
  writeAfd,
} from '@batente/domain/legal-files';
import type { Database } from '../../db/connection.ts';
import type { Chain } from '../../repositories/ledger-audit.ts';
import {
  findIdentityOfNsr,
  type NsrRange,
  readPunches,
  surveyPunches,
} from '../../repositories/ledger-records.ts';
import { loadSealedNumbers } from '../../repositories/sealed-identities.ts';

const NSRS_PER_READ = 2000;

export interface LegalFile {
  name: string;
  pieces: AsyncIterable<Uint8Array>;
}

/** Records are only ever appended, so short reads up to a fixed NSR agree with each other, and none holds a connection. */
function* splitRange({ firstNsr, lastNsr }: NsrRange): Generator<NsrRange> {
  for (let nsr = firstNsr; nsr <= lastNsr; nsr += NSRS_PER_READ)
    yield { firstNsr: nsr, lastNsr: Math.min(nsr + NSRS_PER_READ - 1, lastNsr) };
}

async function* punchesOf(
  db: Database,
  chain: Chain,
  heading: Heading,
  range: NsrRange,
): AsyncGenerator<RawPunch[]> {
  const numbersOf = await loadSealedNumbers(db, chain.establishmentId);
  const [since, before] = [dayOfDate(heading.from) * DAY_MINUTES, (dayOfDate(heading.to) + 1) * DAY_MINUTES];
  for (const part of splitRange(range)) {
    const punches = (await readPunches(db, chain, part)).map((punch) => {
      const numbers = numbersOf(punch);
      if (!numbers) throw new Error(`NSR ${punch.nsr} was sealed under nobody's number.`);
      return { nsr: punch.nsr, at: toWallMinute(punch.zone, punch.minute), worker: workerColumn(numbers) };
    });
    yield punches.filter(({ at }) => at >= since && at < before);
  }
}

/** The employer and the recorder as they were sealed on the period's last punch, whatever was edited since. */
async function sealedHeading(
  db: Database,
  chain: Chain,
  heading: Heading,
  lastNsr: number,
): Promise<Heading> {
  const sealed = await findIdentityOfNsr(db, chain, lastNsr);
  if (!sealed) return heading;
  const { employerName: legalName, cnpj, recorderNumber } = sealed;
  return { ...heading, company: { ...heading.company, legalName, cnpj }, recorderNumber };
}

export async function openAfd1510(db: Database, chain: Chain, current: Heading): Promise<LegalFile> {
  const range = await surveyPunches(db, chain, current);
  const heading = await sealedHeading(db, chain, current, range.lastNsr);
  return {
    name: legalFileName('afd', heading),
    pieces: writeAfd(heading, punchesOf(db, chain, heading, range)),
  };
}
