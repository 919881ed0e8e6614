import { selectSongCount } from '@versicle/core/library';
import { useAppSelector } from '@versicle/core/store';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { paths } from '../../paths';
import { Columns, Page, SearchField, SegmentedControl } from '../../ui';
import { MediaSegment } from '../media/MediaSegment';
import { TimersSegment } from '../media/TimersSegment';
import { CreateSongButtons, SongsSegment } from './SongsSegment';

const segments = ['songs', 'media', 'timers'] as const;
const pathsBySegment = { songs: paths.library, media: paths.media, timers: paths.timers };

type Segment = (typeof segments)[number];

export function LibraryPage({ segment }: { segment: Segment }): ReactElement {
  const { t } = useTranslation('library');
  const navigate = useNavigate();
  const [query, setQuery] = useState('');
  const songCount = useAppSelector(selectSongCount);

  function selectSegment(nextSegment: Segment): void {
    setQuery('');
    void navigate(pathsBySegment[nextSegment]);
  }

  return (
    <Page
      title={t('title')}
      subtitle={t('songCount', { count: songCount })}
      actions={
        segment === 'songs' && (
          <CreateSongButtons importLabel={t('import')} createLabel={t('newSong')} />
        )
      }
      hasFixedHeight
    >
      <Columns align="center">
        <SegmentedControl
          label={t('title')}
          options={segments.map(value => ({ value, label: t(`segments.${value}`) }))}
          value={segment}
          onChange={selectSegment}
        />
        <SearchField
          label={t('search')}
          placeholder={t(segment === 'songs' ? 'searchSongs' : 'searchNames')}
          value={query}
          onChange={event => setQuery(event.target.value)}
        />
      </Columns>
      {segment === 'songs' && <SongsSegment query={query} />}
      {segment === 'media' && <MediaSegment query={query} />}
      {segment === 'timers' && <TimersSegment query={query} />}
    </Page>
  );
}
