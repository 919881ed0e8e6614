import { useNavigation } from '@react-navigation/native';
import { useSongSearch } from '@versicle/core/library';
import { useShowSongMatch } from '@versicle/core/setlistEditor';
import Play from 'lucide-react-native/icons/play';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, EmptyState, Header, RowList, Screen, SearchField } from '../../ui';
import { SongRow } from '../library/SongRow';

/** Finds an unplanned song from Live Control. A tap on a result makes its slide live. */
export function FindSongScreen(): ReactElement {
  const { t } = useTranslation(['setlist', 'library']);
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const { matches, isPartial } = useSongSearch(query);
  const showSongMatch = useShowSongMatch();

  return (
    <Screen
      isScrollable={false}
      header={
        <Header title={t('findSong')} subtitle={t('findSongHint')} onBack={navigation.goBack} />
      }
    >
      <SearchField
        label={t('findSong')}
        placeholder={t('library:searchSongs')}
        value={query}
        onChangeText={setQuery}
        autoFocus
      />
      <RowList
        rows={query.trim() === '' ? [] : matches}
        query={query}
        isPartial={isPartial}
        keyExtractor={match => match.song.id}
        renderItem={({ item: match }) => (
          <SongRow
            match={match}
            accessory={<Chip label={t('show')} icon={Play} isSelected />}
            onPress={() => {
              showSongMatch(match);
              navigation.goBack();
            }}
          />
        )}
        emptyState={
          <EmptyState
            icon={Search}
            title={t('findSongPromptTitle')}
            message={t('findSongPromptMessage')}
          />
        }
      />
    </Screen>
  );
}
