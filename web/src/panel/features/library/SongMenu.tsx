import type { Song } from '@versicle/core/api';
import { useSongActions, type SongActionCallbacks } from '@versicle/core/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '../../ui';

export function SongMenu({
  song,
  ...callbacks
}: SongActionCallbacks & { song: Song }): ReactElement {
  const { t } = useTranslation();
  return (
    <OverflowMenu
      label={t('optionsFor', { name: song.title })}
      actions={useSongActions(song, callbacks)}
    />
  );
}
