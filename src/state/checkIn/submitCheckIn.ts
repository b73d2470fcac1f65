import { getRednessByDate } from '../../engine/checkIn/skinReports';
import { toInstant } from '../../engine/time';
import type { AppState } from '../createAppState';
import { ignoreError } from '../createTaskQueue';
import { keepPhoto, type TemporaryPhoto } from '../photos/keepPhoto';
import type { PlanSnapshot } from '../plan/getPlanSnapshot';
import { findComparisonPhoto } from './findComparisonPhoto';

async function requestAnalysis(
  appState: AppState,
  activePlan: PlanSnapshot,
  photo: TemporaryPhoto,
) {
  const { api, records, services } = appState;
  const { plan, planDays, todayDate } = activePlan;
  const comparisonPhoto = await findComparisonPhoto(appState);
  const reportedRedness = getRednessByDate(records.getRecords('skinReport')).get(todayDate) ?? 0;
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
      reportedRedness,
      previousPhotoRedness: comparisonPhoto?.redness,
      previousPhotoTanLevel: comparisonPhoto?.tanLevel,
    },
  });
}

/**
 * Analyses the photo and saves the check-in at once, so that a red result cannot be retaken away.
 * The plan's days are derived on the phone, which also knows of burn reports and partial sessions.
 */
export async function submitCheckIn(
  appState: AppState,
  activePlan: PlanSnapshot,
  photo: TemporaryPhoto,
): Promise<void> {
  const { account, records, services } = appState;
  const userId = account.store.getState().user?.id;
  const { planDays, ...scores } = await requestAnalysis(appState, activePlan, photo);
  if (account.store.getState().user?.id !== userId) return;

  // Leaving the screen deletes the temporary photo, and a full disk refuses it. The scores stay.
  const photoId = await keepPhoto(appState, photo).then(
    () => photo.id,
    () => null,
  );
  const report = {
    ...scores,
    planId: activePlan.plan.id,
    date: activePlan.todayDate,
    createdAt: toInstant(services.clock.getTime()),
  };
  // After a failed write the records stay in memory, and the write queue reports and retries it.
  await records
    .saveRecords({
      checkIn: [{ ...report, id: services.createId(), photoId }],
      skinReport: [{ ...report, id: services.createId() }],
    })
    .catch(ignoreError);
}
