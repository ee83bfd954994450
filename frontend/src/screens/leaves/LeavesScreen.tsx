import { addDays, isoDate, type Leave, LEAVE_KINDS, type LeaveKind } from '@batente/domain';
import { Button, type IconName, type Tone } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { ChoiceFilter } from '../../components/lists/ChoiceFilter';
import { Fact } from '../../components/lists/Fact';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { PeriodFilter } from '../../components/lists/PeriodFilter';
import { PersonFilter } from '../../components/lists/PersonFilter';
import { StatusChip } from '../../components/StatusChip';
import type { Column } from '../../components/tables/columns';
import { TablePage } from '../../components/tables/TablePage';
import { useSelection } from '../../components/tables/use-selection';
import { useReach } from '../../hooks/account';
import { useLeaves } from '../../hooks/leaves';
import { useToday } from '../../hooks/time';
import type { ScreenProps } from '../../navigation/screen';
import { useLeaveWords } from './leave-words';
import { useCancelling } from './use-cancelling';

const DAYS_AHEAD = 60;
const STATES = ['active', 'cancelled'] as const;

const PHASE_LOOKS = {
  coming: { tone: 'info', icon: 'calendar-clock-outline' },
  current: { tone: 'success', icon: 'account-arrow-right-outline' },
  ended: { tone: 'neutral', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

function phaseOf({ from, to, cancelled }: Leave, today: string): keyof typeof PHASE_LOOKS {
  if (cancelled) return 'cancelled';
  if (to < today) return 'ended';
  return from > today ? 'coming' : 'current';
}

function LeaveChips({ leave, today }: { leave: Leave; today: string }): ReactNode {
  const { t } = useTranslation('leaves');
  const phase = phaseOf(leave, today);
  return (
    <Row style={{ flexShrink: 1, gap: 4 }}>
      <StatusChip {...PHASE_LOOKS[phase]}>{t(`phases.${phase}`)}</StatusChip>
      {leave.socialSecurityFrom && !leave.cancelled ? (
        <StatusChip tone="warning" icon="alert-outline">
          {t('socialSecurity.chip')}
        </StatusChip>
      ) : null}
    </Row>
  );
}

export function LeavesScreen({ navigation, route: { params } }: ScreenProps<'Leaves'>): ReactNode {
  const { t } = useTranslation('leaves');
  const { kindName, length, when } = useLeaveWords();
  const today = useToday();
  const manages = useReach('leaves.manage') !== undefined;
  const [kind, setKind] = useState<LeaveKind>();
  const [state = 'active', setState] = useState<(typeof STATES)[number]>();
  const personId = params?.personId;
  // One person's list is their whole history, and everyone's is who is away now or soon.
  const [allDates, setAllDates] = useState(Boolean(personId));
  const from = isoDate.catch(today).parse(params?.from);
  const period =
    allDates && !params?.from
      ? undefined
      : { from, to: isoDate.catch(addDays(from, DAYS_AHEAD)).parse(params?.to) };
  const query = { ...period, personId, kind, state, limit: 200 };
  const selection = useSelection(query);
  const cancelling = useCancelling(() => selection.set([]));
  const open = (leave: Leave): void =>
    manages
      ? navigation.navigate('EditLeave', { id: leave.id })
      : navigation.navigate('Day', { personId: leave.personId, date: leave.from });

  const columns: Column<Leave>[] = [
    { key: 'person', title: t('person'), width: 164, grow: 2, value: (leave) => leave.personName },
    { key: 'kind', title: t('kind'), width: 142, grow: 1, value: (leave) => kindName(leave.kind) },
    { key: 'from', title: t('from'), width: 104, value: (leave) => ({ date: leave.from }) },
    { key: 'to', title: t('to'), width: 104, value: (leave) => ({ date: leave.to }) },
    { key: 'length', title: t('length'), width: 108, optional: true, value: length },
    {
      key: 'state',
      title: t('state'),
      width: 144,
      grow: 4,
      value: (leave) => t(`phases.${phaseOf(leave, today)}`),
      render: (leave) => <LeaveChips leave={leave} today={today} />,
    },
  ];

  return (
    <TablePage
      label={t('title')}
      list={useLeaves(query)}
      keyOf={({ id }) => id}
      columns={columns}
      onOpen={open}
      renderItem={(leave) => (
        <Card onPress={() => open(leave)}>
          <ItemHeading title={leave.personName} subtitle={kindName(leave.kind)} />
          <Fact icon="calendar-range">
            {leave.fromTime ? when(leave) : `${when(leave)} · ${length(leave)}`}
          </Fact>
          <LeaveChips leave={leave} today={today} />
        </Card>
      )}
      countText={(count) => t('count', { count })}
      empty={{ icon: 'beach', title: t('empty.title'), text: t('empty.text') }}
      add={
        manages
          ? { label: t('add'), onPress: () => navigation.navigate('NewLeave', { personId }) }
          : undefined
      }
      selection={manages && state === 'active' ? selection : undefined}
      selectionActions={
        <Button
          kind="text"
          tone="error"
          icon="cancel"
          busy={cancelling.busy}
          onPress={() => cancelling.cancel([...selection.keys])}
        >
          {t('cancel.action')}
        </Button>
      }
      filters={
        <>
          <PeriodFilter
            value={period}
            onChange={(dates) => navigation.setParams(dates)}
            onClear={() => {
              setAllDates(true);
              navigation.setParams({ from: undefined, to: undefined });
            }}
          />
          {manages && (
            <>
              <PersonFilter personId={personId} onChange={(id) => navigation.setParams({ personId: id })} />
              <ChoiceFilter
                icon="tag-outline"
                name={t('kind')}
                allLabel={t('allKinds')}
                options={LEAVE_KINDS.map((value) => ({ value, label: kindName(value) }))}
                value={kind}
                onChange={setKind}
              />
              <ChoiceFilter
                icon="filter-variant"
                name={t('state')}
                options={STATES.map((value) => ({ value, label: t(`filters.${value}`) }))}
                value={state}
                onChange={setState}
              />
            </>
          )}
        </>
      }
    />
  );
}
