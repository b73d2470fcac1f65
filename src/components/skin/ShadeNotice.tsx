import { requiresShade } from '../../engine/baseMinutes';
import { getCurrentConditions } from '../../engine/outlook/currentConditions';
import { MINUTE_MS } from '../../engine/time';
import type { Fitzpatrick } from '../../schemas/skin';
import { useLocalForecast } from '../../state/forecast/useLocalForecast';
import { useCurrentTime } from '../../state/useCurrentTime';
import { NoticeBanner } from '../ui/NoticeBanner';

/** Recommends shade if the sun at the Dashboard's location is too strong for `fitzpatrick` now. */
export function ShadeNotice({ fitzpatrick }: { fitzpatrick: Fitzpatrick }) {
  const { forecast, curve } = useLocalForecast();
  const nowMs = useCurrentTime(MINUTE_MS);
  const conditions = forecast && curve && getCurrentConditions(forecast, curve, nowMs);
  if (!conditions || !requiresShade(fitzpatrick, conditions.clearSkyUv)) return null;
  return (
    <NoticeBanner
      tone="danger"
      icon="umbrella-outline"
      title="Stay in the shade for now"
      message="The UV can reach 8 or more right now, and type I skin burns within minutes. Sunpace offers no session until it drops."
    />
  );
}
