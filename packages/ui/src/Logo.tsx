import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

/** A lower-case b whose bowl is a clock, with hands that make a tick. */
export function Logo({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M13 6v33" strokeWidth={7} />
        <Circle cx={32} cy={39} r={19} strokeWidth={7} />
        <Path d="m24.5 39.5 5.5 5.5 10-11.5" strokeWidth={5} />
      </G>
    </Svg>
  );
}
