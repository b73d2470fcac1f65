import type { AppleSignIn } from '../../../src/services/appleSignIn/AppleSignIn';

export interface FakeAppleSignIn extends AppleSignIn {
  isSupported: boolean;
  /** The Apple account that signs in. Null cancels the sheet. */
  accountName: string | null;
}

/** Its identity token, `dev-apple:<accountName>`, is accepted only by the dev server. */
export function createFakeAppleSignIn(SignInButton: AppleSignIn['SignInButton']): FakeAppleSignIn {
  const appleSignIn: FakeAppleSignIn = {
    isSupported: true,
    accountName: 'tester',
    SignInButton,
    isAvailable: async () => appleSignIn.isSupported,
    async requestCredential() {
      if (appleSignIn.accountName === null) return null;
      return {
        identityToken: `dev-apple:${appleSignIn.accountName}`,
        authorizationCode: 'dev-authorization-code',
        nonce: 'dev-nonce-0123456789',
      };
    },
  };
  return appleSignIn;
}
