import type { SongFormState } from '@versicle/core/songEditor';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsKeyboardOpen, useIsShortWindow } from '../../ui';
import { ArrangementCard } from './ArrangementCard';

/** The footer that goes with a SongForm. In a short window, the form contains the card instead. */
export function ArrangementDock({ editor }: { editor: SongFormState }): ReactElement | null {
  const isKeyboardOpen = useIsKeyboardOpen();
  const isShortWindow = useIsShortWindow();
  if (isShortWindow) {
    return null;
  }
  // The card stays mounted, because its own name prompt opens the keyboard.
  return (
    <View style={isKeyboardOpen && styles.hidden}>
      <ArrangementCard editor={editor} />
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
