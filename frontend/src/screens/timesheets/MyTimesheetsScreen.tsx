import { formatDateRange, payrollPeriodOf } from '@batente/domain';
import { ButtonRow } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPage } from '../../components/lists/ListPage';
import { useToday } from '../../hooks/time';
import { useAcknowledgements } from '../../hooks/timesheets';
import type { ScreenProps } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { AcknowledgementCard } from './AcknowledgementCard';
import { TimesheetPdfButton } from './TimesheetPdfButton';

export function MyTimesheetsScreen({ navigation }: ScreenProps<'MyTimesheets'>): ReactNode {
  const { t } = useTranslation('timesheets');
  const { person, company } = useAccount();
  return (
    <ListPage
      intro={t('mine.intro')}
      list={useAcknowledgements({ personId: person.id })}
      keyOf={({ closingId }) => closingId}
      renderItem={(item) => <AcknowledgementCard title={formatDateRange(item.from, item.to)} item={item} />}
      empty={{
        icon: 'file-sign',
        title: t('mine.empty'),
        text: t('mine.emptyText'),
        action: { label: t('mine.openTimeline'), onPress: () => navigation.navigate('Timeline') },
      }}
    >
      <ButtonRow>
        <TimesheetPdfButton
          personId={person.id}
          {...payrollPeriodOf(useToday(), company.cutOffDay ?? null)}
          label={t('mine.draft')}
        />
      </ButtonRow>
    </ListPage>
  );
}
