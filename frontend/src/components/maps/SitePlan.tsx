import type { Fix, Site } from '@batente/domain';
import { fonts, layout, useTheme } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { useFormats } from '../../i18n/formats';

const METRES_PER_DEGREE = 111_320;
const MARGIN = 28;
const GRID_STEP = 32;
const PIN = 'M0 0C-3-8-11-13-11-21a11 11 0 0 1 22 0C11-13 3-8 0 0Z';

interface Props {
  site: Site;
  fix: Fix | null;
  style?: StyleProp<ViewStyle>;
}

function gridPath(width: number, height: number): string {
  const steps = (length: number): number[] =>
    Array.from({ length: Math.ceil(length / GRID_STEP) }, (_, index) => (index + 0.5) * GRID_STEP);
  return [
    ...steps(width).map((x) => `M${x} 0V${height}`),
    ...steps(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

/** A site, its radius and the person, drawn to scale with north up. It needs no map, so it works offline. */
export function SitePlan({ site, fix, style }: Props): ReactNode {
  const { t } = useTranslation('clock');
  const { colors, tones } = useTheme();
  const { distance } = useFormats();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  // In metres from the site's centre.
  const east = fix ? (fix.lng - site.lng) * METRES_PER_DEGREE * Math.cos((site.lat * Math.PI) / 180) : 0;
  const south = fix ? (site.lat - fix.lat) * METRES_PER_DEGREE : 0;
  const extentOf = (offset: number): { span: number; middle: number } => {
    const [low, high] = [Math.min(-site.radiusM, offset), Math.max(site.radiusM, offset)];
    return { span: high - low, middle: (low + high) / 2 };
  };
  const [across, down] = [extentOf(east), extentOf(south)];
  const scale = Math.min((width - 2 * MARGIN) / across.span, (height - 2 * MARGIN) / down.span);
  const barMetres = Number(((2 * GRID_STEP) / scale).toPrecision(1));
  const person = { cx: east * scale, cy: south * scale };

  return (
    <View
      role="img"
      aria-label={t('plan', { site: site.name })}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.plan, { backgroundColor: colors.surfaceVariant }, style]}
    >
      {scale > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Path d={gridPath(width, height)} stroke={colors.outlineVariant} />
          <G
            transform={`translate(${width / 2 - across.middle * scale} ${height / 2 - down.middle * scale + 4})`}
          >
            <Circle
              r={site.radiusM * scale}
              fill={colors.primary}
              fillOpacity={0.16}
              stroke={colors.primary}
              strokeWidth={2}
            />
            {fix && (
              <Line
                x2={person.cx}
                y2={person.cy}
                stroke={colors.outline}
                strokeWidth={1.5}
                strokeDasharray="4 4"
              />
            )}
            <Path d={PIN} fill={colors.primary} />
            <Circle cy={-21} r={4} fill={colors.surface} />
            {fix && (
              <Circle
                {...person}
                r={Math.min(fix.accuracyM * scale, width)}
                fill={tones.success.ink}
                fillOpacity={0.16}
              />
            )}
            {fix && (
              <Circle {...person} r={8} fill={tones.success.ink} stroke={colors.surface} strokeWidth={3} />
            )}
          </G>
          <Path
            d={`M16 ${height - 18}v6h${barMetres * scale}v-6`}
            fill="none"
            stroke={colors.onSurfaceVariant}
            strokeWidth={1.5}
          />
          <Text
            x={16 + (barMetres * scale) / 2}
            y={height - 18}
            textAnchor="middle"
            fontSize={12}
            fontFamily={fonts.semibold}
            fill={colors.onSurfaceVariant}
          >
            {distance(barMetres)}
          </Text>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plan: { minHeight: 140, borderRadius: layout.radius, overflow: 'hidden' },
});
