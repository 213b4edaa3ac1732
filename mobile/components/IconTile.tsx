import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { createThemedStyles, radii, sizes, type ColorName } from '../lib/theme';

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorName;
}

export function IconTile({ icon, color = 'accent' }: IconTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
