import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../lib/i18n';
import { brandColors, radii } from '../lib/theme';

interface PageDotsProps {
  pageCount: number;
  pageIndex: number;
}

/** The position in a Pager, drawn in white for use on a photo or the gradient. */
export function PageDots({ pageCount, pageIndex }: PageDotsProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={translate('common.page', { page: pageIndex + 1, pageCount })}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: 6 },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radii.full,
    backgroundColor: brandColors.translucentWhite,
  },
  currentDot: { width: 20, backgroundColor: brandColors.white },
});
