import { extractTextItems, type StructuredTextItem } from 'unpdf';
import { layOut, type Word } from '../ocr/lay-out.ts';

const PAGES_READ = [1, 2, 3, 4];

// `layOut` expects a photo's pixels, and a point is about four of them.
const PIXELS_PER_POINT = 4;

/** A PDF measures upwards from the foot of the page, and a photo downwards from its top. */
function asWord({ str, x, y, width, height }: StructuredTextItem): Word {
  const [x0, x1, y0, y1] = [x, x + width, -y - height, -y].map((points) => points * PIXELS_PER_POINT);
  return { text: str.trim(), bbox: { x0, x1, y0, y1 } as Word['bbox'] };
}

/** The text of a PDF's first pages, laid out like a photo's. A scan has none. */
export async function readTextLayer(uri: string): Promise<string> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  const { items } = await extractTextItems(bytes, { pages: PAGES_READ });
  return items
    .map((page) => layOut(page.filter(({ str }) => str.trim()).map((item) => [asWord(item)])))
    .join('\n\n');
}
