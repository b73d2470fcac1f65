import { runInThisContext } from 'node:vm';

import type { Services } from '../../../src/services/Services';

/** jest-expo replaces the global `fetch` with a stub; Node's own is outside the test's context. */
const nodeFetch: typeof fetch = runInThisContext('fetch');

/** Resolves only when the whole body has arrived, so that a response ends its request. */
const fetchWholeResponse: Services['fetch'] = async (url, init) => {
  // Loading modules blocks the event loop, which then misses that a kept-alive socket has closed.
  const headers = { ...init.headers, connection: 'close' };
  const response = await nodeFetch(url, { ...init, headers });
  await response.clone().arrayBuffer();
  return response;
};

async function callApiHost(method: string, query: string): Promise<string> {
  const response = await fetchWholeResponse(`${process.env.API_HOST_URL}/servers?${query}`, {
    method,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`the API host failed: ${text}`);
  return text;
}

/** Starts the dev API on a new database, with its clock stopped at the ISO instant `now`. */
export async function startTestApi(now: string) {
  const apiBaseUrl = await callApiHost('POST', `now=${encodeURIComponent(now)}`);
  return {
    apiBaseUrl,
    fetch: fetchWholeResponse,
    close: () => callApiHost('DELETE', `url=${encodeURIComponent(apiBaseUrl)}`),
  };
}
