import { londonLatLngSchema, type LatLng } from '@bramble/core';

/** Five decimal places are about one metre. */
const MAP_DECIMAL_PLACES = 5;

export interface LatLngText {
  lat: string;
  lng: string;
}

export function parseOptionalText(text: string): string | null {
  return text.trim() === '' ? null : text;
}

/** Returns null for blank text and NaN for other text that is not a number. */
function parseCoordinate(text: string): number | null {
  if (text.trim() === '') {
    return null;
  }
  // Some keypads have a decimal comma, and pasted text can have a typographic minus sign.
  return Number(text.replace(',', '.').replace(/[−–]/, '-'));
}

export function parseLatLng({ lat, lng }: LatLngText): Record<keyof LatLng, number | null> {
  return { lat: parseCoordinate(lat), lng: parseCoordinate(lng) };
}

/** Returns null unless text is a position inside Greater London. */
export function parseLondonPosition(text: LatLngText): LatLng | null {
  return londonLatLngSchema.safeParse(parseLatLng(text)).data ?? null;
}

export function formatLatLng({ lat, lng }: LatLng): LatLngText {
  return { lat: String(lat), lng: String(lng) };
}

export function formatMapLatLng({ lat, lng }: LatLng): LatLngText {
  return { lat: lat.toFixed(MAP_DECIMAL_PLACES), lng: lng.toFixed(MAP_DECIMAL_PLACES) };
}

/** A three-way merge: each field that was edited since baseValues replaces that of latestValues. */
export function mergeEdits<Values extends object>(
  baseValues: Values,
  editedValues: Values,
  latestValues: Values,
): Values {
  const mergedValues = { ...latestValues };
  for (const name in editedValues) {
    if (JSON.stringify(editedValues[name]) !== JSON.stringify(baseValues[name])) {
      mergedValues[name] = editedValues[name];
    }
  }
  return mergedValues;
}
