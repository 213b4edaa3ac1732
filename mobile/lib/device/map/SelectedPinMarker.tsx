import { MarkerView } from '@rnmapbox/maps';
import type { ReactElement } from 'react';

import { toPosition } from './mapFeatures';
import { Photo } from '../../../components/Photo';
import { Touchable } from '../../../components/Touchable';
import { translate } from '../../i18n';
import type { MapPin } from '../../services';
import { brandColors, createThemedStyles, radii, spacing } from '../../theme';

interface SelectedPinMarkerProps {
  pin: MapPin;
  onPress: () => void;
}

export function SelectedPinMarker({ pin, onPress }: SelectedPinMarkerProps): ReactElement {
  const styles = useStyles();
  return (
    <MarkerView coordinate={toPosition(pin)} allowOverlap>
      <Touchable
        accessibilityLabel={translate('device.selectedPin', { name: pin.name })}
        style={styles.ring}
        onPress={onPress}
      >
        <Photo url={pin.photoUrl} style={styles.photo} />
      </Touchable>
    </MarkerView>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  ring: {
    padding: spacing.xs,
    borderRadius: radii.card + spacing.xs,
    backgroundColor: colors.primary,
    boxShadow: floatingShadow,
  },
  photo: {
    width: 58,
    height: 58,
    borderWidth: 3,
    borderColor: brandColors.white,
    borderRadius: radii.card,
  },
}));
