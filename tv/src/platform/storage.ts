import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { TvStorage } from './types';

export const storage: TvStorage = createAsyncStorage('versicle');
