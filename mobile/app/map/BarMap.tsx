import type { Bar } from '@bramble/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BarCards } from './BarCards';
import { MapNotice } from './MapNotice';
import { SharedPinSheet } from './SharedPinSheet';
import type { BarResults } from './useBarResults';
import { useBarSelection } from './useBarSelection';
import { useLocateUser } from './useLocateUser';
import { useMapCamera } from './useMapCamera';
import { IconButton } from '../../components/IconButton';
import { useUserPosition } from '../../lib/hooks/useDevice';
import { useSavedBarIds } from '../../lib/hooks/useMember';
import { translate } from '../../lib/i18n';
import type { MapPin, MapViewProps } from '../../lib/services';
import { spacing } from '../../lib/theme';

interface BarMapProps {
  MapView: ComponentType<MapViewProps>;
  results: BarResults;
  /** The height of the search controls that cover the top of the map. */
  topInset: number;
}

function buildPin(
  { id, name, lat, lng, photoUrls }: Bar,
  savedBarIds: ReadonlySet<string>,
): MapPin {
  return { id, name, lat, lng, photoUrl: photoUrls[0] ?? null, isSaved: savedBarIds.has(id) };
}

export function BarMap({ MapView, results, topInset }: BarMapProps): ReactNode {
  const { bars } = results;
  const savedBarIds = useSavedBarIds();
  const userPosition = useUserPosition();
  const locateUser = useLocateUser();
  const { camera, centreCamera } = useMapCamera(results);
  const { selectedBar, selectBar } = useBarSelection(results);
  const [sharedPinIds, setSharedPinIds] = useState<string[] | null>(null);
  const [cardHeight, setCardHeight] = useState(0);
  const pins = useMemo(() => bars.map((bar) => buildPin(bar, savedBarIds)), [bars, savedBarIds]);

  function handlePinsPress(pinIds: string[]): void {
    if (pinIds.length > 1) {
      setSharedPinIds(pinIds);
    } else {
      selectBar(pinIds[0] ?? null);
    }
  }

  function handleLocatePress(): void {
    if (userPosition !== null) {
      centreCamera(userPosition);
    }
    locateUser();
  }

  return (
    <View onTouchStart={() => Keyboard.dismiss()} style={styles.container}>
      <MapView
        accessibilityLabel={translate('map.label')}
        camera={camera}
        insets={{ top: topInset, bottom: cardHeight }}
        pins={pins}
        selectedPin={pins.find(({ id }) => id === selectedBar?.id)}
        userPosition={userPosition}
        onPinsPress={handlePinsPress}
      />
      <IconButton
        icon={LocateFixed}
        variant="floating"
        color="accent"
        accessibilityLabel={translate('map.locateMe')}
        onPress={handleLocatePress}
        style={[styles.locateButton, { bottom: cardHeight }]}
      />
      <View
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        style={styles.cardArea}
      >
        {selectedBar && <BarCards bars={bars} selectedBar={selectedBar} onSelect={selectBar} />}
        {bars.length === 0 && <MapNotice results={results} />}
      </View>
      {sharedPinIds !== null && (
        <SharedPinSheet
          bars={bars.filter(({ id }) => sharedPinIds.includes(id))}
          onSelect={selectBar}
          onClose={() => setSharedPinIds(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  locateButton: { position: 'absolute', right: spacing.screen },
  cardArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: spacing.lg,
    pointerEvents: 'box-none',
  },
});
