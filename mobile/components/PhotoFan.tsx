import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import aviation from '../assets/photos/aviation.jpg';
import cloverClub from '../assets/photos/clover-club.jpg';
import french75 from '../assets/photos/french-75.jpg';
import gimlet from '../assets/photos/gimlet.jpg';
import highball from '../assets/photos/highball.jpg';
import lastWord from '../assets/photos/last-word.jpg';
import mirrorBallParty from '../assets/photos/mirror-ball-party.jpg';
import negroni from '../assets/photos/negroni.jpg';
import oldFashioned from '../assets/photos/old-fashioned.jpg';
import spritz from '../assets/photos/spritz.jpg';
import { createThemedStyles, radii, sizes, useTheme, type ColorName } from '../lib/theme';

const PHOTO_SETS = {
  bars: { left: negroni, centre: cloverClub, right: lastWord },
  events: { left: highball, centre: mirrorBallParty, right: french75 },
  guide: { left: gimlet, centre: aviation, right: spritz },
  nearby: { left: oldFashioned, centre: spritz, right: highball },
  alerts: { left: aviation, centre: french75, right: cloverClub },
};

export type PhotoSetName = keyof typeof PHOTO_SETS;

/** In draw order: the centre card covers the other two. */
const POSITIONS = ['left', 'right', 'centre'] as const;

const RADIUS_HEIGHT_RATIO = 0.14;

interface PhotoFanProps {
  photoSet: PhotoSetName;
  height: number;
  borderColor: ColorName;
  /** Shown in a circle on the bottom edge of the centre card. */
  icon?: LucideIcon;
}

/** The artwork of onboarding and empty states: three overlapping photo cards. */
export function PhotoFan({ photoSet, height, borderColor, icon }: PhotoFanProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const frameStyle = {
    borderColor: colors[borderColor],
    borderRadius: Math.min(radii.sheet, height * RADIUS_HEIGHT_RATIO),
  };
  return (
    <View aria-hidden style={[styles.fan, { height }]}>
      {POSITIONS.map((position) => (
        <View key={position} style={[styles.card, styles[position], frameStyle]}>
          <Image source={PHOTO_SETS[photoSet][position]} style={StyleSheet.absoluteFill} />
        </View>
      ))}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  fan: { aspectRatio: 1.4, alignItems: 'center', justifyContent: 'flex-end' },
  card: { position: 'absolute', overflow: 'hidden', borderWidth: 3 },
  left: { left: '5%', top: '21%', width: '40%', height: '76%', transform: [{ rotate: '-11deg' }] },
  right: { right: '5%', top: '21%', width: '40%', height: '76%', transform: [{ rotate: '11deg' }] },
  centre: { left: '25%', top: 0, width: '50%', height: '100%' },
  iconCircle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginBottom: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
    boxShadow: floatingShadow,
  },
}));
