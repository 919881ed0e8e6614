import type { ApiError, Display, PairingCode } from '../api';

const REQUEST_TIMEOUT_MS = 15_000;

export class DisplayApiError extends Error {
  /** The server's error code, or "unavailable" when it did not answer. */
  readonly code: string;

  constructor(path: string, code: string) {
    super(`request to ${path} failed with code ${code}`);
    this.code = code;
  }
}

interface ApiRequest {
  method: 'POST' | 'DELETE';
  path: string;
  body?: object;
  token?: string;
}

async function sendRequest(serverUrl: string, request: ApiRequest): Promise<Response> {
  const { method, path, body, token } = request;
  const headers: Record<string, string> = token
    ? { Authorization: `Bearer ${token}` }
    : { 'Content-Type': 'application/json' };
  // Chromium 53 has no AbortController, so a request that times out is abandoned, not aborted.
  const response = await new Promise<Response | null>(resolve => {
    const timeout = setTimeout(() => resolve(null), REQUEST_TIMEOUT_MS);
    void fetch(serverUrl + path, { method, headers, body: JSON.stringify(body) })
      .then(resolve, () => resolve(null))
      .then(() => clearTimeout(timeout));
  });
  if (response?.ok) {
    return response;
  }
  const error: ApiError | undefined = await response?.json().catch(() => undefined);
  throw new DisplayApiError(path, error?.code ?? 'unavailable');
}

export async function createPairingCode(
  serverUrl: string,
  kind: Display['kind'],
): Promise<PairingCode> {
  const request = { method: 'POST', path: '/pairing-codes', body: { kind } } as const;
  return (await sendRequest(serverUrl, request)).json();
}

/** Exchanges the short code of a browser link for its display token. */
export async function redeemDisplayCode(
  serverUrl: string,
  code: string,
): Promise<Pick<PairingCode, 'displayToken'>> {
  const request = { method: 'POST', path: '/display-codes/redeem', body: { code } } as const;
  return (await sendRequest(serverUrl, request)).json();
}

export async function deleteOwnDisplay(serverUrl: string, token: string): Promise<void> {
  await sendRequest(serverUrl, { method: 'DELETE', path: '/displays/self', token });
}
