import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { SPACING } from '../../constants/metrics';
import { useAppState } from '../../state/AppStateContext';
import { updateSettings } from '../../state/settings/updateSettings';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FlexColumn } from '../ui/Flex';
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
      <FlexColumn gap="small" style={{ marginBottom: SPACING.small }}>
        <AppText role="heading" variant="display">
          Before you start
        </AppText>
        <AppText color="secondaryText">Sunpace is for adults. Three things to know.</AppText>
      </FlexColumn>
      <SurfaceCard>
        <PointList points={NOTICE_POINTS} />
      </SurfaceCard>
    </ScreenFrame>
  );
}
