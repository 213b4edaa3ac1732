import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useServices } from '../../../lib/hooks/useRuntime';
import type { MapCamera, MapViewport } from '../../../lib/services';
import { createThemedStyles, radii, spacing } from '../../../lib/theme';

interface MapPickerProps {
  title: string;
  hint: string;
  confirmLabel: string;
  getInitialCamera: () => MapCamera;
  onConfirm: (viewport: MapViewport) => void;
  /** Drawn over the centre of the map. */
  centreMarker?: ReactNode;
}

/** A button that opens the map in a sheet, outside the form's scroll view. Hidden without a map. */
export function MapPicker({
  title,
  hint,
  confirmLabel,
  getInitialCamera,
  onConfirm,
  centreMarker,
}: MapPickerProps): ReactNode {
  const styles = useStyles();
  const { MapView } = useServices();
  // Null while the sheet is closed.
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  function openSheet(): void {
    setViewport(null);
    setCamera(getInitialCamera());
  }

  function confirmViewport(): void {
    if (viewport !== null) {
      setCamera(null);
      onConfirm(viewport);
    }
  }

  if (MapView === null) {
    return null;
  }
  return (
    <View>
      <Button label={title} variant="secondary" icon={MapIcon} onPress={openSheet} />
      {camera !== null && (
        <Sheet
          title={title}
          layout="fill"
          onClose={() => setCamera(null)}
          footer={
            <Button label={confirmLabel} isDisabled={viewport === null} onPress={confirmViewport} />
          }
        >
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            {hint}
          </AppText>
          <View style={styles.map}>
            <MapView accessibilityLabel={hint} camera={camera} onViewportChange={setViewport} />
            <View style={styles.overlay}>{centreMarker}</View>
          </View>
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
  map: {
    flex: 1,
    marginHorizontal: spacing.screen,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
