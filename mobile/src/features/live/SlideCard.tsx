import { useSlideCard } from '@versicle/core/liveControl';
import type { SetlistEntry } from '@versicle/core/setlist';
import type { Slide } from '@versicle/core/slides';
import { colors, radii, spacing } from '@versicle/core/theme';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, commonStyles, Dot, fontFamilies, Text, Touchable } from '../../ui';
import { MediaThumbnail } from '../media/MediaThumbnail';
import { TimerReadout } from '../media/TimerReadout';

/** How far the highlight extends beyond the card. */
export const RING_OUTSET = 4;

const bandTextProps = {
  variant: 'overline',
  color: 'onSection',
  numberOfLines: 1,
  maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
} as const;

interface SlideCardProps {
  entry: SetlistEntry;
  slide: Slide;
  slideIndex: number;
}

/** The ring is an overlay and the band has a fixed height, so going live never resizes a card. */
export const SlideCard = memo(function SlideCard({
  entry,
  slide,
  slideIndex,
}: SlideCardProps): ReactElement {
  const { isHighlighted, isLive, badge, bandColor, accessibleName, show } = useSlideCard(
    entry.item.id,
    slideIndex,
    slide,
  );
  return (
    <Touchable aria-label={accessibleName} style={commonStyles.fill} onPress={show}>
      {isHighlighted && <View style={styles.ring} />}
      <View style={[styles.band, { backgroundColor: bandColor }]}>
        <Text {...bandTextProps} style={[styles.bandText, commonStyles.fill]}>
          {slide.label}
        </Text>
        {badge === null ? (
          <Text {...bandTextProps} style={styles.bandText}>
            {slideIndex + 1}
          </Text>
        ) : (
          <View style={styles.badge}>
            {isLive && <Dot color={colors.primary} size={5} />}
            <Text {...bandTextProps} color="primary" style={styles.badgeText}>
              {badge}
            </Text>
          </View>
        )}
      </View>
      <View style={[styles.body, isHighlighted && styles.highlightedBody]}>
        {entry.mediaSlide || entry.timer ? (
          <View style={styles.visual}>
            {entry.mediaSlide && <MediaThumbnail mediaSlide={entry.mediaSlide} />}
            {entry.timer && <TimerReadout timer={entry.timer} />}
          </View>
        ) : (
          <Text color={isHighlighted ? 'white' : 'textSecondary'} style={styles.text}>
            {slide.text}
          </Text>
        )}
        {slide.notes !== '' && (
          <View style={styles.notes}>
            <StickyNote size={13} color={colors.textMuted} style={styles.notesIcon} />
            <Text variant="caption" color="textMuted" numberOfLines={6} style={commonStyles.fill}>
              {slide.notes}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: -RING_OUTSET,
    borderRadius: radii.field + RING_OUTSET,
    borderWidth: 2,
    borderColor: colors.primary,
    boxShadow: `0 0 14px ${colors.primaryTint}`,
  },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: 24,
    paddingHorizontal: 11,
    borderTopLeftRadius: radii.field,
    borderTopRightRadius: radii.field,
  },
  bandText: { fontFamily: fontFamilies.extraBold },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.onSection,
  },
  badgeText: { fontFamily: fontFamilies.extraBold, fontSize: 10 },
  body: {
    flexGrow: 1,
    minHeight: 93,
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    borderBottomLeftRadius: radii.field,
    borderBottomRightRadius: radii.field,
    backgroundColor: colors.surfaceInset,
  },
  highlightedBody: { backgroundColor: colors.surfaceLive },
  text: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    fontSize: 14,
    lineHeight: 18,
  },
  visual: { width: '100%', aspectRatio: 16 / 9, alignItems: 'center', justifyContent: 'center' },
  notes: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  notesIcon: { marginTop: 2 },
});
