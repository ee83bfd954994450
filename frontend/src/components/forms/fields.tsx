import { errorText } from '@batente/domain';
import { TextInput, type TextInputProps } from '@batente/ui';
import type { ReactNode } from 'react';
import { type Control, type FieldValues, type Path, type RefCallBack, useController } from 'react-hook-form';
import { useLanguage } from '../../i18n/formats';
import { CheckChips, type ChipsProps, ChoiceChips } from './Chips';
import type { ControlProps, DateTimeInputProps, SelectProps } from './control-props';
import { DateTimeInput } from './DateTimeInput';
import type { Mask } from './masks';
import { NumberInput } from './NumberInput';
import { Select } from './Select';
import { Toggle } from './Toggle';

// Each of these ties one input to one value of a form.

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

type FieldProps<Values extends FieldValues, Output, Props> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'error' | 'mode'>;

interface Bound<Value> extends Pick<ControlProps<Value>, 'value' | 'onChange' | 'error'> {
  focusRef: RefCallBack;
}

export function useField<Value, Values extends FieldValues, Output>(
  { control, name }: Binding<Values, Output>,
  emptyValue: Value,
): Bound<Value> {
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name });
  const code = fieldState.error?.message;
  return {
    value: field.value ?? emptyValue,
    onChange: field.onChange,
    error: code && errorText(code, language),
    focusRef: field.ref,
  };
}

export function TextField<V extends FieldValues, O>({
  control,
  name,
  mask = String,
  ...input
}: FieldProps<V, O, TextInputProps> & { mask?: Mask }): ReactNode {
  const { value, onChange, error, focusRef } = useField({ control, name }, '');
  return (
    <TextInput
      ref={focusRef}
      value={mask(value)}
      onChangeText={(text) => onChange(mask(text))}
      error={error}
      {...input}
    />
  );
}

export function NumberField<V extends FieldValues, O>({
  control,
  name,
  ...input
}: FieldProps<V, O, TextInputProps>): ReactNode {
  const { focusRef, ...field } = useField({ control, name }, null as number | null);
  return <NumberInput ref={focusRef} {...field} {...input} />;
}

export function SelectField<V extends FieldValues, O>(props: FieldProps<V, O, SelectProps>): ReactNode {
  return <Select {...props} {...useField(props, '')} />;
}

export function DateField<V extends FieldValues, O>(props: FieldProps<V, O, DateTimeInputProps>): ReactNode {
  return <DateTimeInput mode="date" {...props} {...useField(props, '')} />;
}

export function TimeField<V extends FieldValues, O>(props: FieldProps<V, O, DateTimeInputProps>): ReactNode {
  return <DateTimeInput mode="time" {...props} {...useField(props, '')} />;
}

export function ToggleField<V extends FieldValues, O>(
  props: FieldProps<V, O, ControlProps<boolean>>,
): ReactNode {
  return <Toggle {...props} {...useField(props, false)} />;
}

export function ChoiceField<V extends FieldValues, O>(
  props: FieldProps<V, O, ChipsProps<string, string>>,
): ReactNode {
  return <ChoiceChips {...props} {...useField(props, '')} />;
}

export function ChecksField<V extends FieldValues, O>(
  props: FieldProps<V, O, ChipsProps<string, string[]>>,
): ReactNode {
  return <CheckChips {...props} {...useField(props, [] as string[])} />;
}
