import { type AttendanceEntry, attendanceFigure } from '@batente/domain';
import { Icon } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { DateBand } from '../../components/lists/DateBand';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { ListPage } from '../../components/lists/ListPage';
import { useAttendanceList } from '../../hooks/attendance';
import type { ScreenProps } from '../../navigation/screen';
import { DayChips } from '../days/DayChips';

export function AttendanceScreen({ navigation, route }: ScreenProps<'Attendance'>): ReactNode {
  const { t } = useTranslation(['dashboard', 'timeline']);
  const figure = attendanceFigure.catch('present').parse(route.params.figure);
  const summaryOf = ({ times, shift }: AttendanceEntry): string | null =>
    times.join(' · ') || (shift && t('timeline:scheduled', shift));

  return (
    <ListPage
      heading={t(`figures.${figure}`)}
      intro={t(`lists.${figure}`)}
      list={useAttendanceList(figure)}
      keyOf={({ personId, date }) => personId + date}
      renderItem={(entry, previous) => (
        <>
          <DateBand date={entry.date} previousDate={previous?.date} />
          <Card onPress={() => navigation.navigate('Day', { personId: entry.personId, date: entry.date })}>
            <ItemHeading title={entry.personName} subtitle={summaryOf(entry)}>
              <Icon name="chevron-right" />
            </ItemHeading>
            {entry.status && (
              <Row>
                <DayChips day={entry} />
              </Row>
            )}
          </Card>
        </>
      )}
      empty={{ icon: 'account-group-outline', title: t('lists.empty') }}
    />
  );
}
