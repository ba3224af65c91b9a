import { useRef, type RefObject } from 'react';
import { TextInput, type LayoutChangeEvent, type ScrollView, type View } from 'react-native';

import { spacing } from '@/constants/theme';

/** Space kept below the input, for its error. */
const INPUT_CLEARANCE = spacing.xxl;

interface FocusedInputScrolling {
  scrollRef: RefObject<ScrollView | null>;
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
  /** For the scroll view. */
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps the focused input visible when the keyboard shrinks its scroll view, which iOS does not. */
export function useScrollToFocusedInput(): FocusedInputScrolling {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const hiddenHeight = y + height + INPUT_CLEARANCE - layout.height;
      scrollRef.current?.scrollTo({ y: Math.max(0, hiddenHeight), animated: false });
    });
  }

  return { scrollRef, contentRef, onLayout };
}
