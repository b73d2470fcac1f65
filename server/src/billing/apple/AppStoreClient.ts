import { AppStoreServerAPIClient, type Environment } from '@apple/app-store-server-library';

import type { BillingConfig } from '../config';
import { fetchFromStore } from '../fetchFromStore';

type LibraryResponse = ReturnType<AppStoreServerAPIClient['makeFetchRequest']>;

/** Apple's client with a timeout and a configurable address, neither of which it offers. */
export class AppStoreClient extends AppStoreServerAPIClient {
  constructor(
    config: BillingConfig,
    environment: Environment,
    private readonly apiUrl: string,
  ) {
    super(
      config.APP_STORE_KEY_FILE,
      config.APP_STORE_KEY_ID,
      config.APP_STORE_ISSUER_ID,
      config.APP_STORE_BUNDLE_ID,
      environment,
    );
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer<ArrayBuffer> | undefined,
    headers: Record<string, string>,
  ): LibraryResponse {
    const url = new URL(`${path}?${query}`, this.apiUrl);
    // The library declares node-fetch's Response and reads only `ok`, `status` and `json`.
    return fetchFromStore(url, { method, body, headers }) as unknown as LibraryResponse;
  }
}
