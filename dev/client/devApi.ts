import { toInstant } from '../../src/engine/time';
import type { SignInResponse } from '../../src/schemas/auth';
import type { Services } from '../../src/services/Services';
import type { EntitlementState } from './launchOptions';

export interface DevMail {
  to: string;
  subject: string;
  text: string;
}

/** Days counted from today. Without either list, the run has its default cloudy days. */
export interface SyntheticRunOptions {
  cloudyDayOffsets?: number[];
  overcastDayOffsets?: number[];
}

export type DevApi = ReturnType<typeof createDevApi>;

/** The routes that only the dev server has. */
export function createDevApi({ apiBaseUrl, fetch }: Pick<Services, 'apiBaseUrl' | 'fetch'>) {
  async function callRoute<Result = void>(
    method: string,
    path: string,
    body?: object,
    token?: string,
  ): Promise<Result> {
    const response = await fetch(`${apiBaseUrl}/dev/${path}`, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok)
      throw new Error(`${method} /dev/${path} answered ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }

  return {
    signIn: (email: string, entitlement: EntitlementState) =>
      callRoute<SignInResponse>('POST', 'sign-in', { email, entitlement }),
    setEntitlement: (token: string, entitlement: EntitlementState) =>
      callRoute('PUT', 'entitlement', { entitlement }, token),
    setClock: (timeMs: number, rate: number) =>
      callRoute('PUT', 'clock', { now: toInstant(timeMs), rate }),
    /** Newest first. */
    getMail: () => callRoute<DevMail[]>('GET', 'mail'),
    setForecastRun: (isLoaded: boolean, sky: SyntheticRunOptions = {}) =>
      isLoaded ? callRoute('PUT', 'forecast-run', sky) : callRoute('DELETE', 'forecast-run'),
  };
}
