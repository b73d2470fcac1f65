import { useMutation, useQuery } from '@tanstack/react-query';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { FlexRow } from '../../components/ui/Flex';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { RADII } from '../../constants/metrics';
import { isConnectionError } from '../../services/api/ApiRequestError';
import { useAppState } from '../../state/AppStateContext';
import { describeSignInError } from './describeSignInError';

const BUTTON_HEIGHT = 56;

/** Renders nothing on a phone without Sign in with Apple. */
export function AppleSignInSection({ onSignedIn }: { onSignedIn: () => void }) {
  const { api, account, services } = useAppState();
  const { appleSignIn } = services;
  const { scheme, colors } = useThemeTokens();
  const availability = useQuery({ queryKey: ['appleSignIn'], queryFn: appleSignIn.isAvailable });

  const signIn = useMutation({
    async mutationFn() {
      const credential = await appleSignIn.requestCredential();
      if (credential) await account.completeSignIn(await api.signInWithApple(credential));
      return { isCancelled: credential === null };
    },
  });

  function startSignIn() {
    signIn.mutate(undefined, { onSuccess: ({ isCancelled }) => isCancelled || onSignedIn() });
  }

  if (!availability.data) return null;
  const rule = <View style={{ flex: 1, height: 1, backgroundColor: colors.border }} />;
  return (
    <>
      <FlexRow aria-hidden>
        {rule}
        <AppText variant="caption" color="secondaryText">
          or
        </AppText>
        {rule}
      </FlexRow>
      {signIn.isPending ? (
        <ActivityIndicator
          accessibilityLabel="Signing in with Apple"
          color={colors.action}
          style={{ height: BUTTON_HEIGHT }}
        />
      ) : (
        <appleSignIn.SignInButton
          colorScheme={scheme}
          cornerRadius={RADII.button}
          height={BUTTON_HEIGHT}
          onPress={startSignIn}
        />
      )}
      {signIn.error && (
        <AppText role="alert" variant="caption" color="danger">
          {isConnectionError(signIn.error)
            ? describeSignInError(signIn.error)
            : 'Signing in with Apple didn’t work. Try again, or use your email address.'}
        </AppText>
      )}
    </>
  );
}
