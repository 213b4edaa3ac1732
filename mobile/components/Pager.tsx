import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const SCROLL_THROTTLE_MS = 16;
/** The current page and one on each side. */
const RENDERED_PAGE_COUNT = 3;

interface PagerProps<Page> {
  pages: readonly Page[];
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  renderPage: (page: Page) => ReactNode;
  /** "fill" takes the parent's free height; "content" takes that of the tallest page. */
  height: 'fill' | 'content';
}

/** Window-wide pages that swipe sideways. It scrolls by itself when pageIndex changes. */
export function Pager<Page>({
  pages,
  pageIndex,
  onPageChange,
  renderPage,
  height,
}: PagerProps<Page>): ReactNode {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [initialIndex] = useState(pageIndex);
  const [listHeight, setListHeight] = useState<number>();
  const listRef = useRef<FlatList<Page>>(null);
  const visibleIndexRef = useRef(pageIndex);

  useEffect(() => {
    const pageDistance = Math.abs(pageIndex - visibleIndexRef.current);
    if (pageDistance > 0) {
      // Animating over several pages would report each page in between.
      const animated = pageDistance === 1 && !isMotionReduced;
      listRef.current?.scrollToOffset({ offset: pageIndex * width, animated });
    }
  }, [pageIndex, width, isMotionReduced]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const visibleIndex = Math.round(nativeEvent.contentOffset.x / width);
    if (visibleIndex === visibleIndexRef.current || pages[visibleIndex] === undefined) {
      return;
    }
    visibleIndexRef.current = visibleIndex;
    if (visibleIndex !== pageIndex) {
      onPageChange(visibleIndex);
    }
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      data={pages}
      keyExtractor={(_page, index) => String(index)}
      getItemLayout={(_pages, index) => ({ index, length: width, offset: index * width })}
      initialScrollIndex={initialIndex < pages.length ? initialIndex : 0}
      initialNumToRender={RENDERED_PAGE_COUNT}
      windowSize={RENDERED_PAGE_COUNT}
      onScroll={handleScroll}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      renderItem={({ item, index }) => (
        <View
          aria-hidden={index !== pageIndex}
          style={[{ width }, height === 'fill' && { height: listHeight }]}
        >
          {renderPage(item)}
        </View>
      )}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      style={styles[height]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 0, flexShrink: 0 },
});
