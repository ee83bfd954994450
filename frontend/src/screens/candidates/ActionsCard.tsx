import { ignoreError } from '@batente/client/offline';
import { type Profile, profileName } from '@batente/domain';
import { Button, ButtonRow, type IconName } from '@batente/ui';
import { type ReactNode, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { useMessages } from '../../hooks/messages';
import { useDeactivatePerson, useReactivatePerson } from '../../hooks/people';
import {
  useEraseCandidate,
  useReopenQuestionnaire,
  useResendCandidateInvitation,
  useRevokeCandidateInvitation,
} from '../../hooks/profiles';
import { useScreenNavigation } from '../../navigation/screen';

type Action = { icon: IconName; offered: boolean; run(): Promise<unknown> } & (
  | { name: 'resend' | 'restore'; ask?: undefined }
  /** A `removal` is asked in red, and leaves no profile to come back to. */
  | { name: 'reopen' | 'archive' | 'revoke' | 'erase'; ask: 'plain' | 'removal' }
);

function ActionButton({ action, personName }: { action: Action; personName: string }): ReactNode {
  const { t } = useTranslation('candidates');
  const { confirm, showToast } = useMessages();
  const navigation = useScreenNavigation();
  const [busy, whileBusy] = useTransition();
  const label = t(`actions.${action.name}.label`);
  const destructive = action.ask === 'removal';

  function finish(): void {
    showToast(t(`actions.${action.name}.done`));
    if (destructive) navigation.popTo('Candidates', undefined, { merge: true });
  }

  async function press(): Promise<void> {
    const text = action.ask && t(`actions.${action.name}.question`, { name: personName });
    if (text && !(await confirm({ title: `${label}?`, text, confirmLabel: label, destructive }))) return;
    whileBusy(async () => void (await action.run().then(finish, ignoreError)));
  }
  return (
    <Button
      kind="outlined"
      icon={action.icon}
      tone={destructive ? 'error' : undefined}
      busy={busy}
      onPress={press}
      style={{ flexGrow: 1 }}
    >
      {label}
    </Button>
  );
}

export function ActionsCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('candidates');
  const resend = useResendCandidateInvitation();
  const revoke = useRevokeCandidateInvitation();
  const reopen = useReopenQuestionnaire();
  const archive = useDeactivatePerson();
  const restore = useReactivatePerson();
  const erase = useEraseCandidate();

  const { personId, role, state, completedAt } = profile;
  const input = { params: { personId, id: personId } };
  const is = (...states: Profile['state'][]): boolean => states.includes(state);
  const actions: Action[] = [
    {
      name: 'resend',
      icon: 'email-sync-outline',
      offered: is('invited', 'started'),
      run: () => resend.mutateAsync(input),
    },
    {
      name: 'reopen',
      icon: 'lock-open-variant-outline',
      ask: 'plain',
      offered: completedAt !== null && !is('archived'),
      run: () => reopen.mutateAsync(input),
    },
    {
      name: 'archive',
      icon: 'archive-outline',
      ask: 'plain',
      offered: role === 'candidate' && !is('archived'),
      run: () => archive.mutateAsync(input),
    },
    {
      name: 'restore',
      icon: 'archive-arrow-up-outline',
      offered: is('archived'),
      run: () => restore.mutateAsync(input),
    },
    {
      name: 'revoke',
      icon: 'email-remove-outline',
      ask: 'removal',
      offered: role === 'candidate' && is('invited'),
      run: () => revoke.mutateAsync(input),
    },
    {
      name: 'erase',
      icon: 'delete-outline',
      ask: 'removal',
      offered: role === 'candidate' && !is('invited'),
      run: () => erase.mutateAsync(input),
    },
  ];
  const offered = actions.filter((action) => action.offered);

  if (offered.length === 0) return null;
  return (
    <Card title={t('actions.title')}>
      <ButtonRow>
        {offered.map((action) => (
          <ActionButton key={action.name} action={action} personName={profileName(profile)} />
        ))}
      </ButtonRow>
    </Card>
  );
}
