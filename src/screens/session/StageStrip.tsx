import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { RADII } from '../../constants/metrics';
import { STAGE_COLORS } from '../../constants/sessionColors';
import type { SessionStage } from '../../engine/session/progress';
import { MINUTE_MS } from '../../engine/time';
import type { SessionView } from '../../state/session/sessionSnapshot';
import { STAGE_NAMES } from './sessionText';

interface StageStripProps {
  stageDurations: SessionView['stageDurations'];
  currentStage?: SessionStage;
}

/** The four stages with their minutes, in the colours of the ring. */
export function StageStrip({ stageDurations, currentStage }: StageStripProps) {
  const { scheme } = useThemeTokens();
  return (
    <FlexRow gap="small" align="flex-start">
      {stageDurations.map(({ stage, durationMs }) => {
        const isEmphasised = currentStage === undefined || stage === currentStage;
        const minutes = Math.floor(durationMs / MINUTE_MS);
        return (
          <FlexColumn
            key={stage}
            accessible
            accessibilityLabel={`${STAGE_NAMES[stage]}: ${minutes} min`}
            gap="none"
            style={{ flexGrow: 1 }}
          >
            <View
              style={{
                height: 5,
                marginBottom: 6,
                borderRadius: RADII.round,
                backgroundColor: STAGE_COLORS[scheme][stage],
                opacity: isEmphasised ? 1 : 0.3,
              }}
            />
            <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
              {STAGE_NAMES[stage]}
            </AppText>
            <AppText
              variant="bodyStrong"
              color={isEmphasised ? 'text' : 'secondaryText'}
              maxFontSizeMultiplier={1.3}
            >
              {minutes} min
            </AppText>
          </FlexColumn>
        );
      })}
    </FlexRow>
  );
}
