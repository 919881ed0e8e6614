import { recordSelectors } from '@versicle/core/records';
import { useAppSelector } from '@versicle/core/store';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { paths } from '../../paths';
import { Columns, Page, SearchField, SegmentedControl } from '../../ui';

export const segmentPaths = {
  songs: paths.library,
  media: `${paths.library}/media`,
  timers: `${paths.library}/timers`,
};

type Segment = keyof typeof segmentPaths;

const segments = Object.keys(segmentPaths) as Segment[];

interface LibraryPageProps {
  segment: Segment;
  actions: ReactNode;
  renderResults: (query: string) => ReactNode;
}

/** The frame of the Library's three lists: title, segments and search field. */
export function LibraryPage({ segment, actions, renderResults }: LibraryPageProps): ReactElement {
  const { t } = useTranslation('library');
  const navigate = useNavigate();
  const [query, setQuery] = useState('');
  const songCount = useAppSelector(state => recordSelectors.songs.selectAll(state).length);
  return (
    <Page
      title={t('title')}
      subtitle={t('songCount', { count: songCount })}
      actions={actions}
      hasFixedHeight
    >
      <Columns align="center">
        <SegmentedControl
          label={t('title')}
          options={segments.map(value => ({ value, label: t(`segments.${value}`) }))}
          value={segment}
          onChange={value => navigate(segmentPaths[value])}
        />
        <SearchField
          label={t('search')}
          placeholder={t(segment === 'songs' ? 'searchSongs' : 'searchNames')}
          value={query}
          onChange={event => setQuery(event.target.value)}
        />
      </Columns>
      {renderResults(query)}
    </Page>
  );
}
