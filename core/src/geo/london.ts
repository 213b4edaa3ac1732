export interface LatLng {
  lat: number;
  lng: number;
}

export interface Bounds {
  boundsNE: LatLng;
  boundsSW: LatLng;
}

/** Charing Cross. */
export const CENTRAL_LONDON: LatLng = { lat: 51.5074, lng: -0.1278 };

export const GREATER_LONDON_BOUNDS: Bounds = {
  boundsNE: { lat: 51.7, lng: 0.33 },
  boundsSW: { lat: 51.28, lng: -0.51 },
};
