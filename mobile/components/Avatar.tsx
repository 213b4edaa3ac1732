import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { radii } from '../lib/theme';

const MAX_INITIAL_COUNT = 2;

interface AvatarProps {
  displayName: string;
  avatarUrl: string | null;
  size: number;
}

function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/).slice(0, MAX_INITIAL_COUNT);
  // Array.from splits by code point, so an emoji stays whole.
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ displayName, avatarUrl, size }: AvatarProps): ReactNode {
  return (
    <Gradient aria-hidden variant="tile" style={[styles.avatar, { width: size, height: size }]}>
      {avatarUrl === null ? (
        <AppText
          variant="heading"
          color="onPrimary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.56 }}
        >
          {getInitials(displayName)}
        </AppText>
      ) : (
        <Image source={avatarUrl} style={StyleSheet.absoluteFill} />
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});
