import type { Playlist } from '@versicle/core/api';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, type ListRowProps } from '../../ui';

interface PlaylistRowProps extends Omit<ListRowProps, 'title'> {
  playlist: Playlist;
}

export function PlaylistRow({ playlist, ...rowProps }: PlaylistRowProps): ReactElement {
  const { t } = useTranslation('setlist');
  return (
    <ListRow
      title={playlist.name}
      subtitle={t('itemCount', { count: playlist.items.length })}
      leading={<IconTile icon={ListMusic} />}
      {...rowProps}
    />
  );
}
