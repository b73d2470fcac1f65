import type { ReactNode } from 'react';

import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { IconTile } from '../../components/ui/IconTile';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useGoBack } from '../../components/ui/useGoBack';
import { SPACING } from '../../constants/metrics';
import { BURN_REDNESS, MILD_REDNESS } from '../../engine/checkIn/skinReports';
import type { PlanDayChange } from '../../engine/plan/comparePlanDays';
import { BurnAdvice, DoctorNotice } from './BurnAdvice';
import { PlanChanges } from './PlanChanges';
import { getRednessTone } from './rednessText';

interface SkinReportResultProps {
  header: ReactNode;
  date: string;
  redness: number;
  /** Null when a saved check-in is opened again. */
  changes: readonly PlanDayChange[] | null;
  /** The photos and scores of a check-in. */
  children?: ReactNode;
}

function summarizeResult(redness: number, changes: SkinReportResultProps['changes']) {
  if (redness >= BURN_REDNESS) {
    return {
      icon: 'flame',
      title: 'Time to rest',
      detail: 'No sessions today or tomorrow, and shorter ones after that.',
    } as const;
  }
  if (redness === MILD_REDNESS) {
    return {
      icon: 'hand-left',
      title: 'A little red',
      detail: 'Your minutes won’t rise today or tomorrow.',
    } as const;
  }
  const planNote = changes?.length ? 'Your plan has been adjusted.' : 'Your plan stays as it is.';
  return {
    icon: 'checkmark',
    title: 'No redness',
    detail: changes ? planNote : 'You’ve checked in for today.',
  } as const;
}

/** What a check-in or a burn report means for the next days. */
export function SkinReportResult({
  header,
  date,
  redness,
  changes,
  children,
}: SkinReportResultProps) {
  const goBack = useGoBack();
  const { icon, title, detail } = summarizeResult(redness, changes);
  return (
    <ScreenFrame header={header} footer={<ActionButton label="Done" onPress={goBack} />}>
      <FlexRow aria-live="polite" style={{ marginBottom: SPACING.tiny }}>
        <IconTile name={icon} tone={getRednessTone(redness)} size={52} />
        <FlexColumn fill gap="none">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="secondaryText">{detail}</AppText>
        </FlexColumn>
      </FlexRow>
      {redness > BURN_REDNESS && <DoctorNotice />}
      {children}
      <PlanChanges changes={changes ?? []} today={date} />
      {redness >= BURN_REDNESS && <BurnAdvice />}
    </ScreenFrame>
  );
}
