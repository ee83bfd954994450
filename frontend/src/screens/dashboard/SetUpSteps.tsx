import type { TodaysAttendance } from '@batente/domain';
import { Icon } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TouchableRipple } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { useScreenNavigation } from '../../navigation/screen';

const STEPS = [
  { step: 'sites', screen: 'Sites', icon: 'map-marker-outline' },
  { step: 'schedules', screen: 'Schedules', icon: 'calendar-clock-outline' },
  { step: 'employees', screen: 'Employees', icon: 'account-group-outline' },
] as const;

export function SetUpSteps({ done }: { done: TodaysAttendance['setUp'] }): ReactNode {
  const { t } = useTranslation('dashboard');
  const navigation = useScreenNavigation();
  return (
    <Card title={t('setUp.title')}>
      {STEPS.map(({ step, screen, icon }) => (
        <TouchableRipple
          key={step}
          role="button"
          onPress={() => navigation.navigate(screen)}
          style={{ paddingVertical: 4 }}
        >
          <ItemHeading
            title={t(`setUp.${step}.title`)}
            subtitle={t(done[step] ? 'setUp.done' : `setUp.${step}.text`)}
            icon={done[step] ? 'check' : icon}
            tone={done[step] ? 'success' : 'info'}
          >
            <Icon name="chevron-right" />
          </ItemHeading>
        </TouchableRipple>
      ))}
    </Card>
  );
}
