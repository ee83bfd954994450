import { type AttendanceEntry, formatPhone, type ReminderRequest } from '@batente/domain';
import { Button } from '@batente/ui';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { StatusChip } from '../../components/StatusChip';
import { useRemindOverdue } from '../../hooks/attendance';
import { useMessages } from '../../hooks/messages';

type RemindProps = Pick<ComponentProps<typeof Button>, 'kind' | 'label' | 'children'> & {
  request: ReminderRequest;
};

export function RemindButton({ request, ...button }: RemindProps): ReactNode {
  const { t } = useTranslation('dashboard');
  const { showToast } = useMessages();
  const remind = useRemindOverdue();
  const send = (): void =>
    remind.mutate(
      { body: request },
      { onSuccess: ({ sent }) => showToast(t('remind.sent', { count: sent })) },
    );
  return <Button icon="email-fast-outline" busy={remind.isPending} onPress={send} {...button} />;
}

interface Props {
  entry: AttendanceEntry;
  contact: NonNullable<AttendanceEntry['contact']>;
  subtitle: string | null;
  canRemind: boolean;
  onOpen(): void;
}

/** Someone who has not come, with the ways to reach them. */
export function ContactCard({
  entry,
  contact: { phone, reminder },
  subtitle,
  canRemind,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation('dashboard');
  const { showError } = useMessages();
  const { personId, personName: name } = entry;
  const call = (number: string): Promise<unknown> =>
    Linking.openURL(`tel:${number.startsWith('+') ? '' : '+55'}${number}`).catch(showError);

  return (
    <Card>
      <ItemHeading title={name} subtitle={subtitle}>
        <IconButton icon="chevron-right" label={t('openDay', { name })} onPress={onOpen} />
      </ItemHeading>
      <Row>
        {phone && (
          <Button kind="outlined" icon="phone-outline" onPress={() => call(phone)}>
            {formatPhone(phone)}
          </Button>
        )}
        {canRemind && reminder === 'possible' && (
          <RemindButton
            request={{ personIds: [personId] }}
            kind="outlined"
            label={`${t('remind.single')}: ${name}`}
          >
            {t('remind.single')}
          </RemindButton>
        )}
        {reminder === 'sent' && (
          <StatusChip tone="info" icon="email-check-outline">
            {t('remind.done')}
          </StatusChip>
        )}
        {canRemind && reminder === 'no_mail' && (
          <StatusChip tone="neutral" icon="email-off-outline">
            {t('remind.noMail')}
          </StatusChip>
        )}
      </Row>
    </Card>
  );
}
