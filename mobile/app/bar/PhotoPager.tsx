import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageDots } from '../../components/PageDots';
import { Pager } from '../../components/Pager';
import { Photo } from '../../components/Photo';
import { radii, spacing } from '../../lib/theme';

interface PhotoPagerProps {
  photoUrls: string[];
}

export function PhotoPager({ photoUrls }: PhotoPagerProps): ReactNode {
  const [photoIndex, setPhotoIndex] = useState(0);
  if (photoUrls.length <= 1) {
    return <Photo url={photoUrls[0]} style={styles.photo} />;
  }
  return (
    <>
      <Pager
        height="fill"
        pages={photoUrls}
        pageIndex={photoIndex}
        onPageChange={setPhotoIndex}
        renderPage={(url) => <Photo url={url} style={styles.photo} />}
      />
      <View style={styles.dots}>
        <PageDots pageCount={photoUrls.length} pageIndex={photoIndex} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  dots: { position: 'absolute', bottom: radii.sheet + spacing.sm, alignSelf: 'center' },
});
