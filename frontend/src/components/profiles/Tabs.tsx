import { layout, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Checkable } from '../forms/Checkable';
import type { Option } from '../forms/control-props';

interface Props<Value extends string> {
  value: Value;
  options: Option<Value>[];
  onChange(value: NoInfer<Value>): void;
}

/** Chooses which part of a page is shown. */
export function Tabs<Value extends string>({ value, options, onChange }: Props<Value>): ReactNode {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('show')}
      style={[styles.tabs, { borderColor: colors.outlineVariant }]}
    >
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Checkable
            key={option.value}
            role="radio"
            label={option.label}
            checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.tab, { borderColor: checked ? colors.primary : 'transparent' }]}
          >
            <Text variant="titleSmall" style={{ color: checked ? colors.primary : colors.onSurfaceVariant }}>
              {option.label}
            </Text>
          </Checkable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1 },
  tab: {
    flexGrow: 1,
    minHeight: layout.target + 3,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
  },
});
