import { type AttendanceEntry, attendanceFigure } from '@batente/domain';
import { Button, Icon } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { PageOpening } from '../../components/layouts/Page';
import { Row } from '../../components/layouts/Row';
import { DateBand } from '../../components/lists/DateBand';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { TablePage } from '../../components/tables/TablePage';
import { useAttendanceList } from '../../hooks/attendance';
import type { ScreenProps } from '../../navigation/screen';
import { DayChips } from '../days/DayChips';
import { ContactCard } from './ContactCard';
import { useAttendanceColumns } from './use-attendance-columns';
import { useRemind } from './use-remind';

export function AttendanceScreen({ navigation, route }: ScreenProps<'Attendance'>): ReactNode {
  const { t } = useTranslation(['dashboard', 'timeline']);
  const figure = attendanceFigure.catch('present').parse(route.params.figure);
  const group = { teamId: route.params.teamId, siteId: route.params.siteId };
  const list = useAttendanceList(figure, group);
  const canRemind = figure === 'notYetIn';
  const columns = useAttendanceColumns(list.data ?? [], canRemind);
  const remindAll = useRemind(group);
  const title = t(`figures.${figure}_other`);
  const remindable = list.data?.filter(({ contact }) => contact?.reminder === 'possible') ?? [];
  const open = ({ personId, date }: AttendanceEntry): void => navigation.navigate('Day', { personId, date });
  const summaryOf = ({ times, shift }: AttendanceEntry): string | null =>
    times.join(' · ') || (shift && t('timeline:scheduled', shift));

  return (
    <TablePage
      label={title}
      header={<PageOpening heading={title} intro={t(`lists.${figure}`)} />}
      columns={columns}
      countText={(count) => t('total', { count })}
      onOpen={open}
      list={list}
      keyOf={({ personId, date }) => personId + date}
      renderItem={(entry, previous) => (
        <>
          <DateBand date={entry.date} previousDate={previous?.date} />
          {entry.contact ? (
            <ContactCard
              entry={entry}
              subtitle={summaryOf(entry)}
              canRemind={canRemind}
              onOpen={() => open(entry)}
            />
          ) : (
            <Card onPress={() => open(entry)}>
              <ItemHeading title={entry.personName} subtitle={summaryOf(entry)}>
                <Icon name="chevron-right" />
              </ItemHeading>
              {entry.status && (
                <Row>
                  <DayChips day={entry} />
                </Row>
              )}
            </Card>
          )}
        </>
      )}
      empty={{ icon: 'account-group-outline', title: t('lists.empty') }}
      actions={canRemind && remindable.length > 1 && <Button {...remindAll}>{t('remind.all')}</Button>}
    />
  );
}
