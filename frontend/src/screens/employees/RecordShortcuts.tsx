import { canClockIn, type Person } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutTiles } from '../../components/lists/ShortcutTiles';
import { useScreenNavigation } from '../../navigation/screen';

const ATTENDANCE_RECORDS = [
  { screen: 'Timeline', icon: 'calendar-month-outline', title: 'timeline:title' },
  { screen: 'PunchHistory', icon: 'history', title: 'punchHistory:title' },
  { screen: 'Leaves', icon: 'beach', title: 'leaves:title' },
] as const;

const PERSONAL_RECORDS = [
  { screen: 'Documents', icon: 'folder-account-outline', title: 'documents:title' },
  { screen: 'PersonProfile', icon: 'card-account-details-outline', title: 'candidates:profile' },
  { screen: 'AuditLog', icon: 'clipboard-text-clock-outline', title: 'audit:title' },
] as const;

export function RecordShortcuts({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation(['timeline', 'punchHistory', 'documents', 'candidates', 'leaves', 'audit']);
  const navigation = useScreenNavigation();
  const records = [...(canClockIn(person) ? ATTENDANCE_RECORDS : []), ...PERSONAL_RECORDS];
  return (
    <ShortcutTiles
      tiles={records.map(({ screen, icon, title }) => ({
        icon,
        label: t(title),
        onPress: () => navigation.push(screen, { personId: person.id }),
      }))}
    />
  );
}
