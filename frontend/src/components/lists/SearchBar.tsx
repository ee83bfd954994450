import { fonts, Icon, useTheme } from '@batente/ui';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '../IconButton';

export function SearchBar({
  label,
  value,
  onChange,
  ref,
}: {
  label: string;
  value: string;
  onChange(text: string): void;
  ref?: Ref<TextInput>;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChange}
        maxLength={120}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          styles.input,
          { backgroundColor: colors.surfaceVariant, color: colors.onSurface, paddingRight: value ? 48 : 12 },
        ]}
      />
      <View style={styles.magnifier}>
        <Icon name="magnify" size={22} />
      </View>
      {value ? (
        <View style={styles.clear}>
          <IconButton icon="close" label={t('clear')} onPress={() => onChange('')} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center' },
  input: { minHeight: 48, paddingLeft: 44, borderRadius: 24, fontFamily: fonts.regular, fontSize: 16 },
  magnifier: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
});
