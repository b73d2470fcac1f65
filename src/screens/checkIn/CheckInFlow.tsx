import { useState } from 'react';

import { AnalysisSweep } from '../../components/photoCapture/AnalysisSweep';
import { PhotoCapture } from '../../components/photoCapture/PhotoCapture';
import { PhotoErrorMessage } from '../../components/photoCapture/PhotoErrorMessage';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAndroidBackHandler } from '../../components/ui/useAndroidBackHandler';
import { useAppState } from '../../state/AppStateContext';
import { submitCheckIn } from '../../state/checkIn/submitCheckIn';
import { useComparisonPhoto } from '../../state/checkIn/useComparisonPhoto';
import { useRednessAnswer } from '../../state/checkIn/useRednessAnswer';
import { usePhotoAnalysis } from '../../state/photos/usePhotoAnalysis';
import type { PlanSnapshot } from '../../state/plan/getPlanSnapshot';
import { useRecords } from '../../state/records/useRecords';
import { CheckInPhotos } from './CheckInPhotos';
import { ScoresCard } from './ScoresCard';
import { SkinReportResult } from './SkinReportResult';
import { SorenessStep } from './SorenessStep';

const TITLE = 'Morning check-in';

/** The soreness question, the photo and the result, for today's date of `activePlan`. */
export function CheckInFlow({ activePlan }: { activePlan: PlanSnapshot }) {
  const appState = useAppState();
  const { plan, todayDate } = activePlan;
  const checkIn = useRecords('checkIn').find(
    ({ planId, date }) => planId === plan.id && date === todayDate,
  );
  const guidePhoto = useComparisonPhoto(null);
  const [answer, setAnswer] = useState<number | null>(null);
  const [step, setStep] = useState<'question' | 'photo' | 'resultWithoutPhoto'>('question');
  const { redness, changes, saveAnswer } = useRednessAnswer(todayDate);
  const { state, submitPhoto, discardPhoto } = usePhotoAnalysis((photo) =>
    submitCheckIn(appState, activePlan, photo),
  );

  // The answer is saved before the photo, which the user can abandon and the server can refuse.
  function leaveQuestion(nextStep: typeof step) {
    saveAnswer(answer ?? 0);
    setStep(nextStep);
  }
  function returnToQuestion() {
    discardPhoto();
    setStep('question');
  }
  useAndroidBackHandler(step === 'photo' && !checkIn ? returnToQuestion : null);

  const header = <ScreenHeader title={TITLE} />;
  const result = { header, date: todayDate, redness, changes };
  if (checkIn) {
    return (
      <SkinReportResult {...result}>
        <CheckInPhotos checkIn={checkIn} />
        <ScoresCard checkIn={checkIn} targetShade={plan.targetShade} />
      </SkinReportResult>
    );
  }
  if (step === 'resultWithoutPhoto') return <SkinReportResult {...result} />;

  const createWithoutPhotoAction = (onPress: () => void) =>
    answer ? { label: 'Continue without a photo', onPress } : undefined;
  if (step === 'question') {
    return (
      <SorenessStep
        header={header}
        activePlan={activePlan}
        redness={answer}
        onChange={setAnswer}
        onContinue={() => leaveQuestion('photo')}
        withoutPhotoAction={createWithoutPhotoAction(() => leaveQuestion('resultWithoutPhoto'))}
      />
    );
  }
  const withoutPhotoAction = createWithoutPhotoAction(() => setStep('resultWithoutPhoto'));
  return (
    <ScreenFrame header={<ScreenHeader title={TITLE} onBack={returnToQuestion} />}>
      {state.status === 'idle' && (
        <PhotoCapture
          onCapture={submitPhoto}
          guidePhotoId={guidePhoto?.photoId}
          hint={guidePhoto ? 'Line up with your last photo, in the same daylight.' : undefined}
          fallbackAction={withoutPhotoAction}
        />
      )}
      {'photo' in state && <AnalysisSweep photoUri={state.photo.uri} title="Checking your skin" />}
      {state.status === 'failed' && (
        <PhotoErrorMessage
          error={state.error}
          onRetake={discardPhoto}
          fallbackAction={withoutPhotoAction}
        />
      )}
    </ScreenFrame>
  );
}
