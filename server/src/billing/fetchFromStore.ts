const STORE_TIMEOUT_MS = 5000;

export function fetchFromStore(url: URL | string, options: RequestInit): Promise<Response> {
  return fetch(url, { ...options, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });
}
