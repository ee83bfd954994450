import { Icon, layout, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Checkable } from '../../components/forms/Checkable';
import type { ControlProps } from '../../components/forms/control-props';
import { Quiet } from '../../components/Quiet';
import type { ExportChoice } from '../../hooks/legal-files';

export function KindCards({
  label,
  kinds,
  value,
  onChange,
}: ControlProps<ExportChoice> & { kinds: ExportChoice[] }): ReactNode {
  const { t } = useTranslation('legalFiles');
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.cards}>
      {kinds.map((kind) => {
        const checked = kind === value;
        return (
          <Checkable
            key={kind}
            role="radio"
            label={`${t(`kinds.${kind}.name`)}. ${t(`kinds.${kind}.text`)}`}
            checked={checked}
            onPress={() => onChange(kind)}
            style={[styles.card, { borderColor: checked ? colors.primary : colors.outlineVariant }]}
          >
            <Icon
              name={checked ? 'radiobox-marked' : 'radiobox-blank'}
              color={checked ? colors.primary : undefined}
            />
            <View style={styles.words}>
              <Text variant="titleSmall">{t(`kinds.${kind}.name`)}</Text>
              <Quiet>{t(`kinds.${kind}.text`)}</Quiet>
            </View>
          </Checkable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 2,
    borderRadius: layout.radius,
  },
  words: { flex: 1 },
});
