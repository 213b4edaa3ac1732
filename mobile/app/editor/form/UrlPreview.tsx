import { httpUrlSchema } from '@bramble/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Photo } from '../../../components/Photo';
import { radii } from '../../../lib/theme';

interface UrlPreviewProps {
  urlText: string;
}

/** Loads the image only when urlText is an http or https URL. */
export function UrlPreview({ urlText }: UrlPreviewProps): ReactNode {
  return <Photo url={httpUrlSchema.safeParse(urlText).data} style={styles.preview} />;
}

const styles = StyleSheet.create({
  preview: { width: 96, height: 64, borderRadius: radii.input },
});
