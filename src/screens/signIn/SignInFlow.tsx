import { useState } from 'react';

import { SunriseBanner } from '../../components/SunriseBanner';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn } from '../../components/ui/Flex';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAndroidBackHandler } from '../../components/ui/useAndroidBackHandler';
import { SPACING } from '../../constants/metrics';
import { useAccount } from '../../state/account/useAccount';
import { LegalLinks } from '../about/LegalLinks';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

interface SignInFlowProps {
  /** The headline for a visitor, which says what the sign-in is for. */
  title: string;
  onSignedIn: () => void;
  onCancel: () => void;
}

/** The content of a sheet: the Sign-in sheet, or the Paywall before a purchase. */
export function SignInFlow({ title, onSignedIn, onCancel }: SignInFlowProps) {
  const { user, isTokenExpired } = useAccount();
  const [email, setEmail] = useState(user?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const showEmailStep = () => setIsCodeSent(false);
  useAndroidBackHandler(isCodeSent ? showEmailStep : onCancel);

  function showCodeStep(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  const header = <ScreenHeader kind="sheet" title="Sign in" onBack={onCancel} />;
  if (isCodeSent) {
    return (
      <ScreenFrame header={header}>
        <CodeStep email={email} onSignedIn={onSignedIn} onChangeAddress={showEmailStep} />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame header={header}>
      <SunriseBanner overline="No password" title={isTokenExpired ? 'Welcome back' : title} />
      <EmailStep initialEmail={email} onCodeSent={showCodeStep} onSignedIn={onSignedIn} />
      <FlexColumn gap="none" style={{ padding: SPACING.small }}>
        <AppText variant="caption" color="secondaryText" align="center">
          {isTokenExpired
            ? 'Your sign-in has expired. Everything is still on this phone, and syncs once you’re back in.'
            : 'New here? Signing in creates your private account. We only email you sign-in codes.'}
        </AppText>
        <LegalLinks />
      </FlexColumn>
    </ScreenFrame>
  );
}
