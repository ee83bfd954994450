import { type AttendanceEntry, formatPhone } from '@batente/domain';
import { Button, ButtonRow } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Card } from '../../components/layouts/Card';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { useMessages } from '../../hooks/messages';
import { Reminder } from './Reminder';

interface Props {
  entry: AttendanceEntry;
  subtitle: string | null;
  canRemind: boolean;
  onOpen(): void;
}

/** Someone who has not come, with the ways to reach them. */
export function ContactCard({ entry, subtitle, canRemind, onOpen }: Props): ReactNode {
  const { t } = useTranslation('dashboard');
  const { showError } = useMessages();
  const name = entry.personName;
  const phone = entry.contact?.phone;
  const call = (number: string): Promise<unknown> =>
    Linking.openURL(`tel:${number.startsWith('+') ? '' : '+55'}${number}`).catch(showError);

  return (
    <Card>
      <ItemHeading title={name} subtitle={subtitle}>
        <IconButton icon="chevron-right" label={t('openDay', { name })} onPress={onOpen} />
      </ItemHeading>
      <ButtonRow>
        {phone && (
          <Button kind="outlined" icon="phone-outline" onPress={() => call(phone)}>
            {formatPhone(phone)}
          </Button>
        )}
        <Reminder entry={entry} canRemind={canRemind} />
      </ButtonRow>
    </Card>
  );
}
