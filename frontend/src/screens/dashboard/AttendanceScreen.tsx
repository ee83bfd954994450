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
import { ContactCard, RemindButton } from './ContactCard';

export function AttendanceScreen({ navigation, route }: ScreenProps<'Attendance'>): ReactNode {
  const { t } = useTranslation(['dashboard', 'timeline']);
  const figure = attendanceFigure.catch('present').parse(route.params.figure);
  const group = { teamId: route.params.teamId, siteId: route.params.siteId };
  const list = useAttendanceList(figure, group);
  const remindable = list.data?.filter(({ contact }) => contact?.reminder === 'possible') ?? [];
  const open = ({ personId, date }: AttendanceEntry): void => navigation.navigate('Day', { personId, date });
  const summaryOf = ({ times, shift }: AttendanceEntry): string | null =>
    times.join(' · ') || (shift && t('timeline:scheduled', shift));

  return (
    <ListPage
      heading={t(`figures.${figure}_other`)}
      intro={t(`lists.${figure}`)}
      list={list}
      keyOf={({ personId, date }) => personId + date}
      renderItem={(entry, previous) => (
        <>
          <DateBand date={entry.date} previousDate={previous?.date} />
          {entry.contact ? (
            <ContactCard
              entry={entry}
              contact={entry.contact}
              subtitle={summaryOf(entry)}
              canRemind={figure === 'notYetIn'}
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
    >
      {figure === 'notYetIn' && remindable.length > 1 && (
        <RemindButton request={group} kind="filled">
          {t('remind.all')}
        </RemindButton>
      )}
    </ListPage>
  );
}
