import { colors, radii, spacing } from '@versicle/core/theme';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { commonStyles } from './commonStyles';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { Text } from './Text';
import { useBottomInset } from './windowLayout';

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Set to false when `children` contains its own list. The sheet then has its full height. */
  isScrollable?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** `children` are mounted only while the sheet is open, in a Portal. */
export function BottomSheet({
  isVisible,
  title,
  subtitle,
  footer,
  isScrollable = true,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = Math.max(useBottomInset(), spacing.lg);
  return (
    <Overlay isVisible={isVisible} placement="bottom" onClose={onClose}>
      <View
        role="dialog"
        aria-label={title}
        style={[styles.sheet, !isScrollable && commonStyles.fill, { paddingBottom }]}
      >
        <View style={styles.header}>
          <View style={commonStyles.fill}>
            <OverlayTitle variant="heading" numberOfLines={2}>
              {title}
            </OverlayTitle>
            {subtitle ? (
              <Text variant="caption" color="textMuted">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton icon={X} label={t('close')} onPress={onClose} />
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, commonStyles.fill]}>{children}</View>
        )}
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    gap: spacing.md,
    borderTopLeftRadius: radii.dock,
    borderTopRightRadius: radii.dock,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: 14,
    paddingLeft: 20,
    paddingRight: 14,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
