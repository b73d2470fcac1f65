import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';

import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { useGoBack } from '../../components/ui/useGoBack';
import { useAppState } from '../../state/AppStateContext';

export type PaywallStatus = 'subscribed' | 'pending' | 'unverified' | 'otherAccount';

interface StatusStepProps {
  status: PaywallStatus;
  onShowOffer: () => void;
}

/** A state in which a second purchase would not help, so none is offered. */
export function StatusStep({ status, onShowOffer }: StatusStepProps) {
  const { entitlement } = useAppState();
  const goBack = useGoBack();
  const refresh = useMutation({ mutationFn: () => entitlement.refreshEntitlement() });

  const messages: Record<PaywallStatus, ComponentProps<typeof StateMessage>> = {
    subscribed: {
      icon: 'checkmark',
      title: 'You’re subscribed',
      message: 'Plans, check-ins and guided sessions are all unlocked.',
      action: { label: 'Done', onPress: goBack },
    },
    pending: {
      icon: 'hourglass-outline',
      title: 'Waiting for approval',
      message:
        'The store is waiting for your payment to be approved. Sunpace unlocks by itself when it is, so you can close this.',
      action: { label: 'Done', onPress: goBack },
    },
    unverified: {
      icon: 'receipt-outline',
      title: 'Confirming your purchase',
      message:
        'The store accepted it, but Sunpace couldn’t confirm it yet. It keeps trying, and you won’t pay twice.',
      action: { label: 'Check again', isBusy: refresh.isPending, onPress: refresh.mutate },
    },
    otherAccount: {
      icon: 'people-outline',
      title: 'Subscribed with another account',
      message:
        'This subscription belongs to another Sunpace account. Sign out in Settings, then sign in the way you did when you subscribed.',
      action: { label: 'Done', onPress: goBack },
      secondaryAction: { label: 'Back to subscriptions', onPress: onShowOffer },
    },
  };

  return (
    <ScreenFrame header={<ScreenHeader kind="sheet" />}>
      <StateMessage {...messages[status]} />
    </ScreenFrame>
  );
}
