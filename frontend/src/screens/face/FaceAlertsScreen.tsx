import { FACE_ALERT_DAYS, type FaceAlerts, formatDate, MAX_FACE_ALERTS, wallClock } from '@batente/domain';
import { Button, ButtonRow, Icon } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/layouts/Card';
import { EmptyState } from '../../components/layouts/EmptyState';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { SectionHeading } from '../../components/layouts/SectionHeading';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { Quiet } from '../../components/Quiet';
import { useDismissLookalike, useFaceAlerts } from '../../hooks/faces';
import { useScreenNavigation } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';

function LookalikeCard({
  person,
  colleague,
  score,
  enrolledAt,
}: FaceAlerts['lookalikes'][number]): ReactNode {
  const { t } = useTranslation('face');
  const navigation = useScreenNavigation();
  const dismiss = useDismissLookalike();
  const date = formatDate(wallClock(useAccount().company.timezone, enrolledAt).date);
  return (
    <Card stripe="error">
      <ItemHeading
        tone="error"
        title={person.name}
        subtitle={t('alerts.lookalikes.item', { date, score: Math.round(score * 100), name: colleague.name })}
      />
      <ButtonRow>
        <Button
          icon="face-recognition"
          label={`${t('alerts.enrollAgain')}: ${person.name}`}
          onPress={() => navigation.navigate('FaceEnrollment', { personId: person.id })}
        >
          {t('alerts.enrollAgain')}
        </Button>
        <Button
          kind="outlined"
          label={`${t('alerts.dismiss')}: ${person.name}`}
          busy={dismiss.isPending}
          onPress={() => dismiss.mutate({ params: { id: person.id } })}
        >
          {t('alerts.dismiss')}
        </Button>
      </ButtonRow>
    </Card>
  );
}

function DoubtfulCard({ id, name, doubtfulPunches, punches }: FaceAlerts['doubtful'][number]): ReactNode {
  const { t } = useTranslation('face');
  const navigation = useScreenNavigation();
  return (
    <Card
      stripe="warning"
      onPress={() => navigation.popTo('PunchHistory', { personId: id, flag: 'any_but_offline' })}
    >
      <ItemHeading
        tone="warning"
        title={name}
        subtitle={t('alerts.doubtful.item', { doubtfulPunches, punches })}
      >
        <Icon name="chevron-right" />
      </ItemHeading>
    </Card>
  );
}

function DeviceCard({ deviceId, people }: FaceAlerts['sharedDevices'][number]): ReactNode {
  const { t } = useTranslation('face');
  const navigation = useScreenNavigation();
  return (
    <Card stripe="warning">
      <ItemHeading
        tone="warning"
        icon="cellphone"
        title={t('alerts.sharedDevices.item', { people: people.length })}
        subtitle={t('alerts.device', { id: deviceId })}
      />
      <View style={{ alignItems: 'flex-start' }}>
        {people.map(({ id, name, punches }) => (
          <Button key={id} kind="text" onPress={() => navigation.popTo('PunchHistory', { personId: id })}>
            {t('alerts.punchesOf', { name, count: punches })}
          </Button>
        ))}
      </View>
    </Card>
  );
}

function Section({ kind, children }: { kind: keyof FaceAlerts; children: ReactNode[] }): ReactNode {
  const { t } = useTranslation('face');
  if (children.length === 0) return null;
  return (
    <>
      <View style={{ gap: 2 }}>
        <SectionHeading>{t(`alerts.${kind}.title`)}</SectionHeading>
        <Quiet>{t(`alerts.${kind}.text`, { days: FACE_ALERT_DAYS })}</Quiet>
      </View>
      {children}
      {children.length === MAX_FACE_ALERTS && (
        <Quiet>{t('alerts.onlyFirst', { shown: MAX_FACE_ALERTS })}</Quiet>
      )}
    </>
  );
}

export function FaceAlertsScreen(): ReactNode {
  const { t } = useTranslation('face');

  function content({ lookalikes, doubtful, sharedDevices }: FaceAlerts): ReactNode {
    if (lookalikes.length + doubtful.length + sharedDevices.length === 0)
      return (
        <EmptyState icon="account-check-outline" title={t('alerts.empty')} text={t('alerts.emptyText')} />
      );
    return (
      <>
        <Section kind="lookalikes">
          {lookalikes.map((pair) => (
            <LookalikeCard key={pair.person.id} {...pair} />
          ))}
        </Section>
        <Section kind="doubtful">
          {doubtful.map((person) => (
            <DoubtfulCard key={person.id} {...person} />
          ))}
        </Section>
        <Section kind="sharedDevices">
          {sharedDevices.map((device) => (
            <DeviceCard key={device.deviceId} {...device} />
          ))}
        </Section>
      </>
    );
  }
  return (
    <Page>
      <QueryView query={useFaceAlerts()}>{content}</QueryView>
    </Page>
  );
}
