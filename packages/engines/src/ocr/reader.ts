import { createWorker, OEM, PSM, type Word, type Worker } from 'tesseract.js';
import type { LocateFile } from '../host/engine-files.ts';
import { eraseRules } from './erase-rules.ts';
import type { OCR_FILES } from './files.ts';
import { findText } from './find-text.ts';
import { flatten } from './flatten.ts';
import { layOut } from './lay-out.ts';
import { asPgm, draw, type Picture, quarterTurned, type View, wholeOf } from './picture.ts';

const SURVEY_SIDE = 1600;

// Tesseract's confidence, out of 100.
const SURE_WORD = 75;
const SURE_DIGIT = 90;

/** Text that is the wrong way up has far fewer letters in sure words than either of these. */
const UPRIGHT = { letters: 80, share: 0.35 };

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

/** The four quarter turns, likeliest first. Only reading it tells a text's top from its foot. */
function* eachWayUp(photo: ImageBitmap, view: View): Generator<Picture> {
  for (const side of [view, quarterTurned(view)]) {
    const picture = eraseRules(flatten(draw(photo, side)));
    yield picture;
    yield { ...picture, shades: picture.shades.slice().reverse() };
  }
}

async function linesIn(tesseract: Worker, picture: Picture): Promise<Word[][]> {
  const { data } = await tesseract.recognize(asPgm(picture), {}, { text: false, blocks: true });
  return (data.blocks ?? []).flatMap((block) =>
    block.paragraphs.flatMap(({ lines }) => lines.map(({ words }) => words)),
  );
}

function isUpright(words: Word[]): boolean {
  const lettersIn = (some: Word[]): number => some.reduce((sum, { text }) => sum + text.length, 0);
  const long = words.filter(({ text }) => text.length > 3);
  // Tesseract also reads lines that run down the page, but their places then mean nothing.
  const sure = lettersIn(
    long.filter(({ confidence, bbox }) => confidence >= SURE_WORD && bbox.x1 - bbox.x0 > bbox.y1 - bbox.y0),
  );
  return sure > Math.min(UPRIGHT.letters, UPRIGHT.share * lettersIn(long));
}

/** A misread letter leaves a label recognisable, but a misread digit makes another date. */
function withoutDoubtfulDigits(word: Word): Word {
  const signs = word.symbols.map(({ text, confidence }) =>
    confidence < SURE_DIGIT ? text.replace(/\d/, '_') : text,
  );
  return { ...word, text: signs.join('') };
}

async function readPhoto(photo: ImageBitmap, starting: Promise<Worker>): Promise<string> {
  const whole = wholeOf(photo, SURVEY_SIDE);
  const level = findText(flatten(draw(photo, whole)), whole.scale);
  for (const picture of level ? eachWayUp(photo, level) : []) {
    const lines = await linesIn(await starting, picture);
    if (isUpright(lines.flat())) return layOut(lines.map((line) => line.map(withoutDoubtfulDigits)));
  }
  await starting;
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
