import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';

import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { TextField } from '../../components/ui/TextField';
import { codeRequestSchema } from '../../schemas/auth';
import { useAppState } from '../../state/AppStateContext';
import { AppleSignInSection } from './AppleSignInSection';
import { describeSignInError } from './describeSignInError';

interface EmailStepProps {
  initialEmail: string;
  /** Receives the normalised address. */
  onCodeSent: (email: string) => void;
  onSignedIn: () => void;
}

export function EmailStep({ initialEmail, onCodeSent, onSignedIn }: EmailStepProps) {
  const { api } = useAppState();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const codeRequest = useMutation({ mutationFn: (email: string) => api.requestSignInCode(email) });
  const isBusy = formState.isSubmitting || codeRequest.isPending;

  const submitForm = handleSubmit(({ email }) =>
    codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) }),
  );

  function requestCode() {
    if (!isBusy) void submitForm();
  }

  return (
    <SurfaceCard>
      <TextField
        label="Email address"
        icon="mail-outline"
        placeholder="you@example.com"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        value={field.value}
        errorMessage={
          fieldState.invalid ? 'Enter an email address, like you@example.com.' : undefined
        }
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSubmitEditing={requestCode}
      />
      {codeRequest.error && !fieldState.invalid && (
        <AppText role="alert" variant="caption" color="danger">
          {describeSignInError(codeRequest.error)}
        </AppText>
      )}
      <ActionButton label="Send code" isBusy={isBusy} onPress={requestCode} />
      <AppleSignInSection onSignedIn={onSignedIn} />
    </SurfaceCard>
  );
}
