import type { LatLng } from '@bramble/core';
import L from 'leaflet';

import type { MapPin } from '../../../../mobile/lib/services';

const TOUCH_TARGET_PX = 44;
const SELECTED_PIN_PX = 58;
const SELECTED_PIN_Z_INDEX = 1000;

interface LabelMarkerOptions {
  className: string;
  text?: string;
  /** shadowPane lies between the roads and the pins. */
  pane: 'shadowPane' | 'markerPane';
}

interface ButtonMarkerOptions {
  className: string;
  label: string;
  content?: HTMLElement;
  sizePx?: number;
  onPress: () => void;
}

/** Leaflet parses a string as HTML, so text is always passed inside an element. */
export function createTextElement(text = ''): HTMLElement {
  const element = document.createElement('span');
  element.textContent = text;
  return element;
}

export function createLabelMarker(
  position: LatLng,
  { className, text, pane }: LabelMarkerOptions,
): L.Marker {
  const icon = L.divIcon({
    className,
    html: createTextElement(text),
    iconSize: [TOUCH_TARGET_PX, TOUCH_TARGET_PX],
  });
  return L.marker(position, { icon, pane, interactive: false, keyboard: false });
}

export function createButtonMarker(position: LatLng, options: ButtonMarkerOptions): L.Marker {
  const {
    className,
    label,
    content = createTextElement(),
    sizePx = TOUCH_TARGET_PX,
    onPress,
  } = options;
  // Leaflet gives the marker role="button" and a tab stop, but no key handler.
  const marker = L.marker(position, {
    icon: L.divIcon({ className, html: content, iconSize: [sizePx, sizePx] }),
  });
  return marker.on({
    add: () => marker.getElement()?.setAttribute('aria-label', label),
    click: onPress,
    keypress: ({ originalEvent }) => {
      if (originalEvent.key === 'Enter' || originalEvent.key === ' ') {
        onPress();
      }
    },
  });
}

export function createSelectedMarker(pin: MapPin, label: string, onPress: () => void): L.Marker {
  const content = createTextElement();
  if (pin.photoUrl) {
    const photo = new Image();
    photo.alt = '';
    photo.src = pin.photoUrl;
    // Removing a broken photo uncovers the gradient tile behind it.
    photo.onerror = () => photo.remove();
    content.append(photo);
  }
  const options = { className: 'selectedPin', label, content, sizePx: SELECTED_PIN_PX, onPress };
  return createButtonMarker(pin, options).setZIndexOffset(SELECTED_PIN_Z_INDEX);
}

export function createRouteLayer(stops: LatLng[]): L.Layer {
  return L.layerGroup([
    L.polyline(stops, { className: 'routeLine', interactive: false }),
    ...stops.map((stop, index) =>
      createLabelMarker(stop, {
        className: 'routeStop',
        text: String(index + 1),
        pane: 'markerPane',
      }),
    ),
  ]);
}
