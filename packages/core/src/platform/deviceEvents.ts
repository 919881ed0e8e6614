export type Unsubscribe = () => void;

export interface Connectivity {
  /** `isConnected` describes the local network, because an on-site server needs no internet. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
