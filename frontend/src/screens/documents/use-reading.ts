import { isPhoto, type LocalFile, type SuggestedFields, suggestFromPages } from '@batente/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useToday } from '../../hooks/time';
import { useServices } from '../../runtime/contexts';

export type Reading = 'reading' | 'readingPdf' | 'read' | 'unread' | 'unreadPdf';

/**
 * Reads the picked pages, each once and one at a time, since the engine takes much memory.
 * `suggest` gets what the pages read so far say together, whenever that may have changed.
 */
export function useReading(pages: LocalFile[], suggest: (fields: SuggestedFields) => void): Reading | null {
  const { ocrEngine } = useServices();
  const today = useToday();
  const [texts, setTexts] = useState<ReadonlyMap<LocalFile, string>>(new Map());
  const [foundAny, setFoundAny] = useState(false);

  const nextPage = pages.find((page) => !texts.has(page));
  useEffect(() => {
    if (!nextPage) return;
    const file = { uri: nextPage.uri };
    void (isPhoto(nextPage) ? ocrEngine.read(file) : ocrEngine.readPdf(file))
      .catch(() => '')
      .then((text) => setTexts((known) => new Map(known).set(nextPage, text)));
  }, [nextPage, ocrEngine]);

  const readPages = pages.filter((page) => texts.has(page));
  const suggestAgain = useEffectEvent(() => {
    const fields = suggestFromPages(
      readPages.map((page) => texts.get(page) ?? ''),
      today,
    );
    suggest(fields);
    setFoundAny(Object.values(fields).some(Boolean));
  });
  const readUris = readPages.map((page) => page.uri).join();
  useEffect(() => suggestAgain(), [readUris]);

  if (pages.length === 0) return null;
  if (nextPage) return isPhoto(nextPage) ? 'reading' : 'readingPdf';
  if (foundAny) return 'read';
  return pages.some(isPhoto) ? 'unread' : 'unreadPdf';
}
