import { Icon, type IconName, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Enlargeable } from './Enlargeable';

interface Props {
  name: string;
  preview: { uri: string } | { icon: IconName };
  actions: ReactNode;
  /** Shown below the name. */
  children: ReactNode;
}

export function FileRow({ name, preview, actions, children }: Props): ReactNode {
  const { colors } = useTheme();
  const tile = [styles.tile, { backgroundColor: colors.surfaceVariant }];
  return (
    <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
      {'uri' in preview ? (
        <Enlargeable name={name} uri={preview.uri}>
          <Image source={preview} resizeMethod="resize" style={tile} />
        </Enlargeable>
      ) : (
        <View style={tile}>
          <Icon name={preview.icon} size={28} color={colors.primary} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="titleSmall" numberOfLines={2}>
          {name}
        </Text>
        {children}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 8, borderWidth: 1, borderRadius: 8 },
  tile: { width: 52, height: 52, borderRadius: 8, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row' },
});
