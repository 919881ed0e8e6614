import axios, { AxiosError, isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import { toRequestError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

/** Request headers that keep the session token out of a request. */
export const ANONYMOUS_HEADERS = { Authorization: false };

export interface HttpClientOptions {
  getServerUrl: () => string;
  getToken: () => string | null;
  /** The interface language, in which the server writes mail. */
  getLanguage: () => string;
  /** Called when the server answers 401 to the token that `getToken` still returns. */
  onUnauthorized: () => void;
}

export function createAuthorizationHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/** A captive portal answers any request with its page, which must not acknowledge a write. */
function rejectWebPage(response: AxiosResponse): AxiosResponse {
  if (String(response.headers['content-type']).startsWith('text/html')) {
    throw new AxiosError(`${response.config.url} returned text/html`, AxiosError.ERR_NETWORK);
  }
  return response;
}

export function createHttpClient({
  getServerUrl,
  getToken,
  getLanguage,
  onUnauthorized,
}: HttpClientOptions): AxiosInstance {
  const http = axios.create({ timeout: REQUEST_TIMEOUT_MS });

  function getAuthorization(): string | null {
    const token = getToken();
    return token === null ? null : createAuthorizationHeader(token).Authorization;
  }

  http.interceptors.request.use(
    config => {
      config.baseURL ??= getServerUrl();
      config.headers.set('Accept-Language', getLanguage());
      if (!config.headers.has('Authorization')) {
        config.headers.set('Authorization', getAuthorization());
      }
      return config;
    },
    null,
    // A deferred interceptor could attach the token of an owner who signed in after the call.
    { synchronous: true },
  );

  http.interceptors.response.use(rejectWebPage, (error: unknown) => {
    if (isAxiosError(error) && toRequestError(error).code === 'unauthorized') {
      const authorization = getAuthorization();
      if (authorization !== null && error.config?.headers.get('Authorization') === authorization) {
        onUnauthorized();
      }
    }
    throw error;
  });

  return http;
}
