import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterByQuery } from '../search';
import {
  createItem,
  resolveEntries,
  selectLibraryRecords,
  type ItemKind,
  type ItemTemplate,
  type LibraryRecords,
  type SetlistEntry,
} from '../setlist';
import { useAppSelector } from '../store';
import { useSongSearch, type SongSearch } from './useSongSearch';

const itemKinds = ['song', 'text', 'media', 'timer'] as const;

export interface ItemPicker {
  kind: ItemKind;
  kindOptions: { value: ItemKind; label: string }[];
  setKind: (kind: ItemKind) => void;
  query: string;
  setQuery: (query: string) => void;
  songSearch: SongSearch;
  /** The matching records of `kind`. Empty for songs, which `songSearch` lists. */
  entries: SetlistEntry[];
  /** The chosen records of every kind, in the order of selection. */
  selection: ItemTemplate[];
  /** Returns the 1-based position of a record in `selection`, or 0 if it is not selected. */
  getSelectionNumber: (refId: string) => number;
  toggleSelection: (refId: string) => void;
}

function listEntries(kind: Exclude<ItemKind, 'song'>, library: LibraryRecords): SetlistEntry[] {
  const records = { text: library.textSlides, media: library.mediaSlides, timer: library.timers };
  const items = Object.keys(records[kind]).map(refId => createItem({ kind, refId }, null));
  return resolveEntries(items, library).sort((first, second) =>
    first.title.localeCompare(second.title),
  );
}

/** Holds the state of the picker that adds several library records to a setlist or playlist. */
export function useItemPicker(): ItemPicker {
  const { t } = useTranslation('setlist');
  const [kind, setKind] = useState<ItemKind>('song');
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<ItemTemplate[]>([]);
  const library = useAppSelector(selectLibraryRecords);
  const entries = useMemo(
    () => (kind === 'song' ? [] : listEntries(kind, library)),
    [kind, library],
  );
  return {
    kind,
    kindOptions: itemKinds.map(value => ({ value, label: t(`kinds.${value}`) })),
    setKind(nextKind) {
      setKind(nextKind);
      setQuery('');
    },
    query,
    setQuery,
    songSearch: useSongSearch(query),
    entries: filterByQuery(entries, query, entry => entry.title),
    selection,
    getSelectionNumber: refId => selection.findIndex(template => template.refId === refId) + 1,
    toggleSelection(refId) {
      const others = selection.filter(template => template.refId !== refId);
      setSelection(others.length < selection.length ? others : [...selection, { kind, refId }]);
    },
  };
}
