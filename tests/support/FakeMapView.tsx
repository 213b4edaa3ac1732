import { screen, waitFor } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '../../mobile/lib/services';

/** Renders each pin as a button named "Pin: {name}". */
export function FakeMapView({ accessibilityLabel, pins = [], onPinsPress }: MapViewProps) {
  return (
    <View aria-label={accessibilityLabel}>
      {pins.map(({ id, name }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`Pin: ${name}`}
          onPress={() => onPinsPress?.([id])}
        />
      ))}
    </View>
  );
}

/** Returns the current props of the map on the topmost screen that has one. */
export function getMapProps() {
  return screen.UNSAFE_getAllByType(FakeMapView).at(-1)?.props as MapViewProps;
}

/** Waits until the map's pins have exactly these names, in order. */
export function expectPins(names: string[]) {
  return waitFor(() => expect(getMapProps().pins?.map(({ name }) => name)).toEqual(names));
}
