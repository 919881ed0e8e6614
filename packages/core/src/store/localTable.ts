import type { UnknownAction } from '@reduxjs/toolkit';
import { localTablesSlice } from './localTablesSlice';
import type { RootState } from './types';

export interface LocalTable<Value> {
  selectEntries: (state: RootState) => Record<string, Value>;
  selectByKey: (state: RootState, key: string) => Value | undefined;
  setEntry: (key: string, value: Value) => UnknownAction;
  removeEntry: (key: string) => UnknownAction;
}

const EMPTY_TABLE = {};

/**
 * Defines a table of JSON values, such as drafts, that is persisted for the open owner and never
 * synced. `tableName` must not contain a slash.
 */
export function defineLocalTable<Value>(tableName: string): LocalTable<Value> {
  function selectEntries(state: RootState): Record<string, Value> {
    // Only this table's actions, which take a Value, write to `tableName`.
    return (state.localTables[tableName] ?? EMPTY_TABLE) as Record<string, Value>;
  }
  return {
    selectEntries,
    selectByKey: (state, key) => selectEntries(state)[key],
    setEntry: (key, value) => localTablesSlice.actions.entrySet({ tableName, key, value }),
    removeEntry: key => localTablesSlice.actions.entryRemoved({ tableName, key }),
  };
}
