import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutTiles } from '../../components/lists/ShortcutTiles';
import { useBlockedCount, useLookalikeCount, useRejectedCount } from '../../hooks/punch-history';
import { CountBadge } from '../../navigation/CountBadge';
import { useScreenNavigation } from '../../navigation/screen';

const SHORTCUTS = [
  {
    screen: 'BlockedPeople',
    icon: 'account-lock-outline',
    title: 'blocked.title',
    useCount: useBlockedCount,
  },
  {
    screen: 'RejectedPunches',
    icon: 'clock-remove-outline',
    title: 'rejected.title',
    useCount: useRejectedCount,
  },
  {
    screen: 'FaceAlerts',
    icon: 'account-alert-outline',
    title: 'face:alerts.title',
    useCount: useLookalikeCount,
  },
  { screen: 'LedgerCheck', icon: 'shield-check-outline', title: 'check.title', useCount: null },
] as const;

export function ReviewShortcuts(): ReactNode {
  const { t } = useTranslation(['punchHistory', 'face']);
  const navigation = useScreenNavigation();
  return (
    <ShortcutTiles
      tiles={SHORTCUTS.map(({ screen, icon, title, useCount }) => ({
        icon,
        label: t(title),
        badge: useCount && <CountBadge useCount={useCount} />,
        onPress: () => navigation.navigate(screen),
      }))}
    />
  );
}
