import { useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** Each runs from the chin up to the forehead. */
const HALVES = ['M150 340A110 145 0 0 0 150 50', 'M150 340A110 145 0 0 1 150 50'];
const HALF_LENGTH = 403;
const OVAL = HALVES.join('');

/** Dims the picture around the face. Its rim fills as the head turns, which shows from the corner of the eye. */
export function FaceOval({ turn }: { turn: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg viewBox="0 0 300 400" width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Path d={`M0 0h300v400H0Z${OVAL}`} fillRule="evenodd" fill={colors.backdrop} />
      <Path d={OVAL} fill="none" stroke={colors.onFrame} strokeWidth={3} />
      {turn > 0 &&
        HALVES.map((half) => (
          <Path
            key={half}
            d={half}
            fill="none"
            stroke={colors.primary}
            strokeWidth={9}
            strokeLinecap="round"
            strokeDasharray={[turn * HALF_LENGTH, HALF_LENGTH]}
          />
        ))}
    </Svg>
  );
}
