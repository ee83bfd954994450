import { useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormats } from '../../i18n/formats';

/** Heads the first item of each date in a list. */
export function DateBand({
  date,
  previousDate,
}: {
  date: string;
  previousDate: string | undefined;
}): ReactNode {
  const { colors } = useTheme();
  const { longDate } = useFormats();
  if (date === previousDate) return null;
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="titleSmall"
      style={[styles.band, { backgroundColor: colors.surfaceVariant }]}
    >
      {longDate(date)}
    </Text>
  );
}

const styles = StyleSheet.create({
  band: {
    marginTop: 4,
    marginBottom: 10,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 8,
    overflow: 'hidden',
  },
});
