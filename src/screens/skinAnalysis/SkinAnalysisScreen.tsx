import { useRouter } from 'expo-router';
import { useState } from 'react';

import { EntitlementGate } from '../../components/access/EntitlementGate';
import { AdultConfirmation } from '../../components/photoCapture/AdultConfirmation';
import { AnalysisSweep } from '../../components/photoCapture/AnalysisSweep';
import { PhotoCapture } from '../../components/photoCapture/PhotoCapture';
import { PhotoErrorMessage } from '../../components/photoCapture/PhotoErrorMessage';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAndroidBackHandler } from '../../components/ui/useAndroidBackHandler';
import { useGoBack } from '../../components/ui/useGoBack';
import { useAppState } from '../../state/AppStateContext';
import { usePhotoAnalysis } from '../../state/photos/usePhotoAnalysis';
import { useSettings } from '../../state/settings/useSettings';
import { ResultStep } from './ResultStep';
import { TipsStep } from './TipsStep';

export function SkinAnalysisScreen() {
  return (
    <EntitlementGate route="/skin-analysis">
      <SkinAnalysisSteps />
    </EntitlementGate>
  );
}

function SkinAnalysisSteps() {
  const router = useRouter();
  const goBack = useGoBack();
  const { api, services } = useAppState();
  const { adultConfirmedAt } = useSettings();
  const [hasSeenTips, setHasSeenTips] = useState(false);
  const { state, submitPhoto, discardPhoto } = usePhotoAnalysis(async ({ uri }) =>
    api.analyzeSkin(await services.photoStore.createUploadPart(uri)),
  );

  function returnToTips() {
    discardPhoto();
    setHasSeenTips(false);
  }
  useAndroidBackHandler(hasSeenTips ? returnToTips : null);

  const header = (
    <ScreenHeader title="Skin analysis" onBack={hasSeenTips ? returnToTips : goBack} />
  );
  // Replacing this screen makes the swatches return to the screen that asked for a profile.
  const swatchAction = {
    label: 'Pick my type instead',
    onPress: () => router.replace('/skin-type'),
  };

  if (!adultConfirmedAt) return <AdultConfirmation header={header} onDecline={goBack} />;
  if (!hasSeenTips) {
    return (
      <TipsStep
        header={header}
        swatchAction={swatchAction}
        onOpenCamera={() => setHasSeenTips(true)}
      />
    );
  }
  if (state.status === 'analyzed') {
    return (
      <ResultStep
        header={header}
        analysis={state.result}
        photo={state.photo}
        onRetake={discardPhoto}
      />
    );
  }
  return (
    <ScreenFrame header={header}>
      {state.status === 'idle' && (
        <PhotoCapture onCapture={submitPhoto} fallbackAction={swatchAction} />
      )}
      {state.status === 'analyzing' && <AnalysisSweep photoUri={state.photo.uri} />}
      {state.status === 'failed' && (
        <PhotoErrorMessage
          error={state.error}
          onRetake={discardPhoto}
          fallbackAction={swatchAction}
        />
      )}
    </ScreenFrame>
  );
}
