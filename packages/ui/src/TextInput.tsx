import type { ComponentProps, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';
import { FieldNote } from './FieldNote';
import { useTheme } from './theme';

export interface TextInputProps extends Omit<
  ComponentProps<typeof PaperTextInput>,
  'error' | 'label' | 'style'
> {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextInput({ label, error, hint, style, ...input }: TextInputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={style}>
      <PaperTextInput
        mode="outlined"
        label={label}
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        outlineStyle={{ borderRadius: 8 }}
        style={{ backgroundColor: input.readOnly ? colors.background : colors.surface }}
        contentStyle={[{ minWidth: 0 }, input.multiline && { minHeight: 96 }]}
        {...input}
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}
