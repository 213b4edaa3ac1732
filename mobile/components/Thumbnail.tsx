import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Photo } from './Photo';
import { radii } from '../lib/theme';

export const THUMBNAIL_SIZE = 52;

interface ThumbnailProps {
  url: string | null | undefined;
}

/** The photo at the start of a ListRow. */
export function Thumbnail({ url }: ThumbnailProps): ReactNode {
  return <Photo url={url} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.input },
});
