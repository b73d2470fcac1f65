import { formatDate } from '../../components/format/dateFormat';
import { DeleteButton } from '../../components/history/DeleteButton';
import { StoredPhoto } from '../../components/photoCapture/StoredPhoto';
import { AppText } from '../../components/ui/AppText';
import { ListRow } from '../../components/ui/ListRow';
import { PagedListGroup } from '../../components/ui/PagedListGroup';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { useGoBack } from '../../components/ui/useGoBack';
import { useAppState } from '../../state/AppStateContext';
import { deletePhoto } from '../../state/history/deletePhoto';
import { type PhotoReference, useStoredPhotos } from './useStoredPhotos';

export function StoredPhotosScreen() {
  const goBack = useGoBack();
  const photos = useStoredPhotos();
  return (
    <ScreenFrame header={<ScreenHeader title="Your photos" />}>
      {photos.length === 0 ? (
        <StateMessage
          icon="images-outline"
          title="No photos"
          message="Your selfies and check-in photos go here."
          action={{ label: 'Back to Settings', onPress: goBack }}
        />
      ) : (
        <>
          <AppText color="secondaryText">Photos stay on the phone that took them.</AppText>
          <PagedListGroup
            items={photos}
            renderRow={(photo) => <PhotoRow key={photo.photoId} {...photo} />}
          />
        </>
      )}
    </ScreenFrame>
  );
}

function PhotoRow({ photoId, title, date }: PhotoReference) {
  const appState = useAppState();
  const dateText = formatDate(date, 'dayMonthYear');
  return (
    <ListRow
      leading={
        <StoredPhoto
          photoId={photoId}
          accessibilityLabel={`${title} photo`}
          style={{ width: 72, height: 84 }}
        />
      }
      title={title}
      subtitle={dateText}
      trailing={
        <DeleteButton
          noun="Photo"
          qualifier={`of ${title.toLowerCase()}, ${dateText}`}
          consequences="The results that came from it stay."
          onDelete={() => deletePhoto(appState, photoId)}
        />
      }
    />
  );
}
