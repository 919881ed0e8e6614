import { createAction } from '@reduxjs/toolkit';
import type { AuthSession } from '../api';
import type { NavigationState } from '../live/navigationSlice';
import type { RecordsState } from '../records/collections';
import type { RoomSelectionState } from '../rooms/roomSelectionSlice';
import type { SessionState } from '../session/sessionSlice';
import type { SettingsState } from '../settings/settingsSlice';
import type { FeedState } from '../sync/feedSlice';
import type { OutboxState } from '../sync/outboxSlice';
import type { FinalUseBatch } from '../usage/finalUsesSlice';

/** The persisted slices that belong to the device. */
export interface DeviceData {
  session: SessionState;
  settings: SettingsState;
  finalUses: FinalUseBatch[];
}

/** The persisted slices that belong to one owner. */
export interface OwnerData {
  records: RecordsState;
  outbox: OutboxState;
  feed: FeedState;
  roomSelection: RoomSelectionState;
  liveNavigation: NavigationState;
  localTables: Record<string, Record<string, unknown>>;
}

export interface OpenedOwner {
  ownerId: string;
  auth: AuthSession | null;
  data: OwnerData;
  /** A guest whose records have moved to this owner. */
  replacedOwnerId?: string;
}

/** Dispatched once at start-up, with the device's data and that of its open owner. */
export const storageLoaded = createAction<Partial<DeviceData & OwnerData>>('app/storageLoaded');
/** Resets every slice except the device's, including injected ones, and then applies `data`. */
export const ownerOpened = createAction<OpenedOwner>('app/ownerOpened');
/** Dispatched by `closeSession`. Resets the same slices; the owner's stored data stays. */
export const ownerClosed = createAction<{ isRevoked: boolean }>('app/ownerClosed');
