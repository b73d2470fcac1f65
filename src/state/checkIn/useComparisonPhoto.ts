import { useQuery } from '@tanstack/react-query';

import { useAppState } from '../AppStateContext';
import { findComparisonPhoto, type StoredComparisonPhoto } from './findComparisonPhoto';

/** Undefined while loading, and null if this phone has no photo but `excludedPhotoId`. */
export function useComparisonPhoto(
  excludedPhotoId: string | null,
): StoredComparisonPhoto | null | undefined {
  const appState = useAppState();
  const { data, isError } = useQuery({
    queryKey: ['comparisonPhoto', excludedPhotoId],
    queryFn: () => findComparisonPhoto(appState, excludedPhotoId),
    gcTime: 0,
  });
  return isError ? null : data;
}
