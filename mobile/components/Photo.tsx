import { Image } from 'expo-image';
import Martini from 'lucide-react-native/icons/martini';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Gradient } from './Gradient';
import { brandColors, createThemedStyles } from '../lib/theme';

const FADE_IN_MS = 150;

interface PhotoProps {
  url: string | null | undefined;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

/** A decorative photo. A missing or broken url shows the gradient tile with a glass. */
export function Photo({ url, style }: PhotoProps): ReactNode {
  const styles = useStyles();
  // Holds the url, not a flag, because lists recycle this component for other photos.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {url && url !== failedUrl ? (
        <Image
          testID="photo"
          source={url}
          recyclingKey={url}
          transition={FADE_IN_MS}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Gradient testID="photo-fallback" variant="tile" style={styles.fallback}>
          <View style={styles.fallbackIcon}>
            <Martini size="100%" color={brandColors.white} strokeWidth={1.5} />
          </View>
        </Gradient>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceVariant, pointerEvents: 'none' },
  fallback: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  fallbackIcon: { width: '42%', maxWidth: 72, aspectRatio: 1 },
}));
