/** Zoom levels on Mapbox's scale. */
export const ZOOM_LEVELS = {
  centralLondon: 12.5,
  district: 13.4,
  street: 14.2,
  building: 16,
  minimum: 8,
  maximum: 18,
};
