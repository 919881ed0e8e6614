import type { Unsubscribe } from './deviceEvents';

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushGateway {
  register(token: string): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
