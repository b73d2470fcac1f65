import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn } from '../../components/ui/Flex';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { useAppState } from '../../state/AppStateContext';
import { CodeCells } from './CodeCells';
import { describeSignInError, isInvalidCodeError } from './describeSignInError';
import { CODE_LENGTH } from './extractCode';
import { ResendButton } from './ResendButton';

interface CodeStepProps {
  email: string;
  onSignedIn: () => void;
  onChangeAddress: () => void;
}

export function CodeStep({ email, onSignedIn, onChangeAddress }: CodeStepProps) {
  const { api, account, services } = useAppState();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(services.clock.getTime);

  const verification = useMutation({
    mutationFn: async (enteredCode: string) =>
      account.completeSignIn(await api.verifySignInCode(email, enteredCode)),
    // After any other error the code is still good, and stays for another try.
    onError: (error) => isInvalidCodeError(error) && setCode(''),
  });
  const resend = useMutation({
    mutationFn: () => api.requestSignInCode(email),
    onMutate: verification.reset,
    onSuccess() {
      setCode('');
      setSentAtMs(services.clock.getTime());
    },
  });

  function submitCode(enteredCode: string) {
    resend.reset();
    verification.mutate(enteredCode, { onSuccess: onSignedIn });
  }

  function changeCode(newCode: string) {
    if (verification.isPending || newCode === code) return;
    verification.reset();
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
  }

  const error = verification.error ?? resend.error;
  return (
    <>
      <SurfaceCard>
        <AppText role="heading" variant="title">
          Check your email
        </AppText>
        <AppText color="secondaryText" aria-live="polite">
          We sent {resend.isSuccess ? 'a new' : 'a 6-digit'} code to{' '}
          <AppText variant="bodyStrong">{email}</AppText>. It works for 10 minutes.
        </AppText>
        <CodeCells code={code} hasError={isInvalidCodeError(error)} onChange={changeCode} />
        {error && (
          <AppText role="alert" variant="caption" color="danger">
            {describeSignInError(error)}
          </AppText>
        )}
        <ActionButton
          label="Sign in"
          disabled={code.length < CODE_LENGTH}
          isBusy={verification.isPending}
          onPress={() => submitCode(code)}
        />
      </SurfaceCard>
      <FlexColumn gap="none">
        <ResendButton sentAtMs={sentAtMs} isBusy={resend.isPending} onPress={resend.mutate} />
        <ActionButton variant="link" label="Use another address" onPress={onChangeAddress} />
      </FlexColumn>
    </>
  );
}
