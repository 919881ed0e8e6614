import { useMatchDescription } from '@versicle/core/library';
import type { SongMatch } from '@versicle/core/search';
import type { ReactElement } from 'react';
import { KeyBadge, ListRow, SongTile, type ListRowProps } from '../../ui';

interface SongRowProps extends Omit<ListRowProps, 'title'> {
  match: SongMatch;
}

export function SongRow({ match, ...rowProps }: SongRowProps): ReactElement {
  const { title, sections, key } = match.song;
  return (
    <ListRow
      title={title}
      subtitle={useMatchDescription(match)}
      isSubtitleSingleLine={match.lineIndex === undefined}
      leading={<SongTile sections={sections} />}
      accessory={<KeyBadge musicalKey={key} />}
      {...rowProps}
    />
  );
}
