import { once } from 'node:events';
import { createServer } from 'node:http';

import { describeRequestError } from '../messages/requestErrors';
import { createHttpClient } from './httpClient';
import { getFailureCode } from './requestFailure';

/** Returns the error of one request to a local server that runs `handleRequest`. */
async function captureError(handleRequest, config = {}) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const client = createHttpClient(`http://127.0.0.1:${server.address().port}`);
  const error = await client.get('/', config).catch(failure => failure);
  server.closeAllConnections();
  server.close();
  return error;
}

test('a request times out after 10 seconds by default', () => {
  expect(createHttpClient('https://api.invalid').defaults.timeout).toBe(10_000);
});

test('a server that never answers is a timeout', async () => {
  expect(getFailureCode(await captureError(() => {}, { timeout: 20 }))).toBe('timeout');
});

test('a dropped connection is unreachable', async () => {
  expect(getFailureCode(await captureError(request => request.destroy()))).toBe('unreachable');
});

test('a proxy’s error page is unreachable', async () => {
  const error = await captureError((_, response) => response.writeHead(502).end('<h1>502</h1>'));

  expect(getFailureCode(error)).toBe('unreachable');
});

test('an error that is not a request’s has no code', () => {
  expect(getFailureCode(new TypeError('x is undefined'))).toBeNull();
});

test.each([
  ['20', '1 minute'],
  ['700', '12 minutes'],
  ['36000', '10 hours'],
  ['soon', '1 minute'],
])('a 429 with Retry-After %s asks to wait %s', async (retryAfter, expectedDuration) => {
  const error = await captureError((_, response) =>
    response.writeHead(429, { 'Retry-After': retryAfter }).end(),
  );

  expect(describeRequestError(error)).toContain(`Wait ${expectedDuration},`);
});
