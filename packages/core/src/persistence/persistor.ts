import type { KeyValueStorage } from '../platform';
import { storageLoaded, type DeviceData, type OwnerData } from '../store/lifecycleActions';
import type { RootState, StoreAccess } from '../store/types';
import { joinTables, splitIntoTables } from './ownerData';
import { DEVICE_KEY, diffTables, listOwnerKeys, readTables, TOMBSTONE } from './storageFormat';

const LOAD_RETRY_DELAY_MS = 3_000;

/**
 * Mirrors the store into key-value storage. Each flush is one atomic `setMany` call, so the stored
 * records, outbox and cursor always describe the same moment.
 */
export class Persistor {
  private observedState: RootState | null = null;
  private unsavedValues = new Map<string, unknown>();
  private lastFlush: Promise<boolean> = Promise.resolve(true);

  constructor(
    private readonly store: StoreAccess,
    private readonly storage: KeyValueStorage,
    private readonly onError: () => void,
  ) {}

  /** Retries until it succeeds: starting empty would overwrite the stored session. */
  async load(signal: AbortSignal): Promise<void> {
    while (!signal.aborted && !this.store.getState().startup.isLoaded) {
      try {
        const data = await this.readStoredState();
        if (!signal.aborted) {
          this.store.dispatch(storageLoaded(data));
        }
      } catch {
        this.onError();
        await new Promise<void>(resolve => setTimeout(resolve, LOAD_RETRY_DELAY_MS));
      }
    }
  }

  /** Saves what changed since the last call. Changes of one synchronous run share a flush. */
  saveChanges(): void {
    const previousState = this.observedState;
    const state = this.store.getState();
    this.observedState = state;
    if (!previousState?.startup.isLoaded) {
      return;
    }
    const { session, settings, finalUses } = state;
    if (
      session !== previousState.session ||
      settings !== previousState.settings ||
      finalUses !== previousState.finalUses
    ) {
      this.unsavedValues.set(DEVICE_KEY, { session, settings, finalUses } satisfies DeviceData);
    }
    if (session.ownerId !== null) {
      const tables = splitIntoTables(state);
      const isSameOwner = session.ownerId === previousState.session.ownerId;
      // A newly opened owner's tables came from storage, but its slices may not be there yet.
      const previousTables = isSameOwner
        ? splitIntoTables(previousState)
        : { ...tables, slices: {} };
      diffTables(session.ownerId, previousTables, tables).forEach((value, key) =>
        this.unsavedValues.set(key, value),
      );
    }
    if (this.unsavedValues.size > 0) {
      void this.flush();
    }
  }

  /** Resolves to whether every change so far is stored. A failed flush is repeated by the next. */
  flush(): Promise<boolean> {
    this.lastFlush = this.lastFlush.then(async wasSuccessful => {
      const values = this.unsavedValues;
      this.unsavedValues = new Map();
      try {
        await this.writeValues(values);
        return true;
      } catch {
        this.unsavedValues = new Map([...values, ...this.unsavedValues]);
        if (wasSuccessful) {
          this.onError();
        }
        return false;
      }
    });
    return this.lastFlush;
  }

  async loadOwnerData(ownerId: string): Promise<OwnerData> {
    await this.flush();
    return joinTables(await readTables(this.storage, ownerId));
  }

  /** Keeps the data if the flush fails, because a copy of it may be among the unsaved values. */
  async removeOwnerData(ownerId: string): Promise<void> {
    if (await this.flush()) {
      await this.storage.removeMany(await listOwnerKeys(this.storage, ownerId));
    }
  }

  private async readStoredState(): Promise<Partial<DeviceData & OwnerData>> {
    const { [DEVICE_KEY]: value } = await this.storage.getMany([DEVICE_KEY]);
    const deviceData: Partial<DeviceData> = JSON.parse(value ?? '{}');
    const ownerId = deviceData.session?.ownerId;
    return ownerId ? { ...deviceData, ...(await this.loadOwnerData(ownerId)) } : deviceData;
  }

  private async writeValues(values: Map<string, unknown>): Promise<void> {
    if (values.size === 0) {
      return;
    }
    const entries = [...values].map(([key, value]) => [key, JSON.stringify(value)] as const);
    await this.storage.setMany(Object.fromEntries(entries));
    const deletedKeys = entries.filter(([, value]) => value === TOMBSTONE).map(([key]) => key);
    if (deletedKeys.length > 0) {
      await this.storage.removeMany(deletedKeys);
    }
  }
}
