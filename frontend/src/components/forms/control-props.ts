import type { RefCallBack } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';

/** What every input takes, on every platform. */
export interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: NoInfer<Value>): void;
  error?: string;
  hint?: string;
  /** Lets a form bring the input into view when it has an error. */
  focusRef?: RefCallBack;
  style?: StyleProp<ViewStyle>;
}

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export interface SelectProps extends ControlProps<string> {
  options: Option[];
}

/** The value is "2026-12-07" or "08:00", and empty while unset. */
export interface DateTimeInputProps extends ControlProps<string> {
  mode: 'date' | 'time';
  /** A fuller name for screen readers, where several fields share one label. */
  spokenLabel?: string;
}
