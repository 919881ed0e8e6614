import { colors, spacing } from '@versicle/core/theme';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { useIsLargeFont } from './fontScale';
import { IconTile } from './IconTile';
import { SongTile } from './SongTile';
import { Text } from './Text';
import { useIsShortWindow } from './windowLayout';

const TILE_SIZE = 82;
const ILLUSTRATION_SECTIONS = [
  { type: 'verse' },
  { type: 'chorus' },
  { type: 'bridge' },
  { type: 'tag' },
] as const;

interface EmptyStateProps {
  /** Defaults to a song tile. */
  icon?: LucideIcon;
  title: string;
  message?: string;
  /** Buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const isShort = useIsShortWindow();
  const isLargeFont = useIsLargeFont();
  const tile = icon ? (
    <IconTile icon={icon} color="primary" size={TILE_SIZE} />
  ) : (
    <SongTile sections={ILLUSTRATION_SECTIONS} size={TILE_SIZE} />
  );
  return (
    <View style={styles.state}>
      {!isShort && !isLargeFont && tile}
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" isCentered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? (
        <View style={[styles.actions, isShort && styles.compactActions]}>{children}</View>
      ) : null}
    </View>
  );
}

interface ErrorStateProps extends Omit<EmptyStateProps, 'children'> {
  onRetry: () => void;
}

export function ErrorState({ onRetry, ...stateProps }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CircleAlert} {...stateProps}>
      <Button label={t('retry')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.primary} />
      {message ? (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  message: { maxWidth: 310 },
  actions: { minWidth: 202, maxWidth: '100%', gap: spacing.sm, marginTop: 6 },
  compactActions: { gap: 0, marginTop: 0 },
});
