import { useNavigation } from '@react-navigation/native';
import { selectSongCount } from '@versicle/core/library';
import { useMediaLibrary } from '@versicle/core/media';
import { useCanEditPlaylists, useCreatePlaylist, usePlaylists } from '@versicle/core/playlists';
import type { NamePrompt } from '@versicle/core/songEditor';
import { useAppSelector } from '@versicle/core/store';
import { useTimerLibrary } from '@versicle/core/timers';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Header,
  IconButton,
  NameSheet,
  Screen,
  SearchField,
  SegmentedControl,
  useSheet,
} from '../../ui';
import { MediaSegment } from '../media/MediaSegment';
import { TimersSegment } from '../media/TimersSegment';
import { PlaylistsSegment } from './PlaylistsSegment';
import { SongsSegment } from './SongsSegment';

const segments = ['songs', 'playlists', 'media', 'timers'] as const;

type Segment = (typeof segments)[number];

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation(['library', 'playlists', 'setlist', 'timers']);
  const navigation = useNavigation();
  const [segment, setSegment] = useState<Segment>('songs');
  const [query, setQuery] = useState('');
  const subtitles: Record<Segment, string> = {
    songs: t('songCount', { count: useAppSelector(selectSongCount) }),
    playlists: t('playlists:playlistCount', { count: usePlaylists().length }),
    media: t('setlist:itemCount', { count: useMediaLibrary('').length }),
    timers: t('timers:timerCount', { count: useTimerLibrary('').length }),
  };
  const canEditPlaylists = useCanEditPlaylists();
  const createPlaylist = useCreatePlaylist();
  const nameSheet = useSheet<NamePrompt>();

  function selectSegment(nextSegment: Segment): void {
    setSegment(nextSegment);
    setQuery('');
  }

  function promptForPlaylist(): void {
    nameSheet.open({
      title: t('playlists:new'),
      onSubmit: name => navigation.navigate('Playlist', { playlistId: createPlaylist(name).id }),
    });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <Header title={t('title')} subtitle={subtitles[segment]}>
            {segment === 'songs' && (
              <>
                <IconButton
                  icon={FileUp}
                  label={t('import')}
                  onPress={() => navigation.navigate('Import')}
                />
                <IconButton
                  icon={Plus}
                  label={t('newSong')}
                  variant="primary"
                  onPress={() => navigation.navigate('SongEditor')}
                />
              </>
            )}
            {segment === 'playlists' && canEditPlaylists && (
              <IconButton
                icon={Plus}
                label={t('playlists:new')}
                variant="primary"
                onPress={promptForPlaylist}
              />
            )}
          </Header>
          <SegmentedControl
            label={t('title')}
            options={segments.map(value => ({ value, label: t(`segments.${value}`) }))}
            value={segment}
            onChange={selectSegment}
          />
        </>
      }
    >
      <SearchField
        label={t('search')}
        placeholder={t(segment === 'songs' ? 'searchSongs' : 'searchNames')}
        value={query}
        onChangeText={setQuery}
      />
      {segment === 'songs' && <SongsSegment query={query} />}
      {segment === 'playlists' && <PlaylistsSegment query={query} onCreate={promptForPlaylist} />}
      {segment === 'media' && <MediaSegment query={query} />}
      {segment === 'timers' && <TimersSegment query={query} />}
      <NameSheet sheet={nameSheet} />
    </Screen>
  );
}
