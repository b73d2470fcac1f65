import { useRouter } from 'expo-router';

import { AppText } from '../../components/ui/AppText';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { calculateDailyDose } from '../../engine/dose/dailyDose';
import type { ExposureLog } from '../../schemas/session';
import { useDoseRecords } from '../../state/session/useDoseRecords';
import { useSkinProfile } from '../../state/skinProfile/useSkinProfile';
import { DailyLimitMeter } from '../session/DailyLimitMeter';

/** Today's dose as it will be with `log`. */
export function DoseForecast({ log }: { log: ExposureLog }) {
  const router = useRouter();
  const profile = useSkinProfile();
  const records = useDoseRecords();
  if (!profile) {
    return (
      <NoticeBanner
        message="Add your skin type to see how much of today’s limit this uses."
        action={{ label: 'Pick my skin type', onPress: () => router.push('/skin-type') }}
      />
    );
  }
  const dose = calculateDailyDose({
    ...records,
    exposureLogs: [...records.exposureLogs.filter(({ id }) => id !== log.id), log],
    date: log.date,
    fitzpatrick: profile.fitzpatrick,
  });
  return (
    <SurfaceCard>
      <DailyLimitMeter title="Today, with this" dose={dose} />
      <AppText variant="caption" color="secondaryText">
        {dose.countedDose >= dose.limit
          ? 'That reaches your limit. Keep to the shade for the rest of today.'
          : 'Counted without sunscreen, under a clear sky. Sessions today get shorter to match.'}
      </AppText>
    </SurfaceCard>
  );
}
