import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { REDNESS_COLORS, TAN_SHADE_COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/metrics';
import type { CheckIn } from '../../schemas/checkIn';
import { EVENNESS_NAMES, REDNESS_NAMES } from './rednessText';

export function ScoresCard({ checkIn, targetShade }: { checkIn: CheckIn; targetShade: number }) {
  const { colors } = useThemeTokens();
  const { redness, evenness, tanLevel } = checkIn;
  return (
    <SurfaceCard style={{ gap: SPACING.medium }}>
      <ScoreMeter
        label="Redness"
        score={redness}
        note={REDNESS_NAMES[redness]}
        stepColors={REDNESS_COLORS.slice(1)}
      />
      <ScoreMeter
        label="Evenness"
        score={evenness}
        note={EVENNESS_NAMES[evenness]}
        stepColors={[colors.accent, colors.accent, colors.accent]}
      />
      <ScoreMeter
        label="Tan level"
        score={tanLevel}
        note={tanLevel >= targetShade ? 'Target reached' : `${targetShade - tanLevel} below target`}
        stepColors={TAN_SHADE_COLORS.slice(1)}
      />
      <AppText variant="caption" color="secondaryText">
        Estimates from your photo and your answer. Trust how your skin feels.
      </AppText>
    </SurfaceCard>
  );
}

interface ScoreMeterProps {
  label: string;
  score: number;
  note: string | undefined;
  /** One colour for each point of the scale. */
  stepColors: readonly string[];
}

function ScoreMeter({ label, score, note, stepColors }: ScoreMeterProps) {
  const { colors } = useThemeTokens();
  const maxScore = stepColors.length;
  return (
    <FlexColumn
      accessible
      accessibilityLabel={`${label}: ${score} of ${maxScore}, ${note}`}
      gap="small"
    >
      <FlexRow wrap gap="small" align="baseline">
        <AppText variant="bodyStrong" style={{ flexGrow: 1 }}>
          {label}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {note}
        </AppText>
        <AppText variant="heading">
          {score}
          <AppText variant="caption" color="secondaryText">
            /{maxScore}
          </AppText>
        </AppText>
      </FlexRow>
      <FlexRow gap="tiny">
        {stepColors.map((color, index) => (
          <View
            key={index}
            style={{
              flex: 1,
              height: 8,
              borderRadius: 4,
              backgroundColor: index < score ? color : colors.inset,
            }}
          />
        ))}
      </FlexRow>
    </FlexColumn>
  );
}
