import type { PlaylistLoader } from '@versicle/core/playlists';
import type { ReactElement } from 'react';
import { MenuSheet } from '../../ui';

/** Asks whether a playlist is appended to the setlist or replaces it. */
export function LoadModeSheet({ loader }: { loader: PlaylistLoader }): ReactElement {
  return (
    <MenuSheet
      sheet={{ isVisible: loader.isChoosingMode, close: loader.dismissModes }}
      title={loader.modeTitle}
      actions={loader.modeActions}
    />
  );
}
