import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../../components/ui/Flex';
import { IconGlyph } from '../../../components/ui/IconGlyph';
import { StatFigure } from '../../../components/ui/StatFigure';
import { SurfaceCard } from '../../../components/ui/SurfaceCard';
import { useThemeTokens } from '../../../components/ui/useThemeTokens';
import { describeUv } from '../../../components/UvBandChip';
import { HERO_GRADIENTS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/metrics';
import { recordSessionAction } from '../../../engine/session/sessionEvents';
import type { SessionStartCheck } from '../../../engine/session/sessionStart';
import { getSessionState } from '../../../engine/session/sessionState';
import { getUvBand } from '../../../engine/uvBand';
import { createUvCurve, interpolateValue } from '../../../engine/uvCurve';
import { PoseFigure } from '../PoseFigure';
import { formatSides } from '../sessionText';
import { StageStrip } from '../StageStrip';

export type AllowedStart = Extract<SessionStartCheck, { refusal: null }>;

interface SessionPreviewProps {
  check: AllowedStart;
  overline: string;
  locationLabel: string;
}

export function SessionPreview({ check, overline, locationLabel }: SessionPreviewProps) {
  const { scheme } = useThemeTokens();
  const { width } = useWindowDimensions();
  const { session, withSunscreen, withoutSunscreen } = check;
  const startMs = Date.parse(session.startedAt);
  const uv = interpolateValue(createUvCurve(session.hours), 'clearSkyUv', startMs);
  const protectedSession = recordSessionAction(session, 'confirmSunscreen', startMs);
  return (
    <>
      <LinearGradient colors={HERO_GRADIENTS[scheme][getUvBand(uv)]} style={styles.hero}>
        <AppText variant="overline" align="center">
          {overline}
        </AppText>
        <PoseFigure pose="front" width={width / 2} />
        <FlexColumn gap="tiny" align="center">
          <AppText role="heading" variant="display" align="center">
            {`${withSunscreen.frontMinutes + withSunscreen.backMinutes} min in\u00A0the\u00A0sun`}
          </AppText>
          <FlexRow gap="tiny">
            <IconGlyph name="location" size={16} />
            <AppText variant="bodyStrong" align="center" maxFontSizeMultiplier={1.5}>
              {locationLabel}
            </AppText>
          </FlexRow>
          <AppText variant="caption" align="center" maxFontSizeMultiplier={1.5}>
            Clear-sky {describeUv(uv)}
          </AppText>
        </FlexColumn>
      </LinearGradient>
      <SurfaceCard style={{ gap: SPACING.medium }}>
        <FlexRow wrap align="flex-start">
          <StatFigure label={`With SPF ${session.spf}`} value={formatSides(withSunscreen)} />
          <StatFigure
            label="Without sunscreen"
            value={withoutSunscreen.frontMinutes > 0 ? formatSides(withoutSunscreen) : 'No time'}
          />
        </FlexRow>
        <StageStrip stageDurations={getSessionState(protectedSession, startMs).segments} />
        <AppText variant="caption" color="secondaryText">
          The first and last stages are in the shade. No tan is risk-free: stop if your skin feels
          hot.
        </AppText>
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: SPACING.item,
    padding: SPACING.gutter,
    borderRadius: RADII.hero,
  },
});
