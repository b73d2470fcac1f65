import { useMemo } from 'react';

import { getLocalDate } from '../../engine/time';
import { useLocalDay } from '../../state/location/useLocalDay';
import { useRecords } from '../../state/records/useRecords';

export interface PhotoReference {
  photoId: string;
  title: string;
  date: string;
}

/** The photos that the user's records refer to, on this phone or another, newest first. */
export function useStoredPhotos(): PhotoReference[] {
  const checkIns = useRecords('checkIn');
  const profiles = useRecords('skinProfile');
  const { utcOffsetMinutes } = useLocalDay();
  return useMemo(() => {
    const photosById = new Map<string, PhotoReference>();
    for (const { photoId, date } of checkIns) {
      if (photoId) photosById.set(photoId, { photoId, title: 'Check-in', date });
    }
    for (const { photoId, createdAt } of profiles) {
      const date = getLocalDate(Date.parse(createdAt), utcOffsetMinutes);
      if (photoId) photosById.set(photoId, { photoId, title: 'Skin analysis', date });
    }
    return [...photosById.values()].sort((left, right) => (left.date > right.date ? -1 : 1));
  }, [checkIns, profiles, utcOffsetMinutes]);
}
