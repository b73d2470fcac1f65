import type { ReactNode } from 'react';

import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn } from '../../components/ui/Flex';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { SPACING } from '../../constants/metrics';
import type { PlanSnapshot } from '../../state/plan/getPlanSnapshot';
import { useIsOnline } from '../../state/useIsOnline';
import { SorenessChoice } from './SorenessChoice';

interface SorenessStepProps {
  header: ReactNode;
  activePlan: PlanSnapshot;
  redness: number | null;
  onChange: (redness: number) => void;
  onContinue: () => void;
  /** Present when the answer alone changes the plan. */
  withoutPhotoAction?: { label: string; onPress: () => void };
}

export function SorenessStep({
  header,
  activePlan,
  redness,
  onChange,
  onContinue,
  withoutPhotoAction,
}: SorenessStepProps) {
  const isOnline = useIsOnline();
  const footer = (
    <>
      <ActionButton
        icon="camera"
        label="Take today’s photo"
        disabled={redness === null || !isOnline}
        onPress={onContinue}
      />
      {withoutPhotoAction && <ActionButton variant="link" {...withoutPhotoAction} />}
    </>
  );
  return (
    <ScreenFrame header={header} footer={footer}>
      <FlexColumn gap="small" style={{ marginVertical: SPACING.small }}>
        <AppText variant="overline" color="action">
          Day {(activePlan.today?.dayIndex ?? 0) + 1} of {activePlan.plan.days}
        </AppText>
        <AppText role="heading" variant="display">
          Any redness or soreness?
        </AppText>
        <AppText color="secondaryText">
          A selfie can’t show your back, shoulders or legs, so have a look first.
        </AppText>
      </FlexColumn>
      {!isOnline && (
        <NoticeBanner
          tone="warning"
          icon="cloud-offline-outline"
          message="The photo check needs connection. You can still report redness without it."
        />
      )}
      <SorenessChoice redness={redness} onChange={onChange} />
      {withoutPhotoAction && (
        <AppText variant="caption" color="secondaryText" align="center">
          Once you go on, this answer is saved and can’t be lowered.
        </AppText>
      )}
    </ScreenFrame>
  );
}
