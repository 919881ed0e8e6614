import type { PushGateway, PushMessage } from '@versicle/core/platform';

export interface FakePushGateway extends PushGateway {
  registeredTokens: string[];
  /** Delivers `message` to the app. Like a real gateway, it drops messages before registration. */
  sendMessage(message: PushMessage): void;
}

export function createFakePushGateway(): FakePushGateway {
  const registeredTokens: string[] = [];
  const listeners = new Set<(message: PushMessage) => void>();
  return {
    registeredTokens,
    async register(token) {
      registeredTokens.push(token);
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    sendMessage(message) {
      if (registeredTokens.length > 0) {
        listeners.forEach(listener => listener(message));
      }
    },
  };
}
