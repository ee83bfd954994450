import { Icon, type IconName, layout, type Tone, useIsDesktop, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useLanguage } from '../../i18n/formats';
import { Checkable } from '../forms/Checkable';

interface Props<Choice> {
  label: string;
  tiles: { value: Choice; label: string; count: number | undefined; tone: Tone; icon: IconName }[];
  value: Choice | undefined;
  onChange(choice: Choice): void;
}

/** Each count is also the filter that shows what it counts. The label comes first, so it needs no singular. */
export function CountTiles<Choice extends string>({
  label,
  tiles,
  value,
  onChange,
}: Props<Choice>): ReactNode {
  const { colors, tones } = useTheme();
  const language = useLanguage();
  const flexBasis = useIsDesktop() ? 110 : '30%';
  return (
    <View role="radiogroup" aria-label={label} style={styles.tiles}>
      {tiles.map((tile) => {
        const { ink, fill } = tones[tile.tone];
        const count = tile.count?.toLocaleString(language) ?? '–';
        const checked = tile.value === value;
        const look = checked
          ? { backgroundColor: fill, borderColor: ink, boxShadow: `0 0 0 1px ${ink}` }
          : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
        return (
          <Checkable
            key={tile.value}
            role="radio"
            label={`${tile.label}: ${count}`}
            checked={checked}
            onPress={() => onChange(tile.value)}
            style={[styles.tile, look, { flexBasis }]}
          >
            <Text variant="labelMedium">{tile.label}</Text>
            <View style={styles.figure}>
              <Text variant="titleMedium" style={{ color: ink, fontSize: 18 }}>
                {count}
              </Text>
              <Icon name={tile.icon} size={18} color={ink} />
            </View>
          </Checkable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: 10,
    borderWidth: 1,
    borderRadius: layout.radius,
  },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
