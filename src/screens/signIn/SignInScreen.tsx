import { useToast } from '../../components/toast/useToast';
import { useGoBack } from '../../components/ui/useGoBack';
import { SignInFlow } from './SignInFlow';
import { useFinishSheet } from './useFinishSheet';

export function SignInScreen() {
  const goBack = useGoBack();
  const showToast = useToast();
  const { finishSheet } = useFinishSheet();

  function finishSignIn() {
    finishSheet();
    showToast('You’re signed in');
  }

  return (
    <SignInFlow title="Your history, on every phone" onSignedIn={finishSignIn} onCancel={goBack} />
  );
}
