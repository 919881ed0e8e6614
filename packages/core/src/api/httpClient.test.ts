import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ANONYMOUS_HEADERS, createHttpClient, isRetryableError, toRequestError } from '.';

async function createClient(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const session = { token: 'first-token' };
  const onUnauthorized = vi.fn();
  const http = createHttpClient({
    getServerUrl: () => `http://127.0.0.1:${server.address().port}`,
    getToken: () => session.token,
    getLanguage: () => 'pt-BR',
    onUnauthorized,
  });
  return { http, session, onUnauthorized };
}

function refuseSession(_request, response) {
  response.writeHead(401).end(JSON.stringify({ code: 'unauthorized', message: '' }));
}

test.each([
  ['adds the session token to a request', {}, 'Bearer first-token'],
  ['keeps the token out of an anonymous request', ANONYMOUS_HEADERS, ''],
])('%s', async (_title, headers, expectedAuthorization) => {
  const { http } = await createClient((request, response) =>
    response.end(request.headers.authorization),
  );

  expect((await http.get('/', { headers })).data).toBe(expectedAuthorization);
});

test('names the interface language in a request', async () => {
  const { http } = await createClient((request, response) =>
    response.end(request.headers['accept-language']),
  );

  expect((await http.get('/')).data).toBe('pt-BR');
});

test('reports a revoked session', async () => {
  const { http, onUnauthorized } = await createClient(refuseSession);

  await expect(http.get('/')).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledOnce();
});

test('ignores a late 401 for a previous session', async () => {
  const { http, session, onUnauthorized } = await createClient(refuseSession);
  const request = http.get('/');

  session.token = 'second-token';

  await expect(request).rejects.toThrow();
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test.each([
  [
    'a captive portal',
    (_request, response) => response.writeHead(200, { 'Content-Type': 'text/html' }).end('Log in'),
  ],
  ['a proxy error', (_request, response) => response.writeHead(404).end('No such site')],
  ['a timeout', () => {}],
])('treats %s as a retryable failure', async (_title, handleRequest) => {
  const { http } = await createClient(handleRequest);

  const error = await http.put('/', {}, { timeout: 1_000 }).catch(toRequestError);

  expect(isRetryableError(error)).toBe(true);
});
