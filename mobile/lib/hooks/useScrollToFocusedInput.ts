import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

/** Keeps the input's label on screen. */
const TOP_MARGIN_PT = 48;

/**
 * Scrolls the focused input to the top when the keyboard opens; the system reveals only the caret's
 * line. Returns the ref for the only child of the ScrollView.
 */
export function useScrollToFocusedInput(
  scrollRef: RefObject<ScrollView | null>,
): RefObject<View | null> {
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current === null) {
        return;
      }
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: top - TOP_MARGIN_PT }),
      );
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return contentRef;
}
