import { createHash } from 'node:crypto';

import { signInAsync } from 'expo-apple-authentication';

import { deviceAppleSignIn } from './deviceAppleSignIn';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

describe('deviceAppleSignIn.requestCredential', () => {
  it("gives Apple the nonce's digest and returns the raw nonce", async () => {
    jest
      .mocked(signInAsync)
      .mockResolvedValueOnce({ identityToken: 'jwt', authorizationCode: 'code' });

    const { nonce } = await deviceAppleSignIn.requestCredential();

    const expectedDigest = createHash('sha256').update(nonce).digest('hex');
    expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: expectedDigest }));
  });

  it('resolves to null when the user cancels', async () => {
    jest.mocked(signInAsync).mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });

    expect(await deviceAppleSignIn.requestCredential()).toBeNull();
  });

  it('rejects on any other failure', async () => {
    jest.mocked(signInAsync).mockRejectedValueOnce(new Error('request failed'));

    await expect(deviceAppleSignIn.requestCredential()).rejects.toThrow('request failed');
  });
});
