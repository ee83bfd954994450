import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPage } from '../../components/lists/ListPage';
import { PunchCard } from '../../components/punches/PunchCard';
import { usePunches } from '../../hooks/punches';
import { useToday } from '../../hooks/time';
import { useFormats } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/screen';

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>): ReactNode {
  const { t } = useTranslation('dashboard');
  const today = useToday();
  return (
    <ListPage
      heading={useFormats().longDate(today)}
      intro={t('todaysPunches')}
      list={usePunches({ from: today, to: today })}
      keyOf={(punch) => punch.id}
      renderItem={(punch) => (
        <PunchCard punch={punch} onPress={() => navigation.navigate('Receipt', { id: punch.id })} />
      )}
      empty={{ icon: 'clock-outline', title: t('noPunches') }}
    />
  );
}
