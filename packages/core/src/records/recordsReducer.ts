import type { UnknownAction } from '@reduxjs/toolkit';
import type { ChangePage } from '../api';
import { changesPulled, snapshotPulled, writesAcknowledged } from '../sync/actions';
import { affectsCollection, applyWrites } from './applyWrites';
import {
  collections,
  createEmptyRecords,
  type AnyRecord,
  type Collection,
  type Entities,
  type RecordsState,
} from './collections';
import type { RecordWrite } from './writes';

function mapCollections(
  mapEntities: (collection: Collection) => Entities<Collection>,
): RecordsState {
  // Object.fromEntries loses the relation between each key and its record type.
  return Object.fromEntries(
    collections.map(collection => [collection, mapEntities(collection)]),
  ) as RecordsState;
}

/** The feed lists cascaded deletions one by one, so none is derived here. */
export function applyChangePage(state: RecordsState, page: ChangePage): RecordsState {
  return mapCollections(collection => {
    const deletions = page.deletions.filter(deletion => deletion.collection === collection);
    if (deletions.length === 0 && page[collection].length === 0) {
      return state[collection];
    }
    const entities: Record<string, AnyRecord> = { ...state[collection] };
    for (const deletion of deletions) {
      delete entities[deletion.id];
    }
    for (const record of page[collection]) {
      entities[record.id] = record;
    }
    return entities;
  });
}

export function applyRecordWrites(state: RecordsState, writes: RecordWrite[]): RecordsState {
  return mapCollections(collection =>
    applyWrites(
      collection,
      state[collection],
      writes.filter(write => affectsCollection(write, collection)),
    ),
  );
}

/**
 * Holds the records as the server last confirmed them; `recordSelectors` applies the outbox on top.
 * It is a plain reducer because Immer would traverse and freeze every song of a large library.
 */
export function recordsReducer(
  state: RecordsState = createEmptyRecords(),
  action: UnknownAction,
): RecordsState {
  if (changesPulled.match(action)) {
    return applyChangePage(state, action.payload);
  }
  if (snapshotPulled.match(action)) {
    return action.payload.records;
  }
  if (writesAcknowledged.match(action)) {
    return applyRecordWrites(
      state,
      action.payload.flatMap(({ storedWrites }) => storedWrites),
    );
  }
  return state;
}
