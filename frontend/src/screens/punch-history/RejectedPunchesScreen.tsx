import { errorText, formatMoment, type RejectedPunch, wallClock } from '@batente/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { ChoiceFilter } from '../../components/lists/ChoiceFilter';
import { Fact } from '../../components/lists/Fact';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { PersonFilter } from '../../components/lists/PersonFilter';
import { Dialog } from '../../components/modals/Dialog';
import { METHOD_ICONS } from '../../components/punches/method-icons';
import { PunchFlags } from '../../components/punches/PunchFlags';
import { Quiet } from '../../components/Quiet';
import { StatusChip } from '../../components/StatusChip';
import { TablePage } from '../../components/tables/TablePage';
import { useSelection } from '../../components/tables/use-selection';
import { useRejectedPunches } from '../../hooks/punch-history';
import { useLanguage } from '../../i18n/formats';
import { usePunchColumns } from './punch-columns';
import { type Decidable, RejectionButtons } from './RejectionButtons';

/** These errors' usual texts address the employee, so HR gets others. */
const REWORDED = ['person_inactive', 'qr_revoked', 'companion_revoked'] as const;

const STATE_LOOKS = {
  waiting: { tone: 'warning', icon: 'clock-outline' },
  dismissed: { tone: 'neutral', icon: 'close' },
  unacceptable: { tone: 'error', icon: 'cancel' },
} as const;

function useReason(): (punch: RejectedPunch) => string {
  const { t } = useTranslation('punchHistory');
  const language = useLanguage();
  return ({ error }) => {
    const reworded = REWORDED.find((code) => code === error);
    return reworded ? t(`rejected.${reworded}`) : errorText(error, language);
  };
}

function StateChip({ state }: Pick<RejectedPunch, 'state'>): ReactNode {
  const { t } = useTranslation('punchHistory');
  return <StatusChip {...STATE_LOOKS[state]}>{t(`rejected.states.${state}`)}</StatusChip>;
}

function RejectionDetails({ punch }: { punch: RejectedPunch }): ReactNode {
  const { t } = useTranslation('punchHistory');
  const reasonOf = useReason();
  const { method, at, timezone, siteName, flags, state } = punch;
  return (
    <>
      <ItemHeading
        tone="error"
        icon={method ? METHOD_ICONS[method] : 'help'}
        title={punch.personName}
        subtitle={reasonOf(punch)}
      />
      {at && <Fact icon="clock-outline">{`${t('record.madeAt')} ${formatMoment(timezone, at)}`}</Fact>}
      <Fact icon="cloud-upload-outline">{`${t('record.receivedAt')} ${formatMoment(timezone, punch.receivedAt)}`}</Fact>
      {siteName && <Fact icon="map-marker-outline">{siteName}</Fact>}
      <Row>
        <StateChip state={state} />
        {at && <PunchFlags punch={{ flags, at }} />}
      </Row>
      <RejectionButtons key={punch.id} punches={[punch]} />
    </>
  );
}

/** Holds all that a decision needs, since a selection may reach rows that are not loaded. */
const keyOf = ({ personId, id, state }: RejectedPunch): string => JSON.stringify({ personId, id, state });

export function RejectedPunchesScreen(): ReactNode {
  const { t } = useTranslation('punchHistory');
  const reasonOf = useReason();
  const [state, setState] = useState<'waiting'>();
  const [personId, setPersonId] = useState<string>();
  const [openKey, setOpenKey] = useState<string>();
  const list = useRejectedPunches({ personId, state });
  const selection = useSelection({ personId, state });
  const opened = list.data?.find((punch) => keyOf(punch) === openKey);
  const shared = usePunchColumns<RejectedPunch>(
    (punch) => punch.timezone,
    (punch) => punch.siteName,
  );

  return (
    <TablePage
      label={t('rejected.title')}
      list={list}
      keyOf={keyOf}
      columns={[
        shared.date,
        shared.time,
        shared.person,
        { key: 'reason', title: t('rejected.reason'), width: 260, grow: 6, value: reasonOf },
        {
          key: 'state',
          title: t('rejected.state'),
          width: 170,
          value: (punch) => t(`rejected.states.${punch.state}`),
          render: (punch) => <StateChip state={punch.state} />,
        },
        { ...shared.flags, optional: true },
        {
          key: 'receivedAt',
          title: t('record.receivedAt'),
          width: 144,
          optional: true,
          value: (punch) => ({ date: wallClock(punch.timezone, punch.receivedAt).date }),
        },
        shared.site,
        shared.method,
      ]}
      countText={(count) => t('count', { count })}
      onOpen={(punch) => setOpenKey(keyOf(punch))}
      selection={selection}
      selectionActions={
        <RejectionButtons
          punches={[...selection.keys].map((key) => JSON.parse(key) as Decidable)}
          onDone={() => selection.set([])}
        />
      }
      renderItem={(punch) => (
        <Card>
          <RejectionDetails punch={punch} />
        </Card>
      )}
      empty={{ icon: 'clock-check-outline', title: t(personId || state ? 'noMatch' : 'rejected.empty') }}
      filters={
        <>
          <PersonFilter personId={personId} onChange={setPersonId} />
          <ChoiceFilter<'waiting'>
            icon="filter-outline"
            name={t('rejected.state')}
            allLabel={t('rejected.all')}
            options={[{ value: 'waiting', label: t('rejected.onlyWaiting') }]}
            value={state}
            onChange={setState}
          />
        </>
      }
    >
      <Quiet>{t('rejected.intro')}</Quiet>
      {opened && (
        <Dialog title={t('punch.title')} onClose={() => setOpenKey(undefined)}>
          <RejectionDetails punch={opened} />
        </Dialog>
      )}
    </TablePage>
  );
}
