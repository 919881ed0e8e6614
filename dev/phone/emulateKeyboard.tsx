import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import './keyboard.css';

function isTextInputFocused(): boolean {
  return document.activeElement?.matches('input, textarea') ?? false;
}

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** Implements KeyboardAvoidingView's `padding` behaviour, which react-native-web ignores. */
function KeyboardPaddingView({
  keyboardHeight,
  style,
  children,
}: ViewProps & { keyboardHeight: number }): ReactElement {
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, Keyboard.isVisible);
  const [frameBottom, setFrameBottom] = useState(0);
  const keyboardTop = useWindowDimensions().height - keyboardHeight;
  const paddingBottom = isKeyboardVisible ? Math.max(frameBottom - keyboardTop, 0) : 0;

  // A native scroll view keeps its focused input visible when it shrinks.
  useEffect(() => {
    if (paddingBottom > 0) {
      document.activeElement?.scrollIntoView({ block: 'nearest' });
    }
  }, [paddingBottom]);

  return (
    <View
      style={[style, { paddingBottom }]}
      onLayout={({ nativeEvent: { layout } }) => setFrameBottom(layout.y + layout.height)}
    >
      {children}
    </View>
  );
}

/** Covers the bottom `keyboardHeight` points of the window while a text input has the focus. */
export function emulateKeyboard(keyboardHeight: number): void {
  const keyboardElement = document.createElement('div');
  keyboardElement.id = 'keyboard';
  keyboardElement.textContent = 'On-screen keyboard';
  keyboardElement.hidden = true;
  keyboardElement.style.height = `${keyboardHeight}px`;
  document.body.append(keyboardElement);

  // Polled, because removing a focused input from the document fires no focus event.
  function updateVisibility(): void {
    const isVisible = isTextInputFocused();
    if (isVisible !== Keyboard.isVisible()) {
      keyboardElement.hidden = !isVisible;
      DeviceEventEmitter.emit(isVisible ? 'keyboardDidShow' : 'keyboardDidHide');
    }
    requestAnimationFrame(updateVisibility);
  }

  // On a phone, pressing a button leaves the focus in the text input.
  document.addEventListener('mousedown', event => {
    if (event.target instanceof Element && event.target.closest('button') !== null) {
      event.preventDefault();
    }
  });

  Keyboard.isVisible = () => !keyboardElement.hidden;
  Keyboard.addListener = (eventName, listener) =>
    DeviceEventEmitter.addListener(eventName, listener);
  KeyboardAvoidingView.prototype.render = function (this: KeyboardAvoidingView) {
    return <KeyboardPaddingView {...this.props} keyboardHeight={keyboardHeight} />;
  };
  updateVisibility();
}
