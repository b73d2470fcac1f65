import { calculateLuminance, type Rgb } from '../color/colorSpaces';
import { calculateLogRatio, calculateMagenta, calculateWarmth } from '../color/logColor';
import { correctSkinColor } from '../measure/illumination';
import type { FaceZone, SkinMeasurement } from '../measure/SkinMeasurement';
import { calculateMedian, calculateQuantile, clampValue, subtractTolerance } from '../statistics';

export interface SkinChange {
  /** The rise in CIELAB a* of sun-exposed skin. */
  erythema: number;
  /** The rise in log(R/B) of the skin, relative to the sclera. */
  pigment: number;
  /** The spread of that rise across the face, in CIELAB b*. */
  patchiness: number;
}

interface ColorChange {
  magenta: number;
  warmth: number;
  logLuminance: number;
}

type PatchChange = ColorChange & { zone: FaceZone };

const EXPOSED_ZONES: FaceZone[] = ['forehead', 'nose', 'cheeks'];
/** A patch whose luminance changed this much more than the rest is covered in one photo. */
const MAX_LOG_LUMINANCE_DEVIATION = 0.6;
/** A narrower eye looks pinker, so a smaller change of the sclera is not attributed to the light. */
const SCLERA_MAGENTA_TOLERANCE = 0.03;
/** One zone alone may be a flush or make-up, so it counts for this share of its change. */
const SINGLE_ZONE_WEIGHT = 0.5;
/** The slopes of a* by magenta and of b* by warmth for skin colours, per unit of L* + 16. */
const A_PER_MAGENTA = 0.55;
const B_PER_WARMTH = 0.27;

function compareColors(current: Rgb, previous: Rgb): ColorChange {
  return {
    magenta: calculateMagenta(current) - calculateMagenta(previous),
    warmth: calculateWarmth(current) - calculateWarmth(previous),
    logLuminance: calculateLogRatio(calculateLuminance(current), calculateLuminance(previous)),
  };
}

function calculateMedianChange(changes: ColorChange[], key: keyof ColorChange): number {
  return calculateMedian(changes.map((change) => change[key]));
}

function comparePatches(current: SkinMeasurement, previous: SkinMeasurement): PatchChange[] {
  const changes = current.patches.flatMap(({ landmarkIndex, zone, color }) => {
    const match = previous.patches.find((patch) => patch.landmarkIndex === landmarkIndex);
    return match ? [{ zone, ...compareColors(color, match.color) }] : [];
  });
  const exposureChange = calculateMedianChange(changes, 'logLuminance');
  return changes.filter(
    ({ logLuminance }) => Math.abs(logLuminance - exposureChange) <= MAX_LOG_LUMINANCE_DEVIATION,
  );
}

/** The median change in magenta of each of `zones` that has a comparable patch. */
function calculateZoneMagentas(changes: PatchChange[], zones: FaceZone[]): number[] {
  return zones
    .map((zone) => changes.filter((change) => change.zone === zone))
    .filter((zoneChanges) => zoneChanges.length > 0)
    .map((zoneChanges) => calculateMedianChange(zoneChanges, 'magenta'));
}

/** Light changes the sclera and the lower face alike, so it is the part that both of them show. */
function estimateLightMagenta(changes: PatchChange[], scleraChange: ColorChange): number {
  const [lowerFace = scleraChange.magenta] = calculateZoneMagentas(changes, ['lowerFace']);
  const sclera = subtractTolerance(scleraChange.magenta, SCLERA_MAGENTA_TOLERANCE);
  return clampValue(sclera, Math.min(0, lowerFace), Math.max(0, lowerFace));
}

function calculateSkinMagenta(changes: PatchChange[], scleraChange: ColorChange): number {
  const lightMagenta = estimateLightMagenta(changes, scleraChange);
  const rises = calculateZoneMagentas(changes, EXPOSED_ZONES).map((rise) => rise - lightMagenta);
  return Math.max(calculateMedian(rises), SINGLE_ZONE_WEIGHT * Math.max(...rises));
}

export function measureSkinChange(current: SkinMeasurement, previous: SkinMeasurement): SkinChange {
  const changes = comparePatches(current, previous);
  const scleraChange = compareColors(current.sclera, previous.sclera);
  const warmthChanges = changes.map(({ warmth }) => warmth);
  const warmthSpread =
    calculateQuantile(warmthChanges, 0.85) - calculateQuantile(warmthChanges, 0.25);
  const lightnessScale = correctSkinColor(previous).lightness + 16;
  return {
    erythema: A_PER_MAGENTA * lightnessScale * calculateSkinMagenta(changes, scleraChange),
    pigment: calculateMedian(warmthChanges) - scleraChange.warmth,
    patchiness: B_PER_WARMTH * lightnessScale * warmthSpread,
  };
}
