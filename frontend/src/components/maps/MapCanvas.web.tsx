/// <reference types="expo/types/global.d.ts" />
import 'leaflet/dist/leaflet.css';
import { fonts, layout, useTheme } from '@batente/ui';
import * as Leaflet from 'leaflet';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import type { MapCanvasProps } from './map-canvas-props';

const MAX_ZOOM = 19;
const OPTIONS: Leaflet.MapOptions = {
  minZoom: 2,
  maxZoom: MAX_ZOOM,
  zoomSnap: 0.25,
  zoomControl: false,
  attributionControl: false,
  // Leaflet ignores a new view while it animates, which would leave it behind what is being typed.
  zoomAnimation: false,
  // The wheel belongs to the page that the map is in.
  scrollWheelZoom: false,
};

/** Squares that move with the map, so that dragging it shows even with no streets. */
class Grid extends Leaflet.GridLayer {
  override createTile(): HTMLElement {
    const tile = document.createElement('div');
    const lines = (direction: string): string =>
      `linear-gradient(to ${direction}, var(--grid) 1px, transparent 1px) 0 0 / 32px 32px`;
    tile.style.background = `${lines('right')}, ${lines('bottom')}`;
    return tile;
  }
}

function useLayer(map: Leaflet.Map | undefined, layer: Leaflet.Layer | null): void {
  useEffect(() => {
    if (map) layer?.addTo(map);
    return () => void layer?.remove();
  }, [map, layer]);
}

export function MapCanvas({ fence, view, tiles, onPick }: MapCanvasProps): ReactNode {
  const { t } = useTranslation('sites');
  const { colors } = useTheme();
  const [map, setMap] = useState<Leaflet.Map>();
  const mount = useCallback((element: HTMLDivElement) => {
    const created = Leaflet.map(element, OPTIONS);
    const resizes = new ResizeObserver(() => created.invalidateSize());
    resizes.observe(element);
    Leaflet.control.scale({ imperial: false, maxWidth: 150 }).addTo(created);
    setMap(created);
    return () => {
      resizes.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    map?.fitBounds(Leaflet.latLng(view.lat, view.lng).toBounds(view.radiusM * 2.6), { animate: false });
  }, [map, view.lat, view.lng, view.radiusM]);

  const pick = useEffectEvent(({ latlng }: Leaflet.LeafletMouseEvent) => onPick(latlng.wrap()));
  useEffect(() => void map?.on('click', (event) => pick(event)), [map]);

  // Many tile servers refuse a request that does not say which site it comes from.
  const url = tiles?.url;
  useLayer(
    map,
    useMemo(
      () => (url ? Leaflet.tileLayer(url, { maxZoom: MAX_ZOOM, referrerPolicy: 'origin' }) : new Grid()),
      [url],
    ),
  );

  // Street tiles stay light in dark mode.
  const color = url ? colors.frame : colors.primary;
  const { lat, lng, radiusM } = fence ?? {};
  const pinAndCircle = useMemo(() => {
    if (lat === undefined || lng === undefined || !radiusM) return null;
    const look = { fillColor: color, interactive: false };
    return Leaflet.layerGroup([
      Leaflet.circle([lat, lng], { ...look, radius: radiusM, color, weight: 2, fillOpacity: 0.16 }),
      Leaflet.circleMarker([lat, lng], { ...look, radius: 9, color: colors.surface, fillOpacity: 1 }),
    ]);
  }, [lat, lng, radiusM, color, colors.surface]);
  useLayer(map, pinAndCircle);

  const style = {
    position: 'absolute',
    inset: 0,
    zIndex: 0,
    background: 'none',
    cursor: 'crosshair',
    fontFamily: fonts.semibold,
    '--grid': colors.outlineVariant,
  } as const;
  return (
    <>
      <div ref={mount} role="application" aria-label={t('map.label')} style={style} />
      <View style={[styles.zoom, { backgroundColor: colors.surface }]}>
        <IconButton icon="plus" label={t('map.zoomIn')} onPress={() => map?.zoomIn()} />
        <IconButton icon="minus" label={t('map.zoomOut')} onPress={() => map?.zoomOut()} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', top: 8, right: 8, borderRadius: layout.target / 2 },
});
