import { colors, spacing } from '@versicle/core/theme';
import { textStyles } from '@versicle/native-ui/text';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { commonStyles } from './commonStyles';
import { Dot } from './Dot';
import { useFontScale, useIsLargeFont } from './fontScale';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  /** A string, or strings mixed with `<Text variant="caption">` spans. */
  subtitle?: ReactNode;
  /** Hides the words of `subtitle` that wrap, so that a number is never shown in part. */
  isSubtitleSingleLine?: boolean;
  /** Colour of a dot before `subtitle`. */
  dotColor?: string;
  /** A decorative tile. A large font takes its space. */
  leading?: ReactNode;
  /** Shows the checked state at the start of the row, at every font scale. */
  checkMark?: ReactNode;
  /** Non-interactive content at the end of the pressable area, such as a KeyBadge. */
  accessory?: ReactNode;
  /** Controls after the pressable area. Screen readers cannot reach nested controls. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Marks the live or selected row. */
  isHighlighted?: boolean;
}

export function ListRow({
  title,
  subtitle,
  isSubtitleSingleLine = false,
  dotColor,
  leading,
  checkMark,
  accessory,
  trailing,
  hasChevron = false,
  isHighlighted = false,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const lineHeight = textStyles.caption.lineHeight * useFontScale();
  const isLargeFont = useIsLargeFont();
  const contentStyle = [styles.content, Boolean(trailing) && styles.contentBeforeTrailing];
  const content = (
    <>
      {checkMark}
      {!isLargeFont && leading}
      <View style={commonStyles.fill}>
        <Text variant="label" numberOfLines={isLargeFont ? 3 : 1}>
          {title}
        </Text>
        {subtitle ? (
          <View
            style={[
              styles.subtitle,
              isSubtitleSingleLine && [styles.clipped, { height: lineHeight }],
            ]}
          >
            {dotColor ? <Dot color={dotColor} /> : null}
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={isLargeFont ? 5 : 3}
              style={commonStyles.shrink}
            >
              {subtitle}
            </Text>
          </View>
        ) : null}
      </View>
      {accessory}
      {hasChevron && <ChevronRight size={20} color={colors.textMuted} />}
    </>
  );

  return (
    <Card style={[styles.row, isHighlighted && styles.highlighted, style]}>
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Card>
  );
}

/** The `ItemSeparatorComponent` of a list of ListRows. */
export function ListSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 0, padding: 0 },
  highlighted: { borderColor: colors.primary, backgroundColor: colors.surfaceLive },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  contentBeforeTrailing: { paddingRight: spacing.sm },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 5, marginTop: 1 },
  clipped: { alignItems: 'flex-start', overflow: 'hidden' },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
  },
  separator: { height: spacing.sm },
});
