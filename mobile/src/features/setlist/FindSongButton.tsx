import { useNavigation } from '@react-navigation/native';
import { useSongIndexPreload } from '@versicle/core/library';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui';

/** Opens the search for an unplanned song, and builds the search index before it is needed. */
export function FindSongButton(): ReactElement {
  const { t } = useTranslation('setlist');
  const navigation = useNavigation();
  useSongIndexPreload();
  return (
    <IconButton
      icon={Search}
      label={t('findSong')}
      onPress={() => navigation.navigate('FindSong')}
    />
  );
}
