import {
  findOutcodeOfPrefix,
  formatDistance,
  getDistanceKm,
  type LatLng,
  type Outcode,
} from '@bramble/core';
import { useShallow } from 'zustand/react/shallow';

import { useUserPosition } from './useDevice';
import { useDistanceUnit } from './useMember';
import { useAppStore } from './useRuntime';

/** The postcode in the Map's search field, or null when it holds anything else. */
export function useSearchedOutcode(): Outcode | null {
  return useAppStore(
    'barSearch',
    useShallow(({ query }) => findOutcodeOfPrefix(query)),
  );
}

/** The distance from the searched postcode, otherwise from the phone. Null when both are unknown. */
export function useDistanceKm(destination: LatLng | undefined): number | null {
  const userPosition = useUserPosition();
  const origin = useSearchedOutcode() ?? userPosition;
  return origin && destination ? getDistanceKm(origin, destination) : null;
}

/** The result of useDistanceKm in the user's unit, such as "0.3 mi". */
export function useDistanceText(destination: LatLng | undefined): string | null {
  const unit = useDistanceUnit();
  const distanceKm = useDistanceKm(destination);
  return distanceKm === null ? null : formatDistance(distanceKm, unit);
}
