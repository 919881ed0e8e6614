import { stepSlide, toggleBlank } from '@versicle/core/live';
import type { SetlistEntry } from '@versicle/core/setlist';
import { useAppDispatch } from '@versicle/core/store';
import { showNextSection } from '@versicle/core/transport';
import { useEffect, useEffectEvent } from 'react';
import { findShortcut, type ShortcutName } from './shortcuts';

/** Elements that use the keyboard themselves: fields, open overlays and a row being dragged. */
const KEY_CONSUMER_SELECTOR =
  'input, textarea, [role=dialog], [role=menu], [aria-roledescription][aria-pressed=true]';

interface LiveKeyOptions {
  viewedEntry: SetlistEntry | undefined;
  onSearch: () => void;
  onHelp: () => void;
}

/** Runs Live Control from a keyboard, a presentation clicker or a foot pedal. */
export function useLiveKeys({ viewedEntry, onSearch, onHelp }: LiveKeyOptions): void {
  const dispatch = useAppDispatch();

  function runShortcut(name: ShortcutName): void {
    switch (name) {
      case 'forward':
        return dispatch(stepSlide(1));
      case 'back':
        return dispatch(stepSlide(-1));
      case 'black':
      case 'clear':
        return dispatch(toggleBlank(name));
      case 'search':
        return onSearch();
      case 'help':
        return onHelp();
      default:
        return viewedEntry && dispatch(showNextSection(viewedEntry, name));
    }
  }

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey) {
      return;
    }
    // A clicker's "start presentation" button sends F5 or Shift+F5.
    if (event.key === 'F5') {
      event.preventDefault();
    }
    if (event.target instanceof Element && event.target.closest(KEY_CONSUMER_SELECTOR)) {
      return;
    }
    const name = findShortcut(event.key);
    if (name === undefined) {
      return;
    }
    event.preventDefault();
    event.stopPropagation();
    // A pedal that is held down must move one slide only.
    if (!event.repeat) {
      runShortcut(name);
    }
  });

  useEffect(() => {
    // The capture phase keeps Space and the arrows from activating the last button clicked.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
}
