import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { InterfaceLanguage } from '../i18n';

/** Settings of the device, whoever is signed in. Null selects the platform's default. */
export interface SettingsState {
  customServerUrl: string | null;
  language: InterfaceLanguage | null;
}

const initialState: SettingsState = { customServerUrl: null, language: null };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<SettingsState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
