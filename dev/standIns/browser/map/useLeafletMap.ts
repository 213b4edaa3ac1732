import { CENTRAL_LONDON } from '@bramble/core';
import L from 'leaflet';
import { type RefObject, useEffect, useState } from 'react';

import { addBasemap } from './basemap';
import { LEAFLET_ZOOM_OFFSET } from './camera';
import { ZOOM_LEVELS } from '../../../../mobile/lib/mapZoom';

function createMap(container: HTMLElement): L.Map {
  const map = L.map(container, {
    center: CENTRAL_LONDON,
    zoom: ZOOM_LEVELS.minimum + LEAFLET_ZOOM_OFFSET,
    minZoom: ZOOM_LEVELS.minimum + LEAFLET_ZOOM_OFFSET,
    maxZoom: ZOOM_LEVELS.maximum + LEAFLET_ZOOM_OFFSET,
    zoomSnap: 0,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    // Draws one screen beyond each edge, so that a drag uncovers no blank area.
    renderer: L.svg({ padding: 1 }),
  });
  addBasemap(map);
  return map;
}

/** Returns null until the container is visible: Leaflet cannot fit a camera into a size of zero. */
export function useLeafletMap(containerRef: RefObject<HTMLElement | null>): L.Map | null {
  const [map, setMap] = useState<L.Map | null>(null);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) {
      return;
    }
    let instance: L.Map | undefined;
    const observer = new ResizeObserver(() => {
      if (container.clientWidth > 0 && container.clientHeight > 0) {
        instance ??= createMap(container);
        instance.invalidateSize();
        setMap(instance);
      }
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      instance?.remove();
    };
  }, [containerRef]);

  return map;
}
