import { StyleSheet, View } from 'react-native';

import { useOpenPaidRoute } from '../../components/access/useOpenPaidRoute';
import { useFormatter } from '../../components/format/useFormatter';
import { describeDayCard, describeDaySky, getDayHeadline } from '../../components/plan/dayCardText';
import { DayReasons } from '../../components/plan/DayReasons';
import { DAY_STATUS_APPEARANCES } from '../../components/plan/dayStatus';
import { SESSION_TIMER_NOTE } from '../../components/plan/planDayText';
import { getWindowTiming } from '../../components/plan/planText';
import { SessionFigures } from '../../components/plan/SessionFigures';
import { SessionTimerNote } from '../../components/plan/SessionTimerNote';
import { WindowChart } from '../../components/plan/WindowChart';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { IconGlyph } from '../../components/ui/IconGlyph';
import { StatusChip } from '../../components/ui/StatusChip';
import { PressableCard, SurfaceCard } from '../../components/ui/SurfaceCard';
import { useLayoutWidth } from '../../components/ui/useLayoutWidth';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { RADII, SPACING } from '../../constants/metrics';
import { MINUTE_MS } from '../../engine/time';
import type { DayForecast, PlanDay } from '../../schemas/plan';
import { useEntitlement } from '../../state/entitlement/useEntitlement';
import { useRunningSession } from '../../state/plan/useRunningSession';
import { useCurrentTime } from '../../state/useCurrentTime';

const CHART_HEIGHT = 84;

/** Today's plan day. While it is pending, the whole card opens the session. */
export function TodayCard({ day, dayForecast }: { day: PlanDay; dayForecast: DayForecast }) {
  const formatter = useFormatter();
  const openPaidRoute = useOpenPaidRoute();
  const nowMs = useCurrentTime(MINUTE_MS);
  const { width, measureWidth } = useLayoutWidth();
  const actionLabel = useRunningSession() ? 'Return to session' : 'Start session';
  const isPending = day.status === 'pending';
  const status = isPending ? getWindowTiming(day, nowMs) : DAY_STATUS_APPEARANCES[day.status];
  const description = `Today, ${status.label}. ${describeDayCard(day, dayForecast, formatter)}`;

  const content = (
    <>
      <FlexRow wrap justify="space-between" gap="tiny">
        <AppText variant="overline" color="action">
          Today
        </AppText>
        <StatusChip {...status} />
      </FlexRow>
      <FlexColumn gap="none">
        <AppText variant="title">{getDayHeadline(day, formatter)}</AppText>
        <AppText variant="caption" color="secondaryText">
          {describeDaySky(day, dayForecast)}
        </AppText>
      </FlexColumn>
      <View onLayout={measureWidth}>
        <WindowChart {...{ day, dayForecast, width, nowMs }} height={CHART_HEIGHT} />
      </View>
      {day.frontMin > 0 && <SessionFigures day={day} />}
      <SessionTimerNote day={day} />
      {isPending && <CardAction label={actionLabel} />}
      <DayReasons day={day} />
    </>
  );

  if (!isPending) {
    return (
      <SurfaceCard isHighlighted accessible accessibilityLabel={description}>
        {content}
      </SurfaceCard>
    );
  }
  return (
    <PressableCard
      isHighlighted
      accessibilityLabel={`${description} ${SESSION_TIMER_NOTE} ${actionLabel}`}
      onPress={() => openPaidRoute('/session')}
    >
      {content}
    </PressableCard>
  );
}

/** Looks like a button; the card around it is the control. */
function CardAction({ label }: { label: string }) {
  const { colors } = useThemeTokens();
  const { isEntitled } = useEntitlement();
  return (
    <FlexRow
      justify="center"
      gap="small"
      style={[styles.action, { backgroundColor: colors.action }]}
    >
      <IconGlyph name={isEntitled ? 'play' : 'lock-closed'} color="actionLabel" size={18} />
      <AppText variant="button" color="actionLabel" align="center">
        {label}
      </AppText>
    </FlexRow>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: 52, padding: SPACING.small, borderRadius: RADII.small },
});
