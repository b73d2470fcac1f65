import { useEffect } from 'react';

import { formatDate } from '../../../components/format/dateFormat';
import { useFormatter } from '../../../components/format/useFormatter';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../../components/ui/Flex';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { StatFigure } from '../../../components/ui/StatFigure';
import { StatusChip } from '../../../components/ui/StatusChip';
import { SurfaceCard } from '../../../components/ui/SurfaceCard';
import { useGoBack } from '../../../components/ui/useGoBack';
import { SPACING } from '../../../constants/metrics';
import { toWholeMinutes } from '../../../engine/history/dailyTotals';
import type { SessionEndReason } from '../../../engine/session/progress';
import { createSessionLog } from '../../../engine/session/sessionLog';
import { getSessionTimeline } from '../../../engine/session/sessionState';
import { SECOND_MS } from '../../../engine/time';
import type { ActiveSession } from '../../../schemas/activeSession';
import { useServices } from '../../../state/AppStateContext';
import type { SessionView } from '../../../state/session/sessionSnapshot';
import { useDailyDose } from '../../../state/session/useDailyDose';
import { useSessionRunner } from '../../../state/session/useSessionRunner';
import { CutNotices } from '../CutNotices';
import { DailyLimitMeter } from '../DailyLimitMeter';
import { PoseFigure } from '../PoseFigure';
import { StageRing } from '../running/StageRing';
import { END_TITLES } from '../sessionText';
import { ReapplyCard } from './ReapplyCard';

const RING_SIZE = 200;

const END_MESSAGES: Record<SessionEndReason, string> = {
  finished: 'Stay in the shade now, drink water and moisturise.',
  stopped: 'Your time is saved. Move into the shade.',
  blocked: 'There was no sun time to give you, so stay in the shade.',
  expired: 'It was still on hold at sunset. Your time is saved.',
};

function calculateSwimMinutes(session: ActiveSession): number {
  const swimMs = getSessionTimeline(session)
    .filter(({ mode }) => mode === 'swimming')
    .reduce((total, { startMs, endMs }) => total + endMs - startMs, 0);
  return toWholeMinutes(swimMs / SECOND_MS);
}

interface SessionSummaryProps {
  view: SessionView;
  endReason: SessionEndReason;
  onStartAnother: () => void;
}

export function SessionSummary({ view, endReason, onStartAnother }: SessionSummaryProps) {
  const { clock } = useServices();
  const { markSummarySeen } = useSessionRunner();
  const { formatTime } = useFormatter();
  const goBack = useGoBack();
  const { session } = view;
  const dose = useDailyDose(session.date, session.fitzpatrick);
  useEffect(markSummarySeen, [markSummarySeen]);

  const log = createSessionLog(session, clock.getTime());
  if (!log) return null;
  const formatInstant = (instant: string) => formatTime(Date.parse(instant), log.utcOffsetMinutes);
  const isAfterSunset = clock.getTime() > Date.parse(session.sunsetAt);
  const swimMinutes = calculateSwimMinutes(session);

  return (
    <ScreenFrame
      header={<ScreenHeader title="Summary" kind="close" />}
      footer={<ActionButton label="Done" onPress={goBack} />}
    >
      <StageRing stageDurations={view.stageDurations} size={RING_SIZE}>
        <PoseFigure pose="shade" width={84} />
        <AppText variant="display" maxFontSizeMultiplier={1}>
          {toWholeMinutes(log.frontSec + log.backSec)} min
        </AppText>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
          in the sun
        </AppText>
      </StageRing>
      <FlexColumn gap="tiny" align="center" style={{ marginBottom: SPACING.tiny }}>
        <AppText role="heading" variant="title" align="center">
          {END_TITLES[endReason]}
        </AppText>
        <AppText color="secondaryText" align="center">
          {END_MESSAGES[endReason]}
        </AppText>
      </FlexColumn>
      <SurfaceCard style={{ gap: SPACING.medium }}>
        <FlexRow wrap justify="space-between" gap="small">
          <AppText variant="caption" color="secondaryText">
            {formatDate(log.date)}, {formatInstant(log.startedAt)}–{formatInstant(log.endedAt)}
          </AppText>
          {log.planDayId !== null && log.isDone && (
            <StatusChip tone="success" icon="checkmark" label="Plan day done" />
          )}
        </FlexRow>
        <FlexRow wrap align="flex-start">
          <StatFigure label="Front" value={`${toWholeMinutes(log.frontSec)} min`} />
          <StatFigure label="Back" value={`${toWholeMinutes(log.backSec)} min`} />
          <StatFigure label="Sunscreen" value={log.spfApplied ? `SPF ${session.spf}` : 'None'} />
        </FlexRow>
        <DailyLimitMeter title="Day’s dose" dose={dose} />
        {swimMinutes > 0 && (
          <AppText variant="caption" color="secondaryText">
            It includes {swimMinutes} min in the water.
          </AppText>
        )}
      </SurfaceCard>
      {endReason !== 'stopped' && <CutNotices cuts={view.cuts} />}
      <ReapplyCard view={view} />
      {isAfterSunset && (
        <ActionButton variant="link" label="Start a new session" onPress={onStartAnother} />
      )}
    </ScreenFrame>
  );
}
