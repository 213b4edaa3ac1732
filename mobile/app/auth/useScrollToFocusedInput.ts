import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

/** Keeps the input's label on screen. */
const TOP_MARGIN_PT = 48;

interface ScrollRefs {
  scrollRef: RefObject<ScrollView | null>;
  /** For the only child of the ScrollView. */
  contentRef: RefObject<View | null>;
}

/** Scrolls the focused input to the top when the keyboard opens, to reveal the controls below it. */
export function useScrollToFocusedInput(): ScrollRefs {
  const scrollRef = useRef<ScrollView>(null);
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
  }, []);

  return { scrollRef, contentRef };
}
