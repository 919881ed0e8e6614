import axios, { isAxiosError, type AxiosInstance } from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Request headers that keep the session token out of a request. */
export const ANONYMOUS_HEADERS = { Authorization: false };

export interface HttpClientOptions {
  getServerUrl: () => string;
  getToken: () => string | null;
  /** Called when the server answers 401 to the token that `getToken` still returns. */
  onUnauthorized: () => void;
}

export function createAuthorizationHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

export function createHttpClient({
  getServerUrl,
  getToken,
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
      if (!config.headers.has('Authorization')) {
        config.headers.set('Authorization', getAuthorization());
      }
      return config;
    },
    null,
    // A deferred interceptor could attach the token of an owner who signed in after the call.
    { synchronous: true },
  );

  http.interceptors.response.use(null, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) {
      const authorization = getAuthorization();
      if (authorization !== null && error.config?.headers.get('Authorization') === authorization) {
        onUnauthorized();
      }
    }
    throw error;
  });

  return http;
}
