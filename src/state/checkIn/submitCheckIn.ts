import { getRednessByDate } from '../../engine/checkIn/skinReports';
import type { PlanDayChange } from '../../engine/plan/comparePlanDays';
import { toInstant } from '../../engine/time';
import type { AppState } from '../createAppState';
import { keepPhoto, type TemporaryPhoto } from '../photos/keepPhoto';
import type { PlanSnapshot } from '../plan/getPlanSnapshot';
import { findComparisonPhoto } from './findComparisonPhoto';
import { trackPlanChanges } from './trackPlanChanges';

interface CheckInInput {
  activePlan: PlanSnapshot;
  photo: TemporaryPhoto;
  reportedRedness: number;
}

async function requestAnalysis(
  appState: AppState,
  { activePlan, photo, reportedRedness }: CheckInInput,
) {
  const { api, records, services } = appState;
  const { plan, planDays, todayDate } = activePlan;
  const comparisonPhoto = await findComparisonPhoto(appState);
  const earlierRedness = getRednessByDate(records.getRecords('skinReport')).get(todayDate) ?? 0;
  return api.analyzeCheckIn({
    currentPhoto: await services.photoStore.createUploadPart(photo.uri),
    previousPhoto:
      comparisonPhoto && (await services.photoStore.createUploadPart(comparisonPhoto.uri)),
    checkInContext: {
      date: todayDate,
      profile: plan.profile,
      targetShade: plan.targetShade,
      planDays,
      previousCheckIns: records.getRecords('checkIn').filter(({ planId }) => planId === plan.id),
      reportedRedness: Math.max(reportedRedness, earlierRedness),
      previousPhotoRedness: comparisonPhoto?.redness,
      previousPhotoTanLevel: comparisonPhoto?.tanLevel,
    },
  });
}

/**
 * Analyses the photo and saves the check-in at once, so that a red result cannot be retaken away.
 * The changes are derived on the phone, which also knows of burn reports and partial sessions.
 */
export async function submitCheckIn(
  appState: AppState,
  input: CheckInInput,
): Promise<PlanDayChange[]> {
  const { records, services } = appState;
  const { activePlan, photo } = input;
  const { planDays, ...scores } = await requestAnalysis(appState, input);
  await keepPhoto(appState, photo);

  const report = {
    ...scores,
    planId: activePlan.plan.id,
    date: activePlan.todayDate,
    createdAt: toInstant(services.clock.getTime()),
  };
  return trackPlanChanges(appState, () =>
    records.saveRecords({
      checkIn: [{ ...report, id: services.createId(), photoId: photo.id }],
      skinReport: [{ ...report, id: services.createId() }],
    }),
  );
}
