import { expect, test, vi } from 'vitest';

import { createManualClock } from '../../../dev/client/fakes/manualClock';
import { buildForecast } from '../../../test/helpers/buildForecast';
import { createApiClient } from './createApiClient';

function createClient(respond) {
  const clock = createManualClock(0);
  const fetch = vi.fn(async (url, init) => respond(url, init));
  const onTokenRejected = vi.fn();
  const services = { apiBaseUrl: 'http://api.invalid', fetch, clock };
  const api = createApiClient(services, { getToken: () => 'token', onTokenRejected });
  return { api, clock, fetch, onTokenRejected };
}

const respondWithStalledBody = () => new Response(new ReadableStream());

test('coordinates leave the phone rounded to 0.01°', async () => {
  const { api, fetch } = createClient(() => Response.json(buildForecast()));

  await api.getForecast({ lat: 51.507351, lon: -0.127758 });

  expect(fetch.mock.calls[0][0]).toBe('http://api.invalid/forecast?lat=51.51&lon=-0.13');
});

test('a city query reaches the server as typed', async () => {
  const { api, fetch } = createClient(() => Response.json([]));

  await api.searchCities('Cancún & co #1+');

  expect(new URL(fetch.mock.calls[0][0]).searchParams.get('q')).toBe('Cancún & co #1+');
});

test.each([
  [
    'a request without a response',
    8000,
    () => new Promise(() => {}),
    (api) => api.getEntitlement(),
  ],
  ['a stalled body', 8000, respondWithStalledBody, (api) => api.getEntitlement()],
  ['a photo upload', 20_000, respondWithStalledBody, (api) => api.analyzeSkin(new Blob())],
])('%s is aborted after %i ms', async (_name, timeoutMs, respond, callApi) => {
  const { api, clock, fetch } = createClient(respond);
  const handleError = vi.fn();
  callApi(api).catch(handleError);

  await clock.advanceTime(timeoutMs - 1);
  expect(handleError).not.toHaveBeenCalled();
  await clock.advanceTime(1);

  expect(handleError.mock.calls).toMatchObject([[{ kind: 'timeout' }]]);
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test('a network failure is an offline error', async () => {
  const { api } = createClient(() => Promise.reject(new TypeError('Network request failed')));

  await expect(api.getEntitlement()).rejects.toMatchObject({ kind: 'offline', status: null });
});

test('an error response carries its status, code and retry delay', async () => {
  const { api } = createClient(() =>
    Response.json(
      { code: 'rate_limited', message: '' },
      { status: 429, headers: { 'retry-after': '30' } },
    ),
  );

  await expect(api.requestSignInCode('ana@example.com')).rejects.toMatchObject({
    kind: 'response',
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: 30,
  });
});

test.each([
  ["a captive portal's page", () => new Response('<html>')],
  ['JSON that fails its schema', () => Response.json({ hours: [] })],
  ["a proxy's error page", () => new Response('Bad Gateway', { status: 502 })],
])('%s is an invalid response', async (_name, respond) => {
  const { api } = createClient(respond);

  await expect(api.getForecast({ lat: 0, lon: 0 })).rejects.toMatchObject({
    code: 'invalid_response',
  });
});

test('a refused sign-in code does not expire the token', async () => {
  const { api, onTokenRejected } = createClient(() =>
    Response.json({ code: 'code_invalid', message: '' }, { status: 401 }),
  );

  await expect(api.verifySignInCode('ana@example.com', '123456')).rejects.toThrow();

  expect(onTokenRejected).not.toHaveBeenCalled();
});
