import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** A target that changes this soon after a touch was chosen by it, and a second tap may follow. */
const TOUCH_COOLDOWN_MS = 400;
const LEADING_MARGIN = 12;
/** Keeps the start of the next row or chip in view. */
const TRAILING_MARGIN = 80;

interface Range {
  start: number;
  length: number;
}

/** Returns the offset nearest to `viewport.start` that shows `target`, or its start if it is too long. */
function getScrollOffset(viewport: Range, target: Range): number {
  const minOffset = target.start + target.length + TRAILING_MARGIN - viewport.length;
  const maxOffset = target.start - LEADING_MARGIN;
  return Math.max(0, Math.min(Math.max(viewport.start, minOffset), maxOffset));
}

interface ScrollIntoView {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Attach it to the ScrollView's only child. */
  contentRef: RefObject<View | null>;
  /** Attach it to the view that `targetKey` identifies. */
  targetRef: RefObject<View | null>;
}

/** Scrolls the target into view when `targetKey` changes, unless the list is being touched. */
export function useScrollIntoView(
  targetKey: string | number | undefined,
  axis: 'x' | 'y',
): ScrollIntoView {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  // Android cancels the touch when a drag starts, so the two are tracked separately.
  const gesture = useRef({ isTouching: false, isDragging: false, changedAtMs: 0 });
  const [viewportLength, setViewportLength] = useState(0);
  const isMotionReduced = useReducedMotion();
  const isHorizontal = axis === 'x';

  const scrollToTarget = useEffectEvent(() => {
    const { isTouching, isDragging, changedAtMs } = gesture.current;
    const isInUse = isTouching || isDragging || Date.now() - changedAtMs < TOUCH_COOLDOWN_MS;
    if (isInUse || viewportLength === 0 || contentRef.current === null) {
      return;
    }
    targetRef.current?.measureLayout(contentRef.current, (x, y, width, height) => {
      const offset = getScrollOffset(
        { start: scrollOffset.current, length: viewportLength },
        isHorizontal ? { start: x, length: width } : { start: y, length: height },
      );
      if (offset !== scrollOffset.current) {
        scrollViewRef.current?.scrollTo({ [axis]: offset, animated: !isMotionReduced });
      }
    });
  });
  useEffect(() => scrollToTarget(), [targetKey, viewportLength]);

  function updateGesture(changes: { isTouching: boolean } | { isDragging: boolean }): void {
    gesture.current = { ...gesture.current, ...changes, changedAtMs: Date.now() };
  }

  return {
    contentRef,
    targetRef,
    scrollViewProps: {
      ref: scrollViewRef,
      horizontal: isHorizontal,
      scrollEventThrottle: 32,
      onLayout: ({ nativeEvent: { layout } }) =>
        setViewportLength(isHorizontal ? layout.width : layout.height),
      onScroll({ nativeEvent }) {
        scrollOffset.current = nativeEvent.contentOffset[axis];
      },
      onTouchStart: () => updateGesture({ isTouching: true }),
      onTouchEnd: () => updateGesture({ isTouching: false }),
      onTouchCancel: () => updateGesture({ isTouching: false }),
      onScrollBeginDrag: () => updateGesture({ isDragging: true }),
      onScrollEndDrag: () => updateGesture({ isDragging: false }),
    },
  };
}
