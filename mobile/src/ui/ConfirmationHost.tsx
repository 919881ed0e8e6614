import { useFeedbackState } from '@versicle/core/feedback';
import { colors, radii, spacing } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { Text } from './Text';

/** Renders the dialog that `useFeedback().confirm()` opens. */
export function ConfirmationHost(): ReactElement {
  const { t } = useTranslation();
  const { confirmation } = useFeedbackState();
  return (
    <Overlay
      isVisible={confirmation !== null}
      placement="center"
      onClose={() => confirmation?.resolve(false)}
    >
      {confirmation && (
        <View role="alertdialog" aria-label={confirmation.title} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <OverlayTitle variant="title" isCentered>
              {confirmation.title}
            </OverlayTitle>
            {confirmation.message ? (
              <Text color="textMuted" isCentered>
                {confirmation.message}
              </Text>
            ) : null}
          </ScrollView>
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.isDestructive ? 'destructive' : 'primary'}
            onPress={() => confirmation.resolve(true)}
          />
          <Button
            label={confirmation.cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={() => confirmation.resolve(false)}
          />
        </View>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    gap: spacing.sm,
    marginBottom: spacing.xl,
    padding: spacing.lg,
    borderRadius: radii.dock,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.md },
});
