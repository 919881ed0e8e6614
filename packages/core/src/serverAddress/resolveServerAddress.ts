import type { ServerInfo } from '../api';
import { parseServerUrl } from '../settings/serverUrl';

const REQUEST_TIMEOUT_MS = 8_000;

export type ServerAddressResult = { serverUrl: string } | { error: 'invalid' | 'notFound' };

async function isVersicleServer(serverUrl: string): Promise<boolean> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(`${serverUrl}/server-info`, { signal: controller.signal });
    const serverInfo: Partial<ServerInfo> = await response.json();
    return serverInfo.version !== undefined;
  } catch {
    return false;
  } finally {
    clearTimeout(timeout);
  }
}

/** Validates a typed `address` for the TV, whose bundle has no operator store or axios. */
export async function resolveServerAddress(address: string): Promise<ServerAddressResult> {
  const serverUrl = parseServerUrl(address);
  if (serverUrl === null) {
    return { error: 'invalid' };
  }
  return (await isVersicleServer(serverUrl)) ? { serverUrl } : { error: 'notFound' };
}
