import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

interface Props {
  /** For screen readers. Leave it out where words beside the spinner say what is going on. */
  label?: string;
  large?: boolean;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

/** The platform's own. In a browser, Paper's is drawn by JavaScript at each frame, which slows the work that it waits for. */
export function Spinner({ label, large, color, style }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      size={large ? 'large' : 'small'}
      color={color ?? colors.primary}
      style={style}
    />
  );
}
