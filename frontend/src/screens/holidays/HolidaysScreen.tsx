import type { Holiday } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconButton } from '../../components/IconButton';
import { Card } from '../../components/layouts/Card';
import { PageOpening } from '../../components/layouts/Page';
import { Row } from '../../components/layouts/Row';
import { ListPage } from '../../components/lists/ListPage';
import { Quiet } from '../../components/Quiet';
import { useDeleteHoliday, useHolidays } from '../../hooks/holidays';
import { useMessages } from '../../hooks/messages';
import { useSites } from '../../hooks/sites';
import { useToday } from '../../hooks/time';
import type { ScreenProps } from '../../navigation/screen';
import { DateColumn } from '../days/DateColumn';

export function HolidaysScreen({ navigation, route }: ScreenProps<'Holidays'>): ReactNode {
  const { t } = useTranslation(['holidays', 'common']);
  const { confirm, showToast } = useMessages();
  const thisYear = Number(useToday().slice(0, 4));
  const year = Number(route.params?.year) || thisYear;
  const sites = useSites().data;
  const deleteHoliday = useDeleteHoliday();
  const turnTo = (other: number): void => navigation.setParams({ year: String(other) });

  function scopeOf({ id, siteIds }: Holiday): string {
    if (siteIds.length === 0) return t(id ? 'everyone' : 'national');
    const names = sites?.filter((site) => siteIds.includes(site.id)).map(({ name }) => name);
    return names?.join(', ') || t('someSites');
  }

  async function askToDelete({ id, name }: Holiday): Promise<void> {
    const question = {
      title: t('deleteTitle', { name }),
      text: t('deleteQuestion'),
      confirmLabel: t('common:delete'),
    };
    if (id && (await confirm({ ...question, destructive: true })))
      deleteHoliday.mutate({ params: { id } }, { onSuccess: () => showToast(t('deleted')) });
  }

  return (
    <ListPage
      intro={t('intro')}
      list={useHolidays(year)}
      keyOf={({ id, date, name }) => id ?? date + name}
      renderItem={(holiday) => (
        <Card>
          <DateColumn date={holiday.date}>
            <Row>
              <View style={{ flex: 1 }}>
                <Text variant="titleMedium">{holiday.name}</Text>
                <Quiet>{scopeOf(holiday)}</Quiet>
              </View>
              {holiday.id && (
                <IconButton
                  icon="delete-outline"
                  label={t('delete', { name: holiday.name })}
                  onPress={() => askToDelete(holiday)}
                />
              )}
            </Row>
          </DateColumn>
        </Card>
      )}
      empty={{ icon: 'calendar-star', title: t('empty') }}
      add={{ label: t('add'), onPress: () => navigation.navigate('NewHoliday') }}
    >
      <Row>
        <IconButton icon="chevron-left" label={t('previousYear')} onPress={() => turnTo(year - 1)} />
        <PageOpening heading={String(year)} />
        <IconButton icon="chevron-right" label={t('nextYear')} onPress={() => turnTo(year + 1)} />
      </Row>
    </ListPage>
  );
}
