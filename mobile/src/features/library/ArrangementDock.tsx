import type { SongFormState } from '@versicle/core/songEditor';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commonStyles, useIsKeyboardOpen, useIsLargeFont, useIsShortWindow } from '../../ui';
import { ArrangementCard } from './ArrangementCard';

/** False if a docked card would leave too little space for the form, which then contains it. */
export function useIsArrangementDocked(): boolean {
  const isShortWindow = useIsShortWindow();
  const isLargeFont = useIsLargeFont();
  return !isShortWindow && !isLargeFont;
}

/** The footer that goes with a SongForm. */
export function ArrangementDock({ editor }: { editor: SongFormState }): ReactElement | null {
  const isKeyboardOpen = useIsKeyboardOpen();
  const isDocked = useIsArrangementDocked();
  if (!isDocked) {
    return null;
  }
  // The card stays mounted, because its own name prompt opens the keyboard.
  return (
    <View style={isKeyboardOpen && commonStyles.hidden}>
      <ArrangementCard editor={editor} />
    </View>
  );
}
