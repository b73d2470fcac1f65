import { RADII, SPACING } from '../../constants/metrics';
import type { PlanDay } from '../../schemas/plan';
import { useFormatter } from '../format/useFormatter';
import { AppText } from '../ui/AppText';
import { FlexColumn, FlexRow } from '../ui/Flex';
import { IconGlyph } from '../ui/IconGlyph';
import { useThemeTokens } from '../ui/useThemeTokens';
import { explainPlanDay } from './planDayText';

/** Why a day is rest or was adjusted. Renders nothing for an unadjusted day. */
export function DayReasons({ day }: { day: PlanDay }) {
  const { colors } = useThemeTokens();
  const reasons = explainPlanDay(day, useFormatter());
  if (reasons.length === 0) return null;
  const isBurnRest = day.restReason === 'burn';
  return (
    <FlexRow
      align="flex-start"
      gap="small"
      style={{
        padding: SPACING.item,
        borderRadius: RADII.small,
        backgroundColor: isBurnRest ? colors.dangerSurface : colors.inset,
      }}
    >
      <IconGlyph
        name={isBurnRest ? 'flame-outline' : 'information-circle-outline'}
        color={isBurnRest ? 'danger' : 'action'}
        size={18}
      />
      <FlexColumn fill gap="tiny">
        {reasons.map((reason) => (
          <AppText key={reason} variant="caption">
            {reason}
          </AppText>
        ))}
      </FlexColumn>
    </FlexRow>
  );
}
