import { canClockIn, isoDate, wallClock } from '@batente/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/layouts/Row';
import { FilterButton } from '../../components/lists/FilterButton';
import { ListPage } from '../../components/lists/ListPage';
import { monthUpTo, PeriodFilter } from '../../components/lists/PeriodFilter';
import { PersonPicker } from '../../components/modals/PersonPicker';
import { type TimelineDay, useDays } from '../../hooks/days';
import { usePerson } from '../../hooks/people';
import { useOwnZone } from '../../hooks/punches';
import { useServerNow } from '../../hooks/time';
import type { ScreenProps } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { DayRow } from './DayRow';
import { PeriodTotals } from './PeriodTotals';

const isWorthARow = ({ employed, imported, marks, unlisted }: TimelineDay): boolean =>
  employed || imported || marks.length + unlisted.length > 0;

export function TimelineScreen({ navigation, route: { params } }: ScreenProps<'Timeline'>): ReactNode {
  const { t } = useTranslation(['timeline', 'common']);
  const { person: viewer } = useAccount();
  const [picking, setPicking] = useState(false);
  const today = wallClock(useOwnZone(), useServerNow()).date;

  const isHr = viewer.role === 'hr';
  const personId = (isHr && params?.personId) || (canClockIn(viewer) ? viewer.id : undefined);
  const chosen = usePerson(isHr ? personId : undefined).data;
  const to = isoDate.catch(today).parse(params?.to);
  const period = { from: isoDate.catch(monthUpTo(to).from).parse(params?.from), to };
  const listed = useDays(personId, period);
  const days = personId ? listed.data?.filter(isWorthARow) : [];
  const pick = (): void => setPicking(true);

  return (
    <>
      <ListPage
        list={{ ...listed, data: days }}
        keyOf={(day) => day.date}
        renderItem={(day) => (
          <DayRow
            day={day}
            isToday={day.date === today}
            onPress={() => navigation.navigate('Day', { personId: day.personId, date: day.date })}
          />
        )}
        empty={
          personId
            ? {
                icon: 'calendar-blank-outline',
                title: t('empty.title'),
                text: t(chosen && !canClockIn(chosen) ? 'empty.noNumber' : 'empty.text'),
              }
            : {
                icon: 'account-search-outline',
                title: t('nobody.title'),
                text: t('nobody.text'),
                action: { label: t('nobody.action'), onPress: pick },
              }
        }
      >
        {personId && (
          <Row>
            {isHr && (
              <FilterButton
                icon="account-outline"
                name={t('common:roles.employee')}
                value={chosen?.name ?? '…'}
                onPress={pick}
              />
            )}
            <PeriodFilter value={period} onChange={(dates) => navigation.setParams(dates)} />
          </Row>
        )}
        {listed.isWhole && days && days.length > 0 && <PeriodTotals days={days} />}
      </ListPage>
      {picking && (
        <PersonPicker
          onClose={() => setPicking(false)}
          onPick={({ id }) => {
            setPicking(false);
            navigation.setParams({ personId: id });
          }}
        />
      )}
    </>
  );
}
