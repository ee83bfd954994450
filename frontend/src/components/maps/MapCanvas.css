/* The colours are the theme's, which MapCanvas.web.tsx sets on the map. */

.site-grid .leaflet-tile {
  background:
    linear-gradient(to right, var(--grid) 1px, transparent 1px) 0 0 / 32px 32px,
    linear-gradient(to bottom, var(--grid) 1px, transparent 1px) 0 0 / 32px 32px;
}

.site-radius {
  stroke: var(--site);
  fill: var(--site);
}

.site-pin::before {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: 50% 50% 0;
  transform: rotate(45deg);
  background: radial-gradient(var(--paper) 4px, var(--site) 5px);
}

.leaflet-container .leaflet-control-scale-line {
  color: var(--ink);
  border-color: var(--ink);
  background: var(--paper);
  text-shadow: none;
}
