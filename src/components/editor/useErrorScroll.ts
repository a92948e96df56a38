import { useCallback, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Leaves room above an error for the label and the control that it belongs to. */
const SCROLL_MARGIN = 140;
/** Gives collapsed rows the time to open and show their errors. */
const LAYOUT_DELAY_MS = 80;

interface ErrorScroll {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
  registerErrorView: (view: View) => () => void;
  scrollToFirstError: () => void;
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

export function useErrorScroll(): ErrorScroll {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const errorViews = useRef(new Set<View>());

  const registerErrorView = useCallback((view: View) => {
    errorViews.current.add(view);
    return () => void errorViews.current.delete(view);
  }, []);

  const scrollToTopError = async (): Promise<void> => {
    const content = contentRef.current;
    if (!content || errorViews.current.size === 0) return;
    const tops = await Promise.all(
      [...errorViews.current].map((view) => measureTop(view, content)),
    );
    scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - SCROLL_MARGIN) });
  };

  return {
    scrollViewRef,
    contentRef,
    registerErrorView,
    scrollToFirstError: () => void setTimeout(scrollToTopError, LAYOUT_DELAY_MS),
  };
}
