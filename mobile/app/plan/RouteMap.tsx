import { getBoundsOfPoints, type PlanStop } from '@bramble/core';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { useServices } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';

interface RouteMapProps {
  stops: PlanStop[];
}

/** Renders nothing in a build without a map. */
export function RouteMap({ stops }: RouteMapProps): ReactNode {
  const { MapView } = useServices();
  const { camera, routeStops } = useMemo(() => {
    const positions = stops.map(({ bar: { lat, lng } }) => ({ lat, lng }));
    const bounds = getBoundsOfPoints(positions);
    return { camera: bounds && { bounds }, routeStops: positions };
  }, [stops]);

  if (MapView === null || camera === null) {
    return null;
  }
  return (
    <Card style={styles.frame}>
      <MapView
        accessibilityLabel={translate('plan.mapLabel')}
        camera={camera}
        routeStops={routeStops}
        isInteractive={false}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, overflow: 'hidden' },
});
