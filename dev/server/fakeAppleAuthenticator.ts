import type { AppleAuthenticator } from '../../server/src/auth/apple/AppleAuthenticator';

/** Accepts the identity token `dev-apple:<name>` as the Apple user of that name. */
export const fakeAppleAuthenticator: AppleAuthenticator = {
  async verifyCredential({ identityToken }) {
    const name = /^dev-apple:(.+)$/.exec(identityToken)?.[1];
    if (!name) return null;
    return {
      subject: `dev.${name}`,
      email: `${encodeURIComponent(name).toLowerCase()}@privaterelay.appleid.com`,
      refreshToken: `dev-refresh.${name}`,
    };
  },
  revokeRefreshToken: () => Promise.resolve(),
};
