import { getRednessLevel, REDNESS_THRESHOLDS } from '../../../../src/engine/checkIn/rednessLevel';
import type { CheckInContext, SkinScores } from '../../../../src/schemas/checkIn';
import { calculateMean, clampValue } from '../statistics';
import type { SkinChange } from './measureSkinChange';

/** In CIELAB a*. */
const ERYTHEMA_PER_LEVEL = 4;
/** The patchiness at which evenness falls to 2, 1 and 0. */
const PATCHINESS_THRESHOLDS = [2, 2.7, 4.5];
const PIGMENT_PER_LEVEL = 0.1;
/** The tan level is the mean of this many photos. */
const TAN_SMOOTHING_COUNT = 3;
/** Below 0, so that noise cancels from photo to photo instead of accumulating upward. */
const MIN_INDEX = -1;

type EarlierScores = Omit<SkinScores, 'evenness'>;

/** The profile selfie, then the check-ins before `context.date`, in date order. */
function listEarlierScores({ profile, previousCheckIns, date }: CheckInContext) {
  const selfie: EarlierScores = { redness: 0, tanLevel: profile.tanLevel };
  const checkIns = previousCheckIns
    .filter((checkIn) => checkIn.date < date)
    .sort((left, right) => left.date.localeCompare(right.date));
  return { series: [selfie, ...checkIns], latest: checkIns.at(-1) ?? selfie };
}

/** A stated level that differs from the latest one belongs to an older comparison photo. */
function getPreviousIndex(
  latestLevel: number,
  latestIndex = latestLevel,
  statedLevel = latestLevel,
) {
  return statedLevel === latestLevel ? latestIndex : statedLevel;
}

/** The higher of the unbiased sum over the days and the upper estimate since the previous photo. */
function scoreRedness(previousIndex: number, { erythema, maxErythema }: SkinChange) {
  const summedIndex = previousIndex + erythema / ERYTHEMA_PER_LEVEL;
  const maxIndex = Math.max(summedIndex, maxErythema / ERYTHEMA_PER_LEVEL);
  const redness = getRednessLevel(maxIndex);
  // The index is at least that of its level, so that an equally red morning is red too.
  const minIndex = REDNESS_THRESHOLDS[redness - 1] ?? MIN_INDEX;
  return { redness, rednessIndex: clampValue(summedIndex, minIndex, 3) };
}

/** A fading burn changes some patches more than others, and an uneven result raises exposure. */
function scoreEvenness(previousIndex: number, { erythema, patchiness }: SkinChange): number {
  const minPreviousIndex = -erythema / ERYTHEMA_PER_LEVEL;
  const wasRed = getRednessLevel(Math.max(previousIndex, minPreviousIndex)) > 0;
  return wasRed
    ? 3
    : 3 - PATCHINESS_THRESHOLDS.filter((threshold) => patchiness >= threshold).length;
}

/** Adds `change` to the comparison photo's own scores. With no change the photo is a baseline. */
export function scoreCheckIn(context: CheckInContext, change: SkinChange | null): SkinScores {
  const { series, latest } = listEarlierScores(context);
  // Without an index, redness that the user reports today would count as this photo's own.
  if (!change) return { redness: 0, rednessIndex: 0, evenness: 3, tanLevel: latest.tanLevel };

  const { previousPhotoRedness, previousPhotoTanLevel } = context;
  const previousRedness = getPreviousIndex(
    latest.redness,
    latest.rednessIndex,
    previousPhotoRedness,
  );
  const previousTan = getPreviousIndex(latest.tanLevel, latest.tanIndex, previousPhotoTanLevel);

  const tanIndex = clampValue(previousTan + change.pigment / PIGMENT_PER_LEVEL, MIN_INDEX, 10);
  const tanIndices = [...series.map((scores) => scores.tanIndex ?? scores.tanLevel), tanIndex];
  const smoothedTanLevel = Math.round(calculateMean(tanIndices.slice(-TAN_SMOOTHING_COUNT)));

  return {
    ...scoreRedness(previousRedness, change),
    evenness: scoreEvenness(previousRedness, change),
    // A tan fades over weeks, so within a plan a fall is noise.
    tanLevel: Math.max(latest.tanLevel, smoothedTanLevel),
    tanIndex,
  };
}
