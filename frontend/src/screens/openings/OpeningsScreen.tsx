import { OPEN_STAGES, type Opening, wallClock } from '@batente/domain';
import { Icon } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { STAGE_LOOKS } from '../../components/profiles/StageChip';
import { StatusChip } from '../../components/StatusChip';
import type { Column } from '../../components/tables/columns';
import { TablePage } from '../../components/tables/TablePage';
import { useOpenings } from '../../hooks/hiring';
import type { ScreenProps } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { OpeningChip, statusOf } from './OpeningChip';

function OpeningCard({ opening, onPress }: { opening: Opening; onPress(): void }): ReactNode {
  const { t } = useTranslation('hiring');
  const { title, places, counts } = opening;
  return (
    <Card onPress={onPress}>
      <ItemHeading
        icon="briefcase-outline"
        title={title}
        subtitle={t('filled', { hired: counts.hired, count: places })}
      >
        <Icon name="chevron-right" />
      </ItemHeading>
      <Row>
        <OpeningChip opening={opening} />
        {OPEN_STAGES.filter((stage) => counts[stage] > 0).map((stage) => (
          <StatusChip
            key={stage}
            {...STAGE_LOOKS[stage]}
          >{`${t(`stageGroups.${stage}`)}: ${counts[stage]}`}</StatusChip>
        ))}
      </Row>
    </Card>
  );
}

export function OpeningsScreen({ navigation }: ScreenProps<'Openings'>): ReactNode {
  const { t } = useTranslation('hiring');
  const { timezone } = useAccount().company;
  const openings = useOpenings();
  const add = { label: t('add'), onPress: () => navigation.navigate('NewOpening') };
  const open = ({ id }: Opening): void => navigation.navigate('Opening', { id });

  const columns: Column<Opening>[] = [
    { key: 'title', title: t('fields.title'), width: 180, grow: 1, value: ({ title }) => title },
    {
      key: 'status',
      title: t('status'),
      width: 130,
      value: (opening) => t(`statuses.${statusOf(opening)}`),
      render: (opening) => <OpeningChip opening={opening} />,
    },
    ...[...OPEN_STAGES, 'hired' as const].map((stage): Column<Opening> => ({
      key: stage,
      title: t(`stageGroups.${stage}`),
      width: 104,
      alignRight: true,
      optional: stage === 'invited',
      value: ({ counts }) => counts[stage],
    })),
    { key: 'places', title: t('places'), width: 84, alignRight: true, value: ({ places }) => places },
    {
      key: 'createdAt',
      title: t('openedOn'),
      width: 110,
      alignRight: true,
      optional: true,
      value: ({ createdAt }) => ({ date: wallClock(timezone, createdAt).date }),
    },
  ];

  return (
    <TablePage
      label={t('title')}
      list={openings}
      keyOf={({ id }) => id}
      columns={columns}
      onOpen={open}
      countText={(count) => t('count', { count })}
      renderItem={(opening) => <OpeningCard opening={opening} onPress={() => open(opening)} />}
      empty={{ icon: 'briefcase-outline', title: t('empty.title'), text: t('empty.text'), action: add }}
      add={add}
    />
  );
}
