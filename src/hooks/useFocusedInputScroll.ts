import { type ComponentRef, type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput } from 'react-native';

import { spacing } from '@/theme';

type ScrollViewInstance = ComponentRef<typeof ScrollView>;

// Room for the hint or the error below an input.
const BOTTOM_MARGIN = spacing.xxl;

function scrollToFocusedInput(scrollView: ScrollViewInstance | null): void {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView?.contains(input)) {
    return;
  }
  const visibleBottom = scrollView.getBoundingClientRect().bottom - BOTTOM_MARGIN;
  const hiddenHeight = input.getBoundingClientRect().bottom - visibleBottom;
  if (hiddenHeight > 0) {
    scrollView.scrollTo({ y: scrollView.scrollTop + hiddenHeight });
  }
}

/**
 * Returns the ref for a ScrollView that shrinks when the keyboard opens, and keeps its focused
 * input in view. KeyboardAwareScrollView would add the keyboard's height a second time.
 */
export function useFocusedInputScroll(): RefObject<ScrollViewInstance | null> {
  const scrollRef = useRef<ScrollViewInstance>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollRef.current),
    );
    return () => subscription.remove();
  }, []);

  return scrollRef;
}
