import { type Coordinates, formatCoordinates } from '@batente/domain';
import { FieldNote, layout, useIsDesktop, useTheme } from '@batente/ui';
import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useMapTiles } from '../../hooks/sites';
import { QueryView } from '../layouts/QueryView';
import type { Circle, MapCanvasProps } from './map-canvas-props';
import { SitePlan } from './SitePlan';

const BRAZIL: Circle = { lat: -14.2, lng: -53.2, radiusM: 1_600_000 };

interface Props extends Pick<MapCanvasProps, 'fence' | 'onPick'> {
  name: string;
}

function TappableMap({ fence, onPick }: Props): ReactNode {
  const { t } = useTranslation('sites');
  const { colors } = useTheme();
  const minHeight = useIsDesktop() ? 340 : 260;
  const tiles = useMapTiles().data;
  // Unlike a lazy component, a query that fails leaves the form around it standing.
  const canvas = useQuery({
    queryKey: ['mapCanvas'],
    queryFn: () => import('./MapCanvas'),
    staleTime: 'static',
  });

  // The same object until its values change, so that typing the name does not move the map.
  const { lat, lng, radiusM } = fence ?? BRAZIL;
  const circle = useMemo(() => ({ lat, lng, radiusM }), [lat, lng, radiusM]);

  // The map follows what is typed, but must not jump away under a finger.
  const [tap, setTap] = useState<{ at: string; radiusM?: number }>();
  const wasTapped =
    fence && tap?.at === formatCoordinates(fence) && (tap.radiusM ?? fence.radiusM) === fence.radiusM;
  function pick(point: Coordinates): void {
    setTap({ at: formatCoordinates(point), radiusM: fence?.radiusM });
    onPick(point);
  }

  return (
    <View>
      <View style={[styles.frame, { minHeight, backgroundColor: colors.surfaceVariant }]}>
        <QueryView query={canvas}>
          {({ MapCanvas }) => (
            <MapCanvas fence={fence && circle} view={wasTapped ? null : circle} tiles={tiles} onPick={pick} />
          )}
        </QueryView>
        {tiles?.credit ? (
          <Text variant="labelSmall" style={[styles.credit, { backgroundColor: colors.surface }]}>
            {tiles.credit}
          </Text>
        ) : null}
      </View>
      <FieldNote hint={t(fence ? 'map.adjust' : tiles?.url === null ? 'map.startElsewhere' : 'map.tap')} />
    </View>
  );
}

/** A site's centre and radius on a map, which a tap moves. */
export function SiteMap(props: Props): ReactNode {
  // Android's map ends the app unless the operator built it with a key.
  if (Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey)
    return <TappableMap {...props} />;
  const { fence, name } = props;
  return fence && <SitePlan site={{ id: '', name, ...fence }} fix={null} style={styles.plan} />;
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', borderRadius: layout.radius, overflow: 'hidden' },
  credit: { position: 'absolute', right: 0, bottom: 0, maxWidth: '60%', paddingHorizontal: 8 },
  plan: { height: 200 },
});
