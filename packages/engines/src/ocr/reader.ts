import type { Word } from 'tesseract.js';
import { eraseRules } from './erase-rules.ts';
import { findText } from './find-text.ts';
import { flatten } from './flatten.ts';
import { halvesOf } from './halves.ts';
import { layOut } from './lay-out.ts';
import { draw, type Picture, quarterTurned, upsideDown, type View, wholeOf } from './picture.ts';
import { type Locate, startTesseractPair, type TesseractPair } from './tesseract.ts';

const SURVEY_SIDE = 1600;

// Tesseract's confidence, out of 100.
const SURE_WORD = 75;
const SURE_DIGIT = 90;

/** Text that is the wrong way up has far fewer letters in sure words than either of these. */
const UPRIGHT = { letters: 80, share: 0.35 };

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

/**
 * Tesseract.js sends its worker each step of starting up from this thread, so long work here must pause for it.
 * A message does that, since a WebView may delay the timers of a page that is not seen.
 */
function yieldToTesseract(): Promise<unknown> {
  const { port1, port2 } = new MessageChannel();
  port2.postMessage(null);
  return new Promise((resolve) => (port1.onmessage = resolve));
}

async function drawFlat(photo: ImageBitmap, view: View): Promise<Picture> {
  await yieldToTesseract();
  const picture = draw(photo, view);
  await yieldToTesseract();
  const flat = flatten(picture);
  await yieldToTesseract();
  return flat;
}

/** Only reading it tells a text's top from its foot, and one word is much quicker to read than the page. */
async function seemsUpsideDown(tesseract: TesseractPair, word: Picture): Promise<boolean> {
  const confidenceIn = (lines: Word[][]): number =>
    lines.flat().reduce((sum, { text, confidence }) => sum + text.length * confidence, 0);
  const [asItIs, turned] = await tesseract.read(word, upsideDown(word));
  return confidenceIn(turned) > confidenceIn(asItIs);
}

async function readInHalves(tesseract: TesseractPair, picture: Picture): Promise<Word[][]> {
  const [upper, lower] = halvesOf(picture);
  const [upperLines, lowerLines] = await tesseract.read(upper, lower);
  for (const { bbox } of lowerLines.flat()) {
    bbox.y0 += upper.height;
    bbox.y1 += upper.height;
  }
  return [...upperLines, ...lowerLines];
}

async function readPhoto(uri: string, tesseract: TesseractPair): Promise<string> {
  const file = await (await fetch(uri)).blob();
  const photo = await createImageBitmap(file).catch(() => null);
  if (!photo) return '';
  const whole = wholeOf(photo, SURVEY_SIDE);
  const found = findText(await drawFlat(photo, whole), whole.scale);
  if (!found) return '';

  // Each of the four ways up is tried, the likeliest first.
  const turnFirst = seemsUpsideDown(tesseract, await drawFlat(photo, found.longestWord));
  for (const view of [found.allText, quarterTurned(found.allText)]) {
    const picture = eraseRules(await drawFlat(photo, view));
    for (const turn of (await turnFirst) ? [true, false] : [false, true]) {
      const lines = await readInHalves(tesseract, turn ? upsideDown(picture) : picture);
      if (isUpright(lines.flat())) return layOut(lines.map((line) => line.map(withoutDoubtfulDigits)));
    }
  }
  return '';
}

export function createOcrReader(locate: Locate): { read(uri: string): Promise<string> } {
  return {
    async read(uri) {
      const tesseract = startTesseractPair(locate);
      const [text] = await Promise.all([readPhoto(uri, tesseract), tesseract.ready]);
      return text;
    },
  };
}
