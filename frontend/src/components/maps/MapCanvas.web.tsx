/// <reference types="expo/types/global.d.ts" />
import 'leaflet/dist/leaflet.css';
import './MapCanvas.css';
import { fonts, layout, useTheme } from '@batente/ui';
import * as Leaflet from 'leaflet';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import type { Circle, MapCanvasProps } from './map-canvas-props';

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

function groundLayer(tilesUrl?: string | null): Leaflet.Layer {
  if (!tilesUrl) return Leaflet.gridLayer({ className: 'site-grid' });
  // Many tile servers refuse a request that does not say which site it comes from.
  return Leaflet.tileLayer(tilesUrl, { maxZoom: MAX_ZOOM, referrerPolicy: 'origin' });
}

function fenceLayer({ radiusM: radius, ...centre }: Circle): Leaflet.Layer {
  const icon = Leaflet.divIcon({ className: 'site-pin', iconSize: [24, 24], iconAnchor: [12, 29] });
  return Leaflet.layerGroup([
    Leaflet.circle(centre, {
      radius,
      className: 'site-radius',
      weight: 2,
      fillOpacity: 0.16,
      interactive: false,
    }),
    Leaflet.marker(centre, { icon, interactive: false, keyboard: false }),
  ]);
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
    if (view)
      map?.fitBounds(Leaflet.latLng(view.lat, view.lng).toBounds(view.radiusM * 2.6), { animate: false });
  }, [map, view]);

  const pick = useEffectEvent(({ latlng }: Leaflet.LeafletMouseEvent) => onPick(latlng.wrap()));
  useEffect(() => void map?.on('click', (event) => pick(event)), [map]);

  const tilesUrl = tiles?.url;
  const ground = useMemo(() => groundLayer(tilesUrl), [tilesUrl]);
  const pinAndRadius = useMemo(() => fence && fenceLayer(fence), [fence]);
  useLayer(map, ground);
  useLayer(map, pinAndRadius);

  const style = {
    position: 'absolute',
    inset: 0,
    zIndex: 0,
    background: 'none',
    cursor: 'crosshair',
    fontFamily: fonts.semibold,
    '--grid': colors.outlineVariant,
    '--paper': colors.surface,
    '--ink': colors.onSurfaceVariant,
    // Street tiles stay light in dark mode.
    '--site': tilesUrl ? colors.frame : colors.primary,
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
