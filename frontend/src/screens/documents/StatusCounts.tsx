import { DOCUMENT_FILTERS, type DocumentCounts } from '@batente/domain';
import { Icon, layout, useIsDesktop, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Checkable } from '../../components/forms/Checkable';
import { useLanguage } from '../../i18n/formats';
import { STATUS_LOOKS } from './statuses';

export type Shown = keyof DocumentCounts;

const LOOKS = { ...STATUS_LOOKS, all: { tone: 'neutral', icon: 'folder-outline' } } as const;

interface Props {
  counts: DocumentCounts | undefined;
  value: Shown;
  onChange(shown: Shown): void;
}

/** Each count is also the filter that shows what it counts. */
export function StatusCounts({ counts, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('documents');
  const { colors, tones } = useTheme();
  const language = useLanguage();
  const flexBasis = useIsDesktop() ? 120 : '30%';
  return (
    <View role="radiogroup" aria-label={t('show')} style={styles.tiles}>
      {[...DOCUMENT_FILTERS, 'all' as const].map((shown) => {
        const { ink, fill } = tones[LOOKS[shown].tone];
        const label = t(`filters.${shown}`);
        const count = counts?.[shown].toLocaleString(language) ?? '–';
        const checked = shown === value;
        const look = checked
          ? { backgroundColor: fill, borderColor: ink, boxShadow: `0 0 0 1px ${ink}` }
          : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
        return (
          <Checkable
            key={shown}
            role="radio"
            label={`${label}: ${count}`}
            checked={checked}
            onPress={() => onChange(shown)}
            style={[styles.tile, look, { flexBasis }]}
          >
            <View style={styles.figure}>
              <Text variant="titleMedium" style={{ color: ink, fontSize: 18 }}>
                {count}
              </Text>
              <Icon name={LOOKS[shown].icon} size={18} color={ink} />
            </View>
            <Text variant="labelMedium">{label}</Text>
          </Checkable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, padding: 10, borderWidth: 1, borderRadius: layout.radius },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
