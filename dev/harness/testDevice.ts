import { signIn, signUp } from '@versicle/core/account';
import {
  collections,
  recordSelectors,
  type Collection,
  type RecordTypes,
} from '@versicle/core/records';
import { createRoom } from '@versicle/core/rooms';
import { selectAppPhase, startGuestSession } from '@versicle/core/session';
import {
  createOperator,
  startOperator,
  type AppDispatch,
  type Operator,
  type RootState,
} from '@versicle/core/store';
import { createFakePlatform, createMemoryStorage, type FakePlatform } from '@versicle/core/testing';
import { AxiosError, getAdapter } from 'axios';
import { randomUUID } from 'node:crypto';
import type { Credentials } from './apiClient';
import { waitUntil } from './waitUntil';

export type NetworkFault = 'none' | 'dropRequest' | 'dropResponse';

/** An app without screens: the real store, persistence and sync engine, on a faulty network. */
export class TestDevice {
  readonly platform: FakePlatform;
  operator: Operator;
  /** Applied to the next HTTP requests, one each. */
  nextFaults: NetworkFault[] = [];
  /** Drops every HTTP request that `nextFaults` does not cover. */
  isOffline = false;
  private stopOperator = (): void => {};

  constructor(serverUrl: string, storage = createMemoryStorage()) {
    this.platform = createFakePlatform({ defaultServerUrl: serverUrl, storage });
    this.operator = this.createFaultyOperator();
  }

  get dispatch(): AppDispatch {
    return this.operator.store.dispatch;
  }

  select<Value>(selector: (state: RootState) => Value): Value {
    return selector(this.operator.store.getState());
  }

  listRecords<Name extends Collection>(collection: Name): RecordTypes[Name][] {
    return this.select(recordSelectors[collection].selectAll);
  }

  getAllEntities(): object[] {
    return collections.map(collection =>
      this.select<object>(recordSelectors[collection].selectEntities),
    );
  }

  async start(): Promise<void> {
    this.stopOperator = startOperator(this.operator);
    await waitUntil('the store has loaded', () => this.select(selectAppPhase) !== 'loading');
  }

  stop(): void {
    this.stopOperator();
  }

  /** Starts a new app on the same storage. */
  async restart(): Promise<void> {
    this.stop();
    await this.operator.services.persistor.flush();
    this.operator = this.createFaultyOperator();
    await this.start();
  }

  /** Sends the outbox and pulls the feed, as a reconnection does. Rejects if a request fails. */
  async synchronize(): Promise<void> {
    const { sync } = this.operator.services;
    sync.restart();
    await sync.waitForSync();
  }

  goOnline(): Promise<void> {
    this.isOffline = false;
    return this.synchronize();
  }

  /** Taps Get Started and names a room. Resolves to the room's id. */
  async startAsGuest(): Promise<string> {
    await this.dispatch(startGuestSession());
    return this.dispatch(createRoom('Sunday AM')).id;
  }

  /** Upgrades the open guest to an account with a unique email address. */
  async signUp(): Promise<Credentials> {
    const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
    await this.dispatch(signUp(credentials));
    await this.synchronize();
    return credentials;
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.dispatch(signIn(credentials));
    await this.operator.services.sync.waitForSync();
  }

  private createFaultyOperator(): Operator {
    const operator = createOperator(this.platform);
    const sendRequest = getAdapter('http');
    operator.services.http.defaults.adapter = async config => {
      const fault = this.nextFaults.shift() ?? (this.isOffline ? 'dropRequest' : 'none');
      if (fault === 'none') {
        return sendRequest(config);
      }
      if (fault === 'dropResponse') {
        await Promise.allSettled([sendRequest(config)]);
      }
      throw new AxiosError(`injected fault ${fault}`, AxiosError.ERR_NETWORK, config);
    };
    return operator;
  }
}
