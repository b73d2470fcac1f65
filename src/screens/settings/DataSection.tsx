import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { describeError } from '../../components/describeError';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { SectionBlock } from '../../components/ui/SectionBlock';
import { useAppState } from '../../state/AppStateContext';
import { exportUserData } from '../../state/history/exportUserData';
import { useRecords } from '../../state/records/useRecords';
import { useStoredPhotos } from './useStoredPhotos';

export function DataSection() {
  const router = useRouter();
  const appState = useAppState();
  const photoCount = useStoredPhotos().length;
  const planCount = useRecords('plan').length;
  const dataExport = useMutation({ mutationFn: () => exportUserData(appState) });
  return (
    <SectionBlock title="Your data">
      <ListGroup>
        <ListRow
          icon="share-outline"
          title="Export all my data"
          subtitle="Everything but photos, in one file."
          onPress={() => dataExport.isPending || dataExport.mutate()}
        />
        <ListRow
          icon="images-outline"
          title="Delete a photo"
          value={String(photoCount)}
          onPress={() => router.push('/stored-photos')}
        />
        <ListRow
          icon="calendar-outline"
          title="Delete a plan"
          value={String(planCount)}
          onPress={() => router.push('/stored-plans')}
        />
      </ListGroup>
      {dataExport.isError && (
        <NoticeBanner tone="danger" message={describeError(dataExport.error)} />
      )}
    </SectionBlock>
  );
}
