import { useToast } from '../../components/toast/useToast';
import { useGoBack } from '../../components/ui/useGoBack';
import { SignInFlow } from './SignInFlow';

export function SignInScreen() {
  const goBack = useGoBack();
  const showToast = useToast();

  function finishSignIn() {
    goBack();
    showToast('You’re signed in');
  }

  return (
    <SignInFlow title="Your history, on every phone" onSignedIn={finishSignIn} onCancel={goBack} />
  );
}
