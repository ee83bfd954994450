import { type Field, writeLatin1 } from './fields.ts';

/** A record's columns in order. A string stands for itself. */
type Table = Record<string, Field<unknown> | string>;

type ValuesOf<T extends Table> = {
  [Name in keyof T as T[Name] extends string ? never : Name]: T[Name] extends Field<infer Value>
    ? Value
    : never;
};

/** What a line holds: null in each column that could not be read. */
export type Reading<Values> = { [Name in keyof Values]: Values[Name] | null };

export interface Layout<Values> {
  table: Table;
  length: number;
  write(bytes: Uint8Array, at: number, values: Values): void;
  /** The columns after a name are counted from the end of a line that is too long. */
  read(line: string): Reading<Values>;
}

export type Written<L> = L extends Layout<infer Values> ? Values : never;

export function defineLayout<T extends Table>(table: T): Layout<ValuesOf<T>> {
  const columns: { name: string; field: Field<unknown>; start: number }[] = [];
  const constants: { value: string; start: number }[] = [];
  let length = 0;
  for (const [name, field] of Object.entries(table)) {
    if (typeof field === 'string') constants.push({ value: field, start: length });
    else columns.push({ name, field, start: length });
    length += typeof field === 'string' ? field.length : field.width;
  }

  return {
    table,
    length,
    write(bytes, at, values: Record<string, unknown>) {
      for (const { value, start } of constants) writeLatin1(bytes, at + start, value.length, value);
      for (const { name, field, start } of columns) field.write(bytes, at + start, values[name]);
    },
    read(line) {
      const values: Record<string, unknown> = {};
      let shift = 0;
      for (const { name, field, start } of columns) {
        const at = start + shift;
        if (field.stretches) shift = Math.max(0, line.length - length);
        values[name] = field.read(line, at, start + field.width + shift);
      }
      return values as Reading<ValuesOf<T>>;
    },
  };
}

const PIECE_BYTES = 64 * 1024;
const BLANK = 32;
const LINE_END = '\r\n';

export function lineOf<Values>(layout: Layout<Values>, values: NoInfer<Values>): string {
  const bytes = new Uint8Array(layout.length).fill(BLANK);
  layout.write(bytes, 0, values);
  // Spreading a typed array would take longer than writing the line.
  return Reflect.apply(String.fromCharCode, null, bytes) as string;
}

/** Collects records as the bytes of a file, to be taken piece by piece. */
export class Sheet {
  lineCount = 0;
  private bytes = new Uint8Array(4096);
  private size = 0;

  add<Values>(layout: Layout<Values>, values: NoInfer<Values>): void {
    const at = this.addBlankLine(layout.length);
    layout.write(this.bytes, at, values);
  }

  /** A line that is Latin-1 already. */
  addLine(line: string): void {
    const at = this.addBlankLine(line.length);
    writeLatin1(this.bytes, at, line.length, line);
  }

  /** Returns where it starts. */
  private addBlankLine(length: number): number {
    const [start, end] = [this.size, this.size + length];
    if (end + LINE_END.length > this.bytes.length) {
      const larger = new Uint8Array(end * 2);
      larger.set(this.bytes);
      this.bytes = larger;
    }
    this.bytes.fill(BLANK, start, end);
    writeLatin1(this.bytes, end, LINE_END.length, LINE_END);
    this.size = end + LINE_END.length;
    this.lineCount++;
    return start;
  }

  /** Holds enough to be worth sending. */
  get isFull(): boolean {
    return this.size >= PIECE_BYTES;
  }

  /** What was added since the last call. */
  take(): Uint8Array {
    const piece = this.bytes.slice(0, this.size);
    this.size = 0;
    return piece;
  }
}
