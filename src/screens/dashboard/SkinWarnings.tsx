import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { requiresShade } from '../../engine/baseMinutes';
import { isBurnRestDate } from '../../engine/checkIn/skinReports';
import type { CurrentConditions } from '../../engine/outlook/currentConditions';
import { useRecords } from '../../state/records/useRecords';
import { useSkinProfile } from '../../state/skinProfile/useSkinProfile';

/** The verdict is about the sun alone. These are the reasons for this user to stay out of it. */
export function SkinWarnings({ conditions }: { conditions: CurrentConditions }) {
  const profile = useSkinProfile();
  const skinReports = useRecords('skinReport');

  if (isBurnRestDate(skinReports, conditions.date)) {
    return (
      <NoticeBanner
        tone="danger"
        icon="flame-outline"
        title="Your skin needs rest"
        message="You reported a burn, so stay in the shade today, whatever the UV."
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
  return null;
}
