import { ScrollView, StyleSheet } from 'react-native';

import { formatDate } from '../../components/format/dateFormat';
import { StoredPhoto } from '../../components/photoCapture/StoredPhoto';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn } from '../../components/ui/Flex';
import { SPACING } from '../../constants/metrics';
import type { CheckIn } from '../../schemas/checkIn';
import type { Plan } from '../../schemas/plan';
import { useRecords } from '../../state/records/useRecords';

/** The selfie behind the plan's profile, then its check-in photos. `checkIns` is in date order. */
export function CheckInPhotoStrip({
  plan,
  checkIns,
}: {
  plan: Plan;
  checkIns: readonly CheckIn[];
}) {
  const profile = useRecords('skinProfile').find(({ id }) => id === plan.profileId);
  const photos = [
    ...(profile?.photoId ? [{ ...profile, caption: 'Selfie' }] : []),
    ...checkIns.map((checkIn) => ({ ...checkIn, caption: formatDate(checkIn.date, 'dayMonth') })),
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {photos.map(({ id, photoId, caption, tanLevel }) => (
        <FlexColumn key={id} gap="none" align="center">
          <StoredPhoto
            photoId={photoId}
            accessibilityLabel={`Photo, ${caption}`}
            style={styles.photo}
          />
          <AppText variant="captionStrong">{caption}</AppText>
          <AppText variant="caption" color="secondaryText">
            Shade {tanLevel}
          </AppText>
        </FlexColumn>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.card, marginTop: SPACING.tiny },
  content: { gap: SPACING.medium, paddingHorizontal: SPACING.card },
  photo: { width: 80, height: 104, marginBottom: SPACING.tiny },
});
