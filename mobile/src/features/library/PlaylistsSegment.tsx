import { useNavigation } from '@react-navigation/native';
import { useCanEditPlaylists, usePlaylists } from '@versicle/core/playlists';
import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, RowList } from '../../ui';
import { PlaylistRow } from './PlaylistRow';

interface PlaylistsSegmentProps {
  query: string;
  onCreate: () => void;
}

export function PlaylistsSegment({ query, onCreate }: PlaylistsSegmentProps): ReactElement {
  const { t } = useTranslation('playlists');
  const navigation = useNavigation();
  const canEdit = useCanEditPlaylists();
  return (
    <RowList
      rows={usePlaylists(query)}
      query={query}
      keyExtractor={playlist => playlist.id}
      renderItem={({ item: playlist }) => (
        <PlaylistRow
          playlist={playlist}
          hasChevron
          onPress={() => navigation.navigate('Playlist', { playlistId: playlist.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon={ListMusic}
          title={t('playlistCount', { count: 0 })}
          message={t(canEdit ? 'emptyMessage' : 'ownerOnly')}
        >
          {canEdit && <Button label={t('create')} icon={Plus} onPress={onCreate} />}
        </EmptyState>
      }
    />
  );
}
