import { Icon, useIsDesktop, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { useBlockedCount, useLookalikeCount, useRejectedCount } from '../../hooks/punch-history';
import { CountBadge } from '../../navigation/CountBadge';
import { useScreenNavigation } from '../../navigation/screen';

const SHORTCUTS = [
  { screen: 'BlockedPeople', icon: 'account-lock-outline', title: 'blocked.title' },
  { screen: 'RejectedPunches', icon: 'clock-remove-outline', title: 'rejected.title' },
  { screen: 'FaceAlerts', icon: 'account-alert-outline', title: 'face:alerts.title' },
  { screen: 'LedgerCheck', icon: 'shield-check-outline', title: 'check.title' },
] as const;

export function ReviewShortcuts(): ReactNode {
  const { t } = useTranslation(['punchHistory', 'face']);
  const color = useTheme().colors.primary;
  const navigation = useScreenNavigation();
  const isDesktop = useIsDesktop();
  return (
    <View style={styles.strip}>
      {SHORTCUTS.map(({ screen, icon, title }) => (
        <Card
          key={screen}
          onPress={() => navigation.navigate(screen)}
          style={[styles.tile, isDesktop && styles.wide]}
        >
          <View style={styles.mark}>
            <Icon name={icon} size={24} color={color} />
            {screen === 'BlockedPeople' && <CountBadge useCount={useBlockedCount} />}
            {screen === 'RejectedPunches' && <CountBadge useCount={useRejectedCount} />}
            {screen === 'FaceAlerts' && <CountBadge useCount={useLookalikeCount} />}
          </View>
          <Text variant="labelLarge" style={[styles.label, { color }]}>
            {t(title)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, flexBasis: 130, alignItems: 'center', gap: 2, padding: 8 },
  wide: { flexDirection: 'row', justifyContent: 'center', gap: 8, minHeight: 56 },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1, maxWidth: '100%', textAlign: 'center' },
});
