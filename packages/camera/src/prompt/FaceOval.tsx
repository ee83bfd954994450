import type { TurnSide } from '@batente/domain';
import { useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

/** Each runs from the chin up to the forehead. */
const HALVES = ['M150 340A110 145 0 0 0 150 50', 'M150 340A110 145 0 0 1 150 50'];
const HALF_LENGTH = 403;
const OVAL = HALVES.join('');
const LEFT_ARROW = 'M10 195L70 133V168H122V222H70V257Z';
const FLIP = 'translate(300 0) scale(-1 1)';

/**
 * Dims the picture around the face, with an arrow at the side to turn to. The preview is a mirror, so the
 * screen's left is the person's. The rim fills as the head turns, which shows from the corner of the eye.
 */
export function FaceOval({ turn, arrow }: { turn: number; arrow: TurnSide | null }): ReactNode {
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
      {arrow && (
        <G transform={arrow === 'right' ? FLIP : undefined}>
          <Path
            testID="turn-arrow"
            d={LEFT_ARROW}
            fill={colors.onFrame}
            stroke={colors.frame}
            strokeWidth={6}
            strokeLinejoin="round"
          />
        </G>
      )}
    </Svg>
  );
}
