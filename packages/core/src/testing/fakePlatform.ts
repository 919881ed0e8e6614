import type {
  DevicePermission,
  KeyValueStorage,
  LocalMediaFile,
  PickedDocument,
  Platform,
  SharedFile,
  Unsubscribe,
} from '../platform';

export interface FakeEventSource<Value> {
  onChange(listener: (value: Value) => void): Unsubscribe;
  emit(value: Value): void;
}

/** What a test sets before an action and reads after it. */
export interface FakeDeviceState {
  deniedPermissions: DevicePermission[];
  documentsToPick: PickedDocument[];
  mediaFileToPick: LocalMediaFile | null;
  sharedLinks: string[];
  sharedFiles: SharedFile[];
  hapticCount: number;
  wakeLockCount: number;
  settingsOpenCount: number;
}

export interface FakePlatform extends Platform {
  connectivity: FakeEventSource<boolean>;
  appLifecycle: FakeEventSource<boolean>;
  state: FakeDeviceState;
}

function createEventSource<Value>(): FakeEventSource<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: value => listeners.forEach(listener => listener(value)),
  };
}

/** Pass one instance to two platforms to simulate an app restart. */
export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}

export function createFakePlatform(
  overrides: Partial<Omit<Platform, 'connectivity' | 'appLifecycle'>> = {},
): FakePlatform {
  const state: FakeDeviceState = {
    deniedPermissions: [],
    documentsToPick: [],
    mediaFileToPick: null,
    sharedLinks: [],
    sharedFiles: [],
    hapticCount: 0,
    wakeLockCount: 0,
    settingsOpenCount: 0,
  };
  return {
    state,
    appVersion: '1.0.0',
    // No server can listen on port 0, so the default device is offline.
    defaultServerUrl: 'http://127.0.0.1:0',
    locale: 'en-GB',
    storage: createMemoryStorage(),
    connectivity: createEventSource(),
    appLifecycle: createEventSource(),
    permissions: {
      requestPermission: async permission => !state.deniedPermissions.includes(permission),
      async openSettings() {
        state.settingsOpenCount += 1;
      },
    },
    documentPicker: { pickDocuments: async () => state.documentsToPick },
    mediaFiles: {
      pickFile: async () => state.mediaFileToPick,
      getUri: async file => `file:///${file.storageKey}`,
      appendToForm: async (form, fieldName, file) => form.append(fieldName, file.storageKey),
      deleteFile: async () => {},
    },
    shareSheet: {
      async shareLink(url) {
        state.sharedLinks.push(url);
        return 'shared';
      },
      async shareFile(file) {
        state.sharedFiles.push(file);
      },
    },
    audioOutput: {
      openContext: () => Promise.reject(new Error('createFakePlatform: audioOutput is not set')),
      closeContext: context => context.close(),
    },
    microphone: { startRecording: async () => ({ stop() {} }) },
    VideoView: () => null,
    triggerHaptic() {
      state.hapticCount += 1;
    },
    acquireWakeLock() {
      state.wakeLockCount += 1;
      return () => {
        state.wakeLockCount -= 1;
      };
    },
    ...overrides,
  };
}
