import { type Application, isOpenStage, type Profile, profileName } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/forms/Chips';
import { IconButton } from '../../components/IconButton';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { Dialog } from '../../components/modals/Dialog';
import { ApplicationRow } from '../../components/profiles/ApplicationRow';
import { Quiet } from '../../components/Quiet';
import { useCreateApplication, useDeleteApplication, useOpenings } from '../../hooks/hiring';
import { useMessages } from '../../hooks/messages';
import { StageDialog } from './StageDialog';

function Actions({ application: { id, openingId, title, stage } }: { application: Application }): ReactNode {
  const { t } = useTranslation('hiring');
  const { confirm } = useMessages();
  const [moving, setMoving] = useState(false);
  const remove = useDeleteApplication();
  if (stage === 'hired') return null;

  async function askToRemove(): Promise<void> {
    const question = {
      title: `${t('remove.label', { title })}?`,
      text: t('remove.text'),
      confirmLabel: t('remove.confirm'),
    };
    if (await confirm({ ...question, destructive: true })) remove.mutate({ params: { id } });
  }
  return (
    <>
      <Button kind="text" label={t('move.of', { title })} onPress={() => setMoving(true)}>
        {t('move.title')}
      </Button>
      <IconButton icon="delete-outline" label={t('remove.label', { title })} onPress={askToRemove} />
      {moving && (
        <StageDialog ids={[id]} openingId={openingId} initial={stage} onClose={() => setMoving(false)} />
      )}
    </>
  );
}

interface InviteProps {
  profile: Profile;
  openings: { id: string; title: string }[];
  onClose(): void;
}

function InviteDialog({ profile, openings, onClose }: InviteProps): ReactNode {
  const { t } = useTranslation('hiring');
  const [openingId, setOpeningId] = useState(openings[0]?.id ?? '');
  const invite = useCreateApplication();
  const body = { personId: profile.personId, openingId };
  return (
    <Dialog
      title={t('invite.title')}
      onClose={onClose}
      action={{
        label: t('invite.confirm'),
        busy: invite.isPending,
        onPress: () => invite.mutate({ body }, { onSuccess: onClose }),
      }}
    >
      <ChoiceChips
        hideLabel
        label={t('one')}
        options={openings.map(({ id, title }) => ({ value: id, label: title }))}
        value={openingId}
        onChange={setOpeningId}
      />
      <Quiet>
        {t(profile.formerEmployee ? 'invite.formerEmployee' : 'invite.text', { name: profileName(profile) })}
      </Quiet>
    </Dialog>
  );
}

export function ApplicationsCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('hiring');
  const [inviting, setInviting] = useState(false);
  const { applications, role, state, formerEmployee } = profile;
  const mayApply = formerEmployee || (role === 'candidate' && state !== 'archived');
  const applyingFor = applications
    .filter(({ stage }) => isOpenStage(stage))
    .map(({ openingId }) => openingId);
  const others = (useOpenings().data ?? []).filter(
    ({ id, closed }) => mayApply && !closed && !applyingFor.includes(id),
  );

  if (applications.length + others.length === 0) return null;
  return (
    <Card title={t('applications')}>
      {applications.map((application) => (
        <ApplicationRow key={application.id} application={application}>
          {mayApply && <Actions application={application} />}
        </ApplicationRow>
      ))}
      {others.length > 0 && (
        <Row>
          <Button kind="text" icon="plus" onPress={() => setInviting(true)}>
            {t('invite.title')}
          </Button>
        </Row>
      )}
      {inviting && <InviteDialog profile={profile} openings={others} onClose={() => setInviting(false)} />}
    </Card>
  );
}
