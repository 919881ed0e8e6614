import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { BottomFade } from './BottomFade';
import { commonStyles } from './commonStyles';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

/** Fills its parent, and fades its bottom edge while there is more content below. */
export function FadingScrollView(
  props: Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>,
): ReactElement {
  const metrics = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 });
  const [hasContentBelow, setHasContentBelow] = useState(false);
  const isKeyboardOpen = useIsKeyboardOpen();

  function updateMetrics(changes: Partial<typeof metrics.current>): void {
    metrics.current = { ...metrics.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metrics.current;
    setHasContentBelow(Math.floor(contentHeight - viewportHeight - offset) > 0);
  }

  return (
    <View style={commonStyles.fill}>
      <ScrollView
        {...props}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={event => updateMetrics({ viewportHeight: event.nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        onScroll={event => updateMetrics({ offset: event.nativeEvent.contentOffset.y })}
      />
      {/* A focused field scrolls to the bottom edge, where the fade would cover it. */}
      {hasContentBelow && !isKeyboardOpen && <BottomFade />}
    </View>
  );
}
