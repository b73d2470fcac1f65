import { calculateLuminance, type Rgb } from '../color/colorSpaces';
import { calculateLogRatio, calculateMagenta, calculateWarmth } from '../color/logColor';
import { correctSkinColor } from '../measure/illumination';
import type { FaceZone, SkinMeasurement, SkinPatch } from '../measure/SkinMeasurement';
import { calculateMedian, calculateQuantile, clampValue, subtractTolerance } from '../statistics';

export interface SkinChange {
  /** The rise in CIELAB a* of sun-exposed skin. It is unbiased, so it can be summed over days. */
  erythema: number;
  /** The same rise with each doubt resolved toward a burn. */
  maxErythema: number;
  /** The rise in log(R/B) of the skin against the sclera, less the part that erythema explains. */
  pigment: number;
  /** How much more that rose on the darkest patches than on the rest, in CIELAB b*. */
  patchiness: number;
}

interface ColorChange {
  magenta: number;
  warmth: number;
  logLuminance: number;
}

type PatchChange = ColorChange & { zone: FaceZone };

const EXPOSED_ZONES: FaceZone[] = ['forehead', 'nose', 'cheeks'];
/** A patch darker than this share of the skin is hair or deep shadow. */
const MIN_SKIN_LUMINANCE_RATIO = 0.5;
/** A patch whose luminance changed this much more than the rest is covered in one photo. */
const MAX_LOG_LUMINANCE_DEVIATION = 0.6;
/** A narrower eye looks pinker, so a smaller change of the sclera is not attributed to the light. */
const SCLERA_MAGENTA_TOLERANCE = 0.02;
/** One zone alone may be a flush or make-up, so it counts for this share of its change. */
const SINGLE_ZONE_WEIGHT = 0.5;
/** The slopes of a* by magenta and of b* by warmth for skin colours, per unit of L* + 16. */
const A_PER_MAGENTA = 0.55;
const B_PER_WARMTH = 0.27;
/** A rise in a* alone raises warmth by this share of its rise in magenta. */
const WARMTH_PER_MAGENTA = 0.7;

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

function listBarePatches({ patches, skin }: SkinMeasurement): SkinPatch[] {
  const minLuminance = MIN_SKIN_LUMINANCE_RATIO * calculateLuminance(skin);
  return patches.filter(({ color }) => calculateLuminance(color) >= minLuminance);
}

function comparePatches(current: SkinMeasurement, previous: SkinMeasurement): PatchChange[] {
  const previousPatches = listBarePatches(previous);
  const changes = listBarePatches(current).flatMap(({ landmarkIndex, zone, color }) => {
    const match = previousPatches.find((patch) => patch.landmarkIndex === landmarkIndex);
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

/** The rise in magenta of sun-exposed skin. The sclera and the lower face show the light's share. */
function calculateMagentaRise(changes: PatchChange[], scleraChange: ColorChange) {
  const sclera = subtractTolerance(scleraChange.magenta, SCLERA_MAGENTA_TOLERANCE);
  const [lowerFace = sclera] = calculateZoneMagentas(changes, ['lowerFace']);
  const zoneRises = calculateZoneMagentas(changes, EXPOSED_ZONES);
  const medianRise = calculateMedian(zoneRises);

  const sharedLight = clampValue(sclera, Math.min(0, lowerFace), Math.max(0, lowerFace));
  // Either reference may have reddened too, so the greener one gives the upper estimate.
  const greenestLight = Math.min(sclera, lowerFace);
  const singleZoneRise = SINGLE_ZONE_WEIGHT * (Math.max(...zoneRises) - greenestLight);
  return {
    expected: medianRise - sharedLight,
    maximum: Math.max(medianRise - greenestLight, singleZoneRise),
  };
}

/** Returns null if the photos have no sun-exposed skin in common. */
export function measureSkinChange(
  current: SkinMeasurement,
  previous: SkinMeasurement,
): SkinChange | null {
  const changes = comparePatches(current, previous);
  if (!changes.some(({ zone }) => EXPOSED_ZONES.includes(zone))) return null;

  const scleraChange = compareColors(current.sclera, previous.sclera);
  const magentaRise = calculateMagentaRise(changes, scleraChange);
  const warmthRises = changes.map(({ warmth }) => warmth - scleraChange.warmth);
  const warmthSpread = calculateQuantile(warmthRises, 0.85) - calculateQuantile(warmthRises, 0.4);
  const lightnessScale = correctSkinColor(previous).lightness + 16;
  return {
    erythema: A_PER_MAGENTA * lightnessScale * magentaRise.expected,
    maxErythema: A_PER_MAGENTA * lightnessScale * magentaRise.maximum,
    pigment: calculateMedian(warmthRises) - WARMTH_PER_MAGENTA * magentaRise.expected,
    patchiness: B_PER_WARMTH * lightnessScale * warmthSpread,
  };
}
