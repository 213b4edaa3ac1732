import type { LatLng } from '@bramble/core';

import type { MapPin } from '../../services';

export type PinProperties = Pick<MapPin, 'id' | 'name' | 'isSaved'>;

/** GeoJSON puts the longitude first. */
export function toPosition({ lat, lng }: LatLng): GeoJSON.Position {
  return [lng, lat];
}

export function fromPosition(position: GeoJSON.Position): LatLng {
  const [lng, lat] = position;
  if (lng === undefined || lat === undefined) {
    throw new Error(`position is [${position.join(', ')}]; expected [lng, lat]`);
  }
  return { lat, lng };
}

export function buildPointFeature<Properties>(
  point: LatLng,
  properties: Properties,
): GeoJSON.Feature<GeoJSON.Point, Properties> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toPosition(point) },
    properties,
  };
}

/** Omits the pin with selectedPinId, which is drawn separately and never clustered. */
export function buildPinFeatures(
  pins: MapPin[],
  selectedPinId: string | undefined,
): GeoJSON.FeatureCollection<GeoJSON.Point, PinProperties> {
  return {
    type: 'FeatureCollection',
    features: pins
      .filter((pin) => pin.id !== selectedPinId)
      .map((pin) => buildPointFeature(pin, { id: pin.id, name: pin.name, isSaved: pin.isSaved })),
  };
}

/** Returns a labelled point for each of stops and, for two or more, the line that joins them. */
export function buildRouteFeatures(stops: LatLng[]): GeoJSON.FeatureCollection {
  const features: GeoJSON.Feature[] = stops.map((stop, index) =>
    buildPointFeature(stop, { label: String(index + 1) }),
  );
  if (stops.length > 1) {
    features.push({
      type: 'Feature',
      geometry: { type: 'LineString', coordinates: stops.map(toPosition) },
      properties: {},
    });
  }
  return { type: 'FeatureCollection', features };
}

/** Returns the id of selectedPin, then the ids of the other pins at its coordinates. */
export function getCoincidentPinIds(selectedPin: MapPin, pins: MapPin[] = []): string[] {
  const coincidentPins = pins.filter(
    ({ id, lat, lng }) =>
      id !== selectedPin.id && lat === selectedPin.lat && lng === selectedPin.lng,
  );
  return [selectedPin, ...coincidentPins].map((pin) => pin.id);
}
