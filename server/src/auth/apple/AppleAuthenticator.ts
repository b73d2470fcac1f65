import type { AppleCredential } from '../../../../src/schemas/auth';

export interface AppleIdentity {
  /** Apple's stable identifier of the user. */
  subject: string;
  /** In lower case. Null unless Apple shared a verified address. */
  email: string | null;
  refreshToken: string;
}

/** Both methods throw a 503 `ApiError` when Apple gives no usable answer. */
export interface AppleAuthenticator {
  /** Resolves to null when the credential is forged, expired, replayed or for another app. */
  verifyCredential: (credential: AppleCredential) => Promise<AppleIdentity | null>;
  revokeRefreshToken: (refreshToken: string) => Promise<void>;
}
