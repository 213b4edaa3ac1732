import { ZOOM_LEVELS } from '../../mapZoom';
import type { MapInsets } from '../../services';

/** Pins cluster at every level, so that bars at one address never hide each other. */
export const CLUSTER_MAX_ZOOM_LEVEL = ZOOM_LEVELS.maximum;
export const CLUSTER_RADIUS_PT = 36;
export const CAMERA_ANIMATION_MS = 500;
/** Keeps a pin on the edge of the camera's bounds fully visible. */
export const BOUNDS_MARGIN_PT = 32;
export const NO_INSETS: MapInsets = { top: 0, bottom: 0 };
