import { useNavigation } from '@react-navigation/native';
import {
  useCanEditPlaylists,
  useLoadPlaylist,
  usePlaylistActions,
  usePlaylistEditor,
  type PlaylistEditor,
} from '@versicle/core/playlists';
import type { NamePrompt } from '@versicle/core/songEditor';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../navigation/screenMap';
import {
  Button,
  commonStyles,
  EmptyState,
  Header,
  IconButton,
  MenuSheet,
  NameSheet,
  Screen,
  useSheet,
} from '../../ui';
import { EntryRow } from './EntryRow';
import { LoadModeSheet } from './LoadModeSheet';
import type { SetlistParamList } from './screens';
import { SortableItemList } from './SortableItemList';

export function PlaylistScreen({ route }: ScreenProps<SetlistParamList, 'Playlist'>): ReactElement {
  const { t } = useTranslation(['library', 'playlists']);
  const navigation = useNavigation();
  const editor = usePlaylistEditor(route.params.playlistId);
  if (editor) {
    return <PlaylistDetails editor={editor} />;
  }
  return (
    <Screen header={<Header title={t('playlists:title')} onBack={navigation.goBack} />}>
      <EmptyState icon={ListMusic} title={t('missingTitle')} message={t('missingMessage')}>
        <Button label={t('backToLibrary')} variant="secondary" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}

function PlaylistDetails({ editor }: { editor: PlaylistEditor }): ReactElement {
  const { t } = useTranslation(['playlists', 'setlist']);
  const navigation = useNavigation();
  const { playlist, entries } = editor;
  const menuSheet = useSheet();
  const nameSheet = useSheet<NamePrompt>();
  const actions = usePlaylistActions(playlist, nameSheet.open, navigation.goBack);
  const loader = useLoadPlaylist(() =>
    navigation.navigate('Tabs', { screen: 'Setlist' }, { pop: true }),
  );
  const canEdit = useCanEditPlaylists();
  const isEmpty = entries.length === 0;
  const openPicker = (): void => navigation.navigate('AddItems', { playlistId: playlist.id });

  return (
    <Screen
      isScrollable={isEmpty || !canEdit}
      header={
        <Header
          title={playlist.name}
          subtitle={t('setlist:itemCount', { count: entries.length })}
          onBack={navigation.goBack}
        >
          {canEdit && <IconButton icon={Ellipsis} label={t('options')} onPress={menuSheet.open} />}
        </Header>
      }
      footer={
        !isEmpty && (
          <View style={commonStyles.buttonRow}>
            {canEdit && (
              <Button
                label={t('setlist:addItem')}
                icon={Plus}
                variant="secondary"
                style={commonStyles.fill}
                onPress={openPicker}
              />
            )}
            <Button
              label={t('loadIntoSetlist')}
              style={commonStyles.fill}
              onPress={() => loader.loadPlaylist(playlist)}
            />
          </View>
        )
      }
    >
      {isEmpty && (
        <EmptyState
          icon={ListMusic}
          title={t('noItemsTitle')}
          message={t(canEdit ? 'setlist:emptyMessage' : 'ownerOnly')}
        >
          {canEdit && (
            <Button label={t('setlist:addFromLibrary')} icon={Plus} onPress={openPicker} />
          )}
        </EmptyState>
      )}
      {!isEmpty && canEdit && <SortableItemList list={editor} />}
      {!canEdit && entries.map(entry => <EntryRow key={entry.item.id} entry={entry} />)}
      <MenuSheet sheet={menuSheet} title={playlist.name} actions={actions} />
      <LoadModeSheet loader={loader} />
      <NameSheet sheet={nameSheet} />
    </Screen>
  );
}
