import { minuteOf } from '../time/calendar.ts';
import { zonedMinute } from './fields.ts';
import { employerColumns, type Heading671, idKindOf } from './heading.ts';
import { lineOf, Sheet } from './layout.ts';
import { AFD_671 } from './layouts.ts';
import { type LedgerEvent, lineOfEvent, withCrc } from './ledger-events.ts';

/** A record 7 is stored as it was sealed, so it is only copied. */
interface SealedLine {
  line: string;
}

/** The signature itself is a file of its own. */
export const SIGNATURE_LINE = 'ASSINATURA_DIGITAL_EM_ARQUIVO_P7S'.padEnd(100);
const VERSION = 4;

function headerLine({ company, inpiNumber, developer, from, to, now }: Heading671): string {
  return withCrc(
    lineOf(AFD_671.header, {
      ...employerColumns(company),
      cei: '',
      recorder: inpiNumber,
      firstDay: from,
      lastDay: to,
      generatedAt: zonedMinute(company.timezone, minuteOf(now)),
      version: VERSION,
      developerIdKind: idKindOf(developer.id),
      developerId: developer.id,
      model: '',
      crc: '',
    }),
  );
}

/** Ordinance 671's AFD of records that come in NSR order, piece by piece. */
export async function* writeAfd671(
  heading: Heading671,
  batches: AsyncIterable<Iterable<SealedLine | LedgerEvent>>,
): AsyncGenerator<Uint8Array> {
  const sheet = new Sheet();
  const counts = { employer: 0, employee: 0, service: 0, punch: 0 };
  sheet.addLine(headerLine(heading));
  yield sheet.take();
  for await (const records of batches) {
    for (const record of records) {
      sheet.addLine('line' in record ? record.line : lineOfEvent(record));
      counts['line' in record ? 'punch' : record.type]++;
    }
    if (sheet.isFull) yield sheet.take();
  }
  const { employer: type2, employee: type5, service: type6, punch: type7 } = counts;
  sheet.add(AFD_671.trailer, { type2, type3: 0, type4: 0, type5, type6, type7 });
  sheet.addLine(SIGNATURE_LINE);
  yield sheet.take();
}
