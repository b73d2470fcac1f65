import { formatCount } from '../../components/format/quantityFormat';
import { ShadeSwatch } from '../../components/plan/ShadeSwatch';
import { AppText } from '../../components/ui/AppText';
import { FlexRow } from '../../components/ui/Flex';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { getCurrentTanLevel, getTanLevelSeries } from '../../engine/checkIn/tanLevel';
import type { PlanSnapshot } from '../../state/plan/getPlanSnapshot';
import { useRecords } from '../../state/records/useRecords';
import { CheckInPhotoStrip } from './CheckInPhotoStrip';
import { TanChart } from './TanChart';

function describeProgress(isActive: boolean, checkInCount: number, remainingShadeCount: number) {
  if (remainingShadeCount <= 0) return 'You reached your target shade.';
  if (checkInCount === 0) {
    return isActive
      ? 'Each morning check-in adds a point and a photo here.'
      : 'This plan has no check-ins, so your tan wasn’t measured.';
  }
  return `${formatCount(remainingShadeCount, 'shade')} from your target. Levels are estimates.`;
}

export function ProgressCard({ snapshot: { plan, status } }: { snapshot: PlanSnapshot }) {
  const checkIns = useRecords('checkIn')
    .filter(({ planId }) => planId === plan.id)
    .sort((left, right) => left.date.localeCompare(right.date));
  const tanLevel = getCurrentTanLevel(plan, checkIns);
  const isActive = status === 'active';
  return (
    <SurfaceCard>
      <FlexRow wrap justify="space-between">
        <ShadeSwatch label={isActive ? 'Now' : 'Last measured'} tanLevel={tanLevel} />
        <ShadeSwatch label="Target" tanLevel={plan.targetShade} />
      </FlexRow>
      <TanChart plan={plan} series={getTanLevelSeries(plan, checkIns)} />
      <AppText variant="caption" color="secondaryText">
        {describeProgress(isActive, checkIns.length, plan.targetShade - tanLevel)}
      </AppText>
      {checkIns.length > 0 && <CheckInPhotoStrip plan={plan} checkIns={checkIns} />}
    </SurfaceCard>
  );
}
