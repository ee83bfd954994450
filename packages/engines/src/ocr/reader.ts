import { createWorker, OEM, PSM, type Word, type Worker } from 'tesseract.js';
import type { LocateFile } from '../host/engine-files.ts';
import type { OCR_FILES } from './files.ts';
import { findText } from './find-text.ts';
import { flatten } from './flatten.ts';
import { layOut } from './lay-out.ts';
import { asPgm, draw, quarterTurned, type View, wholeOf } from './picture.ts';

const SURVEY_SIDE = 1600;

// Tesseract's confidence in a word, out of 100.
const SURE = 75;
const DOUBTFUL = 40;

/** Text that is the wrong way up has far less than this share of its letters in sure words. */
const UPRIGHT_SHARE = 0.35;

type Locate = LocateFile<typeof OCR_FILES>;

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
      errorHandler: reject,
    }).then(resolve, reject);
  });
  await tesseract.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return tesseract;
}

async function linesIn(tesseract: Worker, photo: ImageBitmap, view: View): Promise<Word[][]> {
  const { data } = await tesseract.recognize(
    asPgm(flatten(draw(photo, view))),
    {},
    { text: false, blocks: true },
  );
  return (data.blocks ?? []).flatMap((block) =>
    block.paragraphs.flatMap(({ lines }) => lines.map(({ words }) => words)),
  );
}

function isUpright(words: Word[]): boolean {
  const lettersIn = (some: Word[]): number => some.reduce((sum, { text }) => sum + text.length, 0);
  const long = words.filter(({ text }) => text.length > 3);
  return lettersIn(long.filter(({ confidence }) => confidence >= SURE)) > UPRIGHT_SHARE * lettersIn(long);
}

/** A misread letter leaves a label recognisable, but a misread digit makes another date. */
function withoutDoubtfulDigits(word: Word): Word {
  return word.confidence < DOUBTFUL ? { ...word, text: word.text.replace(/\d/g, '_') } : word;
}

async function readPhoto(photo: ImageBitmap, starting: Promise<Worker>): Promise<string> {
  const whole = wholeOf(photo, SURVEY_SIDE);
  const level = findText(flatten(draw(photo, whole)), whole.scale);
  const tesseract = await starting;
  if (!level) return '';

  const sideways = quarterTurned(level);
  const upsideDown = quarterTurned(sideways);
  for (const view of [level, upsideDown, sideways, quarterTurned(upsideDown)]) {
    const lines = await linesIn(tesseract, photo, view);
    if (isUpright(lines.flat())) return layOut(lines.map((line) => line.map(withoutDoubtfulDigits)));
  }
  return '';
}

export function createOcrReader(locate: Locate): { read(uri: string): Promise<string> } {
  return {
    async read(uri) {
      const file = await (await fetch(uri)).blob();
      const photo = await createImageBitmap(file).catch(() => null);
      if (!photo) return '';
      // Tesseract loads on a thread of its own while the photo is surveyed.
      return readPhoto(photo, startTesseract(locate));
    },
  };
}
