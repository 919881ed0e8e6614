import { colors, durationsMs, spacing } from '@versicle/core/theme';
import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Portal } from './Portal';

const animations = {
  bottom: { animationIn: 'fadeInUp', animationOut: 'fadeOutDown' },
  center: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
} as const;

interface OverlayProps {
  isVisible: boolean;
  placement: keyof typeof animations;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal layer inside the app's own view hierarchy. It is not a native modal, because iOS cannot
 * present a view controller (a dialog, picker or share sheet) while another one is closing.
 */
export function Overlay({
  isVisible,
  placement,
  onClose,
  children,
}: OverlayProps): ReactElement | null {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // react-native-modal replaces a duration of 0 with its default.
  const durationMs = useReducedMotion() ? 1 : durationsMs.slow;
  const [isMounted, setIsMounted] = useState(false);
  // The exit animation shows the last visible content, so callers may reset their state on close.
  const lastVisibleChildren = useRef(children);

  useLayoutEffect(() => {
    if (isVisible) {
      lastVisibleChildren.current = children;
    }
  });

  useLayoutEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      setIsMounted(true);
    }
  }, [isVisible]);

  if (!isMounted) {
    return null;
  }
  return (
    <Portal isModal={isVisible}>
      <Modal
        {...animations[placement]}
        isVisible={isVisible}
        coverScreen={false}
        useNativeDriver
        deviceWidth={width}
        deviceHeight={height}
        backdropColor={colors.scrim}
        backdropOpacity={1}
        animationInTiming={durationMs}
        animationOutTiming={durationMs}
        backdropTransitionInTiming={durationMs}
        backdropTransitionOutTiming={durationMs}
        style={styles.modal}
        onBackdropPress={onClose}
        onBackButtonPress={onClose}
        onModalHide={() => setIsMounted(false)}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, styles[placement], { paddingTop: insets.top + spacing.xl }]}
          onAccessibilityEscape={onClose}
        >
          {isVisible ? children : lastVisibleChildren.current}
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: spacing.xl },
});
