import { TRAIT_CHART, TRAITS, type Traits, traitShape } from '@batente/domain';
import { fonts, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { useProfileWords } from '../../hooks/profiles';

export interface Series {
  name: string;
  traits: Traits;
  color: string;
  /** Tells lines apart without their colour. */
  dashes?: string;
}

const { width, height, grid, labels, nameSize, scoreSize, scoreDrop } = TRAIT_CHART;

function Outline({ path, series: { color, dashes } }: { path: string; series: Series }): ReactNode {
  return (
    <Path
      d={path}
      fill={color}
      fillOpacity={0.14}
      stroke={color}
      strokeWidth={2.5}
      strokeDasharray={dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** A piece of a series' line, for a legend. */
export function LineSample({ series }: { series: Series }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={32} height={8}>
        <Outline path="M2 4H30" series={series} />
      </Svg>
    </View>
  );
}

/** The five-axis chart. With one person on it, each axis also shows its score. */
export function TraitChart({ series }: { series: Series[] }): ReactNode {
  const { colors } = useTheme();
  const words = useProfileWords();
  const only = series.length === 1 ? series[0] : undefined;
  const spoken = series.map(
    ({ name, traits }) =>
      `${name}: ${TRAITS.map((trait) => `${words.traits[trait]} ${traits[trait].toFixed()}`).join(', ')}`,
  );

  return (
    <View accessible role="img" aria-label={spoken.join('. ')} style={styles.chart}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path d={grid} fill="none" stroke={colors.outline} strokeOpacity={0.4} />
        {series.map((each) => {
          const { path, corners } = traitShape(each.traits);
          return (
            <G key={each.color}>
              <Outline path={path} series={each} />
              {corners.map(({ x, y }, index) => (
                <Circle key={index} cx={x} cy={y} r={4} fill={each.color} />
              ))}
            </G>
          );
        })}
        {labels.map(({ trait, x, y }) => (
          <G key={trait}>
            <Text
              x={x}
              y={only ? y : y + scoreDrop / 3}
              textAnchor="middle"
              fontFamily={fonts.semibold}
              fontSize={nameSize}
              fill={colors.onSurfaceVariant}
            >
              {words.traits[trait]}
            </Text>
            {only && (
              <Text
                x={x}
                y={y + scoreDrop}
                textAnchor="middle"
                fontFamily={fonts.bold}
                fontSize={scoreSize}
                fill={only.color}
              >
                {only.traits[trait].toFixed()}
              </Text>
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: '100%', maxWidth: 440, aspectRatio: width / height, alignSelf: 'center' },
});
