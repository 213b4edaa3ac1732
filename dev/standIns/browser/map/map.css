.previewMap {
  --land: #eeeaf3;
  --major-road: #ffffff;
  --minor-road: #fbfafd;
  --park: #d5e8d6;
  --water: #c3d8f2;
  --label: #655c77;
  --primary: #7440e6;
  --saved: #d6338a;
  --user: #2f80f5;
  --glass-icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='white' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M8 22h8M12 12v10M3.5 3h17L12 12z'/%3E%3C/svg%3E");
  --bookmark-icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='white' stroke='white' stroke-width='3' stroke-linejoin='round'%3E%3Cpath d='M6 4h12v16l-6-3-6 3z'/%3E%3C/svg%3E");

  position: relative;
  flex: 1;
  /* Keeps the z-indexes of Leaflet's panes below the app's controls. */
  isolation: isolate;
}

.previewMap[data-theme='dark'] {
  --land: #191622;
  --major-road: #3a3449;
  --minor-road: #2a2637;
  --park: #1a2b27;
  --water: #1b2a47;
  --label: #aba3bc;
  --primary: #7c4deb;
}

.previewMap .mapContainer {
  position: absolute;
  inset: 0;
  background: var(--land);
  font:
    14px Manrope_700Bold,
    sans-serif;
}

.previewMap .attribution {
  position: absolute;
  z-index: 1000;
  bottom: 0;
  left: 0;
  margin: 4px 16px;
  color: var(--label);
  font:
    10px Manrope_500Medium,
    sans-serif;
  pointer-events: none;
}

.previewMap .attribution,
.previewMap .station span {
  paint-order: stroke;
  -webkit-text-stroke: 3px var(--land);
}

.previewMap .park {
  fill: var(--park);
  stroke: none;
}

.previewMap .water {
  fill: var(--water);
  stroke: none;
}

.previewMap .canal {
  stroke: var(--water);
  stroke-width: calc(5px * var(--road-scale));
}

.previewMap .minorRoad {
  stroke: var(--minor-road);
  stroke-width: calc(3px * var(--road-scale));
}

.previewMap .majorRoad {
  stroke: var(--major-road);
  stroke-width: calc(7px * var(--road-scale));
}

.previewMap .routeLine {
  stroke: var(--primary);
  stroke-dasharray: 4 8;
}

.previewMap .leaflet-marker-icon {
  display: flex;
  align-items: center;
  justify-content: center;
}

.previewMap .leaflet-marker-icon.station {
  display: var(--station-display);
}

.previewMap .station::before {
  content: '';
  width: 4px;
  height: 4px;
  border: 1.5px solid var(--label);
  border-radius: 50%;
  background: var(--land);
}

.previewMap .station span {
  position: absolute;
  top: 26px;
  color: var(--label);
  font-size: 10px;
  white-space: nowrap;
}

.previewMap :is(.pin, .cluster, .routeStop, .userDot) span {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  width: 32px;
  aspect-ratio: 1;
  border: 2px solid white;
  border-radius: 50%;
  background: var(--primary) center / 18px no-repeat;
  box-shadow: 0 2px 5px rgb(0 0 0 / 30%);
  color: white;
}

.previewMap .pin span {
  background-image: var(--glass-icon);
}

.previewMap .savedPin span {
  background-color: var(--saved);
  background-image: var(--bookmark-icon);
  background-size: 16px;
}

.previewMap .cluster span {
  width: 38px;
  border: none;
  box-shadow: 0 0 0 7px color-mix(in srgb, var(--primary) 28%, transparent);
}

.previewMap .userDot span {
  width: 18px;
  background-color: var(--user);
  box-shadow: 0 0 0 13px color-mix(in srgb, var(--user) 22%, transparent);
}

.previewMap .selectedPin span {
  position: absolute;
  inset: 0;
  overflow: hidden;
  border: 3px solid white;
  border-radius: 18px;
  background:
    var(--glass-icon) center / 24px no-repeat,
    linear-gradient(135deg, var(--saved), var(--primary));
  box-shadow:
    0 0 0 4px var(--primary),
    0 6px 14px 2px rgb(0 0 0 / 35%);
}

.previewMap .leaflet-container .selectedPin img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}
