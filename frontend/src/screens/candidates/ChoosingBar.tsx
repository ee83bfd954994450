import { Button, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column } from '../../components/layouts/Page';
import { useScreenNavigation } from '../../navigation/screen';
import { MAX_COMPARED } from './CompareScreen';

/** Stands below the cards on a phone, while people are being chosen for a comparison. */
export function ChoosingBar({ chosen, onCancel }: { chosen: string[]; onCancel(): void }): ReactNode {
  const { t } = useTranslation(['candidates', 'common']);
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const navigation = useScreenNavigation();
  return (
    <View
      role="region"
      aria-label={t('compare.title')}
      style={{
        backgroundColor: colors.surface,
        borderColor: colors.outlineVariant,
        borderTopWidth: 1,
        paddingBottom: bottom,
      }}
    >
      <View style={[column, styles.bar]}>
        <Text variant="labelLarge" aria-live="polite" style={{ flex: 1 }}>
          {t('compare.chosen', { number: chosen.length, most: MAX_COMPARED })}
        </Text>
        <Button kind="text" onPress={onCancel}>
          {t('common:cancel')}
        </Button>
        <Button
          disabled={chosen.length < 2}
          onPress={() => navigation.navigate('CompareCandidates', { ids: chosen.join() })}
        >
          {t('compare.title')}
        </Button>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 12 },
});
