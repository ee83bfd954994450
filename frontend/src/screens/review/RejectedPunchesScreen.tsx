import { errorText, type RejectedPunch } from '@batente/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/forms/Chips';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { Fact } from '../../components/lists/Fact';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { ListPage } from '../../components/lists/ListPage';
import { PersonFilter } from '../../components/lists/PersonFilter';
import { METHOD_ICONS } from '../../components/punches/method-icons';
import { PunchFlags } from '../../components/punches/PunchFlags';
import { StatusChip } from '../../components/StatusChip';
import { useRejectedPunches } from '../../hooks/review';
import { useLanguage } from '../../i18n/formats';
import { useAccount } from '../../runtime/contexts';
import { momentText } from './moment-text';
import { RejectionButtons } from './RejectionButtons';

/** The usual words for these speak to the worker. */
const REWORDED = ['person_inactive', 'qr_revoked', 'companion_revoked'] as const;

const STATE_LOOKS = {
  waiting: { tone: 'warning', icon: 'clock-outline' },
  dismissed: { tone: 'neutral', icon: 'close' },
  unacceptable: { tone: 'error', icon: 'cancel' },
} as const;

function useReason(): (punch: RejectedPunch) => string {
  const { t } = useTranslation('review');
  const language = useLanguage();
  return ({ error }) => {
    const reworded = REWORDED.find((code) => code === error);
    return reworded ? t(`rejected.${reworded}`) : errorText(error, language);
  };
}

function StateChip({ state }: Pick<RejectedPunch, 'state'>): ReactNode {
  const { t } = useTranslation('review');
  return <StatusChip {...STATE_LOOKS[state]}>{t(`rejected.states.${state}`)}</StatusChip>;
}

function RejectedCard({ punch }: { punch: RejectedPunch }): ReactNode {
  const { t } = useTranslation('review');
  const reasonOf = useReason();
  const { timezone } = useAccount().company;
  const { method, at, siteName, flags, state } = punch;
  return (
    <Card>
      <ItemHeading
        tone="error"
        icon={method ? METHOD_ICONS[method] : 'help'}
        title={punch.personName}
        subtitle={reasonOf(punch)}
      />
      {at && <Fact icon="clock-outline">{`${t('record.madeAt')} ${momentText(timezone, at)}`}</Fact>}
      <Fact icon="cloud-upload-outline">{`${t('record.receivedAt')} ${momentText(timezone, punch.receivedAt)}`}</Fact>
      {siteName && <Fact icon="map-marker-outline">{siteName}</Fact>}
      <Row>
        <StateChip state={state} />
        {at && <PunchFlags punch={{ flags, at }} />}
      </Row>
      <RejectionButtons key={punch.id} punches={[punch]} />
    </Card>
  );
}

export function RejectedPunchesScreen(): ReactNode {
  const { t } = useTranslation('review');
  const [shown, setShown] = useState<'all' | 'waiting'>('all');
  const [personId, setPersonId] = useState<string>();
  const list = useRejectedPunches({ personId, state: shown === 'all' ? undefined : shown });
  return (
    <ListPage
      intro={t('rejected.intro')}
      list={list}
      keyOf={(punch) => punch.personId + punch.id}
      renderItem={(punch) => <RejectedCard punch={punch} />}
      empty={{ icon: 'clock-check-outline', title: t('rejected.empty') }}
    >
      <Row>
        <PersonFilter personId={personId} onChange={setPersonId} />
        <ChoiceChips
          hideLabel
          label={t('rejected.state')}
          value={shown}
          onChange={setShown}
          options={[
            { value: 'all', label: t('rejected.all') },
            { value: 'waiting', label: t('rejected.onlyWaiting') },
          ]}
        />
      </Row>
    </ListPage>
  );
}
