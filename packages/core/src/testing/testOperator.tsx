import { AxiosError, type AxiosAdapter } from 'axios';
import type { ReactElement, ReactNode } from 'react';
import type { AuthSession, DisplayPresence, LiveCommand, LiveUpdate, Room } from '../api';
import { liveUpdateReceived, presenceReceived } from '../live/liveSlice';
import { selectIsConnected } from '../live/selectors';
import { createEmptyOwnerData } from '../persistence/ownerData';
import { collections, type Collection, type RecordTypes } from '../records';
import {
  createOperator,
  OperatorContexts,
  ownerOpened,
  storageLoaded,
  type Operator,
} from '../store';
import { createFakePlatform, type FakePlatform } from './fakePlatform';

export const testRoom: Room = {
  id: 'room-1',
  name: 'Sunday AM',
  followCode: 'K7M2QX',
  timeZone: 'Europe/London',
};

export type TestRole = 'guest' | 'account' | 'volunteer';

export interface TestRequest {
  method: string;
  path: string;
  params: Record<string, unknown> | undefined;
  body: unknown;
}

export interface TestResponse {
  status?: number;
  body?: unknown;
}

export interface TestOperatorOptions {
  /** Defaults to "account". "signedOut" is the Welcome screen. */
  role?: TestRole | 'signedOut';
  /** Records that the server has confirmed. `rooms` defaults to `[testRoom]`. */
  records?: { [Name in Collection]?: RecordTypes[Name][] };
  /** Makes the operator connected. Commands are then acknowledged, and moves and blanks applied. */
  liveUpdate?: Partial<LiveUpdate>;
  presence?: Partial<DisplayPresence>;
  /** Answers HTTP requests. Returning undefined simulates a network error. */
  respond?: (request: TestRequest) => TestResponse | undefined | Promise<TestResponse | undefined>;
  /** Opens a real socket to this server, instead of acknowledging commands locally. */
  socketServerUrl?: string;
  platform?: FakePlatform;
}

export interface TestOperator extends Operator {
  platform: FakePlatform;
  feedback: Operator['services']['feedback'];
  sentCommands: LiveCommand[];
  sentRequests: TestRequest[];
  /** Delivers the previous update with `changes` and the next rev. */
  receiveLiveUpdate: (changes?: Partial<LiveUpdate>) => LiveUpdate;
  Wrapper: (props: { children: ReactNode }) => ReactElement;
}

export function buildAuthSession(role: TestRole = 'account'): AuthSession {
  return {
    token: `${role}-token`,
    sessionId: `${role}-session`,
    volunteerRoomId: role === 'volunteer' ? testRoom.id : null,
    user: {
      id: role === 'guest' ? 'guest-1' : 'user-1',
      email: role === 'account' ? 'operator@example.com' : '',
      isGuest: role === 'guest',
      ccliLicenceNumber: '',
      streamingLicenceNumber: '',
      createdAt: '2026-01-04T09:00:00Z',
    },
  };
}

/** Returns the state of an idle room, as an operator receives it. */
export function buildOperatorUpdate(overrides: Partial<LiveUpdate> = {}): LiveUpdate {
  return {
    rev: 0,
    itemId: null,
    slideIndex: 0,
    blanked: false,
    blankMode: 'clear',
    autoAdvance: false,
    pad: { key: null, playing: false, fadeSec: 4, volume: 0.8, deviceId: null },
    timerRunning: null,
    stageMessage: null,
    captionsOn: false,
    translationOn: false,
    role: 'operator',
    roomName: testRoom.name,
    serverTime: new Date().toISOString(),
    slide: null,
    ...overrides,
  };
}

/** Returns the fields of a LiveUpdate that `command` moves or blanks. */
export function getNavigationChanges({ move, blank }: LiveCommand): Partial<LiveUpdate> {
  return {
    ...(move && { itemId: move.itemId, slideIndex: move.slideIndex }),
    ...(blank && { blanked: blank !== 'none' }),
    ...(blank && blank !== 'none' && { blankMode: blank }),
  };
}

function createHttpAdapter(
  respond: TestOperatorOptions['respond'],
  sentRequests: TestRequest[],
): AxiosAdapter {
  return async config => {
    const request = {
      method: (config.method ?? 'get').toUpperCase(),
      path: config.url ?? '',
      params: config.params,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    sentRequests.push(request);
    const result = await respond?.(request);
    if (result === undefined) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = {
      config,
      data: result.body ?? '',
      status: result.status ?? 200,
      statusText: '',
      headers: {},
    };
    if (response.status >= 400) {
      throw new AxiosError(`status ${response.status}`, undefined, config, null, response);
    }
    return response;
  };
}

/** Creates a loaded operator that does not sync, so its writes stay in the outbox. */
export function createTestOperator(options: TestOperatorOptions = {}): TestOperator {
  const { role = 'account', platform = createFakePlatform() } = options;
  const operator = createOperator(platform);
  const { store, services } = operator;
  const sentCommands: LiveCommand[] = [];
  const sentRequests: TestRequest[] = [];

  function receiveLiveUpdate(changes: Partial<LiveUpdate> = {}): LiveUpdate {
    const previousUpdate = store.getState().live.update ?? buildOperatorUpdate();
    const update = {
      ...previousUpdate,
      rev: previousUpdate.rev + 1,
      serverTime: new Date().toISOString(),
      ...changes,
    };
    store.dispatch(liveUpdateReceived(update));
    return update;
  }

  services.http.defaults.adapter = createHttpAdapter(options.respond, sentRequests);
  services.sync.waitForRecords = async () => {};
  services.sync.waitForSync = async () => {};
  if (options.socketServerUrl === undefined) {
    services.socket.sendCommand = async command => {
      if (!selectIsConnected(store.getState())) {
        throw { code: 'network', message: 'test operator is not connected' };
      }
      sentCommands.push(command);
      return { rev: receiveLiveUpdate(getNavigationChanges(command)).rev };
    };
  }

  store.dispatch(storageLoaded({}));
  if (role !== 'signedOut') {
    const records: TestOperatorOptions['records'] = { rooms: [testRoom], ...options.records };
    const data = createEmptyOwnerData();
    data.feed = { ...data.feed, firstSync: null };
    data.roomSelection = { currentRoomId: records.rooms?.[0]?.id ?? null };
    for (const collection of collections) {
      records[collection]?.forEach(record =>
        Object.assign(data.records[collection], { [record.id]: record }),
      );
    }
    store.dispatch(ownerOpened({ ownerId: 'owner-1', auth: buildAuthSession(role), data }));
  }
  if (options.socketServerUrl !== undefined) {
    services.socket.setTarget({
      serverUrl: options.socketServerUrl,
      roomId: testRoom.id,
      token: 'token',
    });
  }
  if (options.liveUpdate) {
    receiveLiveUpdate(options.liveUpdate);
  }
  if (options.presence) {
    store.dispatch(presenceReceived({ ...store.getState().live.presence, ...options.presence }));
  }

  return {
    ...operator,
    platform,
    sentCommands,
    sentRequests,
    receiveLiveUpdate,
    feedback: services.feedback,
    Wrapper: ({ children }) => <OperatorContexts operator={operator}>{children}</OperatorContexts>,
  };
}
