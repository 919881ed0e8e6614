import type { Playlist } from '@versicle/core/api';
import { ListMusic } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../ui';
import type { RowProps } from '../library/SongRow';

export function PlaylistRow({
  playlist,
  ...rowProps
}: RowProps & { playlist: Playlist }): ReactElement {
  const { t } = useTranslation('setlist');
  const subtitle = t('itemCount', { count: playlist.items.length });
  return (
    <ListRow
      {...rowProps}
      title={playlist.name}
      subtitle={subtitle}
      leading={<IconTile icon={ListMusic} />}
    />
  );
}
