// Stands in for a TV's remote and focus engine: arrows move the focus, Enter is Select, and
// Escape is Back.
import type { Unsubscribe } from '@versicle/core/platform';

const focusStepsByKey: Partial<Record<string, number>> = { ArrowUp: -1, ArrowDown: 1 };

function getFocusableElements(): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>('button, input')];
}

function moveFocus(event: KeyboardEvent): void {
  const step = focusStepsByKey[event.key];
  if (step !== undefined) {
    const elements = getFocusableElements();
    const focusedIndex = elements.findIndex(element => element === document.activeElement);
    elements[focusedIndex + step]?.focus();
    event.preventDefault();
  }
}

/** react-native-web ignores hasTVPreferredFocus, which the app sets on each dialog's first control. */
function restoreLostFocus(): void {
  if (document.activeElement === document.body) {
    getFocusableElements()[0]?.focus();
  }
}

export function startKeyboardRemote(): void {
  // TextInput stops the propagation of key events, so listeners use the capture phase.
  addEventListener('keydown', moveFocus, { capture: true });
  new MutationObserver(restoreLostFocus).observe(document.body, { subtree: true, childList: true });
}

export function interceptBack(listener: () => void): Unsubscribe {
  const controller = new AbortController();
  addEventListener('keydown', event => event.key === 'Escape' && listener(), {
    capture: true,
    signal: controller.signal,
  });
  return () => controller.abort();
}
