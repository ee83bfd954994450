import { Icon, type IconName, useIsDesktop, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../layouts/Card';

interface Tile {
  icon: IconName;
  label: string;
  badge?: ReactNode;
  onPress(): void;
}

/** The ways to a few related screens, two to a line on a phone. */
export function ShortcutTiles({ tiles }: { tiles: Tile[] }): ReactNode {
  const color = useTheme().colors.primary;
  const isDesktop = useIsDesktop();
  return (
    <View style={styles.tiles}>
      {tiles.map(({ icon, label, badge, onPress }) => (
        <Card key={label} onPress={onPress} style={[styles.tile, isDesktop && styles.wide]}>
          <View style={styles.mark}>
            <Icon name={icon} size={24} color={color} />
            {badge}
          </View>
          <Text variant="labelLarge" style={[styles.label, { color }]}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, flexBasis: 130, alignItems: 'center', gap: 2, padding: 8, paddingHorizontal: 4 },
  wide: { flexBasis: 220, flexDirection: 'row', justifyContent: 'center', gap: 8, minHeight: 56 },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1, maxWidth: '100%', textAlign: 'center' },
});
