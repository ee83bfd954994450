import { formatDate, type Justification, JUSTIFICATION_STATES, wallClock } from '@batente/domain';
import { Button, Icon } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceFilter } from '../../components/lists/ChoiceFilter';
import { DetailRow } from '../../components/lists/DetailRow';
import { type Period, PeriodFilter } from '../../components/lists/PeriodFilter';
import { PersonFilter } from '../../components/lists/PersonFilter';
import { CellButton, CellText } from '../../components/tables/cells';
import type { Column } from '../../components/tables/columns';
import { TablePage } from '../../components/tables/TablePage';
import { useReach } from '../../hooks/account';
import { type Decision, useJustifications } from '../../hooks/justifications';
import type { ScreenProps } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { DecisionDialog } from './DecisionDialog';
import { JustificationCard } from './JustificationCard';
import { JustificationDetails, requestsOf } from './JustificationDetails';

interface Deciding {
  justification: Justification;
  decision: Decision;
}

const DECISIONS = [
  { decision: 'reject', allowedBy: 'canDecide', icon: 'close', tone: 'error' },
  { decision: 'approve', allowedBy: 'canDecide', icon: 'check', tone: 'success' },
  { decision: 'annul', allowedBy: 'canAnnul', icon: 'cancel', tone: 'error' },
] as const;

function useColumns(isQueue: boolean, onDecide: (deciding: Deciding) => void): Column<Justification>[] {
  const { t } = useTranslation('justifications');
  const { timezone } = useAccount().company;
  return [
    { key: 'person', title: t('person'), width: 140, grow: 2, value: (each) => each.personName },
    {
      key: 'date',
      title: t('date'),
      width: 104,
      value: ({ date }) => ({ date }),
      render: ({ date, endDate }) =>
        endDate > date
          ? [date, endDate].map((each) => formatDate(each).slice(0, 5)).join('–')
          : formatDate(date),
    },
    { key: 'reason', title: t('form.reason'), width: 84, value: ({ reason }) => t(`reasons.${reason}`) },
    {
      key: 'request',
      title: t('request'),
      width: 170,
      grow: 2,
      value: (each) =>
        requestsOf(each, t)
          .map(({ label, value }) => `${label}: ${value}`)
          .join('; '),
    },
    {
      key: 'text',
      title: t('form.text'),
      width: 200,
      grow: 5,
      optional: true,
      value: (each) => each.text,
      render: ({ text, attachments }) => (
        <>
          {attachments.length > 0 && <Icon name="paperclip" size={16} />}
          <CellText>{text}</CellText>
        </>
      ),
    },
    isQueue
      ? {
          key: 'sentOn',
          title: t('sentOn'),
          width: 96,
          optional: true,
          value: ({ createdAt }) => ({ date: wallClock(timezone, createdAt).date }),
        }
      : {
          key: 'decidedBy',
          title: t('decidedBy'),
          width: 140,
          optional: true,
          value: (each) => each.reviewerName,
        },
    {
      key: 'decision',
      title: t('decision'),
      width: isQueue ? 206 : 106,
      render: (justification) =>
        DECISIONS.filter(({ allowedBy }) => justification[allowedBy]).map(({ decision, icon, tone }) => (
          <CellButton
            key={decision}
            icon={icon}
            tone={tone}
            label={`${t(`${decision}.action`)}: ${justification.personName}, ${formatDate(justification.date)}`}
            onPress={() => onDecide({ justification, decision })}
          >
            {t(`${decision}.action`)}
          </CellButton>
        )),
    },
  ];
}

export function JustificationsScreen({ navigation }: ScreenProps<'Justifications'>): ReactNode {
  const { t } = useTranslation(['justifications', 'common']);
  const corrects = useReach('days.correct') !== undefined;
  const [state = 'pending', setState] = useState<Justification['state']>();
  const [personId, setPersonId] = useState<string>();
  const [period, setPeriod] = useState<Period>();
  const [deciding, setDeciding] = useState<Deciding>();
  const openDay = ({ personId, date }: Justification): void => navigation.navigate('Day', { personId, date });

  return (
    <>
      <TablePage
        label={t('title')}
        list={useJustifications({ state, personId, ...period, limit: 100 })}
        keyOf={({ id }) => id}
        columns={useColumns(state === 'pending', setDeciding)}
        onOpen={openDay}
        renderItem={(justification) => (
          // The list reuses its rows, and an open dialog must not pass to another justification.
          <JustificationCard
            key={justification.id}
            justification={justification}
            onOpenDay={() => openDay(justification)}
          />
        )}
        countText={(count) => t('count', { count })}
        empty={{
          icon: 'text-box-check-outline',
          title: t(personId || period ? 'common:noResults' : `empty.${state}`),
          text: t('empty.text'),
        }}
        filters={
          <>
            <ChoiceFilter
              icon="filter-variant"
              name={t('filter')}
              options={JUSTIFICATION_STATES.map((value) => ({ value, label: t(`filters.${value}`) }))}
              value={state}
              onChange={setState}
            />
            {corrects && <PersonFilter personId={personId} onChange={setPersonId} />}
            <PeriodFilter value={period} onChange={setPeriod} onClear={() => setPeriod(undefined)} />
          </>
        }
        actions={
          corrects && (
            <Button
              kind="outlined"
              icon="account-multiple-check-outline"
              onPress={() => navigation.navigate('NewCorrection')}
            >
              {t('batch.add')}
            </Button>
          )
        }
      />
      {deciding && (
        <DecisionDialog {...deciding} onClose={() => setDeciding(undefined)}>
          <DetailRow label={t('form.reason')} value={t(`reasons.${deciding.justification.reason}`)} />
          <JustificationDetails justification={deciding.justification} />
        </DecisionDialog>
      )}
    </>
  );
}
