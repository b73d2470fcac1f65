import { z } from 'zod';

import { SECOND_MS } from '../../engine/time';
import { signInResponseSchema, type AppleCredential } from '../../schemas/auth';
import { entitlementResponseSchema, type Receipt } from '../../schemas/billing';
import { checkInResultSchema, type CheckInContext } from '../../schemas/checkIn';
import { citySchema, type Coordinates } from '../../schemas/common';
import { forecastSchema } from '../../schemas/forecast';
import { createPlanResponseSchema, type CreatePlanRequest } from '../../schemas/plan';
import type { StoredRecord } from '../../schemas/records';
import { skinAnalysisSchema } from '../../schemas/skin';
import { pullResponseSchema, pushResponseSchema } from '../../schemas/sync';
import { ApiRequestError } from './ApiRequestError';
import { sendRequest, type ApiRequest, type HttpServices } from './sendRequest';

const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
const PHOTO_TIMEOUT_MS = 20 * SECOND_MS;

const ignoredBodySchema = z.unknown();
const citiesSchema = z.array(citySchema);

export interface ApiClientOptions {
  /** Read synchronously when a method is called. */
  getToken: () => string | null;
  /** The server refused `token`, which may no longer be the current one. */
  onTokenRejected?: (token: string) => void;
  /** The account of `token` was deleted. */
  onAccountDeleted?: (token: string) => void;
  onEntitlementRequired?: () => void;
}

export interface CheckInUpload {
  currentPhoto: Blob;
  previousPhoto?: Blob | null;
  checkInContext: CheckInContext;
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Each method rejects with an `ApiRequestError`. Photos come from `photoStore.createUploadPart`. */
export function createApiClient(services: HttpServices, options: ApiClientOptions) {
  async function callRoute<Result>(
    method: ApiRequest<Result>['method'],
    path: string,
    responseSchema: z.ZodType<Result>,
    body: Pick<ApiRequest<Result>, 'json' | 'form'> = {},
  ): Promise<Result> {
    const token = options.getToken();
    const timeoutMs = body.form ? PHOTO_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    try {
      return await sendRequest(services, {
        method,
        path,
        responseSchema,
        timeoutMs,
        token,
        ...body,
      });
    } catch (error) {
      if (error instanceof ApiRequestError && token !== null) {
        if (error.code === 'unauthorized') options.onTokenRejected?.(token);
        if (error.code === 'account_deleted') options.onAccountDeleted?.(token);
        if (error.status === 402) options.onEntitlementRequired?.();
      }
      throw error;
    }
  }

  return {
    /** The coordinates leave the phone rounded to 0.01°. */
    getForecast: ({ lat, lon }: Coordinates) =>
      callRoute('GET', `/forecast?lat=${lat.toFixed(2)}&lon=${lon.toFixed(2)}`, forecastSchema),
    searchCities: (query: string) =>
      callRoute('GET', `/cities?${new URLSearchParams({ q: query })}`, citiesSchema),

    requestSignInCode: (email: string) =>
      callRoute('POST', '/auth/code/request', ignoredBodySchema, { json: { email } }),
    verifySignInCode: (email: string, code: string) =>
      callRoute('POST', '/auth/code/verify', signInResponseSchema, { json: { email, code } }),
    signInWithApple: (credential: AppleCredential) =>
      callRoute('POST', '/auth/apple', signInResponseSchema, { json: credential }),
    signOut: () => callRoute('POST', '/auth/sign-out', ignoredBodySchema),
    deleteAccount: () => callRoute('DELETE', '/account', ignoredBodySchema),

    verifyReceipt: (receipt: Receipt) =>
      callRoute('POST', '/billing/verify', entitlementResponseSchema, { json: receipt }),
    getEntitlement: () => callRoute('GET', '/billing/entitlement', entitlementResponseSchema),

    analyzeSkin(photo: Blob) {
      const form = new FormData();
      form.append('photo', photo);
      return callRoute('POST', '/skin/analyze', skinAnalysisSchema, { form });
    },
    analyzeCheckIn({ currentPhoto, previousPhoto, checkInContext }: CheckInUpload) {
      const form = new FormData();
      form.append('checkInContext', JSON.stringify(checkInContext));
      form.append('currentPhoto', currentPhoto);
      if (previousPhoto) form.append('previousPhoto', previousPhoto);
      return callRoute('POST', '/checkins/analyze', checkInResultSchema, { form });
    },
    createPlan: (request: CreatePlanRequest) =>
      callRoute('POST', '/plans', createPlanResponseSchema, { json: request }),

    pushRecords: (records: StoredRecord[]) =>
      callRoute('PUT', '/sync', pushResponseSchema, { json: { records } }),
    pullRecords: (cursor: number) => callRoute('GET', `/sync?cursor=${cursor}`, pullResponseSchema),
  };
}
