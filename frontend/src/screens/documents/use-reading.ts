import { isPhoto, type LocalFile, type SuggestedFields, suggestFields } from '@batente/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useToday } from '../../hooks/time';
import { useServices } from '../../runtime/contexts';

export type Reading = 'reading' | 'read' | 'unread' | 'pdf';

const NOTHING: SuggestedFields = { number: null, issuedOn: null, expiresOn: null };

/** Reads each photo that is picked. `suggest` first gets blanks, since the last file's values no longer apply. */
export function useReading(
  file: LocalFile | undefined,
  suggest: (fields: SuggestedFields) => void,
): Reading | null {
  const { ocrEngine } = useServices();
  const today = useToday();
  const [finished, setFinished] = useState<{ file: LocalFile; reading: Reading }>();

  const start = useEffectEvent(() => suggest(NOTHING));
  const finish = useEffectEvent((photo: LocalFile, text: string) => {
    const fields = suggestFields(text, today);
    suggest(fields);
    setFinished({ file: photo, reading: Object.values(fields).some(Boolean) ? 'read' : 'unread' });
  });

  useEffect(() => {
    start();
    if (!file || !isPhoto(file)) return;
    let stillPicked = true;
    void ocrEngine
      .read({ uri: file.uri })
      .catch(() => '')
      .then((text) => stillPicked && finish(file, text));
    return () => void (stillPicked = false);
  }, [file, ocrEngine]);

  if (!file) return null;
  if (!isPhoto(file)) return 'pdf';
  return finished?.file === file ? finished.reading : 'reading';
}
