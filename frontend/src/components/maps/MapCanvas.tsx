import { useTheme } from '@batente/ui';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, type LatLng, Marker, type Region, UrlTile } from 'react-native-maps';
import type { MapCanvasProps } from './map-canvas-props';

/** A circle's diameter with some room around it. */
const DEGREES_SHOWN_PER_METRE = 2.8 / 111_320;
const FAINT_ALPHA = '29';

function regionAround({ lat, lng, radiusM }: NonNullable<MapCanvasProps['view']>): Region {
  const span = radiusM * DEGREES_SHOWN_PER_METRE;
  return { latitude: lat, longitude: lng, latitudeDelta: span, longitudeDelta: span };
}

export function MapCanvas({ fence, view, tiles, onPick }: MapCanvasProps): ReactNode {
  const { t } = useTranslation('sites');
  const { colors, dark } = useTheme();
  const map = useRef<MapView>(null);
  useEffect(() => {
    if (view) map.current?.animateToRegion(regionAround(view));
  }, [view]);

  const centre = fence && { latitude: fence.lat, longitude: fence.lng };
  const pick = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void =>
    onPick({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      ref={map}
      aria-label={t('map.label')}
      initialRegion={view ? regionAround(view) : undefined}
      mapType={tiles?.url && Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={pick}
      onPoiClick={pick}
      style={StyleSheet.absoluteFill}
    >
      {tiles?.url ? <UrlTile urlTemplate={tiles.url.replace('{s}', 'a')} shouldReplaceMapContent /> : null}
      {centre && (
        <>
          <Circle
            center={centre}
            radius={fence.radiusM}
            strokeWidth={2}
            strokeColor={colors.primary}
            fillColor={colors.primary + FAINT_ALPHA}
          />
          <Marker coordinate={centre} pinColor={colors.frame} draggable onDragEnd={pick} />
        </>
      )}
    </MapView>
  );
}
