import { selectLivePosition } from '@versicle/core/live';
import type { SetlistEntry } from '@versicle/core/setlist';
import { useAppSelector } from '@versicle/core/store';
import { sizes } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BottomFade, commonStyles } from '../../ui';
import { MediaControls } from '../media/MediaControls';
import { TimerControls } from '../media/TimerControls';
import { RING_OUTSET, SlideCard } from './SlideCard';
import { useScrollIntoView } from './useScrollIntoView';

const CARD_GAP = 10;

interface SlideGridProps {
  entry: SetlistEntry;
  columnCount: number;
}

/** Returns the slide indexes of each row. The last row may run past `slideCount`. */
function buildRows(slideCount: number, columnCount: number): number[][] {
  return Array.from({ length: Math.ceil(slideCount / columnCount) }, (_row, rowIndex) =>
    Array.from(
      { length: columnCount },
      (_column, columnIndex) => rowIndex * columnCount + columnIndex,
    ),
  );
}

export function SlideGrid({ entry, columnCount }: SlideGridProps): ReactElement {
  const liveSlideIndex = useAppSelector(state => {
    const position = selectLivePosition(state);
    return position?.itemId === entry.item.id ? position.slideIndex : -1;
  });
  const { scrollViewProps, contentRef, targetRef } = useScrollIntoView(liveSlideIndex, 'y');
  const isSingleCard = entry.mediaSlide !== undefined || entry.timer !== undefined;
  const rows = buildRows(entry.slides.length, isSingleCard ? 1 : columnCount);

  return (
    <View style={styles.grid}>
      <ScrollView {...scrollViewProps}>
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, isSingleCard && styles.singleCard]}
        >
          {rows.map((slideIndexes, rowIndex) => (
            <View
              key={rowIndex}
              ref={slideIndexes.includes(liveSlideIndex) ? targetRef : undefined}
              collapsable={false}
              style={styles.row}
            >
              {slideIndexes.map(slideIndex => {
                const slide = entry.slides[slideIndex];
                return slide ? (
                  <SlideCard key={slideIndex} entry={entry} slide={slide} slideIndex={slideIndex} />
                ) : (
                  <View key={slideIndex} style={commonStyles.fill} />
                );
              })}
            </View>
          ))}
          {entry.mediaSlide && <MediaControls mediaSlide={entry.mediaSlide} />}
          {entry.timer && <TimerControls timer={entry.timer} />}
        </View>
      </ScrollView>
      <BottomFade />
    </View>
  );
}

const styles = StyleSheet.create({
  // A ScrollView clips its content, so it extends into the margins to contain the live card's ring.
  grid: { flex: 1, marginHorizontal: -CARD_GAP, marginVertical: -RING_OUTSET },
  content: {
    gap: CARD_GAP,
    paddingHorizontal: CARD_GAP,
    paddingTop: RING_OUTSET,
    // The last row can scroll clear of the Return to live button.
    paddingBottom: sizes.touchTarget + CARD_GAP,
  },
  singleCard: { width: '100%', maxWidth: 500 },
  row: { flexDirection: 'row', gap: CARD_GAP },
});
