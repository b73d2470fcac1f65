import { type ReactNode, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { describeError } from '../../components/describeError';
import { SKIN_TYPE_NUMERALS } from '../../components/format/quantityFormat';
import { ShadeNotice } from '../../components/skin/ShadeNotice';
import { SKIN_TYPE_DESCRIPTIONS } from '../../components/skin/skinTypeText';
import { useSaveSkinProfile } from '../../components/skin/useSaveSkinProfile';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { StatFigure } from '../../components/ui/StatFigure';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { RADII, SPACING } from '../../constants/metrics';
import { getRecommendedSpf } from '../../engine/baseMinutes';
import type { SkinAnalysis, Undertone } from '../../schemas/skin';
import type { TemporaryPhoto } from '../../state/photos/keepPhoto';
import { TypeAdjustmentCard } from './TypeAdjustmentCard';

const UNDERTONE_NAMES: Record<Undertone, string> = {
  cool: 'Cool',
  neutral: 'Neutral',
  warm: 'Warm',
};

interface ResultStepProps {
  header: ReactNode;
  analysis: SkinAnalysis;
  photo: TemporaryPhoto;
  onRetake: () => void;
}

export function ResultStep({ header, analysis, photo, onRetake }: ResultStepProps) {
  const analyzedType = analysis.fitzpatrick;
  const [fitzpatrick, setFitzpatrick] = useState(analyzedType);
  const { saveProfile, isSaving, error } = useSaveSkinProfile();
  const { shade, reaction } = SKIN_TYPE_DESCRIPTIONS[fitzpatrick];

  const footer = (
    <>
      {error && <NoticeBanner tone="danger" message={describeError(error)} />}
      <FlexRow gap="small">
        <ActionButton variant="secondary" label="Retake" disabled={isSaving} onPress={onRetake} />
        <ActionButton
          label="Save"
          isBusy={isSaving}
          onPress={() =>
            saveProfile({ ...analysis, fitzpatrick, aiFitzpatrick: analyzedType, photo })
          }
          style={styles.saveButton}
        />
      </FlexRow>
    </>
  );
  return (
    <ScreenFrame header={header} footer={footer}>
      <FlexRow gap="gutter" style={styles.summary}>
        <Image
          accessible
          accessibilityLabel="Your selfie"
          source={{ uri: photo.uri }}
          style={styles.photo}
        />
        <FlexColumn fill gap="tiny">
          <AppText variant="overline" color="secondaryText">
            Estimate
          </AppText>
          <AppText role="heading" variant="display">
            Type {SKIN_TYPE_NUMERALS[fitzpatrick]}
          </AppText>
          <AppText color="secondaryText">
            {shade}. {reaction}.
          </AppText>
        </FlexColumn>
      </FlexRow>
      <ShadeNotice fitzpatrick={fitzpatrick < analyzedType ? fitzpatrick : analyzedType} />
      <TypeAdjustmentCard
        analyzedType={analyzedType}
        selectedType={fitzpatrick}
        onChange={setFitzpatrick}
      />
      <SurfaceCard>
        <FlexRow wrap align="flex-start">
          <StatFigure label="Undertone" value={UNDERTONE_NAMES[analysis.undertone]} />
          <StatFigure label="Tan level" value={`${analysis.tanLevel} of 10`} />
          <StatFigure label="Lowest SPF" value={String(getRecommendedSpf(fitzpatrick, 0))} />
        </FlexRow>
      </SurfaceCard>
      <AppText variant="caption" color="secondaryText" align="center">
        An estimate from one photo, not a medical test.
      </AppText>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: SPACING.small },
  photo: { width: 104, height: 132, borderRadius: RADII.round },
  saveButton: { flex: 1 },
});
