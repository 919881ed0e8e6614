import { selectSongCount } from '@versicle/core/library';
import { recordSelectors } from '@versicle/core/records';
import { useAppSelector } from '@versicle/core/store';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { paths } from '../../paths';
import { Columns, Page, SearchField, SegmentedControl } from '../../ui';
import { MediaSegment } from '../media/MediaSegment';
import { NewButton } from '../media/NewButton';
import { TimersSegment } from '../media/TimersSegment';
import { CreateSongButtons, SongsSegment } from './SongsSegment';

const segments = ['songs', 'media', 'timers'] as const;
const pathsBySegment = { songs: paths.library, media: paths.media, timers: paths.timers };

type Segment = (typeof segments)[number];

function SegmentActions({ segment }: { segment: Segment }): ReactElement {
  const { t } = useTranslation(['library', 'media', 'timers']);
  switch (segment) {
    case 'songs':
      return <CreateSongButtons importLabel={t('import')} createLabel={t('newSong')} />;
    case 'media':
      return (
        <>
          <NewButton kind="text">{t('media:newText')}</NewButton>
          <NewButton kind="media">{t('media:newMedia')}</NewButton>
        </>
      );
    case 'timers':
      return <NewButton kind="timer">{t('timers:newTimer')}</NewButton>;
  }
}

export function LibraryPage({ segment }: { segment: Segment }): ReactElement {
  const { t } = useTranslation(['library', 'setlist', 'timers']);
  const navigate = useNavigate();
  const [query, setQuery] = useState('');
  const songCount = useAppSelector(selectSongCount);
  const mediaSlides = useAppSelector(recordSelectors.mediaSlides.selectAll);
  const textSlides = useAppSelector(recordSelectors.textSlides.selectAll);
  const timers = useAppSelector(recordSelectors.timers.selectAll);
  const subtitlesBySegment = {
    songs: t('songCount', { count: songCount }),
    media: t('setlist:itemCount', { count: mediaSlides.length + textSlides.length }),
    timers: t('timers:timerCount', { count: timers.length }),
  };

  function selectSegment(nextSegment: Segment): void {
    setQuery('');
    void navigate(pathsBySegment[nextSegment]);
  }

  return (
    <Page
      title={t('title')}
      subtitle={subtitlesBySegment[segment]}
      actions={<SegmentActions segment={segment} />}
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
