import { canClockIn } from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Toggle } from '../../components/forms/Toggle';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { useUpdatePreferences } from '../../hooks/account';
import { useMessages } from '../../hooks/messages';
import { useNotificationAccess } from '../../hooks/reminders';
import { useAccount, useAppRuntime, useServices } from '../../runtime/contexts';

function ReminderSetting(): ReactNode {
  const { t } = useTranslation('reminders');
  const { showError } = useMessages();
  const { preferences, services } = useAppRuntime();
  const { shiftReminders = true } = useStore(preferences);
  const { allowed, ask } = useNotificationAccess();
  const askForExactTiming = services.notifications?.askForExactTiming;

  function turn(on: boolean): void {
    preferences.setState({ shiftReminders: on });
    if (on) void ask();
  }

  /** A phone that was refused before does not ask again. */
  async function allow(): Promise<void> {
    if (!(await ask())) services.openSettings?.();
  }

  return (
    <>
      <Toggle label={t('label')} hint={t('hint')} value={shiftReminders} onChange={turn} />
      {shiftReminders && allowed === false && (
        <Notice tone="warning" action={{ label: t('allow'), onPress: allow }}>
          {t('blocked')}
        </Notice>
      )}
      {shiftReminders && allowed && askForExactTiming && (
        <Row>
          <Button kind="text" onPress={() => askForExactTiming().catch(showError)}>
            {t('late')}
          </Button>
        </Row>
      )}
    </>
  );
}

export function NotificationsCard(): ReactNode {
  const { t } = useTranslation('settings');
  const { person } = useAccount();
  const updatePreferences = useUpdatePreferences();
  const hasReminders = Boolean(useServices().notifications) && canClockIn(person);
  if (!person.email && !hasReminders) return null;
  return (
    <Card title={t('notifications')}>
      {person.email && (
        <Toggle
          label={t('notifyEmail')}
          hint={t('notifyEmailHint', { email: person.email })}
          value={person.notifyEmail}
          onChange={(notifyEmail) => updatePreferences.mutate({ body: { notifyEmail } })}
        />
      )}
      {hasReminders && <ReminderSetting />}
    </Card>
  );
}
