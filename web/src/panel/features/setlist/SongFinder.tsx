import { useSongSearch } from '@versicle/core/library';
import type { SongMatch } from '@versicle/core/search';
import { useShowSongMatch } from '@versicle/core/setlistEditor';
import {
  useState,
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { KeyBadge, NoMatches, Row, SearchField, Stack, Text } from '../../ui';
import { AddSongButton, SongRow } from '../library/SongRow';
import styles from './SongFinder.module.css';

const MAX_RESULT_COUNT = 30;

interface SongFinderProps {
  inputRef: RefObject<HTMLInputElement | null>;
  /** Shown below the field while it is empty. */
  children: ReactNode;
}

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

/** Finds an unplanned song. A click on a result, or Enter, makes its slide live. */
export function SongFinder({ inputRef, children }: SongFinderProps): ReactElement {
  const { t } = useTranslation(['setlist', 'library']);
  const showSongMatch = useShowSongMatch();
  const [query, setQuery] = useState('');
  const [activeIndex, setActiveIndex] = useState(0);
  const { matches, isPartial } = useSongSearch(query);
  const hasQuery = query.trim() !== '';
  const results = hasQuery ? matches.slice(0, MAX_RESULT_COUNT) : [];

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setActiveIndex(0);
  }

  // The slide keys are ignored while an input has the focus.
  function closeSearch(): void {
    changeQuery('');
    inputRef.current?.blur();
  }

  function showMatch(match: SongMatch | undefined): void {
    if (!match) {
      return;
    }
    showSongMatch(match);
    closeSearch();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const handlersByKey: Record<string, () => void> = {
      ArrowDown: () => setActiveIndex(Math.min(activeIndex + 1, results.length - 1)),
      ArrowUp: () => setActiveIndex(Math.max(activeIndex - 1, 0)),
      Enter: () => showMatch(results[activeIndex]),
      Escape: closeSearch,
    };
    const handleKey = handlersByKey[event.key];
    // An input method uses the same keys to choose and confirm characters.
    if (!handleKey || event.nativeEvent.isComposing) {
      return;
    }
    event.preventDefault();
    handleKey();
  }

  return (
    <>
      <SearchField
        ref={inputRef}
        label={t('findSong')}
        value={query}
        trailing={<KeyBadge>{hasQuery ? 'Esc' : '/'}</KeyBadge>}
        onChange={event => changeQuery(event.target.value)}
        onKeyDown={handleKeyDown}
      />
      <Stack className={styles.content}>
        {!hasQuery && children}
        {hasQuery && results.length === 0 && <NoMatches isPartial={isPartial} />}
        {results.length > 0 && (
          <>
            <Row role="status" justify="space-between">
              <Text variant="overline">{t('library:resultCount', { count: matches.length })}</Text>
              <Text variant="caption">{t('findSongKeys')}</Text>
            </Row>
            <Stack as="ul" gap="sm">
              {results.map((match, index) => (
                <li key={match.song.id} ref={index === activeIndex ? scrollIntoView : undefined}>
                  <SongRow
                    match={match}
                    highlight={index === activeIndex ? 'selected' : undefined}
                    trailing={<AddSongButton song={match.song} />}
                    onClick={() => showMatch(match)}
                  />
                </li>
              ))}
            </Stack>
          </>
        )}
      </Stack>
    </>
  );
}
