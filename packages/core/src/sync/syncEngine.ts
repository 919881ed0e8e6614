import type { AxiosInstance } from 'axios';
import { toRequestError, type AuthSession, type RequestError } from '../api';
import { authReceived } from '../session/sessionSlice';
import type { StoreAccess } from '../store/types';
import type { QueuedWrite } from './outboxSlice';
import { pullChanges } from './pullChanges';
import { pushWrites } from './pushWrites';
import type { SyncContext } from './syncContext';

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;
/** How often a long outbox is interrupted to pull other devices' changes. */
const PULL_INTERVAL_MS = 1_000;
const MAX_PAGE_SIZE = 500;
/** A full page can exceed the request timeout on a slow link, and would then block the outbox. */
const RETRY_PAGE_SIZE = 25;
const STOPPED_ERROR: RequestError = { code: 'network', message: 'sync engine is stopped' };

interface Waiter {
  /** Null waits for the whole outbox and the change feed. */
  recordIds: string[] | null;
  resolve: () => void;
  reject: (error: RequestError) => void;
}

/** Sends the outbox and pulls the change feed, one request at a time. */
export class SyncEngine {
  private abortController: AbortController | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private waiters: Waiter[] = [];
  private failureCount = 0;
  private isStarted = false;
  private needsEpochCheck = true;
  private needsPull = true;
  private pushDurationSincePullMs = 0;
  private pageSize = MAX_PAGE_SIZE;

  constructor(
    private readonly store: StoreAccess,
    private readonly http: AxiosInstance,
    private readonly flushStorage: () => Promise<unknown>,
  ) {}

  start(): void {
    this.isStarted = true;
    this.restart();
  }

  stop(): void {
    this.isStarted = false;
    this.abortRun();
    this.rejectWaiters(STOPPED_ERROR);
  }

  /** Abandons the request in flight, which may be stuck on a dead link, and syncs again. */
  restart(): void {
    this.abortRun();
    this.failureCount = 0;
    this.needsEpochCheck = true;
    this.requestPull();
  }

  requestPull(): void {
    this.needsPull = true;
    this.requestPush();
  }

  requestPush(): void {
    if (this.isStarted && this.abortController === null) {
      void this.run();
    }
  }

  /**
   * Resolves when the server has the session and the pending writes to `recordIds`, which are sent
   * ahead of the rest of the outbox. Rejects with a RequestError when a request fails.
   */
  waitForRecords(recordIds: string[]): Promise<void> {
    return this.hasSentRecords(recordIds) ? Promise.resolve() : this.addWaiter(recordIds);
  }

  /** Resolves when the outbox is empty and the feed is pulled. Rejects as `waitForRecords` does. */
  waitForSync(): Promise<void> {
    this.needsPull = true;
    return this.addWaiter(null);
  }

  private addWaiter(recordIds: string[] | null): Promise<void> {
    if (!this.isStarted) {
      return Promise.reject(STOPPED_ERROR);
    }
    return new Promise((resolve, reject) => {
      this.waiters.push({ recordIds, resolve, reject });
      this.requestPush();
    });
  }

  private findWrites(recordIds: string[]): QueuedWrite[] {
    return this.store
      .getState()
      .outbox.writes.filter(
        write => write.type !== 'request' && recordIds.includes(write.recordId),
      );
  }

  private hasSentRecords(recordIds: string[]): boolean {
    return this.store.getState().session.auth !== null && this.findWrites(recordIds).length === 0;
  }

  private resolveWaiters(isSatisfied: (waiter: Waiter) => boolean): void {
    const satisfiedWaiters = this.waiters.filter(isSatisfied);
    this.waiters = this.waiters.filter(waiter => !satisfiedWaiters.includes(waiter));
    satisfiedWaiters.forEach(waiter => waiter.resolve());
  }

  private rejectWaiters(error: RequestError): void {
    this.waiters.splice(0).forEach(waiter => waiter.reject(error));
  }

  private abortRun(): void {
    clearTimeout(this.retryTimer);
    this.abortController?.abort();
    this.abortController = null;
  }

  private async run(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const context: SyncContext = {
      signal,
      http: this.http,
      getState: this.store.getState,
      dispatch: action => {
        if (!signal.aborted) {
          this.store.dispatch(action);
        }
      },
    };
    try {
      while (this.hasWork()) {
        await this.runStep(context);
        if (signal.aborted) {
          return;
        }
        this.resolveWaiters(
          ({ recordIds }) => recordIds !== null && this.hasSentRecords(recordIds),
        );
      }
      this.abortController = null;
      this.failureCount = 0;
      this.resolveWaiters(() => true);
    } catch (error) {
      if (!signal.aborted) {
        this.scheduleRetry();
        this.rejectWaiters(toRequestError(error));
      }
    }
  }

  private hasWork(): boolean {
    const { session, outbox } = this.store.getState();
    return session.auth === null || outbox.writes.length > 0 || this.needsPull;
  }

  private async runStep(context: SyncContext): Promise<void> {
    if (context.getState().session.auth === null) {
      const response = await context.http.post<AuthSession>('/auth/guest', undefined, {
        signal: context.signal,
      });
      context.dispatch(authReceived(response.data));
      // If the token were lost after an upload, the uploaded ids would belong to another guest.
      await this.flushStorage();
    } else if (this.isPullDue()) {
      this.needsPull = false;
      this.needsEpochCheck = false;
      this.pushDurationSincePullMs = 0;
      const hasMore = await pullChanges(context, this.pageSize);
      this.pageSize = Math.min(MAX_PAGE_SIZE, this.pageSize * 2);
      this.needsPull ||= hasMore;
    } else {
      await this.pushNextWrites(context);
    }
  }

  private isPullDue(): boolean {
    const { outbox, feed } = this.store.getState();
    // A restored server would refuse writes that refer to records it has lost.
    if (outbox.writes.length === 0 || (this.needsEpochCheck && feed.syncEpoch !== null)) {
      return true;
    }
    return this.pushDurationSincePullMs >= PULL_INTERVAL_MS && this.listAwaitedIds().length === 0;
  }

  private listAwaitedIds(): string[] {
    return this.waiters.flatMap(waiter => waiter.recordIds ?? []);
  }

  private async pushNextWrites(context: SyncContext): Promise<void> {
    this.needsPull = true;
    const awaitedWrites = this.findWrites(this.listAwaitedIds());
    const writes = awaitedWrites.length > 0 ? awaitedWrites : context.getState().outbox.writes;
    const startTimeMs = Date.now();
    await pushWrites(context, writes, () => this.listAwaitedIds().length > 0);
    this.pushDurationSincePullMs += Date.now() - startTimeMs;
  }

  private scheduleRetry(): void {
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** this.failureCount);
    this.abortController = null;
    this.failureCount += 1;
    this.pageSize = RETRY_PAGE_SIZE;
    this.needsEpochCheck = true;
    this.needsPull = true;
    this.retryTimer = setTimeout(() => this.requestPush(), delayMs * (0.5 + Math.random() / 2));
  }
}
