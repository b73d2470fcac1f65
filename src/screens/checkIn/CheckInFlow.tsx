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
import { useRednessReport } from '../../state/checkIn/useRednessReport';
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
  const [reportedRedness, setReportedRedness] = useState<number | null>(null);
  const [isTakingPhoto, setIsTakingPhoto] = useState(false);
  const rednessReport = useRednessReport(todayDate);
  const { state, submitPhoto, discardPhoto } = usePhotoAnalysis((photo) =>
    submitCheckIn(appState, { activePlan, photo, reportedRedness: reportedRedness ?? 0 }),
  );

  function returnToQuestion() {
    discardPhoto();
    setIsTakingPhoto(false);
  }
  const hasResult = checkIn !== undefined || rednessReport.result !== undefined;
  useAndroidBackHandler(isTakingPhoto && !hasResult ? returnToQuestion : null);

  const header = <ScreenHeader title={TITLE} />;
  if (checkIn && state.status !== 'analyzing') {
    const changes = state.status === 'analyzed' ? state.result : null;
    return (
      <SkinReportResult
        header={header}
        date={todayDate}
        redness={checkIn.redness}
        changes={changes}
      >
        <CheckInPhotos checkIn={checkIn} />
        <ScoresCard checkIn={checkIn} targetShade={plan.targetShade} />
      </SkinReportResult>
    );
  }
  if (rednessReport.result)
    return <SkinReportResult header={header} date={todayDate} {...rednessReport.result} />;

  const withoutPhotoAction = reportedRedness
    ? {
        label: 'Report it without a photo',
        onPress: () => rednessReport.submitReport(reportedRedness),
      }
    : undefined;
  if (!isTakingPhoto) {
    return (
      <SorenessStep
        header={header}
        activePlan={activePlan}
        redness={reportedRedness}
        onChange={setReportedRedness}
        onContinue={() => setIsTakingPhoto(true)}
        withoutPhotoAction={withoutPhotoAction}
      />
    );
  }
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
