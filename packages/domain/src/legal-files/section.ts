import { type Checksum, checksumFitting } from './checksums.ts';
import { LEGAL_FILE_KINDS, type LegalFileKind, type LineError } from './contract.ts';
import { type Listener, NO_RECORDER } from './entries.ts';
import { AFD_1510 } from './layouts.ts';
import { formOf, type Header, kindShownBy, type RecordForm, trailerAgrees, typeOf } from './records.ts';

/** How many lines are seen before the kind of file and its checksum are settled. */
const LOOK_AHEAD = 1000;

interface Habits {
  kind: LegalFileKind | null;
  checksum: Checksum | null;
  mostLinesHaveChecksum: boolean;
}

function habitsOf(lines: string[], header: Header | null): Habits {
  const shown = lines.map(kindShownBy);
  const votes = LEGAL_FILE_KINDS.map((kind) => shown.filter((each) => each === kind).length);
  const elected = LEGAL_FILE_KINDS[votes.indexOf(Math.max(1, ...votes))];
  const kind = elected ?? (header?.isAfd ? 'afd' : null);

  const withChecksum = lines.filter((line) => {
    const form = formOf(line, kind ?? 'afd');
    return typeof form !== 'string' && form.hasChecksum && form.length === line.length;
  });
  const without = lines.filter((line) => line.length === AFD_1510.punch.length);
  return {
    kind,
    checksum: checksumFitting(withChecksum),
    mostLinesHaveChecksum: withChecksum.length > without.length,
  };
}

/** One recorder's records, from a header to a trailer. Either may be missing. */
export class Section {
  /** How many records were read without an error. */
  soundRecords = 0;
  private habits: Habits | null = null;
  private readonly waiting = new Map<number, string>();
  private readonly counts = new Map<string, number>();
  private lastLine: number;
  private warnedOfChecksum = false;

  constructor(
    private readonly listener: Listener,
    private readonly header: Header | null,
    firstLine: number,
  ) {
    this.lastLine = firstLine;
    if (!header) return;
    this.soundRecords++;
    this.counts.set('1', 1);
    listener.source(firstLine, header);
  }

  add(number: number, line: string): void {
    this.lastLine = number;
    if (this.habits) return this.read(number, line, this.habits);
    this.waiting.set(number, line);
    if (this.waiting.size === LOOK_AHEAD) this.settle();
  }

  /** Says which of the three files this was, if any line showed it. */
  close(trailer?: { number: number; line: string }): LegalFileKind | null {
    const { kind } = this.habits ?? this.settle();
    if (!trailer && this.soundRecords > 0) this.listener.warning(this.lastLine, 'no_trailer');
    if (trailer && !trailerAgrees(trailer.line, this.counts))
      this.listener.warning(trailer.number, 'wrong_counts');
    return kind;
  }

  private settle(): Habits {
    const habits = (this.habits = habitsOf([...this.waiting.values()], this.header));
    for (const [number, line] of this.waiting) this.read(number, line, habits);
    this.waiting.clear();
    return habits;
  }

  private read(number: number, line: string, habits: Habits): void {
    this.counts.set(typeOf(line), (this.counts.get(typeOf(line)) ?? 0) + 1);
    const form = formOf(line, habits.kind ?? (this.header ? 'afdt' : 'afd'));
    if (typeof form === 'string') return this.listener.error(number, form);
    const entry = this.damageTo(number, line, form, habits) ?? form.read(line);
    if (typeof entry === 'string') return this.listener.error(number, entry);

    if (this.soundRecords++ === 0) {
      this.listener.source(number, { employerId: null, recorderNumber: NO_RECORDER });
      this.listener.warning(number, 'no_header');
    }
    if (entry) this.listener.entry(number, entry);
  }

  private damageTo(number: number, line: string, form: RecordForm, habits: Habits): LineError | null {
    // A stretched line no longer has the bytes that its checksum was made from.
    if (!form.hasChecksum || line.length !== form.length) return null;
    if (habits.checksum) return habits.checksum(line) ? null : 'bad_checksum';
    if (!habits.mostLinesHaveChecksum) return 'bad_length';
    if (!this.warnedOfChecksum) this.listener.warning(number, 'unknown_checksum');
    this.warnedOfChecksum = true;
    return null;
  }
}
