import { layout, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

/** How many rows are selected, and the buttons that act on them. */
export function SelectionBar({
  count,
  style,
  children,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation('table');
  const { ink, fill } = useTheme().tones.info;
  return (
    <View role="region" aria-label={t('selection')} style={[styles.bar, { backgroundColor: fill }, style]}>
      <Text role="status" variant="titleSmall" style={{ color: ink }}>
        {t('selected', { count })}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingLeft: layout.gap,
  },
});
