import type { UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import type { RootState } from '../store/types';

/** What one run of the sync engine works with. `signal` aborts when the owner changes. */
export interface SyncContext {
  getState: () => RootState;
  /** Does nothing once `signal` has aborted, so a late response cannot reach another owner. */
  dispatch: (action: UnknownAction) => void;
  http: AxiosInstance;
  signal: AbortSignal;
}
