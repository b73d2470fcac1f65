import { formatDate } from '../../components/format/dateFormat';
import { useFormatter } from '../../components/format/useFormatter';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { IconTile } from '../../components/ui/IconTile';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { RADII, SPACING } from '../../constants/metrics';
import type { CurrentConditions } from '../../engine/outlook/currentConditions';
import { countDaysBetween } from '../../engine/time';
import { getLocalDateAt, type UvCurve } from '../../engine/uvCurve';
import { useSkinWarning } from './useSkinWarning';
import { VERDICT_APPEARANCES, VERDICT_REASONS } from './verdictText';

function describeDay(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return '';
  return dayCount === 1 ? 'tomorrow ' : `on ${formatDate(date)} `;
}

export function VerdictPanel({
  conditions,
  curve,
}: {
  conditions: CurrentConditions;
  curve: UvCurve;
}) {
  const { colors } = useThemeTokens();
  const { formatTimeAt } = useFormatter();
  const skinWarning = useSkinWarning(conditions);
  const { verdict, nextModerateTimeMs, date } = conditions;
  const panelStyle = {
    padding: SPACING.medium,
    borderRadius: RADII.card + 4,
    backgroundColor: colors.heroPanel,
  };

  if (!verdict) {
    return (
      <FlexRow style={panelStyle}>
        <IconTile name="time-outline" tone="neutral" size={44} />
        <FlexColumn fill gap="none">
          <AppText variant="heading">Out of date</AppText>
          <AppText variant="caption">
            This forecast is over 3 hours old. Go online and pull down for a current answer.
          </AppText>
        </FlexColumn>
      </FlexRow>
    );
  }

  const { title, icon, tone } = VERDICT_APPEARANCES[verdict.answer];
  // At arm's length only the headline is read, so it must not contradict the warning below it.
  if (skinWarning && verdict.answer !== 'no') {
    return (
      <FlexRow accessible style={panelStyle}>
        <IconTile name="umbrella" tone="danger" size={44} />
        <FlexColumn fill gap="none">
          <AppText variant="overline">Tan now?</AppText>
          <AppText variant="heading">Not for you</AppText>
          <AppText variant="caption">By the UV alone: {title}.</AppText>
        </FlexColumn>
      </FlexRow>
    );
  }

  const isNight = verdict.reason === 'night';
  return (
    <FlexRow accessible style={panelStyle}>
      <IconTile name={isNight ? 'moon' : icon} tone={isNight ? 'neutral' : tone} size={44} />
      <FlexColumn fill gap="none">
        <AppText variant="overline">Tan now?</AppText>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption">{VERDICT_REASONS[verdict.reason]}</AppText>
        {verdict.answer !== 'yes' && (
          <AppText variant="captionStrong">
            {nextModerateTimeMs === null
              ? 'No UV 3–6 in the forecast.'
              : `Next UV 3–6 ${describeDay(getLocalDateAt(curve, nextModerateTimeMs), date)}at ${formatTimeAt(curve, nextModerateTimeMs)}.`}
          </AppText>
        )}
      </FlexColumn>
    </FlexRow>
  );
}
