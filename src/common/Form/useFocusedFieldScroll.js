import {createContext, useCallback, useEffect, useRef, useState} from 'react';
import {spacing} from 'theme/metrics';

/** Provides `revealField(fieldView)` to the text fields of a FormScreen. */
export const RevealFieldContext = createContext(null);

/**
 * Keeps the focused field visible when the keyboard shrinks the scroll view.
 * Neither platform does so reliably for multiline inputs.
 */
const useFocusedFieldScroll = () => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const [focusedField, setFocusedField] = useState(null);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    if (!focusedField || viewportHeight === 0) {
      return;
    }
    focusedField.view.measureLayout(
      contentRef.current,
      (left, top, width, height) => {
        const minOffset = top + height + spacing.sm - viewportHeight;
        const y = Math.min(top, Math.max(scrollOffsetRef.current, minOffset));
        scrollRef.current?.scrollTo({y});
      },
    );
  }, [focusedField, viewportHeight]);

  const revealField = useCallback(view => setFocusedField({view}), []);

  const scrollToTop = useCallback(() => scrollRef.current.scrollTo({y: 0}), []);

  const scrollProps = {
    ref: scrollRef,
    scrollEventThrottle: 16,
    onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    onScroll: event => {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
  };
  return {scrollProps, contentRef, revealField, scrollToTop};
};

export default useFocusedFieldScroll;
