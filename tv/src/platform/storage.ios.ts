import { Settings } from 'react-native';
import type { TvStorage } from './types';

/** UserDefaults is the only local storage that tvOS does not purge. */
export const storage: TvStorage = {
  getItem: async key => Settings.get(key) ?? null,
  setItem: async (key, value) => Settings.set({ [key]: value }),
};
