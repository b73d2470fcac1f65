import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useAppState } from '../../state/AppStateContext';
import { updateSettings } from '../../state/settings/updateSettings';
import { SunriseBanner } from '../SunriseBanner';
import { ActionButton } from '../ui/ActionButton';
import { ScreenFrame } from '../ui/ScreenFrame';
import { SurfaceCard } from '../ui/SurfaceCard';
import { type ListPoint, PointList } from './PointList';

const NOTICE_POINTS: ListPoint[] = [
  {
    icon: 'sunny-outline',
    title: 'No tan is risk-free',
    detail: 'UV ages skin and raises the risk of skin cancer, even without a burn.',
  },
  {
    icon: 'medkit-outline',
    title: 'Your skin may be more sensitive',
    detail: 'Some medicines and conditions make it burn sooner. If unsure, ask a doctor.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Photos are analysed and discarded',
    detail: 'The server keeps no copy. A photo that you save stays on this phone.',
  },
];

interface AdultConfirmationProps {
  header: ReactNode;
  onDecline: () => void;
  onConfirmed?: () => void;
}

/** A whole screen. Show it in place of your own while `useSettings().adultConfirmedAt` is null. */
export function AdultConfirmation({ header, onDecline, onConfirmed }: AdultConfirmationProps) {
  const appState = useAppState();
  // The setting applies at once; the write queue reports and retries a failed write.
  const confirmation = useMutation({
    mutationFn: () =>
      updateSettings(appState, {
        adultConfirmedAt: new Date(appState.services.clock.getTime()).toISOString(),
      }),
    onSettled: onConfirmed,
  });

  const footer = (
    <>
      <ActionButton
        label="I’m 18 or older"
        isBusy={confirmation.isPending}
        onPress={confirmation.mutate}
      />
      <ActionButton variant="link" label="Not now" onPress={onDecline} />
    </>
  );
  return (
    <ScreenFrame header={header} footer={footer}>
      <SunriseBanner isFlexible overline="For adults only" title="Before you start" />
      <SurfaceCard>
        <PointList points={NOTICE_POINTS} />
      </SurfaceCard>
    </ScreenFrame>
  );
}
