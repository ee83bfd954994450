import { headerOf, type Heading } from './heading.ts';
import { Sheet } from './layout.ts';
import { AFD_1510 } from './layouts.ts';

export interface RawPunch {
  nsr: number;
  /** A wall-clock minute. */
  at: number;
  worker: string;
}

/** The AFD of punches that come in NSR order, piece by piece. */
export async function* writeAfd(
  heading: Heading,
  batches: AsyncIterable<Iterable<RawPunch>>,
): AsyncGenerator<Uint8Array> {
  const sheet = new Sheet();
  sheet.add(AFD_1510.header, { ...headerOf(heading), recorder: heading.recorderNumber });
  yield sheet.take();
  for await (const punches of batches) {
    for (const punch of punches) sheet.add(AFD_1510.punch, punch);
    if (sheet.isFull) yield sheet.take();
  }
  sheet.add(AFD_1510.trailer, { type2: 0, type3: sheet.lineCount - 1, type4: 0, type5: 0 });
  yield sheet.take();
}
