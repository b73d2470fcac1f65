import { formatRelativeDate } from '../../components/format/dateFormat';
import { StoredPhoto } from '../../components/photoCapture/StoredPhoto';
import { AppText } from '../../components/ui/AppText';
import { RADII } from '../../constants/metrics';
import type { CheckIn } from '../../schemas/checkIn';
import { useComparisonPhoto } from '../../state/checkIn/useComparisonPhoto';
import { useStoredPhotoUri } from '../../state/photos/useStoredPhotoUri';
import { useRecords } from '../../state/records/useRecords';
import { PhotoComparison } from './PhotoComparison';

/** Today's photo against the previous one, or alone when it is the baseline. */
export function CheckInPhotos({ checkIn }: { checkIn: CheckIn }) {
  const photoUri = useStoredPhotoUri(checkIn.photoId);
  const comparisonPhoto = useComparisonPhoto(checkIn.photoId);
  const earlierCheckIn = useRecords('checkIn').find(
    ({ photoId }) => photoId === comparisonPhoto?.photoId,
  );

  if (photoUri && comparisonPhoto) {
    const beforeLabel = earlierCheckIn
      ? formatRelativeDate(earlierCheckIn.date, checkIn.date)
      : 'First selfie';
    return (
      <PhotoComparison
        beforeUri={comparisonPhoto.uri}
        beforeLabel={beforeLabel}
        afterUri={photoUri}
      />
    );
  }
  return (
    <>
      <StoredPhoto
        photoId={checkIn.photoId}
        accessibilityLabel="Today’s photo"
        style={{ aspectRatio: photoUri === null ? 3 : 1, borderRadius: RADII.hero }}
      />
      {photoUri && comparisonPhoto === null && (
        <AppText variant="caption" color="secondaryText" align="center">
          This is your baseline. Your next photo is compared with it.
        </AppText>
      )}
    </>
  );
}
