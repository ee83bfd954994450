import {
  addDays,
  type AttendanceCounts,
  type DashboardGroup,
  formatDateRange,
  payrollPeriodOf,
} from '@batente/domain';
import { Icon } from '@batente/ui';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { useActiveClosings } from '../../hooks/closings';
import { usePendingJustificationCount } from '../../hooks/justifications';
import { useToday } from '../../hooks/time';
import { useScreenNavigation } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';

function Shortcut({
  onPress,
  ...heading
}: ComponentProps<typeof ItemHeading> & { onPress(): void }): ReactNode {
  return (
    <Card onPress={onPress} style={{ paddingVertical: 10 }}>
      <ItemHeading {...heading}>
        <Icon name="chevron-right" />
      </ItemHeading>
    </Card>
  );
}

export function JustificationsShortcut(): ReactNode {
  const { t } = useTranslation('justifications');
  const navigation = useScreenNavigation();
  const count = usePendingJustificationCount();
  if (count === undefined) return null;
  return (
    <Shortcut
      icon="text-box-check-outline"
      tone={count > 0 ? 'warning' : 'success'}
      title={count > 0 ? t('waiting', { count }) : t('empty.pending')}
      onPress={() => navigation.navigate('Justifications')}
    />
  );
}

export function RotaShortcut({ group }: { group: DashboardGroup }): ReactNode {
  const { t } = useTranslation('rota');
  const navigation = useScreenNavigation();
  return (
    <Shortcut
      icon="calendar-account-outline"
      title={t('title')}
      onPress={() => navigation.navigate('Rota', group)}
    />
  );
}

/** Shown while the period that ended last is open, and someone worked in it on one of the recent days. */
export function ClosingShortcut({ recentDays }: { recentDays: AttendanceCounts[] }): ReactNode {
  const { t } = useTranslation('dashboard');
  const navigation = useScreenNavigation();
  const { cutOffDay = null } = useAccount().company;
  const { from, to } = payrollPeriodOf(addDays(payrollPeriodOf(useToday(), cutOffDay).from, -1), cutOffDay);
  const isOpen = useActiveClosings()?.every((closing) => closing.to < to);
  if (!isOpen || !recentDays.some(({ date, present }) => date <= to && present > 0)) return null;
  return (
    <Shortcut
      icon="calendar-lock-outline"
      tone="warning"
      title={t('periodToClose')}
      subtitle={formatDateRange(from, to)}
      onPress={() => navigation.navigate('Closing')}
    />
  );
}
