import type { CircleLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';

import { brandColors } from '../../theme';

export const HALO_OPACITY = 0.25;

export const OUTLINE_STYLE: CircleLayerStyle = {
  circleStrokeColor: brandColors.white,
  circleStrokeWidth: 2,
};

export const NUMBER_STYLE: SymbolLayerStyle = {
  textColor: brandColors.white,
  // Layers can use only the fonts that Mapbox hosts.
  textFont: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
  textSize: 14,
  textAllowOverlap: true,
};
