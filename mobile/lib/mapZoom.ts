/** Zoom levels on Mapbox's scale. */
export const ZOOM_LEVELS = {
  centralLondon: 11.4,
  district: 13.4,
  street: 14.2,
  /** Above this level, pins are no longer clustered. */
  clusterLimit: 15,
  building: 16,
  minimum: 8,
  maximum: 18,
};
