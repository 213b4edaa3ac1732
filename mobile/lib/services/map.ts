import type { Bounds, LatLng } from '@bramble/core';

export interface MapPin extends LatLng {
  id: string;
  name: string;
  photoUrl: string | null;
  isSaved: boolean;
}

/** zoomLevel is on Mapbox's scale, whose tiles are 512 px. */
export type MapCamera = ({ centre: LatLng; zoomLevel: number } | { bounds: Bounds }) & {
  /** Set only for a move made while the map is on screen: iOS cancels other animations. */
  isAnimated?: boolean;
};

export interface MapViewport extends Bounds {
  centre: LatLng;
}

/** The height in points of the controls that cover each edge of the map. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapViewProps {
  accessibilityLabel: string;
  /** The map moves whenever this is a new object; in between, the user pans freely. */
  camera: MapCamera;
  /** The camera's bounds, the logo and the attribution stay inside these insets. */
  insets?: MapInsets;
  /** Clustered when zoomed out. */
  pins?: MapPin[];
  /** Drawn as a photo tile above the other pins. */
  selectedPin?: MapPin | null;
  /** Drawn as numbered pins joined by a dashed line, and never clustered. */
  routeStops?: LatLng[];
  userPosition?: LatLng | null;
  /** False turns off panning and zooming, for a map inside a scroll view. */
  isInteractive?: boolean;
  /** Receives several ids when zooming cannot separate the pressed pins. */
  onPinsPress?: (pinIds: string[]) => void;
  /** Called when the map comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
}
