import L from 'leaflet';

import londonBasemap from './londonBasemap.json';
import { createLabelMarker } from './markers';

interface BasemapProperties {
  /** Also the CSS class that colours the feature. */
  kind: string;
  name: string;
}

const MIN_STATION_LEAFLET_ZOOM = 14;
/** The zoom at which roads have the widths in map.css. */
const REFERENCE_LEAFLET_ZOOM = 15;
const ROAD_SCALE_PER_ZOOM = 1.7;

export function addBasemap(map: L.Map): void {
  // The JSON import widens the literal type to string.
  L.geoJSON<BasemapProperties>(
    { ...londonBasemap, type: 'FeatureCollection' },
    {
      interactive: false,
      style: (feature) => ({ className: feature?.properties.kind, fillOpacity: 1 }),
      pointToLayer: ({ properties }, position) =>
        createLabelMarker(position, {
          className: 'station',
          text: properties.name,
          pane: 'shadowPane',
        }),
    },
  ).addTo(map);

  function applyZoomStyles(): void {
    const zoom = map.getZoom();
    const { style } = map.getContainer();
    style.setProperty(
      '--road-scale',
      String(ROAD_SCALE_PER_ZOOM ** (zoom - REFERENCE_LEAFLET_ZOOM)),
    );
    style.setProperty('--station-display', zoom >= MIN_STATION_LEAFLET_ZOOM ? 'flex' : 'none');
  }
  applyZoomStyles();
  map.on('zoomend', applyZoomStyles);
}
