import { createSlice } from '@reduxjs/toolkit';
import { storageLoaded } from './lifecycleActions';

export const startupSlice = createSlice({
  name: 'startup',
  initialState: { isLoaded: false, defaultServerUrl: '' },
  reducers: {},
  extraReducers: builder =>
    builder.addCase(storageLoaded, state => {
      state.isLoaded = true;
    }),
});
