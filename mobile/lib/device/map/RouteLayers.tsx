import type { LatLng } from '@bramble/core';
import { CircleLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { ReactElement } from 'react';

import { NUMBER_STYLE, OUTLINE_STYLE } from './layerStyles';
import { buildRouteFeatures } from './mapFeatures';
import { useTheme } from '../../theme';

const IS_STOP = ['has', 'label'] as const;

interface RouteLayersProps {
  stops: LatLng[];
}

export function RouteLayers({ stops }: RouteLayersProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ShapeSource id="route" shape={buildRouteFeatures(stops)}>
      <LineLayer
        id="routeLine"
        style={{
          lineColor: colors.accent,
          lineWidth: 3,
          lineCap: 'round',
          lineDasharray: [1, 2.5],
        }}
      />
      <CircleLayer
        id="routeStops"
        filter={IS_STOP}
        style={{ ...OUTLINE_STYLE, circleColor: colors.primary, circleRadius: 14 }}
      />
      <SymbolLayer
        id="routeStopLabels"
        filter={IS_STOP}
        style={{ ...NUMBER_STYLE, textField: ['get', 'label'] }}
      />
    </ShapeSource>
  );
}
