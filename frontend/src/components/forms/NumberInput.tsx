import { TextInput, type TextInputProps } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { parseWholeNumber } from './whole-number';

interface Props extends Omit<TextInputProps, 'value' | 'onChange'> {
  value: number | null;
  onChange(value: number | null): void;
}

/** For a whole number, which may be typed as "1.000". An empty field is null. */
export function NumberInput({ value, onChange, ...input }: Props): ReactNode {
  const [typed, setTyped] = useState('');

  function type(text: string): void {
    setTyped(text);
    onChange(parseWholeNumber(text));
  }
  const text = Object.is(parseWholeNumber(typed), value) ? typed : String(value ?? '');
  return <TextInput inputMode="numeric" value={text} onChangeText={type} {...input} />;
}
