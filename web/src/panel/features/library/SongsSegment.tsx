import { formatKey } from '@versicle/core/songs';
import { useSongSearch } from '@versicle/core/library';
import type { SongMatch } from '@versicle/core/search';
import { FileUp, Music, Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { getEditorPath, paths } from '../../paths';
import { Button, EmptyState, IconTile, KeyBadge, Row, RowList } from '../../ui';
import { SongMenu } from './SongMenu';
import { AddSongButton, SongRow } from './SongRow';

export function CreateSongButtons(labels: {
  importLabel: string;
  createLabel: string;
}): ReactElement {
  const navigate = useNavigate();
  return (
    <>
      <Button icon={FileUp} onClick={() => navigate(paths.import)}>
        {labels.importLabel}
      </Button>
      <Button variant="primary" icon={Plus} onClick={() => navigate(getEditorPath('song'))}>
        {labels.createLabel}
      </Button>
    </>
  );
}

export function SongsSegment({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('library');
  const { matches, isPartial } = useSongSearch(query);
  return (
    <RowList
      rows={matches}
      query={query}
      isPartial={isPartial}
      getKey={match => match.song.id}
      renderRow={match => <LibrarySongRow match={match} />}
      emptyState={
        <EmptyState
          illustration={<IconTile icon={Music} />}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        >
          <CreateSongButtons importLabel={t('importSongs')} createLabel={t('addSong')} />
        </EmptyState>
      }
    />
  );
}

function LibrarySongRow({ match }: { match: SongMatch }): ReactElement {
  const navigate = useNavigate();
  const { song } = match;
  const openEditor = (): void => void navigate(getEditorPath('song', song.id));
  return (
    <SongRow
      match={match}
      onClick={openEditor}
      trailing={
        <Row>
          {song.key && <KeyBadge>{formatKey(song.key)}</KeyBadge>}
          <AddSongButton song={song} />
          <SongMenu song={song} onEdit={openEditor} />
        </Row>
      }
    />
  );
}
