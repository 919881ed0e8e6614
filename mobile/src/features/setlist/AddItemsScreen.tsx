import { useNavigation } from '@react-navigation/native';
import { useItemPicker } from '@versicle/core/library';
import { usePlaylistEditor } from '@versicle/core/playlists';
import { useSetlist } from '@versicle/core/setlistEditor';
import ImageIcon from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import TimerIcon from 'lucide-react-native/icons/timer';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenMap';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  RowList,
  Screen,
  SearchField,
  SegmentedControl,
  type ListRowProps,
} from '../../ui';
import { SongRow } from '../library/SongRow';
import { EntryRow } from './EntryRow';
import type { SetlistParamList } from './screens';
import { SelectionBadge } from './SelectionBadge';
import { useOpenEditor } from './useOpenEditor';

const emptyStateIcons = { song: undefined, text: Type, media: ImageIcon, timer: TimerIcon };

export function AddItemsScreen({ route }: ScreenProps<SetlistParamList, 'AddItems'>): ReactElement {
  const { t } = useTranslation(['setlist', 'library']);
  const navigation = useNavigation();
  const openEditor = useOpenEditor();
  const setlist = useSetlist();
  const playlist = usePlaylistEditor(route.params?.playlistId);
  const picker = useItemPicker();
  const { kind, query, selection, songSearch } = picker;

  function addSelection(): void {
    const list = route.params?.playlistId ? playlist : setlist;
    if (!list || list.addItems(selection)) {
      navigation.goBack();
    }
  }

  function getSelectionProps(refId: string): Omit<ListRowProps, 'title'> {
    const selectionNumber = picker.getSelectionNumber(refId);
    return {
      role: 'checkbox',
      'aria-checked': selectionNumber > 0,
      accessory: <SelectionBadge selectionNumber={selectionNumber} />,
      onPress: () => picker.toggleSelection(refId),
    };
  }

  const emptyState = (
    <EmptyState
      icon={emptyStateIcons[kind]}
      title={t(`pickerEmpty.${kind}`)}
      message={t('pickerEmptyMessage')}
    >
      <Button label={t('createFirst')} icon={Plus} onPress={() => openEditor(kind)} />
      {kind === 'song' && (
        <Button
          label={t('library:importSongs')}
          variant="link"
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </EmptyState>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <Header title={t('addFromLibrary')} subtitle={t('pickerHint')} onBack={navigation.goBack}>
            <IconButton icon={Plus} label={t(`create.${kind}`)} onPress={() => openEditor(kind)} />
          </Header>
          <SegmentedControl options={picker.kindOptions} value={kind} onChange={picker.setKind} />
        </>
      }
      footer={
        <Button
          label={t('addSelected', { count: selection.length })}
          isDisabled={selection.length === 0}
          onPress={addSelection}
        />
      }
    >
      <SearchField
        label={t('library:search')}
        placeholder={t(kind === 'song' ? 'library:searchSongs' : 'library:searchNames')}
        value={query}
        onChangeText={picker.setQuery}
      />
      {kind === 'song' ? (
        <RowList
          key={kind}
          rows={songSearch.matches}
          query={query}
          isPartial={songSearch.isPartial}
          emptyState={emptyState}
          keyExtractor={match => match.song.id}
          renderItem={({ item: match }) => (
            <SongRow match={match} {...getSelectionProps(match.song.id)} />
          )}
        />
      ) : (
        <RowList
          key={kind}
          rows={picker.entries}
          query={query}
          emptyState={emptyState}
          keyExtractor={entry => entry.item.refId}
          renderItem={({ item: entry }) => (
            <EntryRow entry={entry} {...getSelectionProps(entry.item.refId)} />
          )}
        />
      )}
    </Screen>
  );
}
