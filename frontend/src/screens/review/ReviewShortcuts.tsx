import { Icon, useIsDesktop, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { useBlockedCount } from '../../hooks/review';
import { useScreenNavigation } from '../../navigation/screen';

export function ReviewShortcuts(): ReactNode {
  const { t } = useTranslation('review');
  const { colors, tones } = useTheme();
  const navigation = useScreenNavigation();
  const isDesktop = useIsDesktop();
  const shortcuts = [
    {
      screen: 'BlockedPeople',
      icon: 'account-lock-outline',
      label: t('blocked.title'),
      count: useBlockedCount(),
    },
    { screen: 'RejectedPunches', icon: 'clock-remove-outline', label: t('rejected.title'), count: 0 },
    { screen: 'LedgerCheck', icon: 'shield-check-outline', label: t('check.title'), count: 0 },
  ] as const;

  return (
    <View style={styles.strip}>
      {shortcuts.map(({ screen, icon, label, count }) => {
        const color = count ? tones.error.ink : colors.primary;
        return (
          <Card
            key={screen}
            onPress={() => navigation.navigate(screen)}
            style={[styles.tile, isDesktop && styles.wide]}
          >
            <Icon name={icon} size={24} color={color} />
            <Text variant="labelLarge" style={[styles.label, { color }]}>
              {count ? `${label} (${count})` : label}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 8 },
  tile: { flex: 1, alignItems: 'center', gap: 2, padding: 8 },
  wide: { flexDirection: 'row', justifyContent: 'center', gap: 8, minHeight: 56 },
  label: { flexShrink: 1, maxWidth: '100%', textAlign: 'center' },
});
