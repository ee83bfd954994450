import { type Application, isOpenStage, isOwed, type Profile } from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { ApplicationRow } from '../../components/profiles/ApplicationRow';
import { Quiet } from '../../components/Quiet';
import { useDocuments } from '../../hooks/documents';
import { useCreateApplication, useListedOpenings, useWithdrawApplication } from '../../hooks/hiring';
import { useMessages } from '../../hooks/messages';
import { useScreenNavigation } from '../../navigation/screen';

function ApplyButton({
  personId,
  openingId,
  title,
}: {
  personId: string;
  openingId: string;
  title: string;
}): ReactNode {
  const { t } = useTranslation('hiring');
  const { showToast } = useMessages();
  const apply = useCreateApplication();
  return (
    <Button
      kind="outlined"
      label={t('mine.applyFor', { title })}
      busy={apply.isPending}
      onPress={() =>
        apply.mutate({ body: { personId, openingId } }, { onSuccess: () => showToast(t('mine.applied')) })
      }
    >
      {t('mine.apply')}
    </Button>
  );
}

function WithdrawButton({ id, title, endsAccess }: Application & { endsAccess: boolean }): ReactNode {
  const { t } = useTranslation('hiring');
  const { confirm } = useMessages();
  const withdraw = useWithdrawApplication();
  const label = t('mine.withdrawFrom', { title });

  async function ask(): Promise<void> {
    const text = t(endsAccess ? 'mine.withdrawLastText' : 'mine.withdrawText');
    const question = { title: `${label}?`, text, confirmLabel: t('mine.withdraw') };
    if (await confirm({ ...question, destructive: true })) withdraw.mutate({ params: { id } });
  }
  return (
    <Button kind="text" label={label} busy={withdraw.isPending} onPress={ask}>
      {t('mine.withdraw')}
    </Button>
  );
}

function OwedDocuments({ personId }: Profile): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useScreenNavigation();
  const count = useDocuments({ personId, limit: 500 }).data?.filter(isOwed).length;
  if (!count) return null;
  return (
    <Notice
      tone="warning"
      action={{ label: t('mine.sendOwed'), onPress: () => navigation.navigate('MyDocuments') }}
    >
      {t('mine.owed', { count })}
    </Notice>
  );
}

export function MyApplicationsCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('hiring');
  const { personId, applications, completedAt, formerEmployee } = profile;
  const endsAccess = formerEmployee && applications.filter(({ stage }) => isOpenStage(stage)).length === 1;
  const others = (useListedOpenings().data?.items ?? []).filter(({ id }) =>
    applications.every(
      ({ openingId, stage, withdrawn }) => openingId !== id || withdrawn || stage === 'hired',
    ),
  );

  if (applications.length + others.length === 0) return null;
  return (
    <Card title={t('mine.title')}>
      {applications.map((application) => (
        <ApplicationRow key={application.id} application={application}>
          {/* Submitting the questionnaire takes up the invitations, but one may come after that. */}
          {application.stage === 'invited' && completedAt && (
            <ApplyButton personId={personId} {...application} />
          )}
          {isOpenStage(application.stage) && <WithdrawButton {...application} endsAccess={endsAccess} />}
        </ApplicationRow>
      ))}
      <OwedDocuments {...profile} />
      {others.length > 0 && (
        <>
          <Divider />
          <Quiet>{t('mine.others')}</Quiet>
        </>
      )}
      {others.map(({ id, title }) => (
        <Row key={id}>
          <Text variant="titleSmall" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 120 }}>
            {title}
          </Text>
          <ApplyButton personId={personId} openingId={id} title={title} />
        </Row>
      ))}
    </Card>
  );
}
