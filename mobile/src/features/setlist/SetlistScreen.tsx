import { useNavigation } from '@react-navigation/native';
import { useSetlistActions } from '@versicle/core/playlists';
import { selectCurrentRoom } from '@versicle/core/session';
import { useSetlist } from '@versicle/core/setlistEditor';
import type { NamePrompt } from '@versicle/core/songEditor';
import { useAppSelector } from '@versicle/core/store';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
import { LoadPlaylistSheet } from './LoadPlaylistSheet';
import { SortableItemList } from './SortableItemList';

export function SetlistScreen(): ReactElement {
  const { t } = useTranslation(['setlist', 'playlists']);
  const navigation = useNavigation();
  const roomName = useAppSelector(state => selectCurrentRoom(state)?.name ?? '');
  const setlist = useSetlist();
  const menuSheet = useSheet();
  const loadSheet = useSheet();
  const nameSheet = useSheet<NamePrompt>();
  const actions = useSetlistActions(nameSheet.open);
  const isEmpty = setlist.entries.length === 0;
  const openPicker = (): void => navigation.navigate('AddItems');

  return (
    <>
      <Screen
        isScrollable={isEmpty}
        header={
          <Header
            title={t('title')}
            subtitle={`${roomName} · ${t('itemCount', { count: setlist.entries.length })}`}
          >
            {!isEmpty && (
              <IconButton icon={Ellipsis} label={t('options')} onPress={menuSheet.open} />
            )}
          </Header>
        }
        footer={
          !isEmpty && (
            <View style={commonStyles.buttonRow}>
              <Button
                label={t('playlists:load')}
                variant="secondary"
                style={commonStyles.fill}
                onPress={loadSheet.open}
              />
              <Button
                label={t('addItem')}
                icon={Plus}
                style={commonStyles.fill}
                onPress={openPicker}
              />
            </View>
          )
        }
      >
        {isEmpty ? (
          <EmptyState title={t('emptyTitle')} message={t('emptyMessage')}>
            <Button label={t('addFromLibrary')} icon={Plus} onPress={openPicker} />
            <Button label={t('playlists:load')} variant="link" onPress={loadSheet.open} />
          </EmptyState>
        ) : (
          <SortableItemList list={setlist} />
        )}
      </Screen>
      <MenuSheet sheet={menuSheet} title={t('title')} actions={actions} />
      <LoadPlaylistSheet sheet={loadSheet} />
      <NameSheet sheet={nameSheet} />
    </>
  );
}
