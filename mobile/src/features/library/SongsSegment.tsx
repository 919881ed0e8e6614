import { useNavigation } from '@react-navigation/native';
import type { Song } from '@versicle/core/api';
import { useAddSongButton, useSongSearch } from '@versicle/core/library';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconButton, RowList, useSheet } from '../../ui';
import { SongMenuSheet } from './SongMenuSheet';
import { SongRow } from './SongRow';

export function SongsSegment({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { matches, isPartial } = useSongSearch(query);
  const menuSheet = useSheet<Song>();
  const openEditor = (song?: Song): void => navigation.navigate('SongEditor', { songId: song?.id });

  return (
    <>
      <RowList
        rows={matches}
        query={query}
        isPartial={isPartial}
        keyExtractor={match => match.song.id}
        renderItem={({ item: match }) => (
          <SongRow
            match={match}
            trailing={<AddSongButton song={match.song} />}
            onPress={() => openEditor(match.song)}
            onLongPress={() => menuSheet.open(match.song)}
          />
        )}
        emptyState={
          <EmptyState title={t('emptyTitle')} message={t('emptyMessage')}>
            <Button label={t('addSong')} icon={Plus} onPress={openEditor} />
            <Button
              label={t('importSongs')}
              variant="link"
              onPress={() => navigation.navigate('Import')}
            />
          </EmptyState>
        }
      />
      {menuSheet.value && (
        <SongMenuSheet
          sheet={menuSheet}
          song={menuSheet.value}
          onEdit={() => openEditor(menuSheet.value)}
        />
      )}
    </>
  );
}

function AddSongButton({ song }: { song: Song }): ReactElement {
  const { label, isInSetlist, addSong } = useAddSongButton(song);
  return <IconButton icon={isInSetlist ? Check : Plus} label={label} onPress={addSong} />;
}
