import { needsActivationCode, type Person } from '@batente/domain';
import { Button, ButtonRow } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { useMessages } from '../../hooks/messages';
import {
  useDeactivatePerson,
  useReactivatePerson,
  useResendInvitation,
  useSignOutEverywhere,
} from '../../hooks/people';
import { ActivationCodeButton } from './ActivationCode';

export function AccessCard({ person }: { person: Person }): ReactNode {
  const { id, displayName: name, email, active } = person;
  const { t } = useTranslation('employees');
  const { showToast, confirm } = useMessages();
  const resend = useResendInvitation();
  const signOut = useSignOutEverywhere();
  const deactivate = useDeactivatePerson();
  const reactivate = useReactivatePerson();
  const input = { params: { id } };
  const thenSay = (text: string): { onSuccess(): void } => ({ onSuccess: () => showToast(text) });

  async function askToSignOut(): Promise<void> {
    const question = {
      title: t('access.signOut'),
      text: t('access.signOutQuestion', { name }),
      confirmLabel: t('access.signOut'),
    };
    if (await confirm(question)) signOut.mutate(input, thenSay(t('access.signedOut')));
  }

  async function askToDeactivate(): Promise<void> {
    const question = {
      title: t('access.deactivateTitle', { name }),
      text: t('access.deactivateQuestion'),
      confirmLabel: t('access.deactivate'),
    };
    if (await confirm({ ...question, destructive: true })) deactivate.mutate(input);
  }

  async function askToReactivate(): Promise<void> {
    const question = {
      title: t('access.reactivateTitle', { name }),
      text: t('access.reactivateHrQuestion'),
      confirmLabel: t('access.reactivate'),
    };
    if (person.role !== 'hr' || (await confirm(question)))
      reactivate.mutate(input, thenSay(t('access.reactivated')));
  }

  return (
    <Card title={t('access.title')}>
      <ButtonRow>
        {active && email && (
          <Button
            kind="outlined"
            icon="email-outline"
            busy={resend.isPending}
            onPress={() => resend.mutate(input, thenSay(t('invited')))}
          >
            {t('access.resend')}
          </Button>
        )}
        {needsActivationCode(person) && <ActivationCodeButton person={person} />}
        <Button kind="outlined" icon="cellphone-off" busy={signOut.isPending} onPress={askToSignOut}>
          {t('access.signOut')}
        </Button>
        {active && (
          <Button
            kind="outlined"
            tone="error"
            icon="account-off-outline"
            busy={deactivate.isPending}
            onPress={askToDeactivate}
          >
            {t('access.deactivate')}
          </Button>
        )}
        {/* Someone who was dismissed comes back by being rehired. */}
        {!active && !person.lastDay && (
          <Button icon="account-check-outline" busy={reactivate.isPending} onPress={askToReactivate}>
            {t('access.reactivate')}
          </Button>
        )}
      </ButtonRow>
    </Card>
  );
}
