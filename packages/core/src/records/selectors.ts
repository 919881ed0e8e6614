import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../store/types';
import { affectsCollection, applyWrites } from './applyWrites';
import type { Collection, Entities, RecordTypes } from './collections';

export interface CollectionSelectors<Name extends Collection> {
  selectEntities: (state: RootState) => Entities<Name>;
  /** In no defined order. */
  selectAll: (state: RootState) => RecordTypes[Name][];
  selectById: (state: RootState, id: string) => RecordTypes[Name] | undefined;
}

function createCollectionSelectors<Name extends Collection>(
  collection: Name,
): CollectionSelectors<Name> {
  const selectWrites = createSelector(
    (state: RootState) => state.outbox.writes,
    writes => writes.flatMap(write => (affectsCollection(write, collection) ? [write] : [])),
    // A write to another collection must not invalidate this collection's selectors.
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
  const selectEntities = createSelector(
    // TypeScript does not narrow an access by a generic key.
    (state: RootState) => state.records[collection] as Entities<Name>,
    selectWrites,
    (confirmedEntities, writes) => applyWrites(collection, confirmedEntities, writes),
  );
  const listRecords = lruMemoize((entities: Entities<Name>) => Object.values(entities));
  return {
    selectEntities,
    selectAll: state => listRecords(selectEntities(state)),
    selectById: (state, id) => selectEntities(state)[id],
  };
}

/** What screens read: the server's records with this device's pending writes applied. */
export const recordSelectors: { [Name in Collection]: CollectionSelectors<Name> } = {
  rooms: createCollectionSelectors('rooms'),
  songs: createCollectionSelectors('songs'),
  textSlides: createCollectionSelectors('textSlides'),
  mediaSlides: createCollectionSelectors('mediaSlides'),
  timers: createCollectionSelectors('timers'),
  setlistItems: createCollectionSelectors('setlistItems'),
  playlists: createCollectionSelectors('playlists'),
  styles: createCollectionSelectors('styles'),
};
