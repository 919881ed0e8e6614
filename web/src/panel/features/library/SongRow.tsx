import { useAddSongButton, useMatchDescription } from '@versicle/core/library';
import type { Song } from '@versicle/core/api';
import type { SongMatch } from '@versicle/core/search';
import { Check, Plus } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import { IconButton, ListRow, SongTile } from '../../ui';
import styles from './SongRow.module.css';

export type RowProps = Omit<ComponentProps<typeof ListRow>, 'title'>;

export function SongRow({ match, ...rowProps }: RowProps & { match: SongMatch }): ReactElement {
  const { title, sections } = match.song;
  const description = useMatchDescription(match);
  return (
    <ListRow
      title={title}
      subtitle={description && <span className={styles.description}>{description}</span>}
      leading={<SongTile sections={sections} />}
      {...rowProps}
    />
  );
}

export function AddSongButton({ song }: { song: Song }): ReactElement {
  const { label, isInSetlist, addSong } = useAddSongButton(song);
  return <IconButton icon={isInSetlist ? Check : Plus} label={label} onClick={addSong} />;
}
