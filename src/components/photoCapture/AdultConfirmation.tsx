import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useAppState } from '../../state/AppStateContext';
import { updateSettings } from '../../state/settings/updateSettings';
import { SunriseBanner } from '../SunriseBanner';
import { ActionButton } from '../ui/ActionButton';
import { FlexRow } from '../ui/Flex';
import { type ListPoint, PointList } from '../ui/PointList';
import { ScreenFrame } from '../ui/ScreenFrame';
import { SurfaceCard } from '../ui/SurfaceCard';

const NOTICE_POINTS: ListPoint[] = [
  {
    icon: 'sunny-outline',
    title: 'No tan is risk-free',
    detail: 'UV ages skin and raises the risk of skin cancer.',
  },
  {
    icon: 'medkit-outline',
    title: 'You may burn sooner',
    detail: 'Some medicines and conditions raise sensitivity.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Photos stay private',
    detail: 'Each one is analysed, then discarded.',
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
    <FlexRow wrap gap="small">
      <ActionButton variant="secondary" label="Not now" onPress={onDecline} />
      <ActionButton
        label="I’m 18 or older"
        isBusy={confirmation.isPending}
        onPress={confirmation.mutate}
        style={{ flexGrow: 1 }}
      />
    </FlexRow>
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
