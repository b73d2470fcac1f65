import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionButton, type ActionButtonProps } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { type ListPoint, PointList } from '../../components/ui/PointList';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { useAccount } from '../../state/account/useAccount';
import { useIsOnline } from '../../state/useIsOnline';
import { SelfieArtwork } from './SelfieArtwork';

const TIPS: ListPoint[] = [
  {
    icon: 'sunny-outline',
    title: 'Face a window',
    detail: 'Soft daylight, no lamps or direct sun.',
  },
  { icon: 'water-outline', title: 'Bare skin', detail: 'No make-up or fake tan.' },
  {
    icon: 'glasses-outline',
    title: 'Glasses off, eyes open',
    detail: 'Hair back, and only you in the picture.',
  },
];

interface TipsStepProps {
  header: ReactNode;
  swatchAction: ActionButtonProps;
  onOpenCamera: () => void;
}

export function TipsStep({ header, swatchAction, onOpenCamera }: TipsStepProps) {
  const router = useRouter();
  const isOnline = useIsOnline();
  const { isTokenExpired } = useAccount();

  const footer = (
    <>
      <ActionButton icon="camera" label="Open camera" onPress={onOpenCamera} />
      <ActionButton variant="link" {...swatchAction} />
    </>
  );
  return (
    <ScreenFrame header={header} footer={footer}>
      {!isOnline && (
        <NoticeBanner
          tone="warning"
          icon="cloud-offline-outline"
          message="You’re offline, and photo analysis needs connection."
        />
      )}
      {isOnline && isTokenExpired && (
        <NoticeBanner
          tone="warning"
          icon="key-outline"
          message="Your sign-in has expired, and photo analysis needs it."
          action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
        />
      )}
      <SelfieArtwork />
      <SurfaceCard>
        <AppText role="heading" variant="heading">
          One selfie, in good light
        </AppText>
        <PointList points={TIPS} />
      </SurfaceCard>
      <AppText variant="caption" color="secondaryText" align="center">
        Only this phone ever keeps your photo.
      </AppText>
    </ScreenFrame>
  );
}
