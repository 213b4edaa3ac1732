// Fast Refresh would otherwise rerun the effects of MapContent on a map that has been removed.
// @refresh reset
import 'leaflet/dist/leaflet.css';
import './map.css';

import { type ReactElement, useRef } from 'react';

import { MapContent } from './MapContent';
import { useLeafletMap } from './useLeafletMap';
import type { MapViewProps } from '../../../../mobile/lib/services';
import { useTheme } from '../../../../mobile/lib/theme';

/** Stands in for Mapbox in a browser. It draws a bundled street map and needs no token or network. */
export function LeafletMapView(props: MapViewProps): ReactElement {
  const { accessibilityLabel, insets, isInteractive = true } = props;
  const { isDark } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const map = useLeafletMap(containerRef);

  return (
    <div
      className="previewMap"
      data-theme={isDark ? 'dark' : 'light'}
      role="region"
      aria-label={accessibilityLabel}
    >
      <div className="mapContainer" ref={containerRef} inert={!isInteractive} />
      <small className="attribution" style={{ bottom: insets?.bottom }}>
        © OpenStreetMap contributors
      </small>
      {map && <MapContent map={map} {...props} />}
    </div>
  );
}
