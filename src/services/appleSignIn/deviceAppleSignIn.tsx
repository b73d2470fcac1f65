import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { appleCredentialSchema, type AppleCredential } from '../../schemas/auth';
import type { AppleButtonProps, AppleSignIn } from './AppleSignIn';

function SignInButton({ colorScheme, cornerRadius, height, onPress }: AppleButtonProps) {
  const { BLACK, WHITE } = AppleAuthentication.AppleAuthenticationButtonStyle;
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={colorScheme === 'dark' ? WHITE : BLACK}
      cornerRadius={cornerRadius}
      style={{ height }}
      onPress={onPress}
    />
  );
}

async function requestCredential(): Promise<AppleCredential | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    return appleCredentialSchema.parse({ identityToken, authorizationCode, nonce });
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export const deviceAppleSignIn: AppleSignIn = {
  isAvailable: AppleAuthentication.isAvailableAsync,
  requestCredential,
  SignInButton,
};
