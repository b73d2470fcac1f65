import { formatMinutes } from '../../components/format/quantityFormat';
import { useFormatter } from '../../components/format/useFormatter';
import { DeleteButton } from '../../components/history/DeleteButton';
import type { ExposureLog } from '../../schemas/session';
import { useAppState } from '../../state/AppStateContext';
import { deleteExposureLog } from '../../state/history/deleteExposureLog';
import { EntryCard } from './EntryCard';

export function ExposureEntry({ log }: { log: ExposureLog }) {
  const appState = useAppState();
  const startTime = useFormatter().formatTime(Date.parse(log.startedAt), log.utcOffsetMinutes);
  return (
    <EntryCard
      icon="sunny"
      title="Logged sun time"
      subtitle={`${formatMinutes(log.durationMinutes)} from ${startTime}`}
      deleteButton={
        <DeleteButton
          noun="Sun time"
          qualifier={`from ${startTime}`}
          consequences="It will no longer count toward that day’s limit."
          onDelete={() => deleteExposureLog(appState, log.id)}
        />
      }
    />
  );
}
