import Martini from 'lucide-react-native/icons/martini';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { createThemedStyles, radii } from '../../../lib/theme';

const HEAD_SIZE = 40;
const STEM_HEIGHT = 16;

/** A pin whose tip is at the centre of the parent that centres it. */
export function PositionMarker(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <View style={styles.head}>
        <Icon icon={Martini} color="onPrimary" />
      </View>
      <View style={styles.stem} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  marker: { alignItems: 'center', marginBottom: HEAD_SIZE + STEM_HEIGHT },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
    boxShadow: floatingShadow,
  },
  stem: { width: 3, height: STEM_HEIGHT, borderRadius: radii.full, backgroundColor: colors.accent },
}));
