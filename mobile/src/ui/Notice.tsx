import { colors, radii, spacing } from '@versicle/core/theme';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { commonStyles } from './commonStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const tones = {
  neutral: { icon: Info, iconColor: colors.textMuted, borderColor: colors.borderStrong },
  warning: { icon: TriangleAlert, iconColor: colors.primary, borderColor: `${colors.primary}80` },
  error: { icon: CircleAlert, iconColor: colors.error, borderColor: `${colors.error}80` },
};

interface NoticeProps {
  title?: string;
  message: string;
  tone?: keyof typeof tones;
  /** Makes screen readers speak `message`. It defaults to true for the error tone. */
  isAnnounced?: boolean;
  icon?: LucideIcon;
  action?: { label: string; onSelect: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline message. Only its action receives touches. */
export function Notice({
  title,
  message,
  tone = 'neutral',
  isAnnounced = tone === 'error',
  icon,
  action,
  style,
}: NoticeProps): ReactElement {
  const { iconColor, borderColor } = tones[tone];
  useAnnouncement(isAnnounced ? message : undefined);
  const Icon = icon ?? tones[tone].icon;
  return (
    <View style={[styles.notice, { borderColor }, style]}>
      <View accessible role={tone === 'error' ? 'alert' : 'status'} style={styles.content}>
        <Icon size={19} color={iconColor} />
        <View style={commonStyles.fill}>
          {title ? <Text variant="captionBold">{title}</Text> : null}
          <Text variant="caption">{message}</Text>
        </View>
      </View>
      {action && (
        <Touchable style={styles.action} onPress={action.onSelect}>
          <Text variant="captionBold" color="primary" isCentered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.surfaceTranslucent,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 13,
    pointerEvents: 'none',
  },
  action: {
    maxWidth: '40%',
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
});
