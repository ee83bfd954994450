import type { KeyboardEvent, ReactNode, Ref } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface Props {
  role: 'switch' | 'checkbox' | 'radio';
  label: string;
  checked: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  tabIndex?: 0 | -1;
  children: ReactNode;
}

/** Anything that is on or off, for touch, keyboard and screen reader alike. */
export function Checkable({ role, label, checked, onPress, children, ...view }: Props): ReactNode {
  // React Native for Web answers the space bar only on buttons.
  const spaceBar = {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <TouchableRipple
      role={role}
      aria-label={label}
      aria-checked={checked}
      borderless
      onPress={() => onPress()}
      {...view}
      {...spaceBar}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
