import { formatRelativeDate } from '../../components/format/dateFormat';
import {
  ADJUSTMENT_REASON_TEXTS,
  DOSE_LIMIT_WARNING,
  formatSideMinutes,
  needsDoseLimitWarning,
  REST_REASON_TEXTS,
} from '../../components/plan/planDayText';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { IconGlyph } from '../../components/ui/IconGlyph';
import { ListGroup } from '../../components/ui/ListGroup';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { SectionBlock } from '../../components/ui/SectionBlock';
import { SPACING } from '../../constants/metrics';
import type { PlanDayChange } from '../../engine/plan/comparePlanDays';
import type { PlanDay } from '../../schemas/plan';

function describeExposure(day: PlanDay): string {
  return day.status === 'rest' ? 'Rest' : formatSideMinutes(day);
}

function explainChange({ after, addedReasons, removedReasons }: PlanDayChange): string {
  if (after.restReason) return REST_REASON_TEXTS[after.restReason];
  const reasons = addedReasons.length > 0 ? addedReasons : after.adjustmentReasons;
  const sentences = reasons
    .filter((reason) => reason !== 'doseLimited')
    .map((reason) => ADJUSTMENT_REASON_TEXTS[reason]);
  if (removedReasons.includes('unevenTone')) sentences.push('Front and back are equal again.');
  return sentences.join(' ');
}

/** Each changed day as before and after, with its reason. */
export function PlanChanges({
  changes,
  today,
}: {
  changes: readonly PlanDayChange[];
  today: string;
}) {
  if (changes.length === 0) return null;
  return (
    <SectionBlock title="What changed">
      <ListGroup>
        {changes.map((change) => {
          const dayName = formatRelativeDate(change.date, today);
          const [before, after] = [change.before, change.after].map(describeExposure);
          const explanation = explainChange(change);
          return (
            <FlexColumn
              key={change.date}
              accessible
              accessibilityLabel={`${dayName}: was ${before}, now ${after}. ${explanation}`}
              gap="tiny"
              style={{ paddingVertical: SPACING.item }}
            >
              <FlexRow wrap gap="small">
                <AppText variant="bodyStrong" style={{ flexGrow: 1 }}>
                  {dayName}
                </AppText>
                <FlexRow wrap gap="small" style={{ flexShrink: 1 }}>
                  <AppText
                    variant="caption"
                    color="secondaryText"
                    style={{ textDecorationLine: 'line-through' }}
                  >
                    {before}
                  </AppText>
                  <IconGlyph name="arrow-forward" size={14} color="secondaryText" />
                  <AppText variant="bodyStrong">{after}</AppText>
                </FlexRow>
              </FlexRow>
              <AppText variant="caption" color="secondaryText">
                {explanation}
              </AppText>
            </FlexColumn>
          );
        })}
      </ListGroup>
      {changes.some(({ after }) => needsDoseLimitWarning(after)) && (
        <NoticeBanner
          tone="warning"
          title="Use the timer for your next sessions"
          message={DOSE_LIMIT_WARNING.message}
        />
      )}
    </SectionBlock>
  );
}
