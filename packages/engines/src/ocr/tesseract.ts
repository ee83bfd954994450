import { createWorker, OEM, PSM, type Word, type Worker } from 'tesseract.js';
import type { LocateFile } from '../host/engine-files.ts';
import type { OCR_FILES } from './files.ts';
import { asPgm, type Picture } from './picture.ts';

export type Locate = LocateFile<typeof OCR_FILES>;

async function startTesseract(locate: Locate): Promise<Worker> {
  // A language file that fails to load is reported only to `errorHandler`.
  const tesseract = await new Promise<Worker>((resolve, reject) => {
    createWorker('por', OEM.LSTM_ONLY, {
      workerPath: locate('tesseract-worker.js'),
      workerBlobURL: false,
      // Tesseract.js expects a name ending in "js" and a folder. After a "#", neither changes the address.
      corePath: `${locate('tesseract-core.js')}#.js`,
      langPath: `${locate('por.traineddata.gz')}#`,
      cacheMethod: 'none',
      errorHandler: (cause) => reject(new Error(cause)),
    }).then(resolve, reject);
  });
  await tesseract.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return tesseract;
}

async function linesIn(tesseract: Promise<Worker>, picture: Picture): Promise<Word[][]> {
  const { data } = await (await tesseract).recognize(asPgm(picture), {}, { text: false, blocks: true });
  return (data.blocks ?? []).flatMap((block) =>
    block.paragraphs.flatMap(({ lines }) => lines.map(({ words }) => words)),
  );
}

/** Two Tesseracts, each on a thread of its own. */
export interface TesseractPair {
  ready: Promise<unknown>;
  /** The lines of words in two pictures, which are read at the same time. */
  read(first: Picture, second?: Picture): Promise<[Word[][], Word[][]]>;
}

export function startTesseractPair(locate: Locate): TesseractPair {
  const [one, other] = [startTesseract(locate), startTesseract(locate)];
  return {
    ready: Promise.all([one, other]),
    read: (first, second) => Promise.all([linesIn(one, first), second ? linesIn(other, second) : []]),
  };
}
