import { Button, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../../hooks/messages';
import { useSendPeopleFile } from '../../hooks/people-import';
import { useScreenNavigation } from '../../navigation/screen';
import { Progress } from '../legal-files/Progress';

/** Sends a file, and opens its preview in place of the current screen. */
export function SpreadsheetPicker({
  kind,
  children,
}: {
  kind: 'filled' | 'outlined';
  children: string;
}): ReactNode {
  const { t } = useTranslation('peopleImport');
  const { describe } = useMessages();
  const navigation = useScreenNavigation();
  const { mutate, error, sending } = useSendPeopleFile();
  const pick = (): void =>
    mutate(undefined, {
      onSuccess: (preview) => preview && navigation.replace('PeopleImport', { id: preview.id }),
    });

  if (sending?.fraction === 1) return <Progress>{t('reading', { name: sending.name })}</Progress>;
  if (sending) return <Progress fraction={sending.fraction}>{t('sending', { name: sending.name })}</Progress>;
  return (
    <>
      {error && <Notice tone="error">{describe(error)}</Notice>}
      <Button kind={kind} icon="tray-arrow-up" onPress={pick}>
        {children}
      </Button>
    </>
  );
}
