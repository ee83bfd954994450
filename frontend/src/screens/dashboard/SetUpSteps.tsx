import type { TodaysAttendance } from '@batente/domain';
import { Icon } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TouchableRipple } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { useScreenNavigation } from '../../navigation/screen';

const STEPS = [
  { step: 'sites', form: 'NewSite', list: 'Sites', icon: 'map-marker-outline' },
  { step: 'schedules', form: 'NewSchedule', list: 'Schedules', icon: 'calendar-clock-outline' },
  // An empty list of employees offers both the form and the spreadsheet.
  { step: 'employees', form: 'Employees', list: 'Employees', icon: 'account-group-outline' },
] as const;

/** Shows the steps that `done` names. */
export function SetUpSteps({ done }: { done: Partial<TodaysAttendance['setUp']> }): ReactNode {
  const { t } = useTranslation('dashboard');
  const navigation = useScreenNavigation();
  return (
    <Card title={t('setUp.title')}>
      {STEPS.filter(({ step }) => step in done).map(({ step, form, list, icon }) => (
        <TouchableRipple
          key={step}
          role="button"
          onPress={() => navigation.navigate(done[step] ? list : form)}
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
