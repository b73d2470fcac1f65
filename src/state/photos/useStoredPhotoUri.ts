import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../account/useAccount';
import { useServices } from '../AppStateContext';

/** Undefined while loading. Null without a `photoId`, or if the photo is not on this phone. */
export function useStoredPhotoUri(photoId: string | null): string | null | undefined {
  const { photoStore } = useServices();
  const userId = useAccount().user?.id;
  const hasPhoto = userId !== undefined && photoId !== null;
  const { data, isError } = useQuery({
    queryKey: ['photoUri', userId, photoId],
    queryFn: () => (hasPhoto ? photoStore.getPhotoUri(userId, photoId) : null),
    enabled: hasPhoto,
    gcTime: 0,
  });
  return hasPhoto && !isError ? data : null;
}
