import { colors, radii, sizes, spacing } from '@versicle/core/theme';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from './commonStyles';
import { Dot } from './Dot';
import { BAR_MAX_FONT_SCALE } from './fontScale';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** A small control directly after `title`. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  /** Colour of a dot before `subtitle`. */
  dotColor?: string;
  icon?: LucideIcon;
  tone?: 'neutral' | 'error';
  /** Shows a back button. */
  onBack?: () => void;
  /** Trailing actions: IconButtons or a small Button. */
  children?: ReactNode;
}

export function Header({
  title,
  titleAccessory,
  subtitle,
  dotColor,
  icon: Icon,
  tone = 'neutral',
  onBack,
  children,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const isError = tone === 'error';
  return (
    <View
      role="banner"
      style={[
        commonStyles.floating,
        styles.header,
        onBack && styles.withBackButton,
        !children && styles.withoutActions,
        isError && styles.error,
      ]}
    >
      {onBack && (
        <IconButton icon={ChevronLeft} label={t('goBack')} variant="plain" onPress={onBack} />
      )}
      {Icon && <Icon size={21} color={colors.text} style={styles.icon} />}
      <View style={styles.titles}>
        <View style={styles.titleRow}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={commonStyles.shrink}
          >
            {title}
          </Text>
          {titleAccessory}
        </View>
        {subtitle ? (
          <View style={styles.subtitle}>
            {dotColor ? <Dot color={dotColor} /> : null}
            <Text
              variant="caption"
              color={isError ? 'text' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              style={styles.subtitleText}
            >
              {subtitle}
            </Text>
          </View>
        ) : null}
      </View>
      <View style={commonStyles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.header,
    paddingLeft: 20,
    paddingRight: 7,
    borderRadius: radii.pill,
  },
  withBackButton: { paddingLeft: 2 },
  withoutActions: { paddingRight: spacing.lg },
  error: {
    backgroundColor: colors.offlineBanner,
    borderColor: colors.offlineBanner,
    borderTopColor: colors.offlineBanner,
  },
  icon: { marginLeft: -spacing.xs, marginRight: spacing.sm },
  titles: { flex: 1, marginRight: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', zIndex: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  subtitleText: { flexShrink: 1, fontSize: 12 },
});
