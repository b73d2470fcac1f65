import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { requiresShade } from '../../engine/baseMinutes';
import { addLocallyDatedReports, isBurnRestDate } from '../../engine/checkIn/skinReports';
import type { CurrentConditions } from '../../engine/outlook/currentConditions';
import type { Fitzpatrick } from '../../schemas/skin';
import { useRecords } from '../../state/records/useRecords';
import { useDailyDose } from '../../state/session/useDailyDose';
import { useSkinProfile } from '../../state/skinProfile/useSkinProfile';

/** The verdict is about the sun alone. These are the reasons for this user to stay out of it. */
export function SkinWarnings({ conditions }: { conditions: CurrentConditions }) {
  const profile = useSkinProfile();
  const skinReports = addLocallyDatedReports(useRecords('skinReport'), conditions.utcOffsetMinutes);

  if (isBurnRestDate(skinReports, conditions.date)) {
    return (
      <NoticeBanner
        tone="danger"
        icon="flame-outline"
        title="Your skin needs rest"
        message="After a burn, stay in the shade today, whatever the UV."
      />
    );
  }
  if (profile && requiresShade(profile.fitzpatrick, conditions.clearSkyUv)) {
    return (
      <NoticeBanner
        tone="danger"
        icon="umbrella-outline"
        title="Shade is best for you now"
        message="Type I skin burns within minutes in sun this strong."
      />
    );
  }
  if (!profile || conditions.daylightEndMs === null) return null;
  return <DailyLimitWarning date={conditions.date} fitzpatrick={profile.fitzpatrick} />;
}

function DailyLimitWarning({ date, fitzpatrick }: { date: string; fitzpatrick: Fitzpatrick }) {
  const { countedDose, limit } = useDailyDose(date, fitzpatrick);
  if (countedDose < limit) return null;
  return (
    <NoticeBanner
      tone="danger"
      icon="hourglass-outline"
      title="You’ve had today’s sun"
      message="Your daily limit is used up, so stay in the shade, whatever the UV."
    />
  );
}
