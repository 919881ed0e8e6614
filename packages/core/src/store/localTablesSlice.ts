import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OwnerData } from './lifecycleActions';

const initialState: OwnerData['localTables'] = {};

export const localTablesSlice = createSlice({
  name: 'localTables',
  initialState,
  reducers: {
    entrySet(
      state,
      { payload }: PayloadAction<{ tableName: string; key: string; value: unknown }>,
    ) {
      const table = (state[payload.tableName] ??= {});
      table[payload.key] = payload.value;
    },
    tablesMerged(state, action: PayloadAction<OwnerData['localTables']>) {
      for (const [tableName, table] of Object.entries(action.payload)) {
        state[tableName] = { ...table, ...state[tableName] };
      }
    },
    entryRemoved(state, { payload }: PayloadAction<{ tableName: string; key: string }>) {
      delete state[payload.tableName]?.[payload.key];
    },
  },
});
