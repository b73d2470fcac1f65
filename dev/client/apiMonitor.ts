import type { Services } from '../../src/services/Services';

/** "noResponse" stays pending until the app aborts it; an object is an error response. */
export type ApiFault = 'noResponse' | 'networkError' | { status: number; code: string };

export interface ApiRequest {
  method: string;
  /** Without the query string. */
  path: string;
  url: string;
  body: RequestInit['body'];
  /** Undefined until a response has arrived. */
  status?: number;
}

export interface ApiMonitor {
  fetch: Services['fetch'];
  requests: ApiRequest[];
  /** Requests to `path` meet `fault` instead of the server, until it is set to null. */
  setFault: (path: string, fault: ApiFault | null) => void;
  /** Resolves when the server has answered every request; true if any was pending. */
  waitForResponses: () => Promise<boolean>;
}

async function simulateFault(fault: ApiFault, signal: RequestInit['signal']): Promise<Response> {
  if (fault === 'networkError') throw new TypeError('Network request failed');
  if (fault === 'noResponse') {
    return new Promise((_, reject) => {
      signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
    });
  }
  return new Response(JSON.stringify({ code: fault.code, message: 'Simulated error' }), {
    status: fault.status,
    headers: { 'content-type': 'application/json' },
  });
}

/** Wraps `fetch` to record the app's requests and to inject faults. */
export function createApiMonitor(
  fetch: Services['fetch'],
  initialFaults: Record<string, ApiFault> = {},
): ApiMonitor {
  const requests: ApiRequest[] = [];
  const faults = new Map<string, ApiFault | null>(Object.entries(initialFaults));
  const pendingResponses = new Set<Promise<Response>>();

  async function sendRequest(url: string, init: RequestInit) {
    const response = fetch(url, init);
    pendingResponses.add(response);
    return response.finally(() => pendingResponses.delete(response));
  }

  return {
    requests,
    async fetch(url, init) {
      const { pathname: path } = new URL(url);
      const request: ApiRequest = { method: init.method ?? 'GET', path, url, body: init.body };
      requests.push(request);
      const fault = faults.get(path);
      const response = await (fault ? simulateFault(fault, init.signal) : sendRequest(url, init));
      request.status = response.status;
      return response;
    },
    setFault: (path, fault) => void faults.set(path, fault),
    async waitForResponses() {
      const wasPending = pendingResponses.size > 0;
      while (pendingResponses.size > 0) await Promise.allSettled([...pendingResponses]);
      return wasPending;
    },
  };
}
